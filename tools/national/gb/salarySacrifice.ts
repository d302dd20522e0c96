import data from '@/data/national/gb/salarySacrifice.json';
import { divide, multiply, subtract, sum } from '@/lib/decimal';
import { asDate, asLiteral, asMessage, asMoney, asNumber } from '@/lib/quantity';
import { calculateTakeHomePay, type TakeHomePay } from '@/lib/tax';
import { choiceField, defineTool, moneyField, numberField, percentField } from '@/tools/framework';
import { createLimitConflict } from '@/tools/national/shared/limits';
import {
  createTaxRegionField,
  getLineAmount,
  getLineSaving,
  requireRateTable,
} from '@/tools/national/shared/rateTable';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';
import { listPlanOptions, toTableOptions } from './studentLoanPlans';

const WEEKS_PER_YEAR = 52;

export default defineTool({
  getFields: ({ today }) => ({
    salary: moneyField({ label: 'field.yearlySalary', min: '1', example: '45000' }),
    percent: percentField({
      label: 'anglosphere.salarySacrifice.percent',
      max: '50',
      default: '5',
      presets: ['3', '5', '8', '10'],
    }),
    region: createTaxRegionField(requireRateTable('GB', today)),
    plan: choiceField({
      label: 'tax.line.studentLoan',
      options: [{ id: 'none', label: 'tax.choice.none' }, ...listPlanOptions()],
      default: 'none',
    }),
    hours: numberField({
      label: 'field.hoursPerWeek',
      min: '1',
      max: '100',
      default: '37.5',
      isAdvanced: true,
    }),
  }),

  calculateResult({ salary, percent, region, plan, hours }, { today }) {
    const table = requireRateTable('GB', today);
    const calculatePay = (pensionOptions: object): TakeHomePay =>
      calculateTakeHomePay(table, {
        grossAnnual: salary,
        region,
        options: { ...toTableOptions(plan), ...pensionOptions },
      });
    const before = calculatePay({});
    const ordinary = calculatePay({ retirementPlanRate: percent });
    const after = calculatePay({ retirementPlanRate: percent, salarySacrifice: true });
    const contribution = getLineAmount(after, 'workplacePension');
    if (getPercentAmount(salary, percent).gt(contribution))
      return createLimitConflict('percent', contribution);

    const cost = subtract(before.netAnnual, after.netAnnual);
    const loanLineIds = ['studentLoanRepayment', 'postgraduateLoanRepayment'];
    const savingRows = [
      { label: 'tax.line.incomeTax', amount: subtract(before.incomeTax, after.incomeTax) },
      {
        label: asLiteral('National Insurance'),
        amount: subtract(before.socialContributions, after.socialContributions),
      },
      {
        label: 'tax.line.studentLoan',
        amount: sum(loanLineIds.map((id) => getLineSaving(before, after, id))),
      },
    ];
    const { hourlyPay, fromAge } = data.minimumWage;
    const minimumSalary = multiply(multiply(hourlyPay, hours), WEEKS_PER_YEAR);

    return {
      headline: {
        label: 'anglosphere.salarySacrifice.monthlyCost',
        value: asMoney(divide(cost, 12)),
        caption: asMessage('anglosphere.salarySacrifice.caption', {
          amount: asMoney(divide(contribution, 12)),
        }),
        figures: [
          {
            label: 'anglosphere.salarySacrifice.yearlySaving',
            value: asMoney(subtract(contribution, cost)),
          },
          {
            label: 'anglosphere.salarySacrifice.monthlyNetPay',
            value: asMoney(divide(after.netAnnual, 12)),
          },
        ],
      },
      blocks: [
        subtract(salary, contribution).lt(minimumSalary) && {
          type: 'notice',
          tone: 'warning',
          text: asMessage('anglosphere.salarySacrifice.belowMinimumWage', {
            amount: asMoney(hourlyPay),
            age: asNumber(fromAge),
          }),
        },
        {
          type: 'breakdown',
          title: 'anglosphere.common.yearlyCost',
          start: { label: 'field.yourContribution', amount: contribution },
          rows: savingRows.filter(({ amount }) => !amount.isZero()),
          total: { label: 'anglosphere.common.costToYou', amount: cost },
        },
        after.netAnnual.gt(ordinary.netAnnual) && {
          type: 'notice',
          tone: 'success',
          text: asMessage('anglosphere.salarySacrifice.advantage', {
            amount: asMoney(subtract(after.netAnnual, ordinary.netAnnual)),
          }),
        },
      ],
    };
  },

  assumptions: [
    'tax.assumption.ordinaryEmployee',
    asMessage('anglosphere.salarySacrifice.futureCap', {
      date: asDate(data.exemptionCap.validFrom, 'month'),
      limit: asMoney(data.exemptionCap.amount, { decimals: 0 }),
    }),
  ],
  sources: [],
  getDataSet: () => data,
});
