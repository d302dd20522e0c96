import { LANGUAGE_CODES } from '@/constants/languages';
import { getCalendarNames } from '@/lib/translator';
import { TRANSLATION_LOADERS } from '@/locales/index.generated';
import { toLocale } from '@/test-support/locales';
import { formatDate } from './format';

const DATE = '2024-02-09';

function format(tag, style, digitStyle) {
  const locale = toLocale(tag, digitStyle);
  return formatDate(DATE, style, getCalendarNames(TRANSLATION_LOADERS[locale.language]()), locale);
}

const formatWithIntl = (tag, options) =>
  new Intl.DateTimeFormat(tag, { timeZone: 'UTC', numberingSystem: 'latn', ...options }).format(
    new Date(DATE),
  );

test.each([
  'en-US',
  'en-GB',
  'es-ES',
  'zh-CN',
  'fr-FR',
  'pt-BR',
  'it-IT',
  'id-ID',
  'tr-TR',
  'pl-PL',
  'hi-IN',
])('a day in %s agrees with Intl', (tag) => {
  expect(format(tag, 'day')).toBe(formatWithIntl(tag, { dateStyle: 'medium' }));
});

test.each(LANGUAGE_CODES)('the weekday in %s agrees with Intl', (language) => {
  expect(format(`${language}-US`, 'weekday')).toBe(formatWithIntl(language, { weekday: 'long' }));
});

test.each(['en-US', 'es-ES', 'zh-CN', 'de-DE', 'pl-PL'])(
  'a month in %s agrees with Intl',
  (tag) => {
    expect(format(tag, 'month')).toBe(formatWithIntl(tag, { year: 'numeric', month: 'long' }));
  },
);

test('a year has native digits and no group mark', () => {
  expect(format('hi-IN', 'year', 'native')).toBe('२०२४');
});

test.each(LANGUAGE_CODES)('no pattern letter or quote is left in %s', (language) => {
  const texts = ['day', 'month', 'numeric'].map((style) => format(`${language}-IN`, style));
  expect(texts.filter((text) => /'|\b[GEc]+\b/.test(text) || !text.includes('2024'))).toEqual([]);
});
