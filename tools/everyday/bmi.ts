import { MIN_HEALTHY_BMI, calculateBmi } from '@/lib/bodyMassIndex';
import { ceil, divide, multiply, subtract, toDecimal, type Decimal } from '@/lib/decimal';
import { asMessage, asNumber, type Displayable } from '@/lib/quantity';
import { convertUnit, withUnit, type UnitId } from '@/lib/units';
import { createBodyFields, readBody, splitIntoParts } from '@/tools/everyday/shared/bodyFields';
import { createUnitField, toConversion } from '@/tools/everyday/shared/unitFields';
import {
  defineTool,
  numberField,
  toggleField,
  type Figure,
  type GaugeBlock,
} from '@/tools/framework';

/** The lowest BMI of each category. */
type Thresholds = Record<'overweight' | 'obesity', string>;

const STANDARD_THRESHOLDS: Thresholds = { overweight: '25', obesity: '30' };
const ASIAN_THRESHOLDS: Thresholds = { overweight: '23', obesity: '27.5' };
const GAUGE_MIN = toDecimal(12);
const GAUGE_MAX = toDecimal(40);

function getCategory(bmi: Decimal, { overweight, obesity }: Thresholds): string {
  if (bmi.lt(MIN_HEALTHY_BMI)) return 'underweight';
  if (bmi.lt(overweight)) return 'healthy';
  return bmi.lt(obesity) ? 'overweight' : 'obesity';
}

function listBands({ overweight, obesity }: Thresholds): GaugeBlock['bands'] {
  const getLastValue = (limit: string): Displayable => asNumber(subtract(limit, '0.1'), 1);
  const describeRange = (from: string, limit: string): Displayable =>
    asMessage('result.range', { from: asNumber(from, 1), to: getLastValue(limit) });
  return [
    {
      upTo: toDecimal(MIN_HEALTHY_BMI),
      label: 'everydayMeasures.bmi.category.underweight',
      range: asMessage('result.upTo', { value: getLastValue(MIN_HEALTHY_BMI) }),
      tone: 'info',
    },
    {
      upTo: toDecimal(overweight),
      label: 'everydayMeasures.bmi.category.healthy',
      range: describeRange(MIN_HEALTHY_BMI, overweight),
      tone: 'success',
    },
    {
      upTo: toDecimal(obesity),
      label: 'everydayMeasures.bmi.category.overweight',
      range: describeRange(overweight, obesity),
      tone: 'warning',
    },
    {
      upTo: GAUGE_MAX,
      label: 'everydayMeasures.bmi.category.obesity',
      range: asMessage('result.orMore', { value: asNumber(obesity, 1) }),
      tone: 'error',
    },
  ];
}

function describeStones(pounds: Decimal): Displayable {
  const [stones, remainingPounds] = splitIntoParts(pounds, 'stone', 'pound');
  return asMessage('everydayMeasures.joinedMeasure', {
    larger: withUnit(asNumber(stones), 'stone'),
    smaller: withUnit(asNumber(remainingPounds), 'pound'),
  });
}

/** The lowest and highest weights whose rounded BMI is healthy, in tenths or in whole pounds. */
function describeHealthyWeights(metres: Decimal, limit: string, unitId: UnitId): Displayable {
  const isInStones = unitId === 'stone';
  const getLowestWeight = (bmi: string): Decimal => {
    const kilograms = multiply(subtract(bmi, '0.05'), multiply(metres, metres));
    return isInStones
      ? ceil(convertUnit(kilograms, 'kilogram', 'pound'))
      : ceil(convertUnit(kilograms, 'kilogram', unitId), 1);
  };
  const lowest = getLowestWeight(MIN_HEALTHY_BMI);
  const highest = subtract(getLowestWeight(limit), isInStones ? 1 : '0.1');
  return asMessage('result.range', {
    from: isInStones ? describeStones(lowest) : asNumber(lowest, 1),
    to: isInStones ? describeStones(highest) : withUnit(asNumber(highest, 1), unitId),
  });
}

export default defineTool({
  getFields(context) {
    const bodyFields = createBodyFields(context);
    return {
      ...bodyFields,
      waist: numberField({
        label: 'everydayMeasures.bmi.waist',
        hint: asMessage('everydayMeasures.bmi.waistHint', { limit: asNumber('0.5') }),
        max: '300',
        decimals: 2,
        isOptional: true,
        isAdvanced: true,
      }),
      waistUnit: createUnitField(['centimetre', 'inch'], {
        default: bodyFields.heightUnit.default === 'foot' ? 'inch' : 'centimetre',
        unitOf: 'waist',
        conversions: { waist: toConversion() },
        isAdvanced: true,
      }),
      usesAsianThresholds: toggleField({
        label: 'everydayMeasures.bmi.asianThresholds',
        hint: 'everydayMeasures.bmi.asianThresholdsHint',
        default: false,
      }),
    };
  },

  calculateResult(inputs) {
    const { kilograms, metres } = readBody(inputs);
    const thresholds = inputs.usesAsianThresholds ? ASIAN_THRESHOLDS : STANDARD_THRESHOLDS;
    const bmi = calculateBmi(kilograms, metres);
    const figures: Figure[] = [
      {
        label: 'everydayMeasures.bmi.healthyRange',
        value: describeHealthyWeights(metres, thresholds.overweight, inputs.weightUnit),
      },
    ];
    if (inputs.waist.gt(0)) {
      const ratio = divide(convertUnit(inputs.waist, inputs.waistUnit, 'metre'), metres);
      figures.push({ label: 'everydayMeasures.bmi.waistToHeight', value: asNumber(ratio, 2) });
    }

    return {
      headline: {
        label: 'everydayMeasures.bmi.result',
        value: asNumber(bmi, 1),
        caption: `everydayMeasures.bmi.category.${getCategory(bmi, thresholds)}`,
        figures,
      },
      blocks: [
        {
          type: 'gauge',
          title: 'everydayMeasures.bmi.scale',
          value: bmi,
          valueLabel: asNumber(bmi, 1),
          min: GAUGE_MIN,
          bands: listBands(thresholds),
        },
      ],
    };
  },

  assumptions: ['everydayMeasures.body.adultsOnly', 'everydayMeasures.bmi.screeningOnly'],
  sources: [
    {
      title: 'Centers for Disease Control and Prevention',
      url: 'https://www.cdc.gov/bmi/adult-calculator/bmi-categories.html',
    },
    {
      title: 'National Institute for Health and Care Excellence',
      url: 'https://nice.org.uk/guidance/ng246/chapter/Identifying-and-assessing-overweight-obesity-and-central-adiposity',
    },
  ],
});
