/** Height and weight, each as one number (170 cm) or as two parts (5 ft 7 in). */
import { add, floor, round, subtract, type Decimal } from '@/lib/decimal';
import { convertUnit, getPreferredUnits, getUnitSymbol, type UnitId } from '@/lib/units';
import {
  integerField,
  numberField,
  type ChoiceField,
  type EnteredValues,
  type Inputs,
  type NumberField,
  type ToolContext,
} from '@/tools/framework';
import { readForm } from '@/tools/framework/form';
import { createUnitField, getSelectedId, toConversion } from './unitFields';

interface BodyMeasure {
  id: 'height' | 'weight';
  /** The first is the metric unit, in which `min`, `max` and `example` are given. */
  unitIds: [UnitId, ...UnitId[]];
  /** Choosing `majorUnit` shows two fields, the second in `minorUnit`. */
  majorUnit: UnitId;
  minorUnit: UnitId;
  min: number;
  max: number;
  example: number;
}

type MeasureFields = Record<'single' | 'major' | 'minor', NumberField>;
type NumberFieldId = `${BodyMeasure['id']}${'' | 'Major' | 'Minor'}`;
type BodyFields = Record<`${BodyMeasure['id']}Unit`, ChoiceField<UnitId>> &
  Record<NumberFieldId, NumberField>;

const HEIGHT: BodyMeasure = {
  id: 'height',
  unitIds: ['centimetre', 'foot'],
  majorUnit: 'foot',
  minorUnit: 'inch',
  min: 100,
  max: 250,
  example: 170,
};

const WEIGHT: BodyMeasure = {
  id: 'weight',
  unitIds: ['kilogram', 'pound', 'stone'],
  majorUnit: 'stone',
  minorUnit: 'pound',
  min: 20,
  max: 400,
  example: 68,
};

/** The unit of the single field, which holds the total in `minorUnit` while the parts are shown. */
function getSingleUnit(measure: BodyMeasure, unitId: UnitId): UnitId {
  return unitId === measure.majorUnit ? measure.minorUnit : unitId;
}

/** `total` is in `minorUnit`. */
export function splitIntoParts(
  total: Decimal,
  majorUnit: UnitId,
  minorUnit: UnitId,
): [Decimal, Decimal] {
  const major = floor(convertUnit(total, minorUnit, majorUnit));
  return [major, subtract(total, convertUnit(major, majorUnit, minorUnit))];
}

function joinParts(measure: BodyMeasure, major: Decimal, minor: Decimal, toId: UnitId): Decimal {
  const total = add(convertUnit(major, measure.majorUnit, measure.minorUnit), minor);
  return convertUnit(total, measure.minorUnit, toId);
}

function createNumberFields(measure: BodyMeasure, unitId: UnitId): MeasureFields {
  const { id, unitIds, majorUnit, minorUnit } = measure;
  const singleUnit = getSingleUnit(measure, unitId);
  const toWholeUnits = (value: number, toId: UnitId): Decimal =>
    floor(convertUnit(value, unitIds[0], toId));
  const getBounds = (toId: UnitId): { min: string; max: string } => ({
    min: toWholeUnits(measure.min, toId).toFixed(),
    max: toWholeUnits(measure.max, toId).toFixed(),
  });
  const exampleParts = splitIntoParts(
    toWholeUnits(measure.example, minorUnit),
    majorUnit,
    minorUnit,
  );
  const partSettings = { isHalfWidth: true, when: { [`${id}Unit`]: majorUnit } };
  return {
    single: numberField({
      label: `everydayMeasures.body.${id}`,
      unit: getUnitSymbol(singleUnit),
      ...getBounds(singleUnit),
      decimals: 2,
      example: toWholeUnits(measure.example, singleUnit).toFixed(),
      when: { [`${id}Unit`]: unitIds.filter((candidate) => candidate !== majorUnit) },
    }),
    major: integerField({
      label: `everydayMeasures.body.${id}`,
      unit: getUnitSymbol(majorUnit),
      ...getBounds(majorUnit),
      example: exampleParts[0].toFixed(),
      ...partSettings,
    }),
    minor: numberField({
      label: `measure.unit.${minorUnit}`,
      unit: getUnitSymbol(minorUnit),
      max: convertUnit(1, majorUnit, minorUnit).toFixed(),
      decimals: 2,
      isOptional: true,
      example: exampleParts[1].toFixed(),
      ...partSettings,
    }),
  };
}

/** The value of a field even while it is hidden; undefined when it is missing or invalid. */
function readValue(field: NumberField, text = ''): Decimal | undefined {
  const [reading] = readForm({ value: { ...field, when: {} } }, { value: text }).fields;
  return !reading || reading.isMissing || reading.error ? undefined : (reading.value as Decimal);
}

/**
 * `conversions` reach only visible fields. The fields that a switch of unit reveals are therefore
 * reset, and their defaults restate the fields that it hides.
 */
function addRestatedDefaults(
  measure: BodyMeasure,
  unitId: UnitId,
  { single, major, minor }: MeasureFields,
  entered: EnteredValues,
): MeasureFields {
  const { id, majorUnit, minorUnit } = measure;
  if (unitId === majorUnit) {
    const total = readValue(single, entered[id]);
    const parts = total && splitIntoParts(total, majorUnit, minorUnit);
    return {
      single,
      major: { ...major, default: parts?.[0].toFixed() },
      minor: { ...minor, default: parts?.[1].toFixed() },
    };
  }
  const majorValue = readValue(major, entered[`${id}Major`]);
  const minorValue = readValue(minor, entered[`${id}Minor`]);
  const total = majorValue && minorValue && joinParts(measure, majorValue, minorValue, unitId);
  return { single: { ...single, default: total && round(total, 2).toFixed() }, major, minor };
}

function createMeasureFields(
  measure: BodyMeasure,
  defaultUnit: UnitId,
  entered: EnteredValues,
): MeasureFields & { unit: ChoiceField<UnitId> } {
  const { id, unitIds, majorUnit } = measure;
  const unitId = getSelectedId(unitIds, entered[`${id}Unit`], defaultUnit);
  const keepValue = (value: Decimal): Decimal => value;
  return {
    unit: createUnitField(unitIds, {
      label: `everydayMeasures.body.${id}Unit`,
      default: defaultUnit,
      isHalfWidth: true,
      resets: unitId === majorUnit ? [id] : [`${id}Major`, `${id}Minor`],
      conversions: {
        [id]: toConversion((value, fromId, toId) =>
          convertUnit(value, fromId, getSingleUnit(measure, toId)),
        ),
        [`${id}Major`]: keepValue,
        [`${id}Minor`]: keepValue,
      },
    }),
    ...addRestatedDefaults(measure, unitId, createNumberFields(measure, unitId), entered),
  };
}

export function createBodyFields({ region, entered }: ToolContext): BodyFields {
  const { bodyHeight, bodyWeight } = getPreferredUnits(region);
  const height = createMeasureFields(HEIGHT, bodyHeight, entered);
  const weight = createMeasureFields(WEIGHT, bodyWeight, entered);
  return {
    weightUnit: weight.unit,
    heightUnit: height.unit,
    weight: weight.single,
    weightMajor: weight.major,
    weightMinor: weight.minor,
    height: height.single,
    heightMajor: height.major,
    heightMinor: height.minor,
  };
}

function readMeasure(measure: BodyMeasure, inputs: Inputs<BodyFields>, toId: UnitId): Decimal {
  const unitId = inputs[`${measure.id}Unit`];
  return unitId === measure.majorUnit
    ? joinParts(measure, inputs[`${measure.id}Major`], inputs[`${measure.id}Minor`], toId)
    : convertUnit(inputs[measure.id], unitId, toId);
}

export function readBody(inputs: Inputs<BodyFields>): { kilograms: Decimal; metres: Decimal } {
  return {
    kilograms: readMeasure(WEIGHT, inputs, 'kilogram'),
    metres: readMeasure(HEIGHT, inputs, 'metre'),
  };
}
