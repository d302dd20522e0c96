import { calculate, getFigure } from '@/test-support/tools';
import tool from './transferTax';

// Expected values are worked by hand from the tax authority's 2026 tables.
test.each([
  ['a main home', { price: '280000' }, '11382.04'],
  ['a main home in the exempt band', { price: '100000' }, '800.00'],
  ['a second home', { price: '100000', purpose: 'otherHome' }, '1800.00'],
  ['a home at the single rate', { price: '700000' }, '47600.00'],
  ['a home on the islands', { price: '280000', isOnIslands: 'true' }, '8767.52'],
  ['a non-resident', { price: '280000', purpose: 'nonResident' }, '23240.00'],
  ['a home with a loan', { price: '100000', loan: '80000' }, '1280.00'],
  ['exempt young buyers', { price: '330539', youngBuyers: 'all' }, '0.00'],
  ['partly exempt young buyers', { price: '400000', youngBuyers: 'all' }, '6112.57'],
  ['one young buyer of two', { price: '280000', youngBuyers: 'half' }, '5691.02'],
  ['young buyers above the relief limit', { price: '700000', youngBuyers: 'all' }, '47600.00'],
])('totals the taxes for %s', (_, entered, expected) => {
  expect(getFigure(calculate(tool, entered), 'europe.ptTransferTax.total')).toBe(expected);
});
