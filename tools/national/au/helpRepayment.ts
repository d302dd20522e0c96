import data from '@/data/national/au/helpRepayment.json';
import {
  ONE,
  ZERO,
  add,
  divide,
  fromPercent,
  min,
  multiply,
  roundMoney,
  sum,
  type Decimal,
} from '@/lib/decimal';
import { compound, getGrowthFactor } from '@/lib/finance/compounding';
import { projectIncomeContingentLoan, type LoanPeriod } from '@/lib/finance/incomeContingentLoan';
import { asCount, asMessage, asMoney } from '@/lib/quantity';
import { createScope } from '@/lib/rules/scope';
import type { RateTable } from '@/lib/tax';
import { defineTool, moneyField, percentField } from '@/tools/framework';
import { requireRateTable } from '@/tools/national/shared/rateTable';
import { createStudentLoanBlocks } from '@/tools/national/shared/studentLoanBlocks';

const MAX_YEAR_COUNT = 50;

/** Evaluates the table's HELP line alone, with `income` as the repayment income. */
function getCompulsoryRepayment(table: RateTable, income: Decimal): Decimal {
  const rules = (table.lines ?? []).filter(({ id }) => id === 'studentLoan');
  const amounts = new Map([
    ['taxableIncome', income],
    ['hasStudentLoan', ONE],
  ]);
  return createScope({ rules, amounts, choices: new Map() }).getValue('studentLoan');
}

function sumPeriods(periods: LoanPeriod[], key: 'interest' | 'repayment'): Decimal {
  return sum(periods.map((period) => period[key]));
}

export default defineTool({
  getFields: () => ({
    income: moneyField({
      label: 'anglosphere.helpRepayment.income',
      hint: 'anglosphere.helpRepayment.incomeHint',
      example: '85000',
    }),
    balance: moneyField({
      label: 'field.currentBalance',
      min: '1',
      max: '1000000',
      example: '28000',
    }),
    voluntary: moneyField({ label: 'anglosphere.helpRepayment.voluntary', isOptional: true }),
    payRise: percentField({
      label: 'field.yearlyPayRise',
      max: '15',
      default: '3.5',
      isHalfWidth: true,
    }),
    indexation: percentField({
      label: 'anglosphere.helpRepayment.indexation',
      max: '15',
      default: String(data.latestIndexationPercent),
      isHalfWidth: true,
    }),
  }),

  calculateResult({ income, balance, voluntary, payRise, indexation }, { today }) {
    const table = requireRateTable('AU', today);
    const rate = fromPercent(indexation);
    // Thresholds rise with indexation, so each year's income is assessed in today's money.
    const periods = projectIncomeContingentLoan(balance, MAX_YEAR_COUNT, (yearIndex) => {
      const priceIndex = getGrowthFactor(rate, yearIndex);
      const realIncome = divide(compound(income, fromPercent(payRise), yearIndex), priceIndex);
      const compulsory = roundMoney(
        multiply(getCompulsoryRepayment(table, realIncome), priceIndex),
      );
      return { rate, repayment: add(compulsory, voluntary) };
    });
    const repayment = min(getCompulsoryRepayment(table, income), compound(balance, rate, 1));
    const isRepaid = (periods.at(-1)?.balance ?? ZERO).isZero();
    const duration = asCount('common.years', periods.length);
    const interestLabel = 'anglosphere.helpRepayment.indexation';

    return {
      headline: {
        label: 'anglosphere.helpRepayment.result',
        value: asMoney(roundMoney(repayment)),
        caption: asMessage(isRepaid ? 'result.paidOffIn' : 'anglosphere.helpRepayment.notRepaid', {
          duration,
        }),
        figures: [
          { label: 'period.monthly', value: asMoney(divide(repayment, 12)) },
          { label: 'result.totalPaid', value: asMoney(sumPeriods(periods, 'repayment')) },
        ],
      },
      blocks: [
        repayment.isZero() && {
          type: 'notice',
          tone: 'info',
          text: 'anglosphere.helpRepayment.belowThreshold',
        },
        isRepaid && {
          type: 'breakdown',
          title: 'result.whereItGoes',
          rows: [
            { label: 'field.currentBalance', amount: balance },
            { label: interestLabel, amount: sumPeriods(periods, 'interest') },
          ],
          total: { label: 'result.totalPaid', amount: sumPeriods(periods, 'repayment') },
        },
        ...createStudentLoanBlocks(balance, periods, { periodsPerYear: 1, interestLabel }),
      ],
    };
  },

  assumptions: [
    'anglosphere.helpRepayment.timingAssumption',
    'anglosphere.helpRepayment.thresholdAssumption',
  ],
  sources: [],
  getDataSet: () => data,
});
