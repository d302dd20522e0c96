import { openDatabase } from '@/context/database';
import { Decimal } from '@/lib/decimal';
import { toExpression } from '@/lib/draft';
import { formatNumber } from '@/lib/number-format';
import { toLocale } from '@/test-support/locales';
import { createTestServices } from '@/test-support/services';
import { getCalculator } from './calculator';
import { getDisplayedValue } from './displayedValue';

const EDIT_KEYS = { '⌫': 'backspace', AC: 'clear' };

/** A calculator on which `sequence` has been pressed. */
async function pressKeys(sequence) {
  const services = createTestServices();
  const database = await openDatabase(services);
  const calculator = getCalculator(database, services.clock);
  for (const key of sequence.match(/AC|ans|of|M[−+RC]|\S/g) ?? []) {
    if (key === '=') calculator.commit();
    else if (key.startsWith('M')) calculator.pressMemoryKey(key);
    else calculator.pressKey(EDIT_KEYS[key] ?? key);
  }
  const { inputLine, tape } = database;
  return {
    calculator,
    database,
    getDraft: () => toExpression(inputLine.getState().draft),
    listLines: () => tape.getState().map(({ expression, result }) => `${expression}=${result}`),
    getDisplay: () =>
      formatNumber(
        getDisplayedValue(inputLine.getState(), tape.getState().at(-1)),
        toLocale('en-US'),
      ),
  };
}

test.each([
  ['1200 + 15% =', '1,380'],
  ['2 + 3 = =', '5'],
  ['1 / 10000000 = * 2 =', '0.0000002'],
  ['999999999999 * 999999999999 = + 1 =', '1e24'],
  ['100 / 3 = * 3 =', '100'],
  ['1 / 3 = * 3 - 1 =', '0'],
  ['5 * - 3 =', '-15'],
  ['- 0 * 9 =', '0'],
  ['2 - 5 = ^ 2 =', '9'],
  ['25 = % of 80 =', '20'],
  ['8 *', '8'],
  ['2 + 3 = AC', '0'],
])('%s shows %s', async (sequence, expected) => {
  expect((await pressKeys(sequence)).getDisplay()).toBe(expected);
});

test.each([
  ['an operator after "=" continues from ans', '2 + 3 = * 2 =', ['2+3=5', 'ans*2=10']],
  ['a digit after "=" starts anew', '2 + 3 = 7 =', ['2+3=5', '7=7']],
  ['a second "=" adds nothing', '2 + 3 = =', ['2+3=5']],
  ['"=" on an empty line adds nothing', '=', []],
  ['implied signs and brackets are written out', '6 / 2 ( 1 + 2 =', ['6/2*(1+2)=9']],
  [
    'backspace after "=" reopens the line with the ans that it had',
    '5 = * 23 = ⌫ =',
    ['5=5', 'ans*23=115', '5*2=10'],
  ],
])('%s', async (_, sequence, expected) => {
  expect((await pressKeys(sequence)).listLines()).toEqual(expected);
});

describe('errors', () => {
  test.each([
    ['2 +', null],
    ['2 + =', 'syntax'],
    ['5 / 0 =', 'divisionByZero'],
    ['5 / 0 = ⌫', null],
    ['9 ^ 9 ^ 9 =', 'overflow'],
    ['ans =', 'noAnswer'],
  ])('after %s the error is %s', async (sequence, expected) => {
    expect((await pressKeys(sequence)).calculator.error.getState()).toBe(expected);
  });

  test('the 501st character is refused', async () => {
    const { calculator, getDraft } = await pressKeys('1'.repeat(501));
    expect([getDraft().length, calculator.error.getState()]).toEqual([500, 'tooLong']);
  });

  test('clearing all data clears the error', async () => {
    const { calculator, database } = await pressKeys('5 / 0 =');
    await database.clearAll();
    expect(calculator.error.getState()).toBeNull();
  });
});

describe('memory', () => {
  test.each([
    ['2 + 3 M+ 4 M+ 1 M− MR', '8'],
    ['5 M− MR ^ 2', '25'],
    ['5 M+ 2 MR', '10'],
    ['5 M+ M+ MR', '10'],
    ['5 M+ MC 7 + MR', '7'],
    ['5 M+ 1 / 0 M+ AC MR', '5'],
    ['1 / 3 M+ MR * 3', '1'],
  ])('%s shows %s', async (sequence, expected) => {
    expect((await pressKeys(sequence)).getDisplay()).toBe(expected);
  });

  test('an overflowing total is refused', async () => {
    const { calculator, database } = await pressKeys('9 * 10 ^ 6144 M+ M+');
    expect([calculator.error.getState(), database.memory.getState().value]).toEqual([
      'overflow',
      '9e+6144',
    ]);
  });
});

describe('a received value', () => {
  test.each([
    ['', '84', []],
    ['7 *', '7*84', []],
    ['12', '84', []],
    ['2 + 3', '84', ['2+3=5']],
    ['2 + 3 =', '84', ['2+3=5']],
  ])('after "%s" leaves the draft %s', async (sequence, expectedDraft, expectedLines) => {
    const { calculator, getDraft, listLines } = await pressKeys(sequence);
    calculator.receiveValue(new Decimal(84));
    expect([getDraft(), listLines()]).toEqual([expectedDraft, expectedLines]);
  });

  test('does not multiply a finished calculation whose cursor was moved', async () => {
    const { calculator, getDraft } = await pressKeys('2 + 3');
    calculator.moveCursor(0);
    calculator.receiveValue(new Decimal(84));
    expect(getDraft()).toBe('84');
  });
});
