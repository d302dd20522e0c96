import { calculate, getFigure } from '@/test-support/tools';
import ctc from './ctc';

// Expected values are independent calculations from the statutory formula.
const EXAMPLE = { ctc: '1500000' };
const calculateWith = (overrides) => calculate(ctc, { ...EXAMPLE, ...overrides });

test('sets aside gratuity on basic pay', () => {
  expect(getFigure(calculateWith(), 'asia.gratuity.title')).toEqual('36057.69');
});

test('deducts both EPF shares, gratuity and tax', () => {
  expect(getFigure(calculateWith(), 'asia.ctc.yearlyInHand')).toEqual('1206112.31');
});

test('a capped EPF share uses the wage ceiling', () => {
  expect(getFigure(calculateWith({ wageBasis: 'capped' }), 'asia.ctc.employeeFund')).toEqual(
    '36000.00',
  );
});

test('without EPF or gratuity only tax is deducted', () => {
  expect(
    getFigure(
      calculateWith({ wageBasis: 'none', includesGratuity: 'false' }),
      'asia.ctc.yearlyInHand',
    ),
  ).toEqual('1402500.00');
});

test('the old regime deducts the employee’s EPF share', () => {
  expect(
    getFigure(calculateWith({ regime: 'old', includesGratuity: 'false' }), 'tax.line.incomeTax'),
  ).toEqual('201240.00');
});

test('deducts the professional tax of the state', () => {
  expect(getFigure(calculateWith({ state: 'AP' }), 'taxAsia.line.professionalTax')).toEqual(
    '2400.00',
  );
});
