import { formatExpression } from './display';
import { orderPhrase } from './wordOrder';

test.each([
  ['hi', '25% of 1200', '1200 of 25%'],
  ['en', '1200 of 25%', '25% of 1200'],
  ['tr', '25% of 1200', '1200 of %25'],
  ['en', '1200 of %25', '25% of 1200'],
  ['de', '25% of 1200', '25% of 1200'],
  ['hi', '25% of 1200^2', '25% of 1200^2'],
])('%s shows %s as %s', (language, expression, expected) => {
  expect(orderPhrase(expression, { language, region: 'IN', digitStyle: 'latin' })).toBe(expected);
});

test.each([
  ['1200', "1.200'ün %25"],
  ['80', "80'in %25"],
  ['46', "46'nın %25"],
  ['2000000', "2.000.000'un %25"],
])('the Turkish suffix agrees with %s', (base, expected) => {
  const locale = { language: 'tr', region: 'TR', digitStyle: 'latin' };
  expect(formatExpression(`${base} of %25`, locale)).toBe(expected);
});
