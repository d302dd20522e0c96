import { evaluateCanonical } from '@/lib/expression';
import { appendEntry, editEntry, removeEntry } from '@/lib/tape';
import { createTape } from '@/test-support/records';

const EDITED_AT = '2027-01-11T08:00:00.000Z';

const listLines = (tape) => tape.map(({ expression, result }) => `${expression}=${result}`);

/** 1, then ans+1 until the tape is full. */
const createFullTape = () =>
  createTape(...Array.from({ length: 500 }, (_, index) => [index ? 'ans+1' : '1', `${index + 1}`]));

describe('editEntry', () => {
  const tape = createTape(['2+3', '5'], ['ans*2', '10'], ['7', '7'], ['ans+1', '8']);

  test('recalculates up to the first line that does not use ans', () => {
    expect(listLines(editEntry(tape, 0, '2+4', EDITED_AT))).toEqual([
      '2+4=6',
      'ans*2=12',
      '7=7',
      'ans+1=8',
    ]);
  });

  test('dates only the edited line', () => {
    expect(editEntry(tape, 0, '2+4', EDITED_AT).map(({ editedAt }) => editedAt)).toEqual([
      EDITED_AT,
      null,
      null,
      null,
    ]);
  });

  test('keeps the old result of an invalid line, which later lines go on using', () => {
    const [edited, next] = editEntry(tape, 0, '2+', EDITED_AT);
    expect([edited.result, edited.error, next.result, next.error]).toEqual([
      '5',
      'syntax',
      '10',
      null,
    ]);
  });

  test('clears the mark once the line is corrected', () => {
    const invalidTape = editEntry(tape, 0, '2+', EDITED_AT);
    expect(editEntry(invalidTape, 0, '2+9', EDITED_AT)[0]).toMatchObject({
      result: '11',
      error: null,
    });
  });

  test('marks a later line that the new value breaks', () => {
    const edited = editEntry(createTape(['4', '4'], ['8/ans', '2']), 0, '0', EDITED_AT);
    expect(edited[1]).toMatchObject({ result: '2', error: 'divisionByZero' });
  });

  test('marks ans in the first line', () => {
    expect(editEntry(tape, 0, 'ans', EDITED_AT)[0].error).toBe('syntax');
  });

  test('reaches the end of 500 chained lines', () => {
    expect(editEntry(createFullTape(), 0, '1001', EDITED_AT).at(-1).result).toBe('1500');
  });
});

describe('removeEntry', () => {
  test.each([
    ['-3', 'ans^2', '9'],
    ['5', '2 ans', '10'],
    ['5', 'ans+ans%', '5.25'],
    ['1e+40', 'ans/1e39', '10'],
  ])('after %s goes, %s still evaluates to %s', (value, expression, result) => {
    const [next] = removeEntry(createTape([value, value], [expression, result]), 0);
    expect(evaluateCanonical(next.expression).value.toString()).toBe(result);
  });

  test('leaves the references of later lines alone', () => {
    const tape = createTape(['5', '5'], ['ans*2', '10'], ['ans+1', '11']);
    expect(listLines(removeEntry(tape, 0))).toEqual(['5*2=10', 'ans+1=11']);
  });
});

test('the 501st line drops the oldest, whose value the next line takes over', () => {
  const lines = listLines(appendEntry(createFullTape(), createTape(['9', '9'])[0]));
  expect([lines.length, lines[0], lines.at(-1)]).toEqual([500, '1+1=2', '9=9']);
});
