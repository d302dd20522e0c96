import data from '@/data/national/in/ctc.json';
import { ZERO, add, divide, fromPercent, max, multiply, subtract } from '@/lib/decimal';
import { asMessage, asMoney } from '@/lib/quantity';
import { calculateTakeHomePay } from '@/lib/tax';
import { choiceField, defineTool, moneyField, percentField, toggleField } from '@/tools/framework';
import { createTaxRegionField, requireRateTable } from '@/tools/national/shared/rateTable';
import { sumAmounts } from '@/tools/shared/breakdowns';
import { getAccruedGratuity } from './gratuityFormula';
import { WAGE_BASIS_OPTIONS, getMonthlyContribution, type WageBasis } from './providentFund';
import { createDeductionFields } from './taxFields';

export default defineTool({
  getFields: ({ today }) => ({
    ctc: moneyField({
      label: 'asia.ctc.yearlyCtc',
      hint: 'asia.ctc.ctcHint',
      min: '12000',
      example: '1500000',
    }),
    basicPercent: percentField({
      label: 'taxAsia.option.basicSalaryShare',
      min: '10',
      max: '80',
      default: String(data.defaultBasicPercent),
    }),
    wageBasis: choiceField<WageBasis | 'none'>({
      label: 'asia.epf.wageBasis',
      options: [...WAGE_BASIS_OPTIONS, { id: 'none', label: 'tax.choice.none' }],
      default: 'full',
    }),
    includesGratuity: toggleField({ label: 'asia.ctc.includesGratuity', default: true }),
    state: createTaxRegionField(requireRateTable('IN', today)),
    regime: choiceField({
      label: 'tax.option.taxRegime',
      options: [
        { id: 'new', label: 'taxAsia.choice.newRegime' },
        { id: 'old', label: 'taxAsia.choice.oldRegime' },
      ],
      default: 'new',
    }),
    ...createDeductionFields(today, { regime: 'old' }),
  }),

  calculateResult({ ctc, basicPercent, wageBasis, includesGratuity, state, ...options }, context) {
    const monthlyBasic = divide(multiply(ctc, fromPercent(basicPercent)), 12);
    const fundShare =
      wageBasis === 'none' ? ZERO : multiply(getMonthlyContribution(monthlyBasic, wageBasis), 12);
    const gratuity = includesGratuity ? getAccruedGratuity(monthlyBasic, 1) : ZERO;
    const gross = subtract(ctc, add(fundShare, gratuity));
    const taxableEmployerShare = max(subtract(fundShare, data.employerContributionTaxFreeLimit), 0);
    const pay = calculateTakeHomePay(requireRateTable('IN', context.today), {
      grossAnnual: add(gross, taxableEmployerShare),
      region: state,
      // The table charges EPF on all pay. Here it is on basic pay, so it enters as an investment.
      options: { ...options, epf: false, investments: add(options.investments, fundShare) },
    });
    const rows = [
      { label: 'asia.ctc.employerFund', amount: fundShare },
      { label: 'asia.gratuity.title', amount: gratuity },
      { label: 'asia.ctc.employeeFund', amount: fundShare },
      { label: 'tax.line.incomeTax', amount: pay.incomeTax },
      { label: 'taxAsia.line.professionalTax', amount: pay.localTax },
      { label: 'tax.line.healthInsurance', amount: pay.socialContributions },
    ].filter(({ amount }) => amount.gt(0));
    const inHand = subtract(ctc, sumAmounts(rows));

    return {
      headline: {
        label: 'asia.ctc.monthlyInHand',
        value: asMoney(divide(inHand, 12)),
        caption: asMessage('asia.ctc.grossCaption', { amount: asMoney(divide(gross, 12)) }),
        figures: [
          { label: 'asia.ctc.yearlyInHand', value: asMoney(inHand) },
          { label: 'asia.ctc.yearlyFund', value: asMoney(multiply(fundShare, 2)) },
        ],
      },
      blocks: [
        {
          type: 'breakdown',
          title: 'result.whereItGoes',
          start: { label: 'asia.ctc.yearlyCtc', amount: ctc },
          rows,
          total: { label: 'asia.ctc.yearlyInHand', amount: inHand },
        },
      ],
    };
  },

  assumptions: ['tax.assumption.ordinaryEmployee', 'asia.ctc.employerCosts'],
  sources: [],
  getDataSet: () => data,
});
