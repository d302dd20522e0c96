import { calculate, getFigure } from '@/test-support/tools';
import tool from './tredicesima';

test('matches the stipendio.top example', () => {
  expect(getFigure(calculate(tool, { salary: '2307.69' }), 'result.youReceive')).toBe('1613.62');
});

test('accrues a twelfth for each month worked', () => {
  expect(getFigure(calculate(tool, { salary: '2400', months: '5' }), 'field.grossPay')).toBe(
    '1000.00',
  );
});

test('uses monthly brackets', () => {
  // 3,632.40 after contributions: 2,333.33 at 23% and the rest at 33%.
  expect(getFigure(calculate(tool, { salary: '4000' }), 'tax.line.incomeTax')).toBe('965.36');
});

test('takes no tax when none is due for the year', () => {
  expect(getFigure(calculate(tool, { salary: '600' }), 'result.youReceive')).toBe('544.86');
});
