import { createSearch } from './search';

const search = (query, ...items) => createSearch(items, (item) => item.split('|'))(query);

test.each([
  ['indirim', 'İndirim'],
  ['KIDEM', 'Kıdem'],
  ['pret', 'Prêt'],
  ['splata', 'Spłata'],
  ['strasse', 'Straße'],
  ['贷款', '住房贷款'],
  ['ＥＭＩ', 'EMI'],
  ['छूट', 'छूट'],
  ['home take', 'Take-home pay'],
])('"%s" finds %s', (query, title) => {
  expect(search(query, title, 'Other')).toEqual([title]);
});

test('Indic vowel signs tell words apart', () => {
  expect(search('कर', 'कार', 'कर')).toEqual(['कर']);
});

test('a word start in any text outranks a match inside a word', () => {
  expect(search('tip', 'Multiple', 'Bill|tip', 'Split and tip', 'Tip')).toEqual([
    'Tip',
    'Split and tip',
    'Bill|tip',
    'Multiple',
  ]);
});

test('every word of the query must match', () => {
  expect(search('car loan', 'Loan', 'Car', 'Loan|car')).toEqual(['Loan|car']);
});

test('a blank query keeps every item in order', () => {
  expect(search(' ', 'B', 'A')).toEqual(['B', 'A']);
});

test('pattern characters are plain text', () => {
  expect(search('[a*', 'a')).toEqual([]);
});
