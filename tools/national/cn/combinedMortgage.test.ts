import { calculate, findBlock, getFigure, toDisplayedNumber } from '@/test-support/tools';
import combinedMortgage from './combinedMortgage';

// Expected values come from the loan formulas, with each part rounded to the fen.
const EXAMPLE = { fundLoan: '800000', bankLoan: '1200000', bankRate: '3.05', termYears: '30' };
const calculateWith = (overrides) => calculate(combinedMortgage, { ...EXAMPLE, ...overrides });

test('adds the equal payments of both loans', () => {
  expect(getFigure(calculateWith(), 'result.monthlyPayment')).toEqual('8294.39');
});

test('the first equal-principal payment carries interest on the whole loan', () => {
  expect(getFigure(calculateWith({ method: 'equalPrincipal' }), 'result.firstPayment')).toEqual(
    '10338.88',
  );
});

test('a second home has the higher fund rate', () => {
  expect(
    getFigure(
      calculateWith({ fundLoan: '1000000', bankLoan: '0', isFirstHome: 'false' }),
      'result.monthlyPayment',
    ),
  ).toEqual('4256.60');
});

test('a five-year loan has the short-term fund rate', () => {
  expect(
    getFigure(
      calculateWith({ fundLoan: '1000000', bankLoan: '0', termYears: '5' }),
      'result.monthlyPayment',
    ),
  ).toEqual('17571.54');
});

test('an entered fund rate replaces the national rate', () => {
  expect(
    getFigure(
      calculateWith({ fundLoan: '1200000', bankLoan: '0', fundRate: '3.05' }),
      'result.monthlyPayment',
    ),
  ).toEqual('5091.67');
});

test('the schedule adds both loans', () => {
  const [firstRow] = findBlock(calculateWith(), 'schedule').views[1].listRows();
  expect(firstRow.map(toDisplayedNumber)).toEqual(['1', '3511.06', '4783.33', '1996488.94']);
});
