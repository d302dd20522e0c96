import { Decimal } from '@/lib/decimal';
import { toLocale } from '@/test-support/locales';
import {
  applyKey,
  createDraft,
  exceedsLengthLimit,
  insertValue,
  previewDraft,
  readPastedText,
  toExpression,
} from './draft';

/** `|` marks the cursor. */
function parseDraft(text) {
  const { cursor } = createDraft(text.split('|')[0]);
  return { ...createDraft(text.replace('|', '')), cursor };
}

const printDraft = ({ atoms, cursor }) =>
  [...atoms.slice(0, cursor), '|', ...atoms.slice(cursor)].join('');

test.each([
  ['a digit replaces a leading zero', '0|', '8', '8|'],
  ['00 starts a number with one zero', '5+|', '00', '5+0|'],
  ['00 extends a number', '5|', '00', '500|'],
  ['a point starts with a zero', '|', '.', '0.|'],
  ['a second point is ignored', '1.5|', '.', '1.5|'],
  ['a point before another is ignored', '1|2.5', '.', '1|2.5'],
  ['an operator is inserted at the cursor', '12|34', '+', '12+|34'],
  ['an operator replaces the one before it', '5+|', '*', '5*|'],
  ['minus after times is a sign', '5*|', '-', '5*-|'],
  ['an operator replaces an operator and its sign', '5*-|', '/', '5/|'],
  ['an operator needs a left operand', '(|', '*', '(|'],
  ['backspace removes a whole word', '2*ans|', 'backspace', '2*|'],
  ['backspace at the start removes nothing', '|12', 'backspace', '|12'],
  ['clear removes everything', '1|2', 'clear', '|'],
])('%s', (_, before, key, expected) => {
  expect(printDraft(applyKey(parseDraft(before), key))).toBe(expected);
});

test.each([
  ['2+|', '50', '2+50'],
  ['2|', '50', '2*50'],
  ['|2', '50', '50*2'],
  ['|^2', '-3', '(-3)^2'],
  ['|', '1e-40', '1e-40'],
])('a value inserted in %s keeps its meaning: %s gives %s', (before, value, expected) => {
  expect(toExpression(insertValue(parseDraft(before), new Decimal(value)))).toBe(expected);
});

test.each([
  ['8*', '8'],
  ['2*(3+', '6'],
  ['25% of', '0.25'],
  ['ans*2', '14'],
  ['5/0', undefined],
  ['(', undefined],
])('the preview of %s is %s', (expression, expected) => {
  expect(previewDraft(createDraft(expression), new Decimal(7))?.toFixed()).toBe(expected);
});

describe('the length limit', () => {
  test('refuses the 501st character', () => {
    const draft = createDraft('1'.repeat(500));
    expect(exceedsLengthLimit(draft, applyKey(draft, '1'))).toBe(true);
  });

  test('lets a longer draft be shortened', () => {
    const draft = createDraft('1'.repeat(600));
    expect(exceedsLengthLimit(draft, applyKey(draft, 'backspace'))).toBe(false);
  });
});

describe('pasted text', () => {
  test('becomes canonical atoms', () => {
    expect(readPastedText('1.234,5 €', toLocale('de-DE'))).toEqual({ atoms: [...'1234.5'] });
  });

  test.each([
    ['en-IN', 'Rs. 1,299/-'],
    ['de-DE', '1.299,- €'],
    ['de-CH', 'CHF 1’299.–'],
  ])('%s %s drops the dash that marks a whole amount', (tag, text) => {
    expect(readPastedText(text, toLocale(tag))).toEqual({ atoms: [...'1299'] });
  });

  test.each([
    ['', 'unreadablePaste'],
    ['Total: 12', 'unreadablePaste'],
    ['1,2,3', 'ambiguousNumber'],
    ['1'.repeat(501), 'tooLong'],
  ])('case %# is refused whole', (text, error) => {
    expect(readPastedText(text, toLocale('en-US'))).toEqual({ atoms: [], error });
  });
});
