import { createTestTranslator } from '@/test-support/translator';
import { toLocale } from '@/test-support/locales';
import { asCount, asDuration, asLiteral, asMessage, asMoney, asNumber } from './quantity';
import { createTranslator } from './translator';

const CATALOG = {
  test: {
    count: {
      one: '%{count} one',
      few: '%{count} few',
      many: '%{count} many',
      other: '%{count} other',
    },
    simpleCount: { one: 'one', other: 'other' },
    pair: '%{first} and %{second}',
    word: 'word',
  },
};

const createTranslatorFor = (tag, currency) =>
  createTranslator(toLocale(tag, 'native'), CATALOG, currency);

test.each(['en', 'pl', 'fr', 'hi', 'zh', 'tr'])('%s plural forms agree with Intl', (language) => {
  const t = createTranslatorFor(`${language}-US`);
  const counts = [0, 1, 1.5, 2, 5, 12, 22];
  expect(counts.map((count) => t(asCount('test.count', count)).split(' ')[1])).toEqual(
    counts.map((count) => new Intl.PluralRules(language).select(count)),
  );
});

test('a missing plural form falls back to "other"', () => {
  expect(createTranslatorFor('pl-PL')(asCount('test.simpleCount', 5))).toBe('other');
});

test('a count is shown in the digits and grouping of the locale', () => {
  expect(createTranslatorFor('hi-IN')(asCount('test.count', 100000))).toBe('१,००,००० other');
});

test('parameters can be keys and messages', () => {
  const inner = asMessage('test.pair', { first: asNumber(1), second: asNumber(2) });
  expect(createTranslatorFor('en-US')('test.pair', { first: 'test.word', second: inner })).toBe(
    'word and 1 and 2',
  );
});

test("a user's text is never read as a placeholder", () => {
  const params = { first: asLiteral('%{second} $&'), second: asLiteral('x') };
  expect(createTranslatorFor('en-US')('test.pair', params)).toBe('%{second} $& and x');
});

test("money is in its own currency, or the screen's, or the region's", () => {
  const t = createTranslatorFor('en-GB', 'EUR');
  const texts = [
    t(asMoney(5, { currency: 'INR' })),
    t(asMoney(5)),
    createTranslatorFor('en-GB')(asMoney(5)),
  ];
  expect(texts).toEqual(['₹5.00', '€5.00', '£5.00']);
});

test.each([
  [0, '0 months'],
  [12, '1 year'],
  [25, '2 years 1 month'],
])('%i months read as %s', (monthCount, expected) => {
  expect(createTestTranslator()(asDuration(monthCount))).toBe(expected);
});
