import {
  calculate,
  findBlock,
  getFieldErrors,
  getFigure,
  toDisplayedNumber,
} from '@/test-support/tools';
import plan401k from './plan401k';

const ENTERED = { salary: '80000', currentAge: '57', payRise: '0', inflation: '0' };
const calculateWith = (changes) =>
  calculate(plan401k, { ...ENTERED, ...changes }, { region: 'US' });
const listErrors = (changes) =>
  getFieldErrors(plan401k, { ...ENTERED, ...changes }, { region: 'US' });

// Expected values are worked by hand, and projections with Python's decimal module.
test('6% with a half match grows for ten years', () => {
  expect(toDisplayedNumber(calculateWith({}).headline.value)).toBe('94901.72');
});

test('inflation is removed from a growing salary’s balance', () => {
  expect(
    getFigure(
      calculateWith({ currentAge: '35', balance: '50000', payRise: '3', inflation: '2.5' }),
      'result.inTodaysMoney',
    ),
  ).toMatch(/^56878[3-5]\./);
});

test.each([
  ['49', '25500.00'],
  ['50', '34000.00'],
  ['60', '37250.00'],
  ['64', '34000.00'],
])('at age %s the contribution stops at %s', (currentAge, expected) => {
  const result = calculateWith({
    percent: '90',
    currentAge,
    retirementAge: String(Number(currentAge) + 1),
  });

  expect(getFigure(result, 'field.yourContribution')).toBe(expected);
});

test('pay above the compensation limit is not matched', () => {
  expect(
    getFigure(calculateWith({ salary: '1000000' }), 'anglosphere.common.employerThisYear'),
  ).toBe('11250.00');
});

test('states the match that is missed', () => {
  expect(
    toDisplayedNumber(findBlock(calculateWith({ percent: '3' }), 'notice').text.params.amount),
  ).toBe('1200.00');
});

test('refuses a retirement age that has been reached', () => {
  expect(listErrors({ retirementAge: '57' })).toEqual({
    retirementAge: 'field.error.retirementAgeTooLow',
  });
});
