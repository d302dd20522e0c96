// Expected values come from an independent month-by-month simulation with Python’s decimal module.
import { calculate, findBlock, getFigure, toDisplayedNumber } from '@/test-support/tools';
import rentOrBuy from './rentOrBuy';

const INPUTS = { homePrice: '400000', monthlyRent: '2300', rate: '6' };

const calculateWith = (changes = {}) => calculate(rentOrBuy, { ...INPUTS, ...changes });

test('gives both net worths at the end of the stay', () => {
  const result = calculateWith();

  expect(getFigure(result, 'planning.netWorth.title')).toEqual(['242893.61', '189536.00']);
});

test('leads with the difference in net worth', () => {
  const result = calculateWith();

  expect(getFigure(result, 'borrowing.rentOrBuy.buyingWins')).toBe('53357.61');
});

test('names the first year in which buying is ahead', () => {
  const result = calculateWith();

  expect(toDisplayedNumber(result.headline.caption.params.year)).toEqual('5');
});

test('marks a break-even year that follows the stay', () => {
  const result = calculateWith({ stayYears: '2' });

  expect(findBlock(result, 'chart').marker.x).toEqual(60);
});

test('invests the buyer’s surplus when rent exceeds the cost of owning', () => {
  const result = calculateWith({ monthlyRent: '3500' });

  expect(getFigure(result, 'planning.netWorth.title')).toEqual(['413060.97', '149858.31']);
});

test('favours renting at a low rent', () => {
  const result = calculateWith({ monthlyRent: '1000' });

  expect(getFigure(result, 'borrowing.rentOrBuy.rentingWins')).toBe('173974.54');
});

test('says so when buying never pulls ahead', () => {
  const result = calculateWith({ monthlyRent: '1000' });

  expect(result.headline.caption.key).toEqual('borrowing.rentOrBuy.neverAhead');
});

test('names the year in which buying falls behind again', () => {
  const result = calculateWith({ investmentReturn: '10', homeGrowth: '5' });

  expect(toDisplayedNumber(result.headline.caption.params.endYear)).toEqual('21');
});

test('stops mortgage payments once the loan is repaid', () => {
  const zeroRates = { rate: '0', homeGrowth: '0', rentGrowth: '0', investmentReturn: '0' };
  const zeroCosts = { purchaseCosts: '0', sellingCosts: '0', propertyTax: '0', upkeep: '0' };
  const result = calculateWith({ ...zeroRates, ...zeroCosts, termYears: '5' });

  // Without growth or costs, the lead is the rent: 2,300 × 120 months.
  expect(getFigure(result, 'borrowing.rentOrBuy.buyingWins')).toBe('276000.00');
});
