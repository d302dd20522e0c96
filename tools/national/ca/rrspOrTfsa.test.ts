import { calculate, findBlock, getFigure } from '@/test-support/tools';
import rrspOrTfsa from './rrspOrTfsa';

const ENTERED = { salary: '90000', contribution: '6000', retirementIncome: '40000', region: 'AB' };
const calculateWith = (changes) =>
  calculate(rrspOrTfsa, { ...ENTERED, ...changes }, { region: 'CA' });

// Expected values are worked by hand from the statutory rates.
test('an Alberta deduction saves 20.5% federal and 10% provincial tax', () => {
  expect(getFigure(calculateWith({}), 'anglosphere.accounts.rateNow')).toBe('30.5');
});

test('withdrawals on top of 40,000 are taxed at 14% and 8%', () => {
  expect(getFigure(calculateWith({}), 'anglosphere.accounts.rateLater')).toBe('22');
});

test('the RRSP is better when income falls in retirement', () => {
  expect(calculateWith({}).headline.value.value).toBe('RRSP');
});

test('the TFSA is better when income rises in retirement', () => {
  expect(calculateWith({ retirementIncome: '130000' }).headline.value.value).toBe('TFSA');
});

test('equal tax rates give a tie', () => {
  expect(calculateWith({ retirementIncome: '80000' }).headline.value).toBe('result.same');
});

test('warns above 18% of salary', () => {
  expect(findBlock(calculateWith({ contribution: '17000' }), 'notice').text.key).toBe(
    'anglosphere.rrspOrTfsa.aboveRoom',
  );
});
