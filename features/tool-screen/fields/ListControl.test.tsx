import { enterNumber, press, pressKeys, selectOption } from '@/test-support/app';
import { getField, getHeadline, openTool } from '@/test-support/toolScreen';

const BUDGET = {
  income: '1000',
  expenses: '2',
  'expenses.0.amount': '100',
  'expenses.1.amount': '200',
};

test('typing in one item does not re-render another', async () => {
  await openTool('budget', BUDGET);
  await press('Amount');
  const propsBefore = getField('Amount').props;
  await pressKeys('5');
  expect(getField('Amount').props).toBe(propsBefore);
});

test('a choice in one item keeps what was just typed in another', async () => {
  await openTool('budget', BUDGET);
  await enterNumber('Amount', '150');
  await selectOption('Category', 'health');
  expect(getHeadline()).toHaveTextContent('$650.00');
});

test('removing one item keeps what was just typed in another', async () => {
  await openTool('budget', BUDGET);
  await enterNumber('Amount', '150');
  await press(/^Remove.* 2$/);
  expect(getHeadline()).toHaveTextContent('$850.00');
});
