import { orderPhrase } from './wordOrder';

test.each([
  ['hi', '25% of 1200', '1200 of 25%'],
  ['en', '1200 of 25%', '25% of 1200'],
  ['de', '25% of 1200', '25% of 1200'],
  ['hi', '25% of 1200^2', '25% of 1200^2'],
])('%s shows %s as %s', (language, expression, expected) => {
  expect(orderPhrase(expression, { language, region: 'IN', digitStyle: 'latin' })).toBe(expected);
});
