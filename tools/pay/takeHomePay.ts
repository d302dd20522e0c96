import { Decimal, add, max, multiply, subtract } from '@/lib/decimal';
import { asMessage, asMoney } from '@/lib/quantity';
import type { RateTable } from '@/lib/tax';
import { calculatePay, sumTaxes } from '@/tools/shared/jurisdiction';
import {
  createAverageNotice,
  createPayBreakdown,
  describeShare,
  getNetPayLabel,
  listWorkingFigures,
} from '@/tools/shared/payBlocks';
import {
  PAYCHECK_COUNTS,
  createFrequencyField,
  createPayWithUnitFields,
  getGrossHint,
  toAnnualPay,
} from '@/tools/shared/payFields';
import { definePayTool } from '@/tools/shared/payTool';

const BANDED_STEP_SHARE = '0.2';

/**
 * The rise over which the marginal rate is measured: 100 for an example salary of five digits, so
 * that statutory rounding barely shows, or a rise that spans several bands where pay is banded.
 */
function getMarginalStep({ exampleGross, hasPayBands }: RateTable, grossAnnual: Decimal): Decimal {
  const step = new Decimal(1).shiftedBy(Math.floor(Math.log10(exampleGross)) - 2);
  return hasPayBands ? max(step, multiply(grossAnnual, BANDED_STEP_SHARE).precision(2)) : step;
}

export default definePayTool({
  getFields: (table, { entered }) => ({
    ...createPayWithUnitFields(table, entered, {
      label: 'field.grossPay',
      hint: getGrossHint(table),
    }),
    frequency: createFrequencyField(table),
  }),

  calculateResult(inputs, jurisdiction) {
    const grossAnnual = toAnnualPay(inputs);
    const pay = calculatePay(jurisdiction, grossAnnual);
    const step = getMarginalStep(jurisdiction.table, grossAnnual);
    const nextPay = calculatePay(jurisdiction, add(grossAnnual, step));
    const marginalTax = subtract(sumTaxes(nextPay), sumTaxes(pay));
    const paycheck = createPayBreakdown(jurisdiction, pay, {
      title: 'pay.result.eachPaycheck',
      periodCount: PAYCHECK_COUNTS[inputs.frequency],
    });

    return {
      headline: {
        label: getNetPayLabel(jurisdiction.isLocalTaxLocked),
        value: asMoney(paycheck.total.amount),
        caption: asMessage('pay.takeHomePay.caption', {
          frequency: `period.${inputs.frequency}`,
          share: describeShare(pay.netAnnual, grossAnnual),
        }),
        figures: [
          { label: 'pay.result.eachYear', value: asMoney(pay.netAnnual) },
          { label: 'result.effectiveTaxRate', value: describeShare(sumTaxes(pay), grossAnnual) },
          { label: 'pay.takeHomePay.marginalRate', value: describeShare(marginalTax, step) },
        ],
      },
      blocks: [
        paycheck,
        createAverageNotice(jurisdiction.table),
        createPayBreakdown(jurisdiction, pay, { title: 'pay.result.eachYear' }),
        {
          type: 'figures',
          title: 'pay.takeHomePay.working',
          isCollapsed: true,
          figures: [
            { label: 'field.grossPay', value: asMoney(grossAnnual) },
            ...listWorkingFigures(pay),
            {
              label: asMessage('pay.takeHomePay.taxOnNext', {
                amount: asMoney(step, { decimals: 0 }),
              }),
              detail: 'pay.takeHomePay.marginalRate',
              value: asMoney(marginalTax),
            },
          ],
        },
      ],
    };
  },

  assumptions: ['pay.takeHomePay.assumption.rates'],
});
