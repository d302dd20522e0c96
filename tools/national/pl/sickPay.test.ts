import { calculate, getFigure } from '@/test-support/tools';
import tool from './sickPay';

// By hand: 6,000 less 13.71% is 5,177.40, and 80% of a thirtieth of that is 138.06.
const runLeave = (entered) => calculate(tool, { salary: '6000', days: '40', ...entered });

test('pays 80% of the base for each day', () => {
  expect(getFigure(runLeave({}), 'result.total')).toBe('5522.40');
});

test('pays the whole base during pregnancy', () => {
  expect(getFigure(runLeave({ cause: 'pregnancy' }), 'result.dailyPay')).toBe('172.58');
});

test.each([
  ['33 days', {}, '4555.98'],
  ['14 days for an older employee', { isOlder: 'true' }, '1932.84'],
  ['only the days left this year', { earlierDays: '30' }, '414.18'],
])('the employer pays %s', (_, entered, expected) => {
  expect(getFigure(runLeave(entered), 'europe.plSickPay.fromEmployer')).toBe(expected);
});

test('stops after 182 days', () => {
  expect(getFigure(runLeave({ days: '200' }), 'result.total')).toBe('25126.92');
});
