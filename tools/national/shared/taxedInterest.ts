import {
  ONE,
  add,
  fromPercent,
  multiply,
  subtract,
  type Decimal,
  type DecimalValue,
} from '@/lib/decimal';
import { asMessage, asMoney, asPercent, type Displayable } from '@/lib/quantity';
import type { ToolResult } from '@/tools/framework';
import { createNetBreakdown } from '@/tools/shared/breakdowns';

interface TaxedInterest {
  amount: Decimal;
  grossInterest: Decimal;
  tax: Decimal;
  yearlyPercent: Decimal;
  taxPercent: DecimalValue;
  duration: Displayable;
}

export function describeTaxedInterest(deposit: TaxedInterest): ToolResult {
  const breakdown = createNetBreakdown(
    { label: 'result.interest', amount: deposit.grossInterest },
    [{ label: 'result.tax', detail: asPercent(deposit.taxPercent), amount: deposit.tax }],
  );
  const netInterest = breakdown.total.amount;
  const netPercent = multiply(
    deposit.yearlyPercent,
    subtract(ONE, fromPercent(deposit.taxPercent)),
  );
  return {
    headline: {
      label: 'europe.interestAfterTax',
      value: asMoney(netInterest),
      caption: asMessage('result.afterDuration', { duration: deposit.duration }),
      figures: [
        { label: 'result.finalBalance', value: asMoney(add(deposit.amount, netInterest)) },
        { label: 'europe.rateAfterTax', value: asPercent(netPercent) },
      ],
    },
    blocks: [breakdown],
  };
}
