/** Result cards that several European tools share. */
import {
  ONE,
  add,
  divide,
  fromPercent,
  multiply,
  subtract,
  toPercent,
  type Decimal,
  type DecimalValue,
} from '@/lib/decimal';
import { asDuration, asMessage, asMoney, asPercent, type Displayable } from '@/lib/quantity';
import type { BreakdownRow, Headline, ToolResult } from '@/tools/framework';
import { createNetBreakdown } from '@/tools/shared/totalledBreakdowns';

interface TaxedInterest {
  amount: Decimal;
  grossInterest: Decimal;
  tax: Decimal;
  yearlyPercent: Decimal;
  taxPercent: DecimalValue;
  duration: Displayable;
}

/** `price` must be above zero. */
export function createPurchaseHeadline(price: Decimal, costs: BreakdownRow): Headline {
  return {
    label: costs.label,
    value: asMoney(costs.amount),
    caption: asMessage('europe.onTopOfPrice', {
      rate: asPercent(toPercent(divide(costs.amount, price))),
    }),
    figures: [{ label: 'result.totalCost', value: asMoney(add(price, costs.amount)) }],
  };
}

export function describeShortService(minMonthCount: number): ToolResult {
  const caption = asMessage('europe.serviceTooShort', { duration: asDuration(minMonthCount) });
  return {
    headline: { label: 'result.severancePay', value: 'result.notEligible', caption },
    blocks: [],
  };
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
