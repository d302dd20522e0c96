import { calculate, toDisplayedNumber } from '@/test-support/tools';
import minimumDistribution from './minimumDistribution';

const ENTERED = { balance: '500000', birthDate: '1952-03-15' };
const calculateWith = (changes) =>
  calculate(minimumDistribution, { ...ENTERED, ...changes }, { region: 'US' });

// Expected values are worked by hand, and projections with Python's decimal module.
test('at 75 the balance is divided by 24.6', () => {
  expect(toDisplayedNumber(calculateWith({}).headline.value)).toBe('20325.20');
});

test('the last divisor applies above 120', () => {
  expect(toDisplayedNumber(calculateWith({ birthDate: '1900-01-01' }).headline.value)).toBe(
    '250000.00',
  );
});

test('someone born in 1960 starts at 75 on a grown balance', () => {
  expect(toDisplayedNumber(calculateWith({ birthDate: '1960-12-31' }).headline.value)).toBe(
    '32395.29',
  );
});

test('the first distribution may wait until 1 April', () => {
  expect(calculateWith({ birthDate: '1954-12-31' }).headline.caption.params.date.value).toBe(
    '2028-04-01',
  );
});

test('later distributions are due by the end of the year', () => {
  expect(calculateWith({}).headline.caption.params.date.value).toBe('2027-12-31');
});
