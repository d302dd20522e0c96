import { Decimal } from '@/lib/decimal';
import {
  formatAllDigits,
  formatFixed,
  formatMoney,
  formatNumber,
  formatPercent,
  formatResult,
} from '@/lib/number-format';
import { toLocale } from '@/test-support/locales';

const US = toLocale('en-US');
const TAGS =
  `en-US en-GB en-IN en-ZA en-CA es-ES es-MX es-AR zh-CN fr-FR fr-CA fr-CH de-DE de-AT de-CH
  pt-BR pt-PT it-IT id-ID tr-TR pl-PL hi-IN gu-IN mr-IN ta-IN te-IN bn-BD pa-IN ml-IN`.split(/\s+/);
const SAMPLES = ['0', '0.5', '999', '1234', '12345.678', '-123456789.5'];

/** CLDR releases differ in which space and which apostrophe they use. */
const normalizeMarks = (text) => text.replace(/\s/g, ' ').replace(/’/g, "'");

function expectIntlMatch(format, tag, options, samples = SAMPLES) {
  const reference = new Intl.NumberFormat(tag, { numberingSystem: 'latn', ...options });
  expect(samples.map((sample) => normalizeMarks(format(new Decimal(sample))))).toEqual(
    samples.map((sample) => normalizeMarks(reference.format(sample))),
  );
}

describe('against Intl', () => {
  test.each(TAGS)('%s numbers', (tag) => {
    expectIntlMatch((value) => formatNumber(value, toLocale(tag)), tag, {
      maximumSignificantDigits: 10,
    });
  });

  test.each(TAGS)('%s percents', (tag) => {
    const format = (value) => formatPercent(value.shiftedBy(2), toLocale(tag));
    expectIntlMatch(format, tag, { style: 'percent', maximumFractionDigits: 2 }, [
      '0',
      '0.125',
      '0.33333',
      '-0.07',
    ]);
  });

  test.each([
    'en-US USD',
    'en-GB GBP',
    'en-IN INR',
    'de-DE EUR',
    'fr-FR EUR',
    'pt-BR BRL',
    'pl-PL PLN',
    'tr-TR TRY',
    'zh-CN CNY',
    'es-MX MXN',
  ])('%s money', (name) => {
    const [tag, currency] = name.split(' ');
    expectIntlMatch((value) => formatMoney(value, currency, toLocale(tag)), tag, {
      style: 'currency',
      currency,
    });
  });

  test.each(
    Object.entries({
      hi: 'deva',
      mr: 'deva',
      bn: 'beng',
      gu: 'gujr',
      pa: 'guru',
      ta: 'tamldec',
      te: 'telu',
      kn: 'knda',
      ml: 'mlym',
    }),
  )('%s has %s digits', (language, numberingSystem) => {
    const format = (value) => formatNumber(value, toLocale(`${language}-IN`, 'native'));
    expectIntlMatch(format, 'en-IN', { numberingSystem }, ['1234567890']);
  });

  test.each([
    ['hi-DE', 'de-DE'],
    ['pl-US', 'en-US'],
    ['zh-SE', 'sv-SE'],
    ['kn-IN', 'hi-IN'],
    ['de-IN', 'hi-IN'],
  ])('%s takes the marks of %s', (tag, referenceTag) => {
    expectIntlMatch((value) => formatNumber(value, toLocale(tag)), referenceTag, {}, [
      '123456789.5',
    ]);
  });
});

test.each([
  ['1.0000000005', '≈\u00a01.000000001'],
  ['9.9999999995', '≈\u00a010'],
  ['99.99999999999999999999999999999999', '100'],
  ['1234567891', '1,234,567,891'],
  ['999999999900000', '999,999,999,900,000'],
  ['1e15', '1e15'],
  ['0.0000001', '0.0000001'],
  ['-1.5e-12', '-1.5e-12'],
])('the result %s shows as %s', (value, expected) => {
  expect(formatResult(new Decimal(value), US)).toBe(expected);
});

test('all digits are shown on request', () => {
  expect(formatAllDigits(new Decimal('999999999998000000000001'), US)).toBe(
    '999,999,999,998,000,000,000,001',
  );
});

test('a value that rounds to zero has no sign', () => {
  const value = new Decimal('-0.001');
  const texts = [
    formatNumber(new Decimal('-0'), US),
    formatFixed(value, 2, US),
    formatMoney(value, 'USD', US),
    formatPercent(value, US),
  ];
  expect(texts).toEqual(['0', '0.00', '$0.00', '0%']);
});

test('money keeps its cents past 10 digits', () => {
  expect(formatMoney(new Decimal('123456789012.345'), 'USD', US)).toBe('$123,456,789,012.35');
});

test("another region's dollar is told apart from the local one", () => {
  expect(formatMoney(new Decimal(5), 'USD', toLocale('en-CA'))).toBe('US$5.00');
});
