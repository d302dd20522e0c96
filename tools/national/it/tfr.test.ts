import { calculate, getFigure } from '@/test-support/tools';
import tool from './tfr';

test('matches the stipendio.top example for one year', () => {
  expect(getFigure(calculate(tool, { salary: '30000', years: '1' }), 'result.youReceive')).toBe(
    '1648.67',
  );
});

test('revalues earlier years and taxes only the accruals', () => {
  // 2,072.22… × (1 + 1.0249 + 1.0249²) is 6,372.75; the tax is 23% of 6,216.67 less 53.06.
  expect(getFigure(calculate(tool, { salary: '30000', years: '3' }), 'result.youReceive')).toBe(
    '4995.97',
  );
});

test('taxes a high reference income at its average rate, without the credit', () => {
  // 3,730 × 12 is 44,760 a year: 28,000 at 23% and the rest at 33%, divided by 12.
  expect(getFigure(calculate(tool, { salary: '54000', years: '1' }), 'tax.line.incomeTax')).toBe(
    '997.57',
  );
});

test('a pay rise raises later accruals', () => {
  expect(
    getFigure(
      calculate(tool, { salary: '54000', years: '2', payRise: '10' }),
      'europe.itTfr.accrued',
    ),
  ).toBe('7833.00');
});
