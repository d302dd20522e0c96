import { addWorkingDays, countWorkingDays, getRegionWeekend } from './workingDays';

// 1 January 2027 is a Friday.
test.each([
  ['2027-01-01', '2028-01-01', 'saturdaySunday', 261],
  ['2027-01-01', '2028-01-01', 'fridaySaturday', 260],
  ['2027-01-01', '2028-01-01', 'sunday', 313],
  ['2027-01-01', '2028-01-01', 'friday', 312],
  ['2027-01-02', '2027-01-04', 'saturdaySunday', 0],
  ['2027-01-04', '2027-01-09', 'saturdaySunday', 5],
])('from %s to %s with a %s weekend has %i working days', (start, end, weekend, expected) => {
  expect(countWorkingDays(start, end, weekend)).toBe(expected);
});

test.each([
  ['2027-01-01', 1, '2027-01-04'],
  ['2027-01-02', 5, '2027-01-08'],
  ['2027-01-04', 20, '2027-02-01'],
  ['2027-01-04', -1, '2027-01-01'],
  ['2027-01-10', -5, '2027-01-04'],
  ['2027-01-02', 0, '2027-01-02'],
])('%s plus %i working days is %s', (start, dayCount, expected) => {
  expect(addWorkingDays(start, dayCount, 'saturdaySunday')).toBe(expected);
});

test.each([
  ['DE', 'saturdaySunday'],
  ['SA', 'fridaySaturday'],
  ['IN', 'sunday'],
])('the weekend in %s is %s', (region, expected) => {
  expect(getRegionWeekend(region)).toBe(expected);
});
