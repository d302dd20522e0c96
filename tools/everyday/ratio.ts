import {
  divide,
  floor,
  multiply,
  round,
  subtract,
  sum,
  toPercent,
  type Decimal,
} from '@/lib/decimal';
import { allocateMoney } from '@/lib/finance/allocation';
import { asLiteral, asMessage, asNumber, asPercent, type Displayable } from '@/lib/quantity';
import {
  choiceField,
  defineTool,
  listField,
  numberField,
  type FiguresBlock,
  type NumberField,
  type ToolResult,
} from '@/tools/framework';
import { getItemName } from '@/tools/shared/itemNames';

const MODES = ['simplify', 'solve', 'divide'] as const;
const TERM_BOUNDS = { min: '0.000001', max: '1000000000' };

/** A smaller remainder is the rounding error of a term such as 1 ÷ 3, and counts as zero. */
const NEGLIGIBLE_REMAINDER = '1e-18';

function findCommonDivisor(left: Decimal, right: Decimal): Decimal {
  if (right.lt(NEGLIGIBLE_REMAINDER)) return left;
  return findCommonDivisor(right, subtract(left, multiply(floor(divide(left, right)), right)));
}

function joinTerms(terms: Displayable[]): Displayable {
  return terms.reduce((left, right) => asMessage('everydayMeasures.ratio.terms', { left, right }));
}

function getPartLabel(index: number): Displayable {
  return getItemName('everydayMeasures.ratio.part', index);
}

function describeParts(parts: Decimal[], values: Displayable[]): FiguresBlock {
  const total = sum(parts);
  return {
    type: 'figures',
    title: 'everydayMeasures.ratio.parts',
    figures: parts.map((part, index) => ({
      label: getPartLabel(index),
      detail: asPercent(toPercent(divide(part, total))),
      value: values[index] ?? asNumber(part),
    })),
  };
}

function simplifyRatio(parts: Decimal[]): ToolResult {
  const divisor = parts.reduce(findCommonDivisor);
  const terms = parts.map((part) => asNumber(round(divide(part, divisor)), 0));
  const smallest = parts.reduce((left, right) => (left.lte(right) ? left : right));
  const scaledTerms = parts.map((part) => asNumber(round(divide(part, smallest), 4)));
  return {
    headline: {
      label: 'everydayMeasures.ratio.simplest',
      value: joinTerms(terms),
      figures: [{ label: 'everydayMeasures.ratio.scaled', value: joinTerms(scaledTerms) }],
    },
    blocks: [describeParts(parts, terms)],
  };
}

function divideAmount(amount: Decimal, parts: Decimal[]): ToolResult {
  const shares = allocateMoney(amount, parts);
  const decimals = shares.every((share) => share.isInteger()) ? 0 : 2;
  const values = shares.map((share) => asNumber(share, decimals));
  return {
    headline: {
      label: 'everydayMeasures.ratio.shares',
      value: joinTerms(values),
      figures: [{ label: 'result.total', value: asNumber(amount, decimals) }],
    },
    blocks: [describeParts(parts, values)],
  };
}

function solveProportion(first: Decimal, second: Decimal, third: Decimal): ToolResult {
  const fourth = asNumber(divide(multiply(second, third), first));
  return {
    headline: {
      label: 'everydayMeasures.ratio.missingValue',
      value: fourth,
      caption: asMessage('everydayMeasures.ratio.equation', {
        left: joinTerms([asNumber(first), asNumber(second)]),
        right: joinTerms([asNumber(third), fourth]),
      }),
      figures: [{ label: 'everydayMeasures.ratio.scale', value: asNumber(divide(third, first)) }],
    },
    blocks: [],
  };
}

function createTermField(symbol: string, example: string): NumberField {
  return numberField({
    label: asLiteral(symbol),
    ...TERM_BOUNDS,
    example,
    when: { mode: 'solve' },
  });
}

export default defineTool({
  getFields: () => ({
    mode: choiceField({
      label: 'field.mode',
      options: MODES.map((id) => ({ id, label: `everydayMeasures.ratio.mode.${id}` })),
      default: 'simplify',
    }),
    amount: numberField({
      label: 'field.amount',
      max: '1000000000000',
      decimals: 2,
      example: '500',
      when: { mode: 'divide' },
    }),
    parts: listField({
      label: 'everydayMeasures.ratio.parts',
      getItemFields: (index) => ({
        value: numberField({
          label: getPartLabel(index),
          ...TERM_BOUNDS,
          example: String(12 + index * 6),
        }),
      }),
      addLabel: 'everydayMeasures.ratio.addPart',
      minCount: 2,
      maxCount: 6,
      defaultCount: 2,
      when: { mode: ['simplify', 'divide'] },
    }),
    first: { ...createTermField('A', '4'), isHalfWidth: true },
    second: { ...createTermField('B', '250'), isHalfWidth: true },
    third: { ...createTermField('C', '6'), hint: asLiteral('A : B = C : ?') },
  }),

  calculateResult({ mode, amount, parts, first, second, third }) {
    if (mode === 'solve') return solveProportion(first, second, third);
    const values = parts.map(({ value }) => value);
    return mode === 'divide' ? divideAmount(amount, values) : simplifyRatio(values);
  },

  assumptions: ['everydayMeasures.ratio.sameUnit', 'everydayMeasures.ratio.rounding'],
  sources: [
    {
      title: 'OpenStax: Prealgebra',
      url: 'https://openstax.org/books/prealgebra-2e/pages/6-5-solve-proportions-and-their-applications',
    },
  ],
});
