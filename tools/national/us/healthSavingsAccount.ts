import data from '@/data/national/us/healthSavingsAccount.json';
import { ZERO, add, divide, fromPercent, max, subtract, sum } from '@/lib/decimal';
import { projectSavings } from '@/lib/finance/savings';
import { asMessage, asMoney, asNumber } from '@/lib/quantity';
import { calculateTakeHomePay, type TakeHomePay } from '@/lib/tax';
import {
  choiceField,
  defineTool,
  integerField,
  moneyField,
  toggleField,
  type BreakdownRow,
} from '@/tools/framework';
import { createLimitConflict } from '@/tools/national/shared/limits';
import {
  createTaxRegionField,
  getLineAmount,
  getLineSaving,
  requireRateTable,
} from '@/tools/national/shared/rateTable';
import { createReturnField } from '@/tools/national/shared/workplacePension';
import { sumAmounts } from '@/tools/shared/breakdowns';
import { formatElapsedMonths, toMonthlySeries } from '@/tools/shared/charts';
import { createFilingStatusField } from './filingStatus';

function listSavingRows(
  before: TakeHomePay,
  after: TakeHomePay,
  { region, isThroughPayroll }: { region: string; isThroughPayroll: boolean },
): BreakdownRow[] {
  const federal = getLineSaving(before, after, 'federalIncomeTax');
  const state = subtract(subtract(before.incomeTax, after.incomeTax), federal);
  const fica = sum(['socialSecurity', 'medicare'].map((id) => getLineSaving(before, after, id)));
  return [
    { label: 'tax.line.federalIncomeTax', amount: federal },
    {
      label: 'tax.line.stateIncomeTax',
      amount: data.statesWithoutDeduction.includes(region) ? ZERO : state,
    },
    { label: 'anglosphere.hsa.fica', amount: isThroughPayroll ? fica : ZERO },
  ].filter(({ amount }) => !amount.isZero());
}

export default defineTool({
  getFields: ({ today }) => ({
    contribution: moneyField({ label: 'anglosphere.accounts.contribution', example: '3500' }),
    salary: moneyField({ label: 'field.yearlySalary', example: '80000' }),
    coverage: choiceField({
      label: 'anglosphere.hsa.coverage',
      options: [
        { id: 'selfOnly', label: 'anglosphere.hsa.selfOnly' },
        { id: 'family', label: 'anglosphere.hsa.family' },
      ],
      default: 'selfOnly',
    }),
    employerContribution: moneyField({
      label: 'field.employerContribution',
      isOptional: true,
      example: '500',
    }),
    filingStatus: createFilingStatusField(),
    region: createTaxRegionField(requireRateTable('US', today)),
    hasCatchUp: toggleField({
      label: asMessage('anglosphere.hsa.catchUp', { age: asNumber(data.catchUp.fromAge) }),
      default: false,
    }),
    isThroughPayroll: toggleField({
      label: 'anglosphere.hsa.throughPayroll',
      default: true,
      isAdvanced: true,
    }),
    years: integerField({
      label: 'field.years',
      min: '1',
      max: '50',
      default: '20',
      isAdvanced: true,
    }),
    yearlyReturn: { ...createReturnField(), isAdvanced: true },
  }),

  calculateResult(inputs, { today }) {
    const { contribution, employerContribution, filingStatus, region } = inputs;
    const limit = add(data.limits[inputs.coverage], inputs.hasCatchUp ? data.catchUp.amount : 0);
    const deposit = add(contribution, employerContribution);
    if (employerContribution.gt(limit)) return createLimitConflict('employerContribution', limit);
    if (deposit.gt(limit))
      return createLimitConflict('contribution', max(subtract(limit, employerContribution), 0));

    // A payroll contribution leaves taxable wages in the same way as a pre-tax health premium.
    const table = requireRateTable('US', today);
    const payInput = { grossAnnual: inputs.salary, filingStatus, region };
    const before = calculateTakeHomePay(table, payInput);
    const after = calculateTakeHomePay(table, {
      ...payInput,
      options: { healthPremiums: contribution },
    });
    const deducted = getLineAmount(after, 'healthPlan');
    if (deducted.lt(contribution)) return createLimitConflict('contribution', deducted);

    const rows = listSavingRows(before, after, inputs);
    const taxSaved = sumAmounts(rows);
    const cost = subtract(contribution, taxSaved);
    const points = projectSavings({
      openingBalance: ZERO,
      rate: fromPercent(inputs.yearlyReturn),
      periodCount: inputs.years.toNumber(),
      getDeposit: () => deposit,
    });

    return {
      headline: {
        label: 'anglosphere.hsa.result',
        value: asMoney(taxSaved),
        figures: [
          { label: 'anglosphere.common.costToYou', value: asMoney(cost) },
          { label: 'result.finalBalance', value: asMoney(points.at(-1)?.balance ?? ZERO) },
        ],
        caption: asMessage('anglosphere.hsa.caption', { count: asNumber(inputs.years) }),
      },
      blocks: [
        data.statesWithoutDeduction.includes(region) && {
          type: 'notice',
          tone: 'info',
          text: 'anglosphere.hsa.noStateDeduction',
        },
        {
          type: 'progress',
          title: 'anglosphere.hsa.limit',
          fraction: divide(deposit, limit),
          caption: asMessage('anglosphere.hsa.limitUsed', {
            amount: asMoney(deposit),
            limit: asMoney(limit),
          }),
        },
        {
          type: 'breakdown',
          title: 'anglosphere.common.yearlyCost',
          start: { label: 'field.yourContribution', amount: contribution },
          rows,
          total: { label: 'anglosphere.common.costToYou', amount: cost },
        },
        {
          type: 'chart',
          title: 'result.balance',
          series: [
            toMonthlySeries(
              'result.balance',
              points.map(({ balance }) => balance),
              12,
            ),
            toMonthlySeries(
              'result.paidIn',
              points.map(({ paidIn }) => paidIn),
              12,
            ),
          ],
          formatX: formatElapsedMonths,
        },
      ],
    };
  },

  assumptions: [
    'anglosphere.hsa.assumption',
    'anglosphere.common.standardDeduction',
    'assumption.constantReturn',
  ],
  sources: [],
  getDataSet: () => data,
});
