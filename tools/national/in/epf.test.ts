import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import epf from './epf';

// Expected balances come from a month-by-month ledger in Python’s decimal.
const EXAMPLE = { wage: '40000', age: '30' };
const calculateWith = (overrides) => calculate(epf, { ...EXAMPLE, ...overrides });

test('projects the fund with yearly pay rises', () => {
  expect(getFigure(calculateWith(), 'asia.result.fundAtRetirement')).toEqual('16858176.51');
});

test('the pension share stops at the wage ceiling', () => {
  expect(getFigure(calculateWith(), 'asia.epf.pensionShare')).toEqual('2083.00');
});

test('without EPS the whole employer share enters the fund', () => {
  expect(getFigure(calculateWith({ isPensionMember: 'false' }), 'asia.ctc.employerFund')).toEqual(
    '4800.00',
  );
});

test('the pension share ends at 58', () => {
  expect(
    getFigure(calculateWith({ age: '58', retirementAge: '60' }), 'asia.epf.pensionShare'),
  ).toEqual('0.00');
});

test('a voluntary contribution is on the full wage', () => {
  expect(
    getFigure(
      calculateWith({ wageBasis: 'capped', voluntaryPercent: '10' }),
      'asia.ctc.employeeFund',
    ),
  ).toEqual('7000.00');
});

test('refuses a retirement age that is not in the future', () => {
  expect(getFieldErrors(epf, { ...EXAMPLE, age: '58' })).toEqual({
    retirementAge: 'field.error.retirementAgeTooLow',
  });
});
