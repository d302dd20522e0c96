import fc from 'fast-check';
import wordsByLocale from '@/data/expression-words.json';
import { Decimal } from '@/lib/decimal';
import { evaluateCanonical, evaluateExpression, formatExpression } from '@/lib/expression';
import { formatAllDigits } from '@/lib/number-format';
import { LOCALES_BY_LANGUAGE, toLocale } from '@/test-support/locales';
import { completeExpression, joinAtoms, splitAtoms } from './atoms';
import { EXPRESSION_ERROR_CODES } from './errors';
import { MAGNITUDE_EXPONENTS } from './tokens';

const SEED = 2027;

const toOutcome = ({ value, error }) => error ?? value.toString();
const evaluate = (input, tag = 'en-US', variables) =>
  toOutcome(evaluateExpression(input, toLocale(tag), variables));

test.each([
  ['1000*10%', '100'],
  ['2×(20%+10%)', '0.6'],
  ['1234567.1 + 0.1', '1234567.2'],
  ['5 × − 3', '-15'],
  ['08 + 1', '9'],
  ['−2²', '-4'],
  ['6.02×10²³', '6.02e+23'],
  ['10⁻⁶', '0.000001'],
  ['2^3^2', '512'],
  ['sqrt(16', '4'],
  ['2√9', '6'],
  ['8^(1/3)', '2'],
  ['√2*√2-2', '0'],
  ['999999999999*999999999999+1', '9.99999999998000000000002e+23'],
])('%s is %s', (input, expected) => {
  expect(evaluate(input)).toBe(expected);
});

test.each([
  ['0^-1', 'divisionByZero'],
  ['30 as % of 0', 'divisionByZero'],
  ['(-8)^(1/3)', 'domain'],
  ['√-1', 'domain'],
  ['2+3)', 'syntax'],
  ['5 m²', 'syntax'],
  ['', 'syntax'],
  ['constructor', 'syntax'],
])('"%s" fails with %s', (input, expected) => {
  expect(evaluate(input)).toBe(expected);
});

test('zero is never negative', () => {
  expect(evaluateCanonical('-0*9').value.isNegative()).toBe(false);
});

test('a named variable wins over a keyword', () => {
  expect(evaluate('2k + x', 'en-US', { k: new Decimal(3), x: new Decimal(4) })).toBe('10');
});

describe('pasted text', () => {
  test.each([
    ['en-US', ' \t$ 1,234.50\r\n', '1234.5'],
    ['en-US', '12 × 3 =', '36'],
    ['en-US', 'USD 1,000', '1000'],
    ['en-US', '1.5E+3', '1500'],
    ['en-US', '١٢٣', '123'],
    ['en-US', '≈\u00a00.5', '0.5'],
    ['en-IN', 'Rs.1,50,000', '150000'],
    ['de-DE', '0.123', '0.123'],
    ['de-CH', 'CHF 12’345.65', '12345.65'],
    ['fr-FR', '1\u202f234,56\u00a0€', '1234.56'],
  ])('%s %j is %s', (tag, input, expected) => {
    expect(evaluate(input, tag)).toBe(expected);
  });

  test.each([
    ['pl-PL', '1.234'],
    ['de-CH', '1,234'],
    ['en-US', '1.2.3'],
    ['en-US', '1,23.4'],
  ])('%s %s has no single reading', (tag, input) => {
    expect(evaluate(input, tag)).toBe('ambiguousNumber');
  });

  test('two lines do not merge into one number', () => {
    expect(evaluate('100\n200')).toBe('syntax');
  });
});

describe('limits', () => {
  test('500 characters are accepted and 501 refused', () => {
    const input = `${'1+'.repeat(249)}10`;
    expect([evaluate(input), evaluate(`${input}0`)]).toEqual(['259', 'tooLong']);
  });

  test('50 nested brackets are accepted and 51 refused', () => {
    expect([50, 51].map((depth) => evaluate(`${'('.repeat(depth)}7`))).toEqual(['7', 'tooLong']);
  });

  test.each([
    '9^9^9',
    '9999^9999',
    '1e6145',
    '1e99999999999999999999',
    '0.1^-9999',
    '1.1^1e6000',
    '2^99999.5',
  ])('%s overflows', (input) => {
    expect(evaluate(input)).toBe('overflow');
  });

  test.each(['-', '√', '1^'])('a run of "%s" up to the length limit is evaluated', (prefix) => {
    expect(evaluate(`${prefix.repeat(498 / prefix.length)}1`)).toBe('1');
  });
});

describe('any text', () => {
  const listStrings = (node) =>
    typeof node === 'string' ? [node] : Object.values(node).flatMap(listStrings);
  const fragments = fc.oneof(
    {
      weight: 6,
      arbitrary: fc.constantFrom(
        ...'0129.,\' +-*/^%√()e"²',
        '999',
        '1e6144',
        '1e-6144',
        'ans',
        '-0.5',
      ),
    },
    fc.constantFrom(...listStrings(wordsByLocale)),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  const texts = fc.array(fragments, { maxLength: 12 }).map((parts) => parts.join(''));
  const locales = fc
    .constantFrom(...LOCALES_BY_LANGUAGE)
    .chain(([, list]) => fc.constantFrom(...list));

  test('gives a finite value or an error code, and never throws or hangs', () => {
    fc.assert(
      fc.property(texts, locales, (text, locale) => {
        const { value, error } = evaluateExpression(text, locale);
        return value?.isFinite() ?? EXPRESSION_ERROR_CODES.includes(error);
      }),
      { seed: SEED, numRuns: 20_000 },
    );
  });

  test('has the same value once stored as canonical text', () => {
    fc.assert(
      fc.property(texts, locales, (text, locale) => {
        const canonical = completeExpression(joinAtoms(splitAtoms(text, locale)));
        const [typed, stored] = [evaluateExpression(text, locale), evaluateCanonical(canonical)];
        if (typed.value) expect(toOutcome(stored)).toBe(toOutcome(typed));
      }),
      { seed: SEED, numRuns: 20_000 },
    );
  });
});

describe.each(LOCALES_BY_LANGUAGE)('%s in every region', (_, locales) => {
  const numerals = fc
    .tuple(
      fc.bigInt({ min: 0n, max: 10n ** 12n }),
      fc.integer({ min: 1, max: 12 }),
      fc.integer({ min: -6, max: 0 }),
    )
    .map(([digits, digitCount, exponent]) =>
      new Decimal(`${String(digits).slice(0, digitCount)}e${exponent}`).toFixed(),
    );
  const amounts = fc.oneof(
    numerals,
    fc
      .tuple(numerals, fc.constantFrom(...Object.keys(MAGNITUDE_EXPONENTS)))
      .map((parts) => parts.join(' ')),
    fc.constantFrom('ans', '1.5e-12', '2 crore 500 thousand', '√2', '(-3)^2'),
  );
  const terms = fc
    .tuple(
      fc.constantFrom(
        'A',
        'A%',
        'A% of B',
        'B of A%',
        'B of %A',
        'A% off B',
        '(A as % of B)',
        '(A+B) of 5%',
      ),
      amounts,
      amounts,
    )
    .map(([template, first, second]) => template.replace('A', first).replace('B', second));
  const expressions = fc
    .tuple(terms, fc.constantFrom('+', '-', '*', '/', '*-'), terms)
    .map((parts) => parts.join(''));

  test('a formatted number reads back as the same value', () => {
    const values = fc.tuple(
      fc.constantFrom('', '-'),
      numerals,
      fc.constantFrom(0, 0, 0, 15, 40, -20),
    );
    for (const [index, locale] of locales.entries()) {
      fc.assert(
        fc.property(values, ([sign, numeral, exponent]) => {
          const value = new Decimal(`${sign}${numeral}e${exponent}`);
          return (
            evaluateExpression(formatAllDigits(value, locale), locale).value?.eq(value) === true
          );
        }),
        { seed: SEED + index, numRuns: 8, examples: [[['', '1234', 0]], [['', '1.234', 0]]] },
      );
    }
  });

  test('a displayed expression reads back with the value of its canonical text', () => {
    const variables = { ans: new Decimal(7) };
    for (const [index, locale] of locales.entries()) {
      fc.assert(
        fc.property(expressions, (expression) => {
          const text = formatExpression(expression, locale);
          expect([text, toOutcome(evaluateExpression(text, locale, variables))]).toEqual([
            text,
            toOutcome(evaluateCanonical(expression, variables)),
          ]);
        }),
        { seed: SEED + index, numRuns: 4 },
      );
    }
  });
});

// The costliest inputs that fuzzing found; expected values are from Python's decimal module.
test.each([
  ['0.9999999999^999999999', '0.9048374181'],
  ['1.000000001^999999999', '2.718281824'],
  ['1e6000^0.123456789', '5.504704368e+740'],
  [`${'√'.repeat(499)}2`, '1'],
])('the extreme power %# has a value', (input, expected) => {
  const locale = { language: 'en', region: 'US', digitStyle: 'latin' };
  expect(evaluateExpression(input, locale).value.precision(10).toString()).toBe(expected);
});

test('French "pour-cent" is read with its hyphen', () => {
  const locale = { language: 'fr', region: 'FR', digitStyle: 'latin' };
  expect(evaluateExpression('20 pour-cent de 80', locale).value.toString()).toBe('16');
});
