import data from '@/data/national/us/capitalGains.json';
import {
  ZERO,
  add,
  clamp,
  divide,
  min,
  multiply,
  roundMoney,
  subtract,
  toPercent,
  type Decimal,
} from '@/lib/decimal';
import { asMessage, asMoney, asPercent } from '@/lib/quantity';
import { sliceByBrackets, sumSlices } from '@/lib/rules/brackets';
import { calculateTakeHomePay } from '@/lib/tax';
import { defineTool, moneyField, toggleField, type ToolResult } from '@/tools/framework';
import { getLineAmount, requireRateTable } from '@/tools/national/shared/rateTable';
import { createFilingStatusField } from './filingStatus';

type FilingStatus = keyof typeof data.filingStatuses;

const RESULT_LABEL = 'anglosphere.capitalGains.result';

/** The extra income tax that `gain` causes on top of `income`, for each holding period. */
function getIncomeTaxes(
  gain: Decimal,
  { income, filingStatus }: { income: Decimal; filingStatus: FilingStatus },
  today: string,
): { shortTerm: Decimal; longTerm: Decimal } {
  const table = requireRateTable('US', today);
  const before = calculateTakeHomePay(table, { grossAnnual: income, filingStatus });
  const after = calculateTakeHomePay(table, { grossAnnual: add(income, gain), filingStatus });
  const { longTermBrackets } = data.filingStatuses[filingStatus];
  const getLongTermTax = (pay: typeof before): Decimal =>
    sumSlices(sliceByBrackets(getLineAmount(pay, 'taxableIncome'), longTermBrackets));
  const shortTerm = subtract(
    getLineAmount(after, 'taxBeforeCredits'),
    getLineAmount(before, 'taxBeforeCredits'),
  );
  // The IRS worksheet charges the ordinary tax where that is lower.
  const longTerm = min(
    roundMoney(subtract(getLongTermTax(after), getLongTermTax(before))),
    shortTerm,
  );
  return { shortTerm, longTerm };
}

function describeNoGain(loss: Decimal, filingStatus: FilingStatus): ToolResult {
  const limit = asMoney(data.filingStatuses[filingStatus].lossLimit, { decimals: 0 });
  const caption = loss.isZero()
    ? undefined
    : asMessage('anglosphere.capitalGains.loss', { amount: asMoney(loss), limit });
  return { headline: { label: RESULT_LABEL, value: asMoney(0), caption }, blocks: [] };
}

export default defineTool({
  getFields: () => ({
    salePrice: moneyField({ label: 'field.salePrice', example: '50000', isHalfWidth: true }),
    purchasePrice: moneyField({
      label: 'field.purchasePrice',
      example: '20000',
      isHalfWidth: true,
    }),
    isLongTerm: toggleField({ label: 'anglosphere.capitalGains.heldOverAYear', default: true }),
    income: moneyField({
      label: 'anglosphere.capitalGains.income',
      hint: 'anglosphere.capitalGains.incomeHint',
      example: '85000',
    }),
    filingStatus: createFilingStatusField(),
    fees: moneyField({ label: 'field.fees', isOptional: true, isAdvanced: true }),
  }),

  calculateResult(inputs, { today }) {
    const { income, filingStatus, isLongTerm } = inputs;
    const gain = subtract(inputs.salePrice, add(inputs.purchasePrice, inputs.fees));
    if (gain.lte(0)) return describeNoGain(gain.abs(), filingStatus);

    const { shortTerm, longTerm } = getIncomeTaxes(gain, inputs, today);
    const { investmentTaxThreshold } = data.filingStatuses[filingStatus];
    const investmentTaxBase = clamp(
      subtract(add(income, gain), investmentTaxThreshold),
      ZERO,
      gain,
    );
    const investmentTax = roundMoney(multiply(investmentTaxBase, data.investmentTaxRate));
    const incomeTax = isLongTerm ? longTerm : shortTerm;
    const tax = add(incomeTax, investmentTax);
    const longTermSaving = subtract(shortTerm, longTerm);

    return {
      headline: {
        label: RESULT_LABEL,
        value: asMoney(tax),
        caption: longTermSaving.gt(0)
          ? asMessage('anglosphere.capitalGains.longTermSaving', {
              amount: asMoney(longTermSaving),
            })
          : undefined,
        figures: [
          { label: 'result.gain', value: asMoney(gain) },
          { label: 'result.effectiveTaxRate', value: asPercent(toPercent(divide(tax, gain))) },
        ],
      },
      blocks: [
        {
          type: 'breakdown',
          title: 'result.whereItGoes',
          start: { label: 'result.gain', amount: gain },
          rows: [
            { label: 'tax.line.federalIncomeTax', amount: incomeTax },
            { label: 'anglosphere.capitalGains.investmentTax', amount: investmentTax },
          ].filter(({ amount }) => amount.gt(0)),
          total: { label: 'result.afterTax', amount: subtract(gain, tax) },
        },
      ],
    };
  },

  assumptions: [
    'anglosphere.capitalGains.scopeAssumption',
    'anglosphere.capitalGains.deductionAssumption',
  ],
  sources: [],
  getDataSet: () => data,
});
