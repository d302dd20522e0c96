import {
  HUNDRED,
  add,
  divide,
  fromPercent,
  multiply,
  subtract,
  toPercent,
  type Decimal,
} from '@/lib/decimal';
import { asMessage, asNumber, asPercent, type Displayable } from '@/lib/quantity';
import {
  choiceField,
  defineTool,
  numberField,
  percentField,
  type FieldConflict,
  type Headline,
  type NumberField,
  type ToolResult,
} from '@/tools/framework';

const MODES = ['of', 'share', 'change', 'reverse'] as const;
const RELATIONS = ['increase', 'decrease', 'part'] as const;
const MAX_VALUE = '1000000000000000';
const PERCENT_DECIMALS = 4;

type Relation = (typeof RELATIONS)[number];
type Outcome = Headline | FieldConflict;

function createValueField(label: string, example: string, modes: string[]): NumberField {
  return numberField({
    label,
    min: `-${MAX_VALUE}`,
    max: MAX_VALUE,
    example,
    when: { mode: modes },
  });
}

function describePercent(percent: Decimal): Displayable {
  return asPercent(percent, PERCENT_DECIMALS);
}

function calculatePercentOf(value: Decimal, percent: Decimal): Outcome {
  const part = multiply(value, fromPercent(percent));
  const rate = describePercent(percent);
  return {
    label: asMessage('result.rateOnAmount', { rate, amount: asNumber(value) }),
    value: asNumber(part),
    figures: [
      {
        label: asMessage('everydayMeasures.percentage.plus', { rate }),
        value: asNumber(add(value, part)),
      },
      {
        label: asMessage('everydayMeasures.percentage.minus', { rate }),
        value: asNumber(subtract(value, part)),
      },
    ],
  };
}

function calculateShare(part: Decimal, whole: Decimal): Outcome {
  if (whole.isZero()) return { fieldId: 'whole', message: 'everydayMeasures.notZero' };
  const percent = toPercent(divide(part, whole));
  return {
    label: asMessage('everydayMeasures.percentage.shareOf', {
      part: asNumber(part),
      whole: asNumber(whole),
    }),
    value: describePercent(percent),
    figures: [{ label: 'result.difference', value: asNumber(subtract(whole, part)) }],
  };
}

function calculateChange(before: Decimal, after: Decimal): Outcome {
  if (before.isZero()) {
    return { fieldId: 'before', message: 'everydayMeasures.percentage.changeFromZero' };
  }
  const difference = subtract(after, before);
  const direction = difference.gt(0) ? 'increase' : 'decrease';
  return {
    label: `everydayMeasures.percentage.direction.${difference.isZero() ? 'none' : direction}`,
    value: describePercent(toPercent(divide(difference, before.abs()))),
    caption: asMessage('everydayMeasures.fromTo', { from: asNumber(before), to: asNumber(after) }),
    figures: [{ label: 'result.difference', value: asNumber(difference) }],
  };
}

function calculateOriginal(value: Decimal, percent: Decimal, relation: Relation): Outcome {
  const percentOfOriginal = {
    increase: add(HUNDRED, percent),
    decrease: subtract(HUNDRED, percent),
    part: percent,
  }[relation];
  if (percentOfOriginal.lte(0)) {
    const message =
      relation === 'part'
        ? 'everydayMeasures.aboveZero'
        : asMessage('everydayMeasures.percentage.decreaseTooLarge', { limit: asPercent(HUNDRED) });
    return { fieldId: 'percent', message };
  }
  const original = divide(value, fromPercent(percentOfOriginal));
  return {
    label: 'everydayMeasures.percentage.original',
    value: asNumber(original),
    figures: [{ label: 'result.difference', value: asNumber(subtract(value, original).abs()) }],
  };
}

export default defineTool({
  getFields: () => ({
    mode: choiceField({
      label: 'field.mode',
      options: MODES.map((id) => ({ id, label: `everydayMeasures.percentage.mode.${id}` })),
      default: 'of',
    }),
    value: createValueField('everydayMeasures.value', '240', ['of', 'reverse']),
    relation: choiceField({
      label: 'everydayMeasures.percentage.relationLabel',
      options: RELATIONS.map((id) => ({ id, label: `everydayMeasures.percentage.relation.${id}` })),
      default: 'increase',
      when: { mode: 'reverse' },
    }),
    percent: percentField({
      label: 'everydayMeasures.percentage.title',
      max: '1000000',
      presets: ['5', '10', '15', '20', '25'],
      example: '15',
      when: { mode: ['of', 'reverse'] },
    }),
    part: createValueField('everydayMeasures.percentage.part', '42', ['share']),
    whole: createValueField('everydayMeasures.percentage.whole', '60', ['share']),
    before: createValueField('everydayMeasures.percentage.oldValue', '80', ['change']),
    after: createValueField('everydayMeasures.percentage.newValue', '92', ['change']),
  }),

  calculateResult(inputs): ToolResult | FieldConflict {
    const outcome = {
      of: () => calculatePercentOf(inputs.value, inputs.percent),
      share: () => calculateShare(inputs.part, inputs.whole),
      change: () => calculateChange(inputs.before, inputs.after),
      reverse: () => calculateOriginal(inputs.value, inputs.percent, inputs.relation),
    }[inputs.mode]();
    return 'fieldId' in outcome ? outcome : { headline: outcome, blocks: [] };
  },

  assumptions: ['everydayMeasures.percentage.changeBase'],
  sources: [
    {
      title: 'OpenStax: Prealgebra',
      url: 'https://openstax.org/books/prealgebra-2e/pages/6-2-solve-general-applications-of-percent',
    },
  ],
});
