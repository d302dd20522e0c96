import { calculate, findBlock, getFieldErrors, getFigure } from '@/test-support/tools';
import nps from './nps';

// Expected values come from the annuity-due formula in Python’s decimal.
const EXAMPLE = { deposit: '5000', age: '30' };
const calculateWith = (overrides) => calculate(nps, { ...EXAMPLE, ...overrides });

test('projects the fund at retirement', () => {
  expect(getFigure(calculateWith(), 'asia.result.fundAtRetirement')).toEqual('9222370.30');
});

test('the pension is the annuity rate on the annuity share', () => {
  expect(getFigure(calculateWith(), 'asia.nps.monthlyPension')).toEqual('18444.74');
});

test('a lump sum above the tax-free share is taxable', () => {
  expect(getFigure(calculateWith({ annuityPercent: '20' }), 'asia.nps.taxableLumpSum')).toEqual(
    '1844474.06',
  );
});

test('deposits rise once a year', () => {
  expect(getFigure(calculateWith({ age: '58', depositRise: '10' }), 'result.paidIn')).toEqual(
    '126000.00',
  );
});

test('refuses an annuity share below the minimum', () => {
  expect(getFieldErrors(nps, { ...EXAMPLE, annuityPercent: '19' })).toEqual({
    annuityPercent: 'form.error.range',
  });
});

test('a small fund can be withdrawn in full', () => {
  expect(findBlock(calculateWith({ age: '58' }), 'notice').text.key).toBe(
    'asia.nps.fullWithdrawal',
  );
});
