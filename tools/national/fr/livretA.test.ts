import { calculate, getFigure } from '@/test-support/tools';
import tool from './livretA';

// Expected values are worked by hand.
test('a full account earns a year of interest', () => {
  expect(
    getFigure(calculate(tool, { openingBalance: '22950' }), 'europe.frLivretA.taxFreeInterest'),
  ).toBe('390.15');
});

test('deposits earn simple interest within the year', () => {
  // 100 × (11 + 10 + … + 0) × 1.7% / 12
  expect(
    getFigure(
      calculate(tool, { openingBalance: '0', monthlyDeposit: '100' }),
      'europe.frLivretA.taxFreeInterest',
    ),
  ).toBe('9.35');
});

test('interest compounds above the ceiling', () => {
  expect(
    getFigure(calculate(tool, { openingBalance: '22950', years: '2' }), 'result.finalBalance'),
  ).toBe('23736.93');
});

test('deposits stop at the ceiling', () => {
  expect(
    getFigure(calculate(tool, { openingBalance: '22000', monthlyDeposit: '400' }), 'result.paidIn'),
  ).toBe('22950.00');
});
