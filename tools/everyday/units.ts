import { asMessage, asNumber } from '@/lib/quantity';
import {
  UNITS,
  UNIT_CATEGORIES,
  convertUnit,
  getCommonPair,
  getUnitName,
  getUnitSymbol,
  listUnits,
  withUnit,
  type UnitCategory,
  type UnitId,
} from '@/lib/units';
import { getSelectedId } from '@/tools/everyday/shared/unitFields';
import { choiceField, defineTool, numberField } from '@/tools/framework';

const DEFAULT_CATEGORY = 'length';
const MAX_VALUE = '1000000000000000';
const SIGNED_CATEGORIES: UnitCategory[] = ['length', 'temperature', 'pressure', 'angle'];

/** People convert into the units that they know: from metric in the US, and to metric elsewhere. */
function getDefaultPair(category: UnitCategory, region: string): [UnitId, UnitId] {
  const [metricUnit, otherUnit] = getCommonPair(category);
  const isSameEverywhere = ['time', 'data', 'energy', 'angle'].includes(category);
  return region === 'US' || isSameEverywhere ? [metricUnit, otherUnit] : [otherUnit, metricUnit];
}

export default defineTool({
  getFields({ entered, region }) {
    const category = getSelectedId(UNIT_CATEGORIES, entered.category, DEFAULT_CATEGORY);
    const unitIds = listUnits(category);
    const options = unitIds.map((id) => ({ id, label: getUnitName(id) }));
    const [defaultFrom, defaultTo] = getDefaultPair(category, region);
    return {
      category: choiceField({
        label: 'everydayMeasures.units.category',
        options: UNIT_CATEGORIES.map((id) => ({ id, label: `measure.category.${id}` })),
        default: DEFAULT_CATEGORY,
        resets: ['from', 'to'],
      }),
      value: numberField({
        label: 'everydayMeasures.value',
        min: SIGNED_CATEGORIES.includes(category) ? `-${MAX_VALUE}` : '0',
        max: MAX_VALUE,
        unit: getUnitSymbol(getSelectedId(unitIds, entered.from, defaultFrom)),
        example: '10',
      }),
      from: choiceField({ label: 'everydayMeasures.from', options, default: defaultFrom }),
      to: choiceField({
        label: 'everydayMeasures.to',
        options,
        default: defaultTo,
        swapsWith: 'from',
      }),
    };
  },

  calculateResult({ category, value, from, to }) {
    if (category === 'temperature' && convertUnit(value, from, 'kelvin').lt(0)) {
      const limit = withUnit(asNumber(convertUnit(0, 'kelvin', from)), from);
      const message = asMessage('everydayMeasures.units.belowAbsoluteZero', { limit });
      return { fieldId: 'value', message };
    }
    if (value.isZero() && (UNITS[from].isReciprocal || UNITS[to].isReciprocal)) {
      return { fieldId: 'value', message: 'everydayMeasures.aboveZero' };
    }

    const conversions = listUnits(category)
      .filter((id) => id !== from)
      .map((id) => ({ id, converted: convertUnit(value, from, id) }))
      .filter(({ converted }) => converted.isFinite());
    return {
      headline: {
        label: getUnitName(to),
        value: withUnit(asNumber(convertUnit(value, from, to)), to),
        figures: [{ label: getUnitName(from), value: withUnit(asNumber(value), from) }],
      },
      blocks: [
        {
          type: 'figures',
          title: 'everydayMeasures.inOtherUnits',
          figures: conversions.map(({ id, converted }) => ({
            label: getUnitName(id),
            value: withUnit(asNumber(converted), id),
          })),
        },
      ],
    };
  },

  assumptions: ['everydayMeasures.units.exactFactors', 'everydayMeasures.units.traditionalUnits'],
  sources: [
    {
      title: 'National Institute of Standards and Technology: SP 811',
      url: 'https://www.nist.gov/pml/special-publication-811',
    },
  ],
});
