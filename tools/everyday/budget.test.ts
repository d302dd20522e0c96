import { asLiteral } from '@/lib/quantity';
import {
  calculate,
  createToolContext,
  findBlock,
  getFigure,
  toDisplayedNumber,
} from '@/test-support/tools';
import { removeListItem } from '@/tools/framework/edits';
import { runTool } from '@/tools/framework/run';
import budget from './budget';

// Expected values are calculated by hand. Rows 0, 1, 4 and 5 are housing, groceries, leisure and savings.
const MONTH = {
  income: '4000',
  'expenses.0.amount': '1700',
  'expenses.1.amount': '500',
  'expenses.4.amount': '1200',
  'expenses.5.amount': '300',
};
const CUSTOM_ROW = {
  expenses: '7',
  'expenses.6.name': 'Pension',
  'expenses.6.group': 'savings',
  'expenses.6.amount': '100',
};

test('shows what is left of the income', () => {
  expect(getFigure(calculate(budget, MONTH), 'everydayMoney.budget.left')).toBe('300.00');
});

test('shows by how much spending exceeds the income', () => {
  expect(
    getFigure(calculate(budget, { ...MONTH, income: '3500' }), 'everydayMoney.budget.overBudget'),
  ).toBe('200.00');
});

test('compares each group with 50/30/20', () => {
  const { rows } = findBlock(calculate(budget, MONTH), 'comparison');

  expect(rows.map(({ values, status }) => [...values.map(toDisplayedNumber), status.tone])).toEqual(
    [
      ['2200.00', '2000.00', 'warning'],
      ['1200.00', '1200.00', 'success'],
      ['300.00', '800.00', 'warning'],
    ],
  );
});

test('a custom category counts in its chosen group', () => {
  expect(
    getFigure(calculate(budget, { ...MONTH, ...CUSTOM_ROW }), 'everydayMoney.budget.group.savings'),
  ).toBe('10');
});

test('a custom category is listed under its own name', () => {
  const { rows } = findBlock(calculate(budget, { ...MONTH, ...CUSTOM_ROW }), 'breakdown');

  expect(rows.at(-1).label).toEqual(asLiteral('Pension'));
});

test('removing a row keeps later amounts with their categories', () => {
  const list = runTool(budget, createToolContext(MONTH)).fields.find(
    ({ path }) => path === 'expenses',
  );

  const result = calculate(budget, removeListItem(MONTH, list, 0));

  expect(getFigure(result, 'everydayMoney.budget.category.groceries')).toBe('500.00');
});
