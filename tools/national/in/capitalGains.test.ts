import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import capitalGains from './capitalGains';

// Expected values are independent calculations from the statutory formula.
const EXAMPLE = {
  salePrice: '800000',
  cost: '500000',
  purchaseDate: '2022-06-15',
  saleDate: '2026-12-01',
};
const calculateWith = (overrides) => calculate(capitalGains, { ...EXAMPLE, ...overrides });

test('a long-term equity gain is taxed above the exemption', () => {
  expect(getFigure(calculateWith(), 'result.tax')).toEqual('22750.00');
});

test('other equity gains use the exemption first', () => {
  expect(getFigure(calculateWith({ otherEquityGains: '200000' }), 'result.tax')).toEqual(
    '39000.00',
  );
});

test('equity held exactly 12 months is short-term', () => {
  expect(getFigure(calculateWith({ purchaseDate: '2025-12-01' }), 'result.tax')).toEqual(
    '62400.00',
  );
});

test('equity gains before February 2018 are grandfathered', () => {
  expect(
    getFigure(
      calculateWith({ purchaseDate: '2015-01-01', grandfatheredValue: '600000' }),
      'result.tax',
    ),
  ).toEqual('9750.00');
});

test('property uses indexation when that gives the lower tax', () => {
  expect(
    getFigure(calculateWith({ asset: 'property', purchaseDate: '2021-03-31' }), 'result.tax'),
  ).toEqual('33722.26');
});

test('property uses the flat rate when that gives the lower tax', () => {
  expect(
    getFigure(calculateWith({ asset: 'property', salePrice: '5000000' }), 'result.tax'),
  ).toEqual('585000.00');
});

test('property bought from 23 July 2024 has no indexation', () => {
  expect(
    getFigure(
      calculateWith({ asset: 'property', salePrice: '520000', purchaseDate: '2024-07-23' }),
      'result.tax',
    ),
  ).toEqual('2600.00');
});

test('a debt fund bought from April 2023 is taxed at the slab rate', () => {
  expect(
    getFigure(
      calculateWith({ asset: 'debtFund', purchaseDate: '2023-04-01', slabPercent: '30' }),
      'result.tax',
    ),
  ).toEqual('93600.00');
});

test('a loss is not taxed', () => {
  expect(getFigure(calculateWith({ salePrice: '400000' }), 'result.tax')).toEqual('0.00');
});

test('asks for the slab rate when the gain is taxed as income', () => {
  expect(
    getFieldErrors(capitalGains, { ...EXAMPLE, asset: 'other', purchaseDate: '2026-01-01' }),
  ).toEqual({ slabPercent: 'asia.capitalGains.slabRateNeeded' });
});

test('refuses a sale before the purchase', () => {
  expect(getFieldErrors(capitalGains, { ...EXAMPLE, purchaseDate: '2026-12-02' })).toEqual({
    saleDate: 'asia.capitalGains.soldBeforeBought',
  });
});
