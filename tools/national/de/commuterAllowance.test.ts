import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import tool from './commuterAllowance';

const COMMUTE = { distance: '28', salary: '50000' };

// Tax savings are from the 2026 formula of § 32a EStG, evaluated in Python.
test('saves tax on the part above the standard deduction', () => {
  expect(getFigure(calculate(tool, COMMUTE), 'result.taxSaved')).toBe('345.00');
});

test('applies splitting for a sole earner', () => {
  expect(getFigure(calculate(tool, { ...COMMUTE, isSoleEarner: 'true' }), 'result.taxSaved')).toBe(
    '270.00',
  );
});

test.each([
  ['NW', '9%', '376.05'],
  ['BY', '8%', '372.60'],
])('a church member in %s also saves %s church tax', (state, _, expected) => {
  const result = calculate(tool, { ...COMMUTE, churchMember: 'true', state });

  expect(getFigure(result, 'result.taxSaved')).toBe(expected);
});

test('saves nothing below the standard deduction', () => {
  expect(getFigure(calculate(tool, { ...COMMUTE, distance: '10' }), 'result.taxSaved')).toBe(
    '0.00',
  );
});

test('counts only full kilometres', () => {
  expect(
    getFigure(
      calculate(tool, { ...COMMUTE, distance: '28.9' }),
      'europe.deCommuterAllowance.title',
    ),
  ).toBe('2340.80');
});

test.each([
  ['true', '8360.00'],
  ['false', '4500.00'],
])('with usesCar %s, 100 km earns %s', (usesCar, expected) => {
  expect(
    getFigure(
      calculate(tool, { ...COMMUTE, distance: '100', usesCar }),
      'europe.deCommuterAllowance.title',
    ),
  ).toBe(expected);
});

test('caps the home office allowance', () => {
  expect(
    getFigure(
      calculate(tool, { ...COMMUTE, commuteDays: '0', homeDays: '230' }),
      'europe.deCommuterAllowance.homeOffice',
    ),
  ).toBe('1260.00');
});

test('refuses more days than a year has', () => {
  expect(getFieldErrors(tool, { ...COMMUTE, homeDays: '147' })).toEqual({
    homeDays: 'europe.deCommuterAllowance.tooManyDays',
  });
});
