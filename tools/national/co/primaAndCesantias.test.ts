import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import primaAndCesantias from './primaAndCesantias';

// Expected values are calculated independently as pay × days / 360.
const getAmount = (entered, labelKey) => getFigure(calculate(primaAndCesantias, entered), labelKey);

test('a year on the minimum wage with transport earns two months of 2,000,000 and 12% interest', () => {
  expect(getAmount({ salary: '1750905' }, 'result.total')).toBe('4240000.00');
});

test.each([
  ['3501810', 'true', '3750905.00'],
  ['3501811', 'true', '3501811.00'],
  ['2000000', 'false', '2000000.00'],
])(
  'a salary of %s with transport allowance %s counts as %s',
  (salary, hasTransportAllowance, expected) => {
    expect(getAmount({ salary, hasTransportAllowance }, 'result.monthlyPayCounted')).toBe(expected);
  },
);

test('the prima is split at the end of June', () => {
  const entered = { salary: '3600000', startDate: '2027-05-01', endDate: '2027-09-30' };

  expect(getAmount(entered, 'latinAmerica.coBenefits.junePrima')).toBe('600000.00');
  expect(getAmount(entered, 'latinAmerica.coBenefits.decemberPrima')).toBe('900000.00');
});

test('half a year earns half the interest rate on half the cesantías', () => {
  expect(
    getAmount({ salary: '3600000', startDate: '2027-07-01' }, 'latinAmerica.coBenefits.interest'),
  ).toBe('108000.00');
});

test.each(['2027-02-28', '2028-02-29'])('work until %s completes a 30-day February', (endDate) => {
  const startDate = `${endDate.slice(0, 4)}-01-01`;

  expect(getAmount({ salary: '3600000', startDate, endDate }, 'latinAmerica.daysWorked')).toBe(
    '60',
  );
});

test('refuses dates in different years', () => {
  expect(getFieldErrors(primaAndCesantias, { salary: '3600000', startDate: '2026-12-01' })).toEqual(
    { endDate: 'latinAmerica.coBenefits.differentYears' },
  );
});
