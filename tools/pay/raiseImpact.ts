import { add, divide, fromPercent, roundMoney, subtract } from '@/lib/decimal';
import { asMessage, asMoney } from '@/lib/quantity';
import { choiceField, percentField } from '@/tools/framework';
import { calculatePay, getNetGain } from '@/tools/shared/jurisdiction';
import {
  createAverageNotice,
  createPayBreakdown,
  createPayComparison,
  describeShare,
} from '@/tools/shared/payBlocks';
import {
  PAYCHECK_COUNTS,
  createFrequencyField,
  createPayField,
  createPayWithUnitFields,
  getExampleAmount,
  getGrossHint,
  toAnnualPay,
} from '@/tools/shared/payFields';
import { definePayTool } from '@/tools/shared/payTool';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';

export default definePayTool({
  getFields: (table, { entered }) => ({
    ...createPayWithUnitFields(table, entered, {
      label: 'pay.raiseImpact.currentPay',
      hint: getGrossHint(table),
    }),
    mode: choiceField({
      label: 'pay.raiseImpact.mode',
      options: [
        { id: 'percent', label: 'everydayMeasures.percentage.title' },
        { id: 'amount', label: 'field.amount' },
      ],
      default: 'percent',
    }),
    raisePercent: percentField({
      label: 'pay.raiseImpact.raise',
      when: { mode: 'percent' },
      min: '0.01',
      max: '1000',
      presets: ['2', '3', '5', '10'],
      example: '5',
    }),
    raiseAmount: createPayField(table, {
      label: 'pay.raiseImpact.raise',
      when: { mode: 'amount' },
      unit: 'period.perYear',
      example: getExampleAmount(table, '0.05'),
    }),
    inflation: percentField({
      label: 'field.yearlyInflation',
      min: '-20',
      max: '1000',
      default: '3',
      isHalfWidth: true,
    }),
    frequency: createFrequencyField(table),
  }),

  calculateResult(inputs, jurisdiction) {
    const salary = toAnnualPay(inputs);
    const raise =
      inputs.mode === 'amount' ? inputs.raiseAmount : getPercentAmount(salary, inputs.raisePercent);
    const baseline = calculatePay(jurisdiction, salary);
    const pay = calculatePay(jurisdiction, add(salary, raise));
    const netGain = getNetGain(baseline, pay);
    const realNet = roundMoney(divide(pay.netAnnual, add(1, fromPercent(inputs.inflation))));
    const realGain = subtract(realNet, baseline.netAnnual);
    const breakdown = createPayBreakdown(jurisdiction, pay, {
      title: 'pay.result.eachPaycheck',
      periodCount: PAYCHECK_COUNTS[inputs.frequency],
      baseline,
      grossLabel: 'pay.raiseImpact.raise',
      netLabel: 'result.youReceive',
    });

    return {
      headline: {
        label: jurisdiction.isLocalTaxLocked
          ? 'pay.raiseImpact.netGainBeforeLocalTax'
          : 'pay.raiseImpact.netGain',
        value: asMoney(breakdown.total.amount),
        caption: asMessage('pay.raiseImpact.caption', {
          frequency: `period.${inputs.frequency}`,
          share: describeShare(netGain, raise),
        }),
        figures: [
          { label: 'pay.result.eachYear', value: asMoney(netGain) },
          { label: 'pay.raiseImpact.realGain', value: asMoney(realGain) },
        ],
      },
      blocks: [
        realGain.lt(0) && {
          type: 'notice',
          tone: 'warning',
          text: asMessage('pay.raiseImpact.belowInflation', { amount: asMoney(realGain.abs()) }),
        },
        breakdown,
        createAverageNotice(jurisdiction.table),
        createPayComparison(
          jurisdiction,
          ['result.now', 'pay.raiseImpact.withRaise'],
          [baseline, pay],
        ),
      ],
    };
  },

  assumptions: ['pay.raiseImpact.assumption.fullYear', 'pay.raiseImpact.assumption.realGain'],
});
