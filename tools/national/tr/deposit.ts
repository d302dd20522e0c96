import data from '@/data/national/tr/deposit.json';
import { addDays, addMonths } from '@/lib/dates/calendar';
import { roundMoney, toDecimal, type Decimal } from '@/lib/decimal';
import { getSimpleInterest } from '@/lib/finance/interest';
import { asCount } from '@/lib/quantity';
import { defineTool, integerField, moneyField, percentField } from '@/tools/framework';
import { describeTaxedInterest } from '@/tools/national/shared/taxedInterest';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';

/** The tiers are calendar months from the opening date, not day counts. */
function getWithholdingPercent(openingDate: string, dayCount: number): Decimal {
  const maturityDate = addDays(openingDate, dayCount);
  const tier = data.withholding.findLast(
    ({ afterMonths }) => maturityDate > addMonths(openingDate, afterMonths),
  );
  if (!tier) throw new RangeError(`dayCount must be at least 1, received ${dayCount}`);
  return toDecimal(tier.percent);
}

export default defineTool({
  getFields: () => ({
    amount: moneyField({ label: 'field.amount', min: '1', example: '250000' }),
    rate: percentField({ label: 'field.yearlyInterestRate', max: '200', example: '38' }),
    days: integerField({
      label: 'field.term',
      unit: 'unit.days',
      min: '1',
      max: '1830',
      default: '32',
      presets: ['32', '92', '181', '365'],
    }),
    customTaxRate: percentField({
      label: 'field.taxRate',
      hint: 'europe.overrideHint',
      min: '0.1',
      max: '50',
      isOptional: true,
      isAdvanced: true,
    }),
  }),

  calculateResult({ amount, rate, days, customTaxRate }, { today }) {
    const taxPercent = customTaxRate.isZero()
      ? getWithholdingPercent(today, days.toNumber())
      : customTaxRate;
    const grossInterest = roundMoney(getSimpleInterest(amount, rate, days, data.daysInYear));
    return describeTaxedInterest({
      amount,
      grossInterest,
      tax: getPercentAmount(grossInterest, taxPercent),
      yearlyPercent: rate,
      taxPercent,
      duration: asCount('common.days', days),
    });
  },

  assumptions: ['europe.trDeposit.assumption'],
  sources: [],
  getDataSet: () => data,
});
