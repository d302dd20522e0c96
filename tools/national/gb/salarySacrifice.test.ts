import { calculate, findBlock, getFieldErrors, getFigure } from '@/test-support/tools';
import salarySacrifice from './salarySacrifice';

const ENTERED = { salary: '45000', percent: '5' };
const calculateWith = (changes) =>
  calculate(salarySacrifice, { ...ENTERED, ...changes }, { region: 'GB' });
const listErrors = (changes) =>
  getFieldErrors(salarySacrifice, { ...ENTERED, ...changes }, { region: 'GB' });

// Expected values are worked by hand from the statutory rates.
test('a basic-rate payer saves 20% tax and 8% National Insurance', () => {
  expect(getFigure(calculateWith({}), 'anglosphere.common.costToYou')).toBe('1620.00');
});

test('a Plan 2 borrower saves 9% more', () => {
  expect(getFigure(calculateWith({ plan: 'plan2' }), 'anglosphere.common.costToYou')).toBe(
    '1417.50',
  );
});

test('a postgraduate borrower saves 6% more', () => {
  expect(getFigure(calculateWith({ plan: 'postgraduate' }), 'anglosphere.common.costToYou')).toBe(
    '1485.00',
  );
});

test('the personal allowance taper makes the saving 62%', () => {
  expect(
    getFigure(calculateWith({ salary: '120000', percent: '10' }), 'anglosphere.common.costToYou'),
  ).toBe('4560.00');
});

test('a Scottish higher-rate payer saves 44%', () => {
  expect(
    getFigure(calculateWith({ salary: '70000', region: 'SCT' }), 'anglosphere.common.costToYou'),
  ).toBe('1960.00');
});

test('warns when pay falls below the minimum wage', () => {
  expect(findBlock(calculateWith({ salary: '25000' }), 'notice').text.key).toBe(
    'anglosphere.salarySacrifice.belowMinimumWage',
  );
});

test('refuses more than the annual allowance', () => {
  expect(listErrors({ salary: '200000', percent: '50' })).toEqual({
    percent: 'anglosphere.common.overLimit',
  });
});
