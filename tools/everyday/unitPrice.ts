import { divide, multiply, subtract, toPercent, type Decimal } from '@/lib/decimal';
import { asLiteral, asMessage, asMoney, asPercent, type Displayable } from '@/lib/quantity';
import { convertUnit, getPreferredUnits, getUnitSymbol, type UnitId } from '@/lib/units';
import { createUnitField, getSelectedId, toConversion } from '@/tools/everyday/shared/unitFields';
import {
  choiceField,
  defineTool,
  listField,
  moneyField,
  numberField,
  textField,
  type ChoiceField,
  type NumberField,
  type TextField,
} from '@/tools/framework';
import { getItemName } from '@/tools/shared/itemNames';

const MEASURES = ['weight', 'volume', 'count'] as const;
const MEASURE_LABELS = {
  weight: 'measure.category.mass',
  volume: 'measure.category.volume',
  count: 'everydayMeasures.unitPrice.count',
};
const WEIGHT_UNITS: UnitId[] = ['gram', 'kilogram', 'ounce', 'pound', 'jin'];
const VOLUME_UNITS: UnitId[] = [
  'millilitre',
  'litre',
  'usFluidOunce',
  'usPint',
  'usQuart',
  'usGallon',
  'ukPint',
];

/** Unit prices that agree to this many significant digits are tied. */
const TIE_PRECISION = 6;
const MAX_DECIMALS = 8;

type Measure = (typeof MEASURES)[number];

/** Items that are sold by count have no unit field. */
type ItemFields = { name: TextField; price: NumberField; quantity: NumberField } & (
  { unit: ChoiceField<UnitId> } | Record<never, never>
);

function getUnitChoices(
  measure: Measure,
  region: string,
): { unitIds: UnitId[]; packUnit: UnitId; shelfUnit: UnitId } {
  const { groceryWeight, groceryVolume } = getPreferredUnits(region);
  if (measure === 'volume') {
    const shelfUnit = groceryVolume === 'millilitre' ? 'litre' : groceryVolume;
    return { unitIds: VOLUME_UNITS, packUnit: groceryVolume, shelfUnit };
  }
  const shelfUnit = groceryWeight === 'gram' ? 'kilogram' : 'pound';
  return { unitIds: WEIGHT_UNITS, packUnit: groceryWeight, shelfUnit };
}

function getItemTitle(index: number): Displayable {
  return getItemName('everydayMeasures.unitPrice.item', index);
}

function createItemFields(index: number, measure: Measure, region: string): ItemFields {
  const { unitIds, packUnit } = getUnitChoices(measure, region);
  const isInSmallUnits = measure !== 'count' && ['gram', 'millilitre'].includes(packUnit);
  const unit = createUnitField(unitIds, {
    default: packUnit,
    conversions: { quantity: toConversion() },
    isHalfWidth: true,
  });
  return {
    name: textField({ label: 'field.name', placeholder: getItemTitle(index), isHalfWidth: true }),
    price: moneyField({
      label: 'field.price',
      min: '0.01',
      isHalfWidth: true,
      example: `${3 + index * 2}.49`,
    }),
    // The unit comes before the quantity, because choosing it converts what is already entered.
    ...(measure !== 'count' && { unit }),
    quantity: numberField({
      label: 'field.quantity',
      min: '0.001',
      max: '1000000',
      isHalfWidth: measure !== 'count',
      example: String((index + 1) * (isInSmallUnits ? 400 : 12)),
    }),
  };
}

/** Two places, or as many as it takes to show two digits of each price and tell them apart. */
function chooseDecimals(unitPrices: Decimal[]): number {
  const distinctCount = new Set(unitPrices.map(String)).size;
  for (let decimals = 2; decimals < MAX_DECIMALS; decimals += 1) {
    const isLegible = unitPrices.every((price) => price.gte(`1e${1 - decimals}`));
    const shownPrices = new Set(unitPrices.map((price) => price.toFixed(decimals)));
    if (isLegible && shownPrices.size === distinctCount) return decimals;
  }
  return MAX_DECIMALS;
}

export default defineTool({
  getFields({ entered, region }) {
    const measure = getSelectedId(MEASURES, entered.measure, 'weight');
    const { unitIds, shelfUnit } = getUnitChoices(measure, region);
    return {
      measure: choiceField({
        label: 'everydayMeasures.unitPrice.soldBy',
        options: MEASURES.map((id) => ({ id, label: MEASURE_LABELS[id] })),
        default: 'weight',
      }),
      items: listField({
        label: 'everydayMeasures.unitPrice.items',
        getItemFields: (index) => createItemFields(index, measure, region),
        getItemTitle,
        addLabel: 'everydayMeasures.unitPrice.addItem',
        minCount: 2,
        maxCount: 8,
        defaultCount: 2,
      }),
      shelfUnit: createUnitField(unitIds, {
        label: 'everydayMeasures.unitPrice.comparePer',
        default: shelfUnit,
        hasRegionalDefault: true,
        when: { measure: ['weight', 'volume'] },
      }),
    };
  },

  calculateResult({ measure, items, shelfUnit }) {
    const ranking = items
      .map((item, index) => {
        const { name, price, quantity } = item;
        const size = 'unit' in item ? convertUnit(quantity, item.unit, shelfUnit) : quantity;
        const exactUnitPrice = divide(price, size);
        return {
          label: name ? asLiteral(name) : getItemTitle(index),
          size,
          exactUnitPrice,
          unitPrice: exactUnitPrice.precision(TIE_PRECISION),
        };
      })
      .sort((left, right) => left.unitPrice.comparedTo(right.unitPrice) ?? 0);
    const [best] = ranking;
    if (!best) throw new Error('items must not be empty');
    const runnerUp = ranking.find(({ unitPrice }) => unitPrice.gt(best.unitPrice));
    const winners = ranking.filter(({ unitPrice }) => unitPrice.eq(best.unitPrice));
    const bestLabel =
      winners.length > 1 ? 'everydayMeasures.unitPrice.tie' : 'everydayMeasures.unitPrice.best';

    const decimals = chooseDecimals(ranking.map(({ unitPrice }) => unitPrice));
    const describePrice = (unitPrice: Decimal): Displayable => {
      const value = asMoney(unitPrice, { decimals });
      return measure === 'count'
        ? asMessage('everydayMeasures.unitPrice.each', { value })
        : asMessage('everydayMeasures.pricePerUnit', { value, unit: getUnitSymbol(shelfUnit) });
    };
    const describeExtraCost = (unitPrice: Decimal): Displayable => {
      const share = divide(subtract(unitPrice, best.exactUnitPrice), best.exactUnitPrice);
      return asMessage('everydayMeasures.unitPrice.dearer', { value: asPercent(toPercent(share)) });
    };

    return {
      headline: {
        label: bestLabel,
        value: describePrice(best.exactUnitPrice),
        caption: winners
          .map(({ label }) => label)
          .reduce((left, right) => asMessage('everydayMeasures.unitPrice.names', { left, right })),
        figures: runnerUp && [
          {
            label: asMessage('everydayMeasures.unitPrice.saving', { name: runnerUp.label }),
            value: asMoney(
              multiply(subtract(runnerUp.exactUnitPrice, best.exactUnitPrice), best.size),
            ),
          },
        ],
      },
      blocks: [
        {
          type: 'figures',
          title: 'everydayMeasures.unitPrice.ranking',
          figures: ranking.map((item) => ({
            label: item.label,
            value: describePrice(item.exactUnitPrice),
            detail: winners.includes(item) ? bestLabel : describeExtraCost(item.exactUnitPrice),
          })),
        },
      ],
    };
  },

  assumptions: ['everydayMeasures.unitPrice.sameQuality'],
  sources: [
    {
      title: 'National Institute of Standards and Technology',
      url: 'https://www.nist.gov/blogs/taking-measure/unit-price-right',
    },
    {
      title: 'Australian Competition and Consumer Commission',
      url: 'https://www.accc.gov.au/business/pricing/unit-pricing',
    },
  ],
});
