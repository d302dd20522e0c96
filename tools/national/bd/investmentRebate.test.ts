import { calculate, getFigure } from '@/test-support/tools';
import investmentRebate from './investmentRebate';

// Expected values are independent calculations from the statutory formula.
const EXAMPLE = { salary: '1500000' };
const calculateWith = (overrides) => calculate(investmentRebate, { ...EXAMPLE, ...overrides });

test('the rebate is a tenth of eligible investments', () => {
  expect(
    getFigure(calculateWith({ deposits: '60000', securities: '100000' }), 'result.taxSaved'),
  ).toEqual('16000.00');
});

test('DPS deposits count only up to their limit', () => {
  expect(getFigure(calculateWith({ deposits: '200000' }), 'result.taxSaved')).toEqual('12000.00');
});

test('a share of taxable income limits the rebate', () => {
  expect(getFigure(calculateWith({ otherInvestments: '900000' }), 'result.taxSaved')).toEqual(
    '30000.00',
  );
});

test('the minimum tax remains due', () => {
  expect(
    getFigure(
      calculateWith({ salary: '750000', otherInvestments: '900000' }),
      'asia.investmentRebate.taxAfter',
    ),
  ).toEqual('5000.00');
});

test('income below the threshold saves nothing', () => {
  expect(
    getFigure(calculateWith({ salary: '500000', deposits: '60000' }), 'result.taxSaved'),
  ).toEqual('0.00');
});

test('names the further investment that earns the full rebate', () => {
  expect(
    calculateWith({ deposits: '60000' }).headline.caption.params.investment.value.toFixed(),
  ).toBe('240000');
});
