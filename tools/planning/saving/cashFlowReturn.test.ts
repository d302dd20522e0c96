import { calculate, findBlock, getFieldErrors, getFigure } from '@/test-support/tools';
import cashFlowReturn from './cashFlowReturn';

function toEntered(finalValue, endDate, transactions) {
  const entered = { finalValue, endDate, transactions: String(transactions.length) };
  transactions.forEach(([direction, amount, date], index) => {
    entered[`transactions.${index}.direction`] = direction;
    entered[`transactions.${index}.amount`] = amount;
    entered[`transactions.${index}.date`] = date;
  });
  return entered;
}

const getReturn = (...args) =>
  getFigure(calculate(cashFlowReturn, toEntered(...args)), 'field.yearlyReturn');

// The example in Microsoft's documentation of XIRR, whose result is 37.34%.
const TRANSACTIONS = [
  ['in', '10000', '2008-01-01'],
  ['out', '2750', '2008-03-01'],
  ['out', '4250', '2008-10-30'],
  ['out', '3250', '2009-02-15'],
];

test('matches the published XIRR example', () => {
  expect(getReturn('2750', '2009-04-01', TRANSACTIONS)).toBe('37.34');
});

test('the order of entry does not matter', () => {
  expect(getReturn('2750', '2009-04-01', [...TRANSACTIONS].reverse())).toBe('37.34');
});

test.each([
  ['1100', '10'],
  ['1000', '0'],
  ['400', '-60'],
  ['1', '-99.9'],
  ['0', '-100'],
  ['50000', '4900'],
])('1,000 worth %s after 365 days returned %s percent', (finalValue, expected) => {
  expect(getReturn(finalValue, '2026-01-01', [['in', '1000', '2025-01-01']])).toBe(expected);
});

test('warns when both 10 and 20 percent fit', () => {
  const entered = toEntered('0', '2027-01-01', [
    ['in', '100', '2025-01-01'],
    ['out', '230', '2026-01-01'],
    ['in', '132', '2027-01-01'],
  ]);

  expect(findBlock(calculate(cashFlowReturn, entered), 'notice').text).toBe(
    'planning.cashFlowReturn.severalReturns',
  );
});

test.each(['1100', '1000', '0'])(
  'a final value of %s on the day of the only payment has no return',
  (finalValue) => {
    const entered = toEntered(finalValue, '2026-01-01', [['in', '1000', '2026-01-01']]);

    expect(calculate(cashFlowReturn, entered).headline.value).toBe(
      'planning.cashFlowReturn.noReturn',
    );
  },
);

test.each([
  [['in', '100', '2026-06-01'], { 'transactions.0.date': 'planning.cashFlowReturn.dateTooLate' }],
  [
    ['out', '100', '2025-01-01'],
    { 'transactions.0.amount': 'planning.cashFlowReturn.nothingPaidIn' },
  ],
])('refuses %j as the only payment', (transaction, expected) => {
  expect(getFieldErrors(cashFlowReturn, toEntered('100', '2026-01-01', [transaction]))).toEqual(
    expected,
  );
});
