import { LANGUAGES } from '@/constants/languages';
import wordsByLocale from '@/data/expression-words.json';
import { toDecimal } from '@/lib/decimal';
import { createTestTranslator } from '@/test-support/translator';
import { evaluateSavedFormula, findNameError, formatSavedFormula, readFormula } from '.';

const t = createTestTranslator();
const createLocale = (language, region, digitStyle = 'latin') => ({ language, region, digitStyle });
const ENGLISH = createLocale('en', 'US');
const ALL_LOCALES = Object.keys(LANGUAGES).flatMap((language) =>
  ['US', 'DE', 'FR', 'CH', 'IN', 'PT'].map((region) => createLocale(language, region, 'native')),
);

/** Types `text` in `locale` and runs it with `values`, in the order of its variables. */
function runFormula(text, values, locale = ENGLISH) {
  const { expression, variables } = readFormula(text, locale);
  const valuesByName = new Map(variables.map((name, index) => [name, toDecimal(values[index])]));
  const { value, error } = evaluateSavedFormula(expression, valuesByName);
  return error ?? value.toFixed();
}

/** The locales in which displaying `expression` and reading it again changes it. */
function listUnstableLocales(expression) {
  return ALL_LOCALES.filter(
    (locale) =>
      readFormula(formatSavedFormula(expression, locale), locale).expression !== expression,
  );
}

function getMarkedText(text) {
  const { start, end } = readFormula(text, ENGLISH).error.range;
  return `${text.slice(0, start)}[${text.slice(start, end)}]${text.slice(end)}`;
}

describe('variables', () => {
  test('are listed once each, in order of first use', () => {
    expect(readFormula('b*a+b', ENGLISH).variables).toEqual(['b', 'a']);
  });

  test('are listed while the formula is incomplete', () => {
    expect(readFormula('price*(1-disc/', ENGLISH).variables).toEqual(['price', 'disc']);
  });

  test('differ by case', () => {
    expect(runFormula('R-r', [5, 3])).toBe('2');
  });

  test('are the same in composed and decomposed Unicode', () => {
    expect(readFormula('caf\u00e9+cafe\u0301', ENGLISH).variables).toEqual(['caf\u00e9']);
  });

  test.each([
    ...['x', 'k', 'm', 'e', 'e5', 'ans', 'constructor', '__proto__', 'toString', '_', 'rate_2'],
    ...['de', 'von', 'mil', 'lakh', 'million', 'of', 'off', 'as', 'euro', 'percent', 'z', '万'],
    ...['कीमत', 'કિંમત', 'விலை', 'ధర', 'দাম', 'ਕੀਮਤ', 'ಬೆಲೆ', 'വില', '价格', 'İndirim', 'größe'],
  ])('%s is only a variable in every locale', (name) => {
    const results = ALL_LOCALES.map((locale) => runFormula(`100-${name}*2+${name}`, [7], locale));

    expect(new Set(results)).toEqual(new Set(['93']));
  });

  test.each(['2x', '2k', '2 k', '2m', '2e', '2ans', '2 euro'])('%s is a product', (text) => {
    expect(runFormula(text, [7])).toBe('14');
  });

  test('may share their spelling with a keyword in the same formula', () => {
    expect(runFormula('of% of 2 lakh + lakh', [10, 5])).toBe('20005');
  });

  test('keep the minus sign before an Indic word for "of"', () => {
    expect(runFormula('100-র', [7], createLocale('bn', 'BD'))).toBe('93');
  });
});

describe('words of the language', () => {
  test.each([
    ['en', 'US', 'rate% of price'],
    ['de', 'DE', 'satz% von preis'],
    ['pl', 'PL', 'stawka% z cena'],
    ['tr', 'TR', "fiyat'ın %oran'ı"],
    ['hi', 'IN', 'कीमत का दर%'],
    ['zh', 'CN', '价格 的 比率％'],
  ])('%s reads its percent phrase', (language, region, text) => {
    expect(runFormula(text, [25, 80], createLocale(language, region))).toBe('20');
  });

  test('2z is a product in Polish', () => {
    expect(runFormula('2z + 1', [7], createLocale('pl', 'PL'))).toBe('15');
  });

  test('a German Billion is stored as a trillion', () => {
    expect(readFormula('1,5 Billionen / n', createLocale('de', 'DE')).expression).toBe(
      '1.5 trillion/n',
    );
  });
});

describe('a change of language and region', () => {
  test.each([
    'price*(1-disc/100)',
    '1.5x + 1,234.567 - 0.125y + 1234567',
    '2de + 3von + 4mil + 5z',
    'rate% of price',
    'price of 25%',
    '25% of -z',
    'disc% off price',
    'part as % of whole',
    '2 billion*a + 3 trillion*b + 1 crore 5 lakh + 4 hundred',
    '2 million of a%',
    'sqrt(a²+b²) + 2^-n',
    '1.5e-7*e + 2*e5',
  ])('keeps the meaning of %s', (text) => {
    expect(listUnstableLocales(readFormula(text, ENGLISH).expression)).toEqual([]);
  });

  test('keeps a variable that is a keyword in any language', () => {
    const keywords = Object.values(wordsByLocale)
      .flatMap(({ magnitudes = {}, example, root, ...roles }) =>
        Object.values({ ...roles, ...magnitudes }).flat(),
      )
      .filter((word) => /^[\p{L}\p{M}]+$/u.test(word));

    const changedNames = [...new Set(keywords)]
      .map((word) => word.normalize('NFC'))
      .filter((name) => listUnstableLocales(`${name}% of 2*${name}`).length > 0);

    expect(changedNames).toEqual([]);
  });

  test('keeps the value of "thousand million", which is one word in Portugal', () => {
    const results = ALL_LOCALES.map((locale) =>
      runFormula(formatSavedFormula('2 thousand million*a', locale), [3], locale),
    );

    expect(new Set(results)).toEqual(new Set(['6000000000']));
  });

  test('shows the marks of the region and the words of the language', () => {
    expect(formatSavedFormula('million% of 1234.5*x', createLocale('de', 'DE'))).toBe(
      'million% von 1.234,5 × x',
    );
  });
});

describe('errors', () => {
  test.each([
    ['price*/2', 'price*[/]2'],
    ['total = a+b', 'total [=] a+b'],
    ['a+b)', 'a+b[)]'],
    ['2 x 30 + 1', '2 x [30] + 1'],
    ['a*1.2.3', 'a*[1.2.3]'],
    ['a+', 'a+[]'],
  ])('%s is marked as %s', (text, expected) => {
    expect(getMarkedText(text)).toBe(expected);
  });

  test.each([
    ['price*/2', 'There is a mistake at character 7.'],
    [' ', 'Enter a formula.'],
    ['price*', 'The formula ends too early.'],
    ['a of b', 'A percent sign is missing.'],
    [[...'abcdefghijklm'].join('+'), 'Use at most 12 variables.'],
    [`${'-'.repeat(20000)}1`, 'Use at most 500 characters and 50 nested brackets'],
  ])('case %# names its cause', (text, expected) => {
    expect(t(readFormula(text, ENGLISH).error.message)).toBe(expected);
  });

  test('12 variables are accepted', () => {
    expect(readFormula([...'abcdefghijkl'].join('+'), ENGLISH).error).toBeUndefined();
  });

  test('division by zero is reported when the formula runs', () => {
    expect(runFormula('a/b', [1, 0])).toBe('divisionByZero');
  });
});

describe('findNameError', () => {
  test.each(['a', 'a'.repeat(40), '🙂'.repeat(40)])('accepts %s', (name) => {
    expect(findNameError(name)).toBeUndefined();
  });

  test.each([
    ['  ', 'Enter a name.'],
    ['a'.repeat(41), 'Use at most 40 characters.'],
  ])('refuses "%s"', (name, expected) => {
    expect(t(findNameError(name))).toBe(expected);
  });
});
