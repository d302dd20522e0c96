import data from '@/data/national/it/tfr.json';
import {
  ONE,
  ZERO,
  add,
  clamp,
  divide,
  fromPercent,
  max,
  min,
  multiply,
  roundMoney,
  subtract,
  sum,
  type Decimal,
} from '@/lib/decimal';
import { compound } from '@/lib/finance/compounding';
import { projectSavings, type SavingsPoint } from '@/lib/finance/savings';
import { asCount, asMessage, asMoney } from '@/lib/quantity';
import { sliceByBrackets, sumSlices } from '@/lib/rules/brackets';
import type { RateTable } from '@/lib/tax';
import { defineTool, integerField, moneyField, percentField } from '@/tools/framework';
import { requireRateTable } from '@/tools/national/shared/rateTable';
import { createNetBreakdown } from '@/tools/shared/breakdowns';
import { formatElapsedMonths, toMonthlySeries } from '@/tools/shared/charts';

function getYearlyAccrual(salary: Decimal): Decimal {
  const contribution = multiply(
    min(salary, data.contributionCeiling),
    fromPercent(data.contributionPercent),
  );
  return subtract(divide(salary, data.salaryDivisor), contribution);
}

/** The yearly revaluation as a fraction, after the tax that is taken from it each year. */
function getNetRevaluationRate(inflationPercent: Decimal): Decimal {
  const { fixedPercent, inflationSharePercent, taxPercent } = data.revaluation;
  const percent = add(fixedPercent, multiply(inflationPercent, fromPercent(inflationSharePercent)));
  return multiply(fromPercent(percent), subtract(ONE, fromPercent(taxPercent)));
}

function getTaxCredit(referenceIncome: Decimal): Decimal {
  return sum(
    data.creditTapers.map(({ amount, from, to }) =>
      multiply(amount, clamp(divide(subtract(to, referenceIncome), to - from), ZERO, ONE)),
    ),
  );
}

/** Separate taxation: the accruals bear the average rate of the reference income. */
function getSeparateTax(accrued: Decimal, yearCount: number, table: RateTable): Decimal {
  const referenceIncome = divide(multiply(accrued, data.referenceIncomeMultiple), yearCount);
  const averageRate = divide(
    sumSlices(sliceByBrackets(referenceIncome, table.brackets)),
    referenceIncome,
  );
  return roundMoney(
    max(ZERO, subtract(multiply(accrued, averageRate), getTaxCredit(referenceIncome))),
  );
}

export default defineTool({
  getFields: () => {
    const rateSettings = { max: '20', isHalfWidth: true };
    return {
      salary: moneyField({
        label: 'europe.grossYearlyPay',
        hint: 'europe.itTfr.salaryHint',
        min: '1',
        example: '30000',
      }),
      years: integerField({
        label: 'field.yearsOfService',
        min: '1',
        max: '50',
        presets: ['3', '5', '10', '20'],
        example: '10',
      }),
      inflation: percentField({ ...rateSettings, label: 'field.yearlyInflation', default: '2' }),
      payRise: percentField({ ...rateSettings, label: 'field.yearlyPayRise', default: '0' }),
    };
  },

  calculateResult({ salary, years, inflation, payRise }, { today }) {
    const yearCount = years.toNumber();
    const points = projectSavings({
      openingBalance: ZERO,
      rate: getNetRevaluationRate(inflation),
      periodCount: yearCount,
      getDeposit: (year) => getYearlyAccrual(compound(salary, fromPercent(payRise), year - 1)),
    });
    const { paidIn, balance } = points.at(-1) as SavingsPoint;
    const gross = roundMoney(balance);
    const breakdown = createNetBreakdown({ label: 'result.beforeTax', amount: gross }, [
      {
        label: 'tax.line.incomeTax',
        amount: getSeparateTax(paidIn, yearCount, requireRateTable('IT', today)),
      },
    ]);

    return {
      headline: {
        label: 'result.youReceive',
        value: asMoney(breakdown.total.amount),
        caption: asMessage('result.afterDuration', { duration: asCount('common.years', years) }),
        figures: [
          { label: 'europe.itTfr.accrued', value: asMoney(roundMoney(paidIn)) },
          {
            label: 'europe.itTfr.revaluation',
            value: asMoney(subtract(gross, roundMoney(paidIn))),
          },
        ],
      },
      blocks: [
        breakdown,
        {
          type: 'chart',
          title: 'result.growth',
          series: [
            toMonthlySeries(
              'result.beforeTax',
              points.map((point) => point.balance),
              12,
            ),
          ],
          formatX: formatElapsedMonths,
        },
      ],
    };
  },

  assumptions: [
    'europe.itTfr.assumption',
    'europe.itTfr.reassessment',
    'assumption.limitsUnchanged',
  ],
  sources: [],
  getDataSet: () => data,
});
