import ReferenceDecimal from 'decimal.js';
import fc from 'fast-check';
import {
  add,
  ceil,
  clamp,
  divide,
  floor,
  fromPercent,
  multiply,
  naturalLog,
  power,
  roundMoney,
  subtract,
  sum,
  toPercent,
} from '@/lib/decimal';

const Reference = ReferenceDecimal.clone({
  precision: 34,
  rounding: ReferenceDecimal.ROUND_HALF_EVEN,
});
const SETTINGS = { seed: 2027, numRuns: 2000 };

/** Non-zero numerals of 1 to 34 digits. */
const generateNumeral = (maxExponent, signs = ['', '-']) =>
  fc
    .tuple(
      fc.constantFrom(...signs),
      fc.bigInt({ min: 1n, max: 10n ** 34n - 1n }),
      fc.integer({ min: 1, max: 34 }),
      fc.integer({ min: -maxExponent, max: maxExponent }),
    )
    .map(
      ([sign, digits, digitCount, exponent]) =>
        `${sign}0.${String(digits).slice(0, digitCount)}e${exponent}`,
    );

/** An operation that rounds its guard digits first may differ by one in the 34th digit. */
function expectWithinLastDigit(actual, expected) {
  expect(actual.precision()).toBeLessThanOrEqual(34);
  expect(
    expected
      .minus(actual.toString())
      .abs()
      .div(`1e${expected.e - 33}`)
      .toNumber(),
  ).toBeLessThanOrEqual(1);
}

describe('against decimal.js at precision 34', () => {
  test.each([
    ['add', add],
    ['sub', subtract],
    ['mul', multiply],
  ])('%s gives the same digits', (method, operate) => {
    fc.assert(
      fc.property(generateNumeral(40), generateNumeral(40), (left, right) => {
        expect(operate(left, right).toExponential()).toBe(
          Reference[method](left, right).toExponential(),
        );
      }),
      SETTINGS,
    );
  });

  test.each([3, 40, 3000])('divide agrees for exponents up to %i', (maxExponent) => {
    fc.assert(
      fc.property(generateNumeral(maxExponent), generateNumeral(maxExponent), (left, right) =>
        expectWithinLastDigit(divide(left, right), Reference.div(left, right)),
      ),
      SETTINGS,
    );
  });

  test('power agrees for whole exponents', () => {
    fc.assert(
      fc.property(generateNumeral(2), fc.integer({ min: -1200, max: 1200 }), (base, exponent) =>
        expectWithinLastDigit(power(base, exponent), Reference.pow(base, exponent)),
      ),
      { ...SETTINGS, numRuns: 300 },
    );
  });

  test('power agrees for fractional exponents', () => {
    fc.assert(
      fc.property(generateNumeral(6, ['']), generateNumeral(2), (base, exponent) =>
        expectWithinLastDigit(power(base, exponent), Reference.pow(base, exponent)),
      ),
      { ...SETTINGS, numRuns: 100 },
    );
  });
});

test('0.1 + 0.2 is exactly 0.3', () => {
  expect(sum(['0.1', '0.2']).toFixed()).toBe('0.3');
});

test('a tie in the 35th digit rounds to even', () => {
  expect(['0.5', '1.5'].map((half) => add('1e33', half).toFixed().slice(-1))).toEqual(['0', '2']);
});

test('a tiny quotient keeps 34 digits', () => {
  expect(divide('1e-30', 3).toExponential()).toBe(`3.${'3'.repeat(33)}e-31`);
});

test('the natural logarithm of 2 matches OEIS A002162', () => {
  expect(naturalLog(2).toFixed()).toBe('0.6931471805599453094172321214581766');
});

test.each([
  ['a zero divisor', () => divide(1, 0)],
  ['an exponent past 6144', () => power(9999, 9999)],
  ['a huge exponent', () => power(9, '1e300')],
])('%s gives no finite value', (_, operate) => {
  expect(operate().isFinite()).toBe(false);
});

test.each([
  ['1.005', '1.01'],
  ['2.675', '2.68'],
  ['-1.005', '-1.01'],
  ['1.00499', '1'],
])('roundMoney takes %s to %s', (amount, expected) => {
  expect(roundMoney(amount).toFixed()).toBe(expected);
});

test('floor and ceil of a negative value move down and up', () => {
  expect([floor('-1.25', 1), ceil('-1.25', 1)].map(String)).toEqual(['-1.3', '-1.2']);
});

test('clamp keeps a value within its bounds', () => {
  expect([-1, 5, 11].map((value) => clamp(value, 0, 10).toNumber())).toEqual([0, 5, 10]);
});

test('percents and fractions convert exactly', () => {
  expect([fromPercent('7.1'), toPercent('0.071')].map(String)).toEqual(['0.071', '7.1']);
});
