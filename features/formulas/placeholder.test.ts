import { LANGUAGE_CODES } from '@/constants/languages';
import { readFormula } from '@/lib/formulas/read';
import { createTestTranslator } from '@/test-support/translator';

test.each(LANGUAGE_CODES)(
  'the example formula in %s is valid and has two variables',
  (language) => {
    const locale = { language, region: 'US', digitStyle: 'latin' };

    const { variables, error } = readFormula(
      createTestTranslator(locale)('formulas.expressionPlaceholder'),
      locale,
    );

    expect([variables.length, error]).toEqual([2, undefined]);
  },
);
