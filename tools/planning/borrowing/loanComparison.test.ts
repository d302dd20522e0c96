// Expected values come from an independent month-by-month simulation with Python’s decimal module.
import {
  calculate,
  findBlock,
  getFieldErrors,
  getFigure,
  toDisplayedNumber,
} from '@/test-support/tools';
import loanComparison from './loanComparison';

const INPUTS = {
  principal: '25000',
  'loans.0.rate': '7.5',
  'loans.0.term': '5',
  'loans.1.rate': '6.9',
  'loans.1.term': '5',
  'loans.1.fees': '600',
};

const calculateWith = (changes = {}) => calculate(loanComparison, { ...INPUTS, ...changes });

test('leads with the difference in cost as an amount', () => {
  const result = calculateWith();

  expect(getFigure(result, 'borrowing.loanComparison.saves')).toBe('174.14');
});

test('fees can make the higher rate the cheaper loan', () => {
  const result = calculateWith();

  expect(toDisplayedNumber(result.headline.label.params.number)).toEqual('1');
});

test('includes fees in the rate', () => {
  const result = calculateWith();

  expect(getFigure(result, 'borrowing.loanComparison.rateWithFees')).toEqual(['7.5', '7.92']);
});

test('shows close payments to the cent', () => {
  const result = calculateWith({
    principal: '400000',
    'loans.0.rate': '6.5',
    'loans.0.term': '30',
    'loans.1.rate': '6.6',
    'loans.1.term': '30',
  });

  expect(findBlock(result, 'comparison').rows[0].values.map(toDisplayedNumber)).toEqual([
    '2528.27',
    '2554.64',
  ]);
});

test('marks both loans as best in a tie', () => {
  const result = calculateWith({ 'loans.1.rate': '7.5', 'loans.1.fees': '' });

  expect(findBlock(result, 'comparison').rows[2].bestIndexes).toEqual([0, 1]);
});

test('compares the cheapest of three with the next cheapest', () => {
  const result = calculateWith({ loans: '3', 'loans.2.rate': '0', 'loans.2.term': '1' });

  expect(getFigure(result, 'borrowing.loanComparison.saves')).toBe('5056.96');
});

test('notes that the amounts differ', () => {
  const result = calculateWith({ 'loans.1.ownPrincipal': '20000' });

  expect(findBlock(result, 'notice').text).toEqual('borrowing.loanComparison.amountsDiffer');
});

test('refuses fees as large as the loan', () => {
  expect(getFieldErrors(loanComparison, { ...INPUTS, 'loans.1.fees': '25000' })).toEqual({
    'loans.1.fees': 'borrowing.feesTooHigh',
  });
});

// At 0%, 1,200 costs 100 a month over one year and 50 over two.
test('shows how much more each loan costs a month than the lowest', () => {
  const result = calculate(loanComparison, {
    principal: '1200',
    ...{ 'loans.0.rate': '0', 'loans.0.term': '1', 'loans.1.rate': '0', 'loans.1.term': '2' },
  });

  const row = findBlock(result, 'comparison').rows.find(
    ({ label }) => label === 'result.difference',
  );
  expect(row.values.map(toDisplayedNumber)).toEqual(['50.00', '0.00']);
});
