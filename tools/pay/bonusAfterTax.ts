import { add } from '@/lib/decimal';
import { asMessage, asMoney } from '@/lib/quantity';
import { calculatePay } from '@/tools/shared/jurisdiction';
import { createPayBreakdown, createPayComparison, describeShare } from '@/tools/shared/payBlocks';
import { createPayField, getExampleAmount, getGrossHint } from '@/tools/shared/payFields';
import { definePayTool } from '@/tools/shared/payTool';

export default definePayTool({
  getFields: (table) => ({
    bonus: createPayField(table, {
      label: 'pay.bonusAfterTax.bonus',
      example: getExampleAmount(table, '0.1'),
    }),
    salary: createPayField(table, {
      label: 'field.yearlySalary',
      hint: getGrossHint(table),
      min: '0',
    }),
  }),

  calculateResult({ bonus, salary }, jurisdiction) {
    const baseline = calculatePay(jurisdiction, salary);
    const pay = calculatePay(jurisdiction, add(salary, bonus));
    const breakdown = createPayBreakdown(jurisdiction, pay, {
      title: 'result.whereItGoes',
      baseline,
      grossLabel: 'pay.bonusAfterTax.bonus',
      netLabel: 'result.youReceive',
    });

    return {
      headline: {
        label: jurisdiction.isLocalTaxLocked
          ? 'pay.bonusAfterTax.netBonusBeforeLocalTax'
          : 'pay.bonusAfterTax.netBonus',
        value: asMoney(breakdown.total.amount),
        caption: asMessage('pay.bonusAfterTax.caption', {
          share: describeShare(breakdown.total.amount, bonus),
        }),
      },
      blocks: [
        breakdown,
        { type: 'notice', tone: 'info', text: 'pay.bonusAfterTax.withholdingNotice' },
        createPayComparison(
          jurisdiction,
          ['pay.bonusAfterTax.withoutBonus', 'pay.bonusAfterTax.withBonus'],
          [baseline, pay],
        ),
      ],
    };
  },

  assumptions: ['pay.bonusAfterTax.assumption.ordinaryPay'],
});
