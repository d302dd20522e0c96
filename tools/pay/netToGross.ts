import {
  ZERO,
  add,
  divide,
  max,
  multiply,
  roundMoney,
  subtract,
  type Decimal,
} from '@/lib/decimal';
import { findRoot } from '@/lib/finance/rootFinding';
import { asMessage, asMoney } from '@/lib/quantity';
import { calculatePay, sumTaxes, type Jurisdiction, type Pay } from '@/tools/shared/jurisdiction';
import { createAverageNotice, createPayBreakdown, describeShare } from '@/tools/shared/payBlocks';
import {
  PAYCHECK_COUNTS,
  createFrequencyField,
  createPayWithUnitFields,
  getPeriodCount,
} from '@/tools/shared/payFields';
import { definePayTool } from '@/tools/shared/payTool';

const MAX_GROSS_TO_NET_RATIO = 20;
const MAX_CORRECTION_COUNT = 4;

/** The pay whose breakdown over `periodCount` periods a year shows `targetNet`, or comes closest. */
function findPay(
  jurisdiction: Jurisdiction,
  targetNet: Decimal,
  periodCount: number,
): Pay | undefined {
  const calculateForGross = (gross: Decimal): Pay =>
    calculatePay(jurisdiction, multiply(gross, periodCount));
  const getError = (gross: Decimal): Decimal =>
    subtract(divide(calculateForGross(gross).netAnnual, periodCount), targetNet);
  // The example salary is added because a minimum contribution can take all of a very small pay.
  const upperBound = add(
    multiply(targetNet, MAX_GROSS_TO_NET_RATIO),
    divide(jurisdiction.table.exampleGross, periodCount),
  );
  const root = findRoot(getError, ZERO, upperBound, '0.01');
  if (!root) return undefined;

  // Each deduction is rounded to cents, which can leave the displayed net a few cents off.
  let gross = roundMoney(root);
  for (let correctionCount = 0; ; correctionCount += 1) {
    const pay = calculateForGross(gross);
    const { total } = createPayBreakdown(jurisdiction, pay, { title: 'field.netPay', periodCount });
    const shortfall = subtract(targetNet, total.amount);
    if (shortfall.isZero() || correctionCount === MAX_CORRECTION_COUNT) return pay;
    gross = max(ZERO, add(gross, shortfall.gt(0) ? '0.01' : '-0.01'));
  }
}

export default definePayTool({
  getFields: (table, { entered }) => ({
    ...createPayWithUnitFields(table, entered, { label: 'field.targetNetPay' }),
    frequency: createFrequencyField(table),
  }),

  calculateResult(inputs, jurisdiction) {
    const label = jurisdiction.isLocalTaxLocked
      ? 'pay.netToGross.grossNeededBeforeLocalTax'
      : 'pay.netToGross.grossNeeded';
    const pay = findPay(jurisdiction, inputs.pay, getPeriodCount(inputs));
    if (!pay) {
      const caption = 'pay.netToGross.unreachableCaption';
      return { headline: { label, value: 'result.outOfReach', caption }, blocks: [] };
    }
    const year = createPayBreakdown(jurisdiction, pay, { title: 'pay.result.eachYear' });
    const paycheck = createPayBreakdown(jurisdiction, pay, {
      title: 'pay.result.eachPaycheck',
      periodCount: PAYCHECK_COUNTS[inputs.frequency],
    });
    const isYearly = inputs.payUnit === 'year';
    const [primary, secondary] = isYearly ? [year, paycheck] : [paycheck, year];

    return {
      headline: {
        label,
        value: asMoney(primary.start.amount),
        caption: asMessage('pay.netToGross.caption', {
          frequency: isYearly ? 'period.yearly' : `period.${inputs.frequency}`,
          net: asMoney(primary.total.amount),
        }),
        figures: [
          { label: secondary.title, value: asMoney(secondary.start.amount) },
          {
            label: 'result.effectiveTaxRate',
            value: describeShare(sumTaxes(pay), pay.grossAnnual),
          },
        ],
      },
      blocks: [primary, secondary, createAverageNotice(jurisdiction.table)],
    };
  },

  assumptions: ['pay.netToGross.assumption.thresholds'],
});
