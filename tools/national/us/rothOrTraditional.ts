import data from '@/data/national/us/retirementPlans.json';
import { ZERO, fromPercent, min, subtract, type Decimal } from '@/lib/decimal';
import { asLiteral, asMessage, asMoney } from '@/lib/quantity';
import { defineTool, moneyField, percentField } from '@/tools/framework';
import { compareAccounts } from '@/tools/national/shared/accountComparison';
import { createLimitConflict } from '@/tools/national/shared/limits';
import {
  calculatePayWithLine,
  createTaxRegionField,
  requireRateTable,
} from '@/tools/national/shared/rateTable';
import { createAgeFields, createReturnField } from '@/tools/national/shared/workplacePension';
import { RETIREMENT_AGE_CONFLICT } from '@/tools/shared/ages';
import { getDeferralLimit } from './deferralLimit';
import { createFilingStatusField } from './filingStatus';

export default defineTool({
  getFields: ({ today }) => ({
    salary: moneyField({ label: 'field.yearlySalary', min: '1', example: '90000' }),
    contribution: moneyField({
      label: 'anglosphere.accounts.contribution',
      min: '100',
      example: '8000',
    }),
    retirementTaxRate: percentField({
      label: 'anglosphere.rothOrTraditional.retirementTaxRate',
      hint: 'anglosphere.rothOrTraditional.retirementTaxRateHint',
      max: '60',
      example: '15',
    }),
    ...createAgeFields(),
    filingStatus: createFilingStatusField(),
    region: createTaxRegionField(requireRateTable('US', today)),
    yearlyReturn: createReturnField(),
  }),

  calculateResult(inputs, { today }) {
    const { salary, contribution, currentAge, retirementAge, filingStatus, region } = inputs;
    if (retirementAge.lte(currentAge)) return RETIREMENT_AGE_CONFLICT;
    const isCatchUpRothOnly = salary.gt(data.rothCatchUpWages);
    const limit = min(
      salary,
      isCatchUpRothOnly ? data.deferralLimit : getDeferralLimit(currentAge.toNumber()),
    );
    if (contribution.gt(limit)) return createLimitConflict('contribution', limit);

    const table = requireRateTable('US', today);
    const getTax = (amount: Decimal): Decimal =>
      calculatePayWithLine(
        table,
        { grossAnnual: salary, filingStatus, region },
        { lineId: 'retirementPlan', amount },
      ).incomeTax;
    return compareAccounts({
      names: ['anglosphere.rothOrTraditional.traditional', asLiteral('Roth')],
      contribution,
      taxSaved: subtract(getTax(ZERO), getTax(contribution)),
      withdrawalTaxRate: fromPercent(inputs.retirementTaxRate),
      yearlyReturnPercent: inputs.yearlyReturn,
      yearCount: subtract(retirementAge, currentAge),
    });
  },

  assumptions: [
    'anglosphere.accounts.equalCost',
    'anglosphere.common.standardDeduction',
    asMessage('anglosphere.rothOrTraditional.catchUpAssumption', {
      limit: asMoney(data.rothCatchUpWages, { decimals: 0 }),
    }),
    'assumption.constantReturn',
  ],
  sources: [],
  getDataSet: () => data,
});
