import { requireStep } from './steps';

const STEPS = [{ fromAge: 18 }, { fromAge: 50 }];

test.each([
  [18, 18],
  [49, 18],
  [50, 50],
  [120, 50],
])('%s is in the step from %s', (age, expected) => {
  expect(requireStep(STEPS, 'fromAge', age).fromAge).toBe(expected);
});

test('throws for a value below the first step', () => {
  expect(() => requireStep(STEPS, 'fromAge', 17)).toThrow('No step has fromAge of 17 or less');
});
