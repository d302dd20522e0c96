import { Decimal } from '@/lib/decimal';
import { pickOption } from '@/test-support/choices';
import {
  calculate,
  findBlock,
  getFieldErrors,
  getFigure,
  toDisplayedNumber,
} from '@/test-support/tools';
import loan from './loan';

const listMonthlyRows = (result) =>
  findBlock(result, 'schedule')
    .views[1].listRows()
    .map((row) => row.map(toDisplayedNumber));

test.each([
  ['10000', '6', '1', '860.66'],
  ['400000', '6.5', '30', '2528.27'],
  ['1200', '0', '1', '100.00'],
])('%s at %s percent for %s years costs %s a month', (principal, rate, term, expected) => {
  expect(getFigure(calculate(loan, { principal, rate, term }), 'result.monthlyPayment')).toBe(
    expected,
  );
});

test('the last payment clears the balance without adding a month', () => {
  const rows = listMonthlyRows(calculate(loan, { principal: '427500', rate: '3.875', term: '30' }));

  const [month, principal, interest, balance] = rows.at(-1);
  expect([month, Decimal.sum(principal, interest).toFixed(2), balance]).toEqual([
    '360',
    '2012.53',
    '0.00',
  ]);
});

test('an extra 100 a month repays 1,200 at 0% six months sooner', () => {
  const result = calculate(loan, { principal: '1200', rate: '0', term: '1', extraMonthly: '100' });

  expect(getFigure(result, 'result.timeSaved')).toBe('6');
});

test.each([
  ['a term of 1000 years', { term: '1000' }, { term: 'form.error.range' }],
  ['a negative rate', { rate: '-1' }, { rate: 'form.error.range' }],
])('refuses %s', (_, change, expected) => {
  expect(getFieldErrors(loan, { principal: '1000', rate: '5', term: '1', ...change })).toEqual(
    expected,
  );
});

test.each(['18', '7', '1'])('%s months survive a switch to years and back', (term) => {
  const inYears = pickOption(loan, { term, termUnit: 'months' }, 'termUnit', 'years');

  expect(pickOption(loan, inYears, 'termUnit', 'months').term).toBe(term);
});
