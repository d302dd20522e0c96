import { asDate, asLiteral, asMessage, asNumber, asYear } from '@/lib/quantity';
import { describeAssumption, describeOption } from './taxText';

test.each([
  [13, asNumber(13)],
  ['2025', asYear(2025)],
  ['2026-12', asDate('2026-12-01', 'month')],
  ['2026-02-01', asDate('2026-02-01')],
  ['2025–26', asLiteral('2025–26')],
])('gives the assumption parameter %j its type', (value, expected) => {
  expect(describeAssumption({ key: 'a.b', params: { value } }).params.value).toEqual(expected);
});

test('shows an option name that is an ISO date as a date', () => {
  expect(describeOption({ id: 'newEntrant', label: 'a.b', name: '2023-10-31' })).toEqual(
    asMessage('a.b', { value: asDate('2023-10-31') }),
  );
});

test('passes an option name that is a whole number to the label as a number', () => {
  expect(describeOption({ id: 'children', label: 'a.b', name: '17' })).toEqual(
    asMessage('a.b', { value: asNumber(17) }),
  );
});
