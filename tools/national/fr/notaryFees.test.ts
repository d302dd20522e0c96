import { calculate, getFigure } from '@/test-support/tools';
import tool from './notaryFees';

const getTransferTax = (entered) =>
  getFigure(calculate(tool, { price: '200000', ...entered }), 'europe.transferTax');

test('matches the Service Public deed fee of 1,995.25, plus formalities', () => {
  expect(getFigure(calculate(tool, { price: '200000' }), 'europe.notary')).toBe('2845.25');
});

test('totals taxes, fees, VAT and disbursements', () => {
  expect(getFigure(calculate(tool, { price: '200000' }), 'europe.frNotaryFees.title')).toBe(
    '16651.30',
  );
});

test('spares a first home the raised rate', () => {
  expect(getTransferTax({ isFirstHome: 'true' })).toBe('11613.30');
});

test('uses the rate of a listed département', () => {
  expect(getTransferTax({ department: '36' })).toBe('10180.12');
});

test('uses the reduced rate for a new build', () => {
  expect(getTransferTax({ condition: 'new' })).toBe('1429.96');
});

test('limits the fee to a tenth of a low price', () => {
  expect(getFigure(calculate(tool, { price: '5000' }), 'europe.notary')).toBe('500.00');
});
