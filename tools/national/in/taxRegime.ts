import { subtract } from '@/lib/decimal';
import { asMessage, asMoney } from '@/lib/quantity';
import { calculateTakeHomePay, type TakeHomePay } from '@/lib/tax';
import { defineTool, integerField, moneyField, type ComparisonRow } from '@/tools/framework';
import {
  createTaxRegionField,
  getLineAmount,
  requireRateTable,
} from '@/tools/national/shared/rateTable';
import { createCostRow } from '@/tools/shared/costRows';
import { createDeductionFields } from './taxFields';

const REGIMES = ['new', 'old'] as const;

export default defineTool({
  getFields: ({ today }) => ({
    salary: moneyField({
      label: 'field.yearlySalary',
      hint: 'asia.taxRegime.salaryHint',
      example: '1800000',
    }),
    ...createDeductionFields(today),
    state: { ...createTaxRegionField(requireRateTable('IN', today)), isAdvanced: true },
    age: integerField({
      label: 'field.age',
      min: '16',
      max: '100',
      default: '35',
      isAdvanced: true,
    }),
  }),

  calculateResult({ salary, state, ...options }, { today }) {
    const calculatePay = (regime: (typeof REGIMES)[number]): TakeHomePay =>
      calculateTakeHomePay(requireRateTable('IN', today), {
        grossAnnual: salary,
        region: state,
        // The user counts EPF among the tax-saving investments.
        options: { ...options, regime, epf: false },
      });
    const pay = { new: calculatePay('new'), old: calculatePay('old') };
    const saving = subtract(pay.old.incomeTax, pay.new.incomeTax);
    const bestRegime = saving.gt(0) ? 'new' : 'old';
    const compareLine = (label: string, lineId: string): ComparisonRow => ({
      label,
      values: REGIMES.map((regime) => asMoney(getLineAmount(pay[regime], lineId))),
    });

    return {
      headline: {
        label: 'asia.taxRegime.lowerTax',
        value: saving.isZero() ? 'result.same' : `taxAsia.choice.${bestRegime}Regime`,
        caption: saving.isZero()
          ? undefined
          : asMessage('asia.taxRegime.saving', { amount: asMoney(saving.abs()) }),
        figures: REGIMES.map((regime) => ({
          label: `taxAsia.choice.${regime}Regime`,
          value: asMoney(pay[regime].incomeTax),
        })),
      },
      blocks: [
        {
          type: 'comparison',
          title: 'result.comparison',
          columns: REGIMES.map((regime) => `taxAsia.choice.${regime}Regime`),
          rows: [
            compareLine('tax.line.standardDeduction', 'standardDeduction'),
            compareLine('tax.line.taxableIncome', 'taxableIncome'),
            compareLine('tax.line.taxBeforeCredits', 'taxAtSlabs'),
            compareLine('tax.line.rebate', 'rebate'),
            createCostRow(
              'asia.taxRegime.taxWithCess',
              REGIMES.map((regime) => pay[regime].incomeTax),
            ),
          ],
        },
      ],
    };
  },

  assumptions: ['asia.taxRegime.salaryOnly', 'asia.taxRegime.deductionLimits'],
  sources: [],
  getDataSet({ today }) {
    const { year, version, validTo, sources } = requireRateTable('IN', today);
    return { year, version, validTo, sources };
  },
});
