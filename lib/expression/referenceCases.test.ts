import { evaluateExpression } from '@/lib/expression';
import referenceCases from './fixtures/expressions.json';

const evaluateCase = ({ input, language, region }) =>
  evaluateExpression(input, { language, region, digitStyle: 'latin' });

test.each(referenceCases.filter((item) => item.expected))(
  '$language-$region $input is $expected',
  (referenceCase) => {
    expect(evaluateCase(referenceCase).value?.precision(10).toFixed()).toBe(referenceCase.expected);
  },
);

test.each(referenceCases.filter((item) => item.error))(
  '$language-$region $input fails with $error',
  (referenceCase) => {
    expect(evaluateCase(referenceCase)).toEqual({ error: referenceCase.error });
  },
);
