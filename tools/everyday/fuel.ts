import { add, divide, multiply, roundMoney, type Decimal } from '@/lib/decimal';
import { asMessage, asMoney, asNumber, type Displayable } from '@/lib/quantity';
import {
  convertUnit,
  convertUnitPrice,
  getPreferredUnits,
  getUnitName,
  getUnitSymbol,
  listUnits,
  withUnit,
  type UnitId,
} from '@/lib/units';
import { listShareFigures } from '@/tools/everyday/shared/shareFigures';
import { createUnitField, getSelectedId, toConversion } from '@/tools/everyday/shared/unitFields';
import {
  choiceField,
  defineTool,
  integerField,
  moneyField,
  numberField,
  toggleField,
  type ToolResult,
} from '@/tools/framework';

/** `economyUnit` is kilometres per the first of `supplyUnits`, and `example` is in those units. */
const ENERGY_SOURCES = {
  fuel: {
    category: 'fuelEconomy',
    economyUnit: 'kilometrePerLitre',
    supplyUnits: ['litre', 'usGallon', 'ukGallon'],
    example: { economy: '14', price: '1.1', used: '35' },
  },
  electric: {
    category: 'electricEconomy',
    economyUnit: 'kilometrePerKilowattHour',
    supplyUnits: ['kilowattHour'],
    example: { economy: '6', price: '0.25', used: '80' },
  },
} as const;

type EnergySourceId = keyof typeof ENERGY_SOURCES;

const ENERGY_SOURCE_IDS = Object.keys(ENERGY_SOURCES) as EnergySourceId[];

function describeAmount(value: Decimal, unitId: UnitId): Displayable {
  return withUnit(asNumber(value, 2), unitId);
}

function describeEconomy(economy: Decimal, source: EnergySourceId, unitId: UnitId): ToolResult {
  const { category, economyUnit } = ENERGY_SOURCES[source];
  const describeIn = (id: UnitId): Displayable =>
    describeAmount(convertUnit(economy, economyUnit, id), id);
  const figures = listUnits(category)
    .filter((id) => id !== unitId)
    .map((id) => ({ label: getUnitName(id), value: describeIn(id) }));
  return {
    headline: { label: 'measure.category.fuelEconomy', value: describeIn(unitId) },
    blocks: [{ type: 'figures', title: 'everydayMeasures.inOtherUnits', figures }],
  };
}

export default defineTool({
  getFields({ entered, region }) {
    const preferred = getPreferredUnits(region);
    const source = getSelectedId(ENERGY_SOURCE_IDS, entered.source, 'fuel');
    const { category, economyUnit, supplyUnits, example } = ENERGY_SOURCES[source];
    const economyUnits = listUnits(category);
    const defaultSupplyUnit = source === 'fuel' ? preferred.fuelVolume : 'kilowattHour';
    const supplyUnit = getSelectedId<UnitId>(supplyUnits, entered.supplyUnit, defaultSupplyUnit);
    const shownEconomyUnit = getSelectedId(economyUnits, entered.economyUnit, preferred[category]);
    const isCostMode = entered.mode !== 'economy';
    const when = { mode: 'cost' };
    return {
      mode: choiceField({
        label: 'field.mode',
        options: [
          { id: 'cost', label: 'everydayMeasures.fuel.tripCost' },
          { id: 'economy', label: 'measure.category.fuelEconomy' },
        ],
        default: 'cost',
      }),
      source: choiceField({
        label: 'everydayMeasures.fuel.runsOn',
        options: ENERGY_SOURCE_IDS.map((id) => ({
          id,
          label: `everydayMeasures.fuel.source.${id}`,
        })),
        default: 'fuel',
        resets: ['economy', 'economyUnit', 'price', 'used', 'supplyUnit'],
      }),
      distance: numberField({
        label: 'everydayMeasures.fuel.distance',
        min: '0.1',
        max: '1000000',
        example: '320',
      }),
      distanceUnit: createUnitField(['kilometre', 'mile'], {
        default: preferred.distance,
        unitOf: 'distance',
        conversions: { distance: toConversion() },
      }),
      economy: numberField({
        label: 'measure.category.fuelEconomy',
        min: '0.1',
        max: '1000',
        example: convertUnit(example.economy, economyUnit, shownEconomyUnit).toFixed(1),
        when,
      }),
      economyUnit: createUnitField(economyUnits, {
        default: preferred[category],
        unitOf: 'economy',
        conversions: { economy: toConversion() },
        when,
      }),
      price: moneyField({
        label: asMessage('everydayMeasures.fuel.price', { unit: getUnitSymbol(supplyUnit) }),
        max: '10000000',
        // Pumps and tariffs quote fractions of a cent.
        decimals: undefined,
        example: convertUnitPrice(example.price, supplyUnits[0], supplyUnit).toFixed(2),
        when,
      }),
      used: numberField({
        label: `everydayMeasures.fuel.used.${source}`,
        min: '0.01',
        max: '1000000',
        example: convertUnit(example.used, supplyUnits[0], supplyUnit).toFixed(0),
        when: { mode: 'economy' },
      }),
      supplyUnit: createUnitField(supplyUnits, {
        default: defaultSupplyUnit,
        unitOf: isCostMode ? 'price' : 'used',
        conversions: { price: toConversion(convertUnitPrice), used: toConversion() },
        // The hidden one of the two cannot be converted, and must not keep its old number.
        resets: [isCostMode ? 'used' : 'price'],
      }),
      isRoundTrip: toggleField({ label: 'everydayMeasures.fuel.roundTrip', default: false, when }),
      people: integerField({
        label: 'field.people',
        min: '1',
        max: '60',
        default: '1',
        hasStepper: true,
        when,
      }),
      tolls: moneyField({
        label: 'everydayMeasures.fuel.tolls',
        hint: 'everydayMeasures.fuel.tollsHint',
        isOptional: true,
        when,
      }),
    };
  },

  calculateResult(inputs, { region }) {
    const { source, distanceUnit, supplyUnit, tolls } = inputs;
    const { category, economyUnit, supplyUnits } = ENERGY_SOURCES[source];
    const distance = multiply(inputs.distance, inputs.isRoundTrip ? 2 : 1);
    const kilometres = convertUnit(distance, distanceUnit, 'kilometre');
    if (inputs.mode === 'economy') {
      const economy = divide(kilometres, convertUnit(inputs.used, supplyUnit, supplyUnits[0]));
      return describeEconomy(economy, source, getPreferredUnits(region)[category]);
    }

    const economy = convertUnit(inputs.economy, inputs.economyUnit, economyUnit);
    const used = convertUnit(divide(kilometres, economy), supplyUnits[0], supplyUnit);
    // The conversions leave an error in the last digits, which must not tip half a cent down.
    const energyCost = roundMoney(multiply(used, inputs.price).precision(28));
    const total = add(energyCost, tolls);
    const personCount = inputs.people.toNumber();
    return {
      headline: {
        label: 'everydayMeasures.fuel.tripCost',
        value: asMoney(total),
        caption: asMessage('everydayMeasures.fuel.caption', {
          distance: withUnit(asNumber(distance), distanceUnit),
        }),
        figures: [
          {
            label: `everydayMeasures.fuel.used.${source}`,
            value: describeAmount(used, supplyUnit),
          },
          {
            label: asMessage('everydayMeasures.fuel.costPer', {
              unit: getUnitSymbol(distanceUnit),
            }),
            value: asMoney(divide(total, distance)),
          },
        ],
      },
      blocks: [
        personCount > 1 && {
          type: 'figures',
          title: 'result.eachPersonPays',
          figures: listShareFigures(total, personCount, 'everydayMeasures.fuel.people'),
        },
        tolls.gt(0) && {
          type: 'breakdown',
          title: 'result.whereItGoes',
          rows: [
            { label: `everydayMeasures.fuel.source.${source}`, amount: energyCost },
            { label: 'everydayMeasures.fuel.tolls', amount: tolls },
          ],
          total: { label: 'result.totalCost', amount: total },
        },
      ],
    };
  },

  assumptions: ['everydayMeasures.fuel.steadyEconomy', 'everydayMeasures.fuel.notIncluded'],
  sources: [{ title: 'FuelEconomy.gov', url: 'https://www.fueleconomy.gov/trip/' }],
});
