import { asMoney } from '@/lib/quantity';
import { calculate, createToolContext, getFieldErrors, getFigure } from '@/test-support/tools';
import { defineTool, moneyField, toggleField } from '.';
import { fillExample, runTool } from './run';

const label = 'field.amount';

const definition = defineTool({
  getFields: () => ({
    price: moneyField({ label, example: '80' }),
    hasDeposit: toggleField({ label, default: false, example: 'true' }),
    deposit: moneyField({ label, when: { hasDeposit: true }, example: '20' }),
  }),
  calculateResult: ({ price, deposit }) =>
    deposit.gt(price)
      ? { fieldId: 'deposit', message: 'tooHigh' }
      : { headline: { label, value: asMoney(price) }, blocks: [] },
  assumptions: [],
  sources: [],
});

test('valid inputs give the result', () => {
  expect(getFigure(calculate(definition, { price: '8*10' }), label)).toBe('80.00');
});

test.each([{}, { price: '-1' }])('nothing is calculated for %j', (entered) => {
  const calculateResult = jest.fn();
  runTool({ ...definition, calculateResult }, createToolContext(entered));
  expect(calculateResult).not.toHaveBeenCalled();
});

test('a conflict is shown under the field that it names', () => {
  expect(getFieldErrors(definition, { price: '5', hasDeposit: 'true', deposit: '9' })).toEqual({
    deposit: 'tooHigh',
  });
});

test('an example also fills the fields that it reveals', () => {
  expect(fillExample(definition, createToolContext())).toEqual({
    price: '80',
    hasDeposit: 'true',
    deposit: '20',
  });
});
