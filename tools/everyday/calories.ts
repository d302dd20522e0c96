import { MIN_HEALTHY_BMI, calculateBmi } from '@/lib/bodyMassIndex';
import { add, multiply, round, sum, type Decimal } from '@/lib/decimal';
import { asMessage, asNumber, type Displayable } from '@/lib/quantity';
import { convertUnit, withUnit } from '@/lib/units';
import { createBodyFields, readBody } from '@/tools/everyday/shared/bodyFields';
import { choiceField, defineTool, integerField, type Figure } from '@/tools/framework';

const ACTIVITY_FACTORS = {
  sedentary: '1.2',
  light: '1.375',
  moderate: '1.55',
  high: '1.725',
  veryHigh: '1.9',
};
const ACTIVITY_LEVELS = Object.keys(ACTIVITY_FACTORS) as (keyof typeof ACTIVITY_FACTORS)[];

const SEX_CONSTANTS = { female: -161, male: 5 };

/** No weight-loss target is offered below these kilocalories a day. */
const MIN_DAILY_INTAKE = { female: 1200, male: 1500 };

/** A daily change in kilocalories, and roughly the weekly change in weight that it brings. */
const GENTLE_PACE = { kilocalories: 250, kilogram: '0.25', pound: '0.5' };
const STEADY_PACE = { kilocalories: 500, kilogram: '0.5', pound: '1' };

type Pace = typeof STEADY_PACE;

function describeEnergy(kilocalories: Decimal): Displayable {
  return withUnit(asNumber(round(kilocalories)), 'kilocalorie');
}

export default defineTool({
  getFields: (context) => ({
    ...createBodyFields(context),
    age: integerField({ label: 'field.age', min: '18', max: '100', example: '35' }),
    sex: choiceField({
      label: 'everydayMeasures.calories.sex',
      options: [
        { id: 'female', label: 'everydayMeasures.calories.female' },
        { id: 'male', label: 'everydayMeasures.calories.male' },
      ],
      default: 'female',
    }),
    activity: choiceField({
      label: 'everydayMeasures.calories.exercise',
      options: ACTIVITY_LEVELS.map((id) => ({
        id,
        label: `everydayMeasures.calories.activity.${id}`,
      })),
      default: 'light',
    }),
  }),

  calculateResult(inputs) {
    const { kilograms, metres } = readBody(inputs);
    // Mifflin–St Jeor
    const resting = sum([
      multiply(10, kilograms),
      multiply('6.25', convertUnit(metres, 'metre', 'centimetre')),
      multiply(-5, inputs.age),
      SEX_CONSTANTS[inputs.sex],
    ]);
    const maintenance = round(multiply(resting, ACTIVITY_FACTORS[inputs.activity]));
    const minimum = MIN_DAILY_INTAKE[inputs.sex];
    const isUnderweight = calculateBmi(kilograms, metres).lt(MIN_HEALTHY_BMI);
    const isLossAdvised = (pace: Pace): boolean =>
      !isUnderweight && add(maintenance, -pace.kilocalories).gte(minimum);

    const paceUnit = inputs.weightUnit === 'kilogram' ? 'kilogram' : 'pound';
    const describePace = (key: string, pace: Pace): Displayable =>
      asMessage(key, { weight: withUnit(asNumber(pace[paceUnit]), paceUnit) });
    const describeLoss = (pace: Pace): Figure => ({
      label: describePace('everydayMeasures.calories.lose', pace),
      value: isLossAdvised(pace)
        ? describeEnergy(add(maintenance, -pace.kilocalories))
        : 'everydayMeasures.calories.notAdvised',
    });
    const describeGain = (pace: Pace): Figure => ({
      label: describePace('everydayMeasures.calories.gain', pace),
      value: describeEnergy(add(maintenance, pace.kilocalories)),
    });

    return {
      headline: {
        label: 'everydayMeasures.calories.result',
        value: describeEnergy(maintenance),
        caption: 'everydayMeasures.calories.caption',
        figures: [
          { label: 'everydayMeasures.calories.atRest', value: describeEnergy(resting) },
          {
            label: 'measure.unit.kilojoule',
            value: asNumber(convertUnit(maintenance, 'kilocalorie', 'kilojoule'), 0),
          },
        ],
      },
      blocks: [
        {
          type: 'figures',
          title: 'everydayMeasures.calories.targets',
          figures: [
            describeLoss(STEADY_PACE),
            describeLoss(GENTLE_PACE),
            { label: 'everydayMeasures.calories.maintain', value: describeEnergy(maintenance) },
            describeGain(GENTLE_PACE),
            describeGain(STEADY_PACE),
          ],
        },
        !isLossAdvised(STEADY_PACE) && {
          type: 'notice',
          tone: 'warning',
          text: isUnderweight
            ? 'everydayMeasures.calories.underweight'
            : asMessage('everydayMeasures.calories.belowMinimum', { minimum: asNumber(minimum) }),
        },
      ],
    };
  },

  assumptions: [
    'everydayMeasures.calories.formula',
    asMessage('everydayMeasures.calories.conventions', {
      lowest: asNumber(ACTIVITY_FACTORS.sedentary),
      highest: asNumber(ACTIVITY_FACTORS.veryHigh),
    }),
    'everydayMeasures.body.adultsOnly',
  ],
  sources: [
    {
      title: 'National Library of Medicine: Mifflin et al., 1990',
      url: 'https://pubmed.ncbi.nlm.nih.gov/2305711/',
    },
  ],
});
