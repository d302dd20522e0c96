import data from '@/data/national/gb/stampDuty.json';
import { add, divide, floor, multiply, subtract, toPercent, type Decimal } from '@/lib/decimal';
import { asLiteral, asMessage, asMoney, asPercent } from '@/lib/quantity';
import { sliceByBrackets } from '@/lib/rules/brackets';
import type { Bracket } from '@/lib/rules/rule';
import {
  choiceField,
  defineTool,
  moneyField,
  toggleField,
  type BreakdownRow,
} from '@/tools/framework';
import { sumAmounts } from '@/tools/shared/breakdowns';

interface Purchase {
  price: Decimal;
  nation: 'england' | 'scotland' | 'wales';
  buyer: 'standard' | 'firstHome' | 'additionalHome';
  isNonResident: boolean;
}

const { england, scotland, wales } = data;

function selectBrackets({ price, nation, buyer }: Purchase): Bracket[] {
  const isSurcharged = buyer === 'additionalHome' && price.gte(data.minSurchargePrice);
  if (nation === 'scotland') return buyer === 'firstHome' ? scotland.firstHome : scotland.standard;
  if (nation === 'wales') return isSurcharged ? wales.additionalHome : wales.standard;
  if (buyer === 'firstHome' && price.lte(england.maxFirstHomePrice)) return england.firstHome;
  return isSurcharged ? england.additionalHome : england.standard;
}

/** Tax is rounded down to the pound. */
function listTaxRows(purchase: Purchase): BreakdownRow[] {
  const { price, nation, buyer, isNonResident } = purchase;
  const isAboveMinimum = price.gte(data.minSurchargePrice);
  const extraRate = isNonResident && isAboveMinimum ? england.nonResidentRate : 0;
  const createRow = (
    label: BreakdownRow['label'],
    base: Decimal,
    rate: Decimal | number,
  ): BreakdownRow => ({
    label,
    detail: asMessage('result.rateOnAmount', {
      rate: asPercent(toPercent(rate)),
      amount: asMoney(base),
    }),
    amount: floor(multiply(base, rate)),
  });
  const rows = sliceByBrackets(price, selectBrackets(purchase)).map(({ from, portion, rate }) => {
    const range = asMessage('result.range', {
      from: asMoney(from, { decimals: 0 }),
      to: asMoney(add(from, portion), { decimals: 0 }),
    });
    return createRow(range, portion, add(rate, extraRate));
  });
  return nation === 'scotland' && buyer === 'additionalHome' && isAboveMinimum
    ? [...rows, createRow(asLiteral(scotland.supplementName), price, scotland.supplementRate)]
    : rows;
}

export default defineTool({
  getFields: () => ({
    price: moneyField({ label: 'field.homePrice', min: '1', example: '350000' }),
    nation: choiceField({
      label: 'anglosphere.stampDuty.location',
      options: [
        { id: 'england', label: 'anglosphere.stampDuty.england' },
        { id: 'scotland', label: 'places.GB.SCT' },
        { id: 'wales', label: 'places.GB.WLS' },
      ],
      default: 'england',
    }),
    buyer: choiceField({
      label: 'anglosphere.stampDuty.buyer',
      options: [
        { id: 'firstHome', label: 'field.firstHome' },
        { id: 'standard', label: 'anglosphere.stampDuty.nextHome' },
        { id: 'additionalHome', label: 'anglosphere.stampDuty.additionalHome' },
      ],
      default: 'standard',
    }),
    isNonResident: toggleField({
      label: 'anglosphere.stampDuty.nonResident',
      default: false,
      when: { nation: 'england' },
      isAdvanced: true,
    }),
  }),

  calculateResult(purchase) {
    const { price, nation, buyer } = purchase;
    const rows = listTaxRows(purchase);
    const tax = sumAmounts(rows);
    const relief = subtract(sumAmounts(listTaxRows({ ...purchase, buyer: 'standard' })), tax);
    const isFirstHome = buyer === 'firstHome';

    return {
      headline: {
        label: asLiteral(data[nation].taxName),
        value: asMoney(tax),
        caption: relief.gt(0)
          ? asMessage('anglosphere.stampDuty.relief', { amount: asMoney(relief) })
          : undefined,
        figures: [
          { label: 'result.effectiveTaxRate', value: asPercent(toPercent(divide(tax, price))) },
          { label: 'result.totalCost', value: asMoney(add(price, tax)) },
        ],
      },
      blocks: [
        isFirstHome &&
          nation === 'england' &&
          price.gt(england.maxFirstHomePrice) && {
            type: 'notice',
            tone: 'warning',
            text: asMessage('anglosphere.stampDuty.reliefLost', {
              limit: asMoney(england.maxFirstHomePrice, { decimals: 0 }),
            }),
          },
        isFirstHome &&
          nation === 'wales' && {
            type: 'notice',
            tone: 'info',
            text: 'anglosphere.stampDuty.noWelshRelief',
          },
        {
          type: 'breakdown',
          title: 'anglosphere.common.taxByBand',
          rows,
          total: { label: 'result.tax', amount: tax },
        },
      ],
    };
  },

  assumptions: ['anglosphere.stampDuty.assumption'],
  sources: [],
  getDataSet: () => data,
});
