import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import aguinaldo from './aguinaldo';

// Expected values are calculated with Python's decimal.
const PART_PERIOD = { salary: '1800000', isFullPeriod: 'false', startDate: '2027-04-01' };

test('a full half-year pays half the best salary less 17%', () => {
  expect(getFigure(calculate(aguinaldo, { salary: '1800000' }), 'result.youReceive')).toBe(
    '747000.00',
  );
});

test('91 of 181 days are paid in proportion', () => {
  expect(getFigure(calculate(aguinaldo, PART_PERIOD), 'field.grossPay')).toBe('452486.19');
});

test('contributions stop at half the monthly ceiling', () => {
  expect(getFigure(calculate(aguinaldo, { salary: '9000000' }), 'tax.line.pension')).toBe(
    '277347.68',
  );
});

test('refuses dates in different half-years', () => {
  expect(getFieldErrors(aguinaldo, { ...PART_PERIOD, endDate: '2027-07-01' })).toEqual({
    endDate: 'latinAmerica.arAguinaldo.differentPeriods',
  });
});
