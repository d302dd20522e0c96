import data from '@/data/national/pl/savingsTax.json';
import {
  ZERO,
  add,
  ceil,
  fromPercent,
  multiply,
  roundMoney,
  subtract,
  type Decimal,
} from '@/lib/decimal';
import { getSimpleInterest } from '@/lib/finance/interest';
import { asDuration } from '@/lib/quantity';
import { choiceField, defineTool, integerField, moneyField, percentField } from '@/tools/framework';
import { describeTaxedInterest } from '@/tools/national/shared/taxedInterest';

interface Interest {
  gross: Decimal;
  tax: Decimal;
}

/** Tax is taken from each credit, so only net interest compounds. A last period may be short. */
function accrueInterest(
  amount: Decimal,
  yearlyPercent: Decimal,
  monthCount: number,
  monthsPerCredit: number,
): Interest {
  let gross = ZERO;
  let tax = ZERO;
  for (let month = 0; month < monthCount; month += monthsPerCredit) {
    const balance = add(amount, subtract(gross, tax));
    const creditedMonths = Math.min(monthsPerCredit, monthCount - month);
    const credit = roundMoney(getSimpleInterest(balance, yearlyPercent, creditedMonths));
    gross = add(gross, credit);
    tax = add(tax, ceil(multiply(credit, fromPercent(data.taxPercent)), 2));
  }
  return { gross, tax };
}

export default defineTool({
  getFields: () => ({
    amount: moneyField({ label: 'field.amount', min: '1', example: '20000' }),
    rate: percentField({ label: 'field.yearlyInterestRate', max: '50', example: '4.5' }),
    months: integerField({
      label: 'field.term',
      unit: 'unit.months',
      min: '1',
      max: '120',
      default: '12',
      presets: ['3', '6', '12', '24'],
    }),
    compounding: choiceField({
      label: 'field.compounding',
      options: [
        { id: 'atMaturity', label: 'period.atMaturity' },
        { id: 'monthly', label: 'period.monthly' },
        { id: 'yearly', label: 'period.yearly' },
      ],
      default: 'atMaturity',
    }),
  }),

  calculateResult({ amount, rate, months, compounding }) {
    const monthCount = months.toNumber();
    const monthsPerCredit = { atMaturity: monthCount, monthly: 1, yearly: 12 }[compounding];
    const { gross, tax } = accrueInterest(amount, rate, monthCount, monthsPerCredit);
    return describeTaxedInterest({
      amount,
      grossInterest: gross,
      tax,
      yearlyPercent: rate,
      taxPercent: data.taxPercent,
      duration: asDuration(monthCount),
    });
  },

  assumptions: ['assumption.fixedRate', 'europe.plSavingsTax.assumption'],
  sources: [],
  getDataSet: () => data,
});
