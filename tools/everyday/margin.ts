import {
  ONE,
  add,
  divide,
  fromPercent,
  multiply,
  roundMoney,
  subtract,
  toPercent,
  type Decimal,
} from '@/lib/decimal';
import { asMoney, asPercent } from '@/lib/quantity';
import {
  defineTool,
  moneyField,
  percentField,
  type EnteredValues,
  type FieldConflict,
  type Figure,
} from '@/tools/framework';

const FIELD_IDS = ['cost', 'price', 'margin', 'markup'] as const;

type FieldId = (typeof FIELD_IDS)[number];
type Values = Record<FieldId, Decimal>;

function listFilledIds(entered: EnteredValues): FieldId[] {
  // A lone minus sign is the start of a number, and the form reads it as empty.
  return FIELD_IDS.filter((id) => entered[id] && entered[id] !== '-');
}

/** The first empty fields are required until two are filled. */
function listRequiredIds(entered: EnteredValues): FieldId[] {
  const filledIds = listFilledIds(entered);
  const missingCount = Math.max(2 - filledIds.length, 0);
  return FIELD_IDS.filter((id) => !filledIds.includes(id)).slice(0, missingCount);
}

function findConflict(values: Values, filledIds: FieldId[]): FieldConflict | undefined {
  const [firstId, secondId, thirdId] = filledIds;
  if (thirdId) return { fieldId: thirdId, message: 'everydayMoney.margin.onlyTwo' };
  if (firstId === 'margin')
    return { fieldId: 'markup', message: 'everydayMoney.margin.needsAmount' };
  if (firstId !== 'cost' || secondId === 'price') return undefined;
  if (values.cost.isZero()) return { fieldId: 'cost', message: 'everydayMoney.margin.needsCost' };
  if (values.margin.eq(100))
    return { fieldId: 'margin', message: 'everydayMoney.margin.fullMargin' };
  return undefined;
}

/** The unrounded cost and price, from whichever two fields are filled. */
function solveAmounts(values: Values, filledIds: FieldId[]): Pick<Values, 'cost' | 'price'> {
  const { cost, price } = values;
  const isCostKnown = filledIds.includes('cost');
  if (filledIds.includes('margin')) {
    const costShare = subtract(ONE, fromPercent(values.margin));
    return isCostKnown
      ? { cost, price: divide(cost, costShare) }
      : { cost: multiply(price, costShare), price };
  }
  if (filledIds.includes('markup')) {
    const priceFactor = add(ONE, fromPercent(values.markup));
    return isCostKnown
      ? { cost, price: multiply(cost, priceFactor) }
      : { cost: divide(price, priceFactor), price };
  }
  return { cost, price };
}

export default defineTool({
  getFields({ entered }) {
    const requiredIds = listRequiredIds(entered);
    const getSettings = (
      id: FieldId,
    ): { label: string; isOptional: boolean; isHalfWidth: true } => ({
      label: `everydayMoney.margin.${id}`,
      isOptional: !requiredIds.includes(id),
      isHalfWidth: true,
    });
    // Examples go only into required fields, so that they never make a third value.
    const getExample = (id: FieldId, example: string): string | undefined =>
      requiredIds.includes(id) ? example : undefined;
    return {
      cost: moneyField({
        ...getSettings('cost'),
        hint: 'everydayMoney.margin.anyTwo',
        example: getExample('cost', '60'),
      }),
      price: moneyField({
        ...getSettings('price'),
        min: '0.01',
        example: getExample('price', '100'),
      }),
      margin: percentField({ ...getSettings('margin'), min: '-1000', decimals: 4 }),
      markup: percentField({ ...getSettings('markup'), min: '-99.99', max: '100000', decimals: 4 }),
    };
  },

  calculateResult(values, { entered }) {
    const filledIds = listFilledIds(entered);
    const conflict = findConflict(values, filledIds);
    if (conflict) return conflict;

    const exact = solveAmounts(values, filledIds);
    const exactProfit = subtract(exact.price, exact.cost);
    const cost = roundMoney(exact.cost);
    const price = roundMoney(exact.price);
    const profit = subtract(price, cost);
    const displayedValues = {
      cost: asMoney(cost),
      price: asMoney(price),
      margin: asPercent(toPercent(divide(exactProfit, exact.price))),
      markup: exact.cost.isZero()
        ? 'everydayMoney.margin.noMarkup'
        : asPercent(toPercent(divide(exactProfit, exact.cost))),
    };
    const toFigure = (id: FieldId): Figure => ({
      label: `everydayMoney.margin.${id}`,
      value: displayedValues[id],
    });
    const [answerId = 'margin', ...otherIds] = FIELD_IDS.filter((id) => !filledIds.includes(id));
    const profitLabel = profit.lt(0) ? 'result.loss' : 'everydayMoney.margin.profit';

    return {
      headline: {
        ...toFigure(answerId),
        figures: [{ label: profitLabel, value: asMoney(profit.abs()) }, ...otherIds.map(toFigure)],
      },
      blocks: [
        profit.lt(0)
          ? { type: 'notice', tone: 'warning', text: 'everydayMoney.margin.belowCost' }
          : {
              type: 'breakdown',
              title: 'result.whereItGoes',
              rows: [
                { label: 'everydayMoney.margin.cost', amount: cost },
                { label: profitLabel, amount: profit },
              ],
              total: { label: 'everydayMoney.margin.price', amount: price },
            },
      ],
    };
  },

  assumptions: ['everydayMoney.margin.definitions', 'assumption.beforeTax'],
  sources: [
    {
      title: 'business.gov.au',
      url: 'https://business.gov.au/products-and-services/choose-a-pricing-strategy',
    },
  ],
});
