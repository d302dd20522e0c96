import { calculate, getFigure } from '@/test-support/tools';
import hra from './hra';

// Expected values are independent calculations from the statutory formula.
const EXAMPLE = { basic: '50000', allowance: '30000', rent: '18000' };
const calculateWith = (overrides) => calculate(hra, { ...EXAMPLE, ...overrides });

test('rent less a tenth of salary limits the exemption', () => {
  expect(getFigure(calculateWith(), 'asia.hra.exempt')).toEqual('156000.00');
});

test('half of salary limits the exemption in a metro city', () => {
  expect(getFigure(calculateWith({ rent: '40000' }), 'asia.hra.exempt')).toEqual('300000.00');
});

test('two fifths of salary limit the exemption elsewhere', () => {
  expect(getFigure(calculateWith({ rent: '40000', isMetro: 'false' }), 'asia.hra.exempt')).toEqual(
    '240000.00',
  );
});

test('the exemption never exceeds the HRA received', () => {
  expect(getFigure(calculateWith({ allowance: '5000' }), 'asia.hra.exempt')).toEqual('60000.00');
});

test('rent below a tenth of salary gives no exemption', () => {
  expect(getFigure(calculateWith({ rent: '4000' }), 'asia.hra.exempt')).toEqual('0.00');
});

test('covers only the entered months', () => {
  expect(getFigure(calculateWith({ monthCount: '5' }), 'asia.hra.exempt')).toEqual('65000.00');
});
