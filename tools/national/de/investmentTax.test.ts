import { calculate, getFigure } from '@/test-support/tools';
import tool from './investmentTax';

test('takes the published 26.375% above the allowance', () => {
  expect(getFigure(calculate(tool, { income: '5000' }), 'result.tax')).toBe('1055.00');
});

test('takes the published 27.995% with 9% church tax', () => {
  expect(getFigure(calculate(tool, { income: '101000', churchPercent: '9' }), 'result.tax')).toBe(
    '27995.10',
  );
});

test('applies the fund exemption before the allowance', () => {
  expect(
    getFigure(calculate(tool, { income: '5000', asset: 'equityFund' }), 'result.taxablePart'),
  ).toBe('2500.00');
});

test('takes nothing within the allowance', () => {
  expect(getFigure(calculate(tool, { income: '900' }), 'result.tax')).toBe('0.00');
});
