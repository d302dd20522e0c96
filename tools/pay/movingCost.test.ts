import { asDuration } from '@/lib/quantity';
import { calculate, getFigure } from '@/test-support/tools';
import movingCost from './movingCost';

// Expected values are calculated by hand from the UK rules for 2026–27: an allowance of 12,570,
// then 20% tax and 8% National Insurance up to 50,270, and 40% and 2% above it.
const UK = { region: 'GB', today: '2027-01-10' };

/** Net pay rises by 360 a month and housing by 100. */
const MOVE = {
  movers: '2000',
  travel: '700',
  'places.0.salary': '30000',
  'places.0.housing': '900',
  'places.1.salary': '36000',
  'places.1.housing': '1000',
};

function getPayback(changes) {
  return calculate(movingCost, { ...MOVE, ...changes }, UK).headline.value;
}

test('rounds the payback time up to a whole month', () => {
  expect(getPayback({})).toEqual(asDuration(11));
});

test('deducts what the employer pays', () => {
  expect(getPayback({ allowance: '1400' })).toEqual(asDuration(5));
});

test('pays back at once when the employer pays everything', () => {
  expect(getPayback({ allowance: '5000' })).toBe('pay.movingCost.immediately');
});

test.each(['1260', '1500'])('never pays back with housing of %s', (housing) => {
  expect(getPayback({ 'places.1.housing': housing })).toBe('result.never');
});

test('gives a bound for a payback of over a century', () => {
  expect(getPayback({ 'places.1.housing': '1259.99' }).key).toBe('result.moreThan');
});

test('taxes each place in its own region', () => {
  // Pennsylvania takes 3.07% tax and 0.07% unemployment insurance; Texas takes neither.
  const entered = {
    movers: '0',
    'places.0.region': 'TX',
    'places.0.salary': '120000',
    'places.1.region': 'PA',
    'places.1.salary': '120000',
  };
  const result = calculate(movingCost, entered, { today: '2026-06-01' });
  expect(getFigure(result, 'pay.movingCost.netPayChange')).toBe('-314.00');
});

test('carries the household options over to the new place', () => {
  const entered = { ...MOVE, 'places.1.salary': '30000', 'places.0.GB_studentLoan': 'plan1' };
  const result = calculate(movingCost, entered, UK);
  expect(getFigure(result, 'pay.movingCost.netPayChange')).toBe('0.00');
});
