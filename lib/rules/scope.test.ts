import { Decimal } from '@/lib/decimal';
import { createScope } from './scope';

function evaluateResult(rules, { income = 1000, status = 'single', defaultBrackets } = {}) {
  const scope = createScope({
    rules,
    amounts: new Map([['income', new Decimal(income)]]),
    choices: new Map([['status', status]]),
    defaultBrackets,
  });
  return scope.getValue('result').toString();
}

function evaluateRule(value, inputs) {
  return evaluateResult([{ id: 'result', value }], inputs);
}

describe('formulas', () => {
  test('read a rule that is defined later', () => {
    const rules = [
      { id: 'result', value: 'income - allowance' },
      { id: 'allowance', value: 300 },
    ];
    expect(evaluateResult(rules)).toBe('700');
  });

  test('read a choice as 1 when selected and 0 otherwise', () => {
    expect(evaluateRule('10 * status.single + status.married')).toBe('10');
  });

  test('refuse an unknown name', () => {
    expect(() => evaluateRule('salary')).toThrow('Name "salary" is not an input');
  });

  test('refuse a cycle', () => {
    const rules = [
      { id: 'result', value: 'credit + 1' },
      { id: 'credit', value: 'result / 2' },
    ];
    expect(() => evaluateResult(rules)).toThrow('Rule "result" depends on itself');
  });
});

test('a rule is zero while its condition is false', () => {
  expect(evaluateResult([{ id: 'result', when: 'income > 1000', value: 50 }])).toBe('0');
});

describe('brackets', () => {
  test('default to those of the scope', () => {
    const defaultBrackets = [{ upTo: null, rate: 0.2 }];
    expect(evaluateRule({ base: 'income' }, { defaultBrackets })).toBe('200');
  });

  test('take formulas as bounds and rates', () => {
    const brackets = [{ upTo: 'income / 4', rate: '5% * 2' }];
    expect(evaluateRule({ base: 'income', brackets })).toBe('25');
  });
});

describe('steps', () => {
  const steps = [
    { upTo: 1000, value: 5 },
    { upTo: 2000, value: 'income / 100' },
  ];

  test('include their upper bound', () => {
    expect(evaluateRule({ base: 'income', steps }, { income: 1000 })).toBe('5');
  });

  test('give only the value of the step that contains the base', () => {
    expect(evaluateRule({ base: 'income', steps }, { income: 1500 })).toBe('15');
  });

  test('refuse a base above the last step', () => {
    expect(() => evaluateRule({ base: 'income', steps }, { income: 2001 })).toThrow('no step');
  });
});

describe('cases', () => {
  const rule = { by: 'status', cases: { married: 2, default: 1 } };

  test('follow the selected choice', () => {
    expect(evaluateRule(rule, { status: 'married' })).toBe('2');
  });

  test('use the default for any other choice', () => {
    expect(evaluateRule(rule, { status: 'single' })).toBe('1');
  });

  test('refuse a choice with neither a case nor a default', () => {
    expect(() => evaluateRule({ by: 'status', cases: { married: 2 } })).toThrow('no case');
  });
});
