import { calculate, getFigure } from '@/test-support/tools';
import thr from './thr';

// The example was published by Okezone on 12 April 2023.
const EXAMPLE = { basic: '3000000', allowances: '500000', monthCount: '3' };
const calculateWith = (overrides) => calculate(thr, { ...EXAMPLE, ...overrides });

test('prorates basic salary and fixed allowances', () => {
  expect(getFigure(calculateWith(), 'asia.thr.title')).toEqual('875000.00');
});

test('stops at one month’s wage', () => {
  expect(getFigure(calculateWith({ monthCount: '60' }), 'asia.thr.title')).toEqual('3500000.00');
});

test('less than a month of service is not eligible', () => {
  expect(calculateWith({ monthCount: '0.5' }).headline.value).toBe('result.notEligible');
});
