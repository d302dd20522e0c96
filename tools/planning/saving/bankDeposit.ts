/** What the fixed and recurring deposit tools share. */
import { addMonths } from '@/lib/dates/calendar';
import { ONE, add, divide, fromPercent, subtract, toPercent, type Decimal } from '@/lib/decimal';
import { getGrowthFactor } from '@/lib/finance/compounding';
import { asDate, asMessage, asMoney, asPercent, type Displayable } from '@/lib/quantity';
import type { Source } from '@/lib/source';
import { percentField, type BreakdownBlock, type Figure } from '@/tools/framework';
import { createNetBreakdown } from '@/tools/shared/breakdowns';
import { COMPOUNDING_COUNTS, type Compounding } from '@/tools/shared/growth';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';

export const INTEREST_TAX_FIELD = percentField({
  label: 'planning.deposit.taxRate',
  isOptional: true,
  isAdvanced: true,
});

export const DEPOSIT_SOURCES: Source[] = [
  {
    title: 'Consumer Financial Protection Bureau',
    url: 'https://www.consumerfinance.gov/ask-cfpb/what-is-a-certificate-of-deposit-cd-en-917/',
  },
];

export function describeMaturity(today: string, monthCount: number): Displayable {
  return asMessage('planning.deposit.maturity', { date: asDate(addMonths(today, monthCount)) });
}

export function createEffectiveRateFigure(
  yearlyPercent: Decimal,
  compounding: Compounding,
): Figure {
  const count = COMPOUNDING_COUNTS[compounding];
  const growthFactor = getGrowthFactor(divide(fromPercent(yearlyPercent), count), count);
  return {
    label: 'result.effectiveRate',
    value: asPercent(toPercent(subtract(growthFactor, ONE))),
  };
}

export function createAfterTaxBlock(
  paidIn: Decimal,
  interest: Decimal,
  taxPercent: Decimal,
): BreakdownBlock {
  return createNetBreakdown({ label: 'result.beforeTax', amount: add(paidIn, interest) }, [
    {
      label: 'result.tax',
      detail: asMessage('result.rateOnAmount', {
        rate: asPercent(taxPercent),
        amount: asMoney(interest),
      }),
      amount: getPercentAmount(interest, taxPercent),
    },
  ]);
}
