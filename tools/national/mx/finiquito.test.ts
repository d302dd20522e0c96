import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import finiquito from './finiquito';

// Expected values are calculated with Python's decimal: 600 a day, 3 years and 122 days of service.
const JOB = { salary: '18000', startDate: '2023-03-01', endDate: '2026-06-30' };
const SENIORITY_PREMIUM = 'latinAmerica.mxFiniquito.seniorityPremium';

const getAmount = (changes, labelKey) =>
  getFigure(calculate(finiquito, { ...JOB, ...changes }), labelKey);

test('resignation pays unpaid days, aguinaldo, holiday and its premium', () => {
  expect(getAmount({ unpaidDays: '10' }, 'result.total')).toBe('14975.34');
});

test.each([
  ['2026-01-01', '7200.00'],
  ['2022-01-01', '12000.00'],
  ['2021-01-01', '13200.00'],
  ['2017-01-01', '13200.00'],
  ['2016-01-01', '14400.00'],
])(
  'a full service year of a job that began on %s earns holiday pay of %s',
  (startDate, expected) => {
    expect(getAmount({ startDate, endDate: '2026-12-31' }, 'result.holidayPay')).toBe(expected);
  },
);

test.each([
  ['2012-01-02', '0.00'],
  ['2012-01-01', '108000.00'],
])(
  'the seniority premium on resignation needs 15 years: from %s it is %s',
  (startDate, expected) => {
    expect(
      getAmount({ startDate, endDate: '2026-12-31' }, 'latinAmerica.mxFiniquito.compensation'),
    ).toBe(expected);
  },
);

test.each([
  ['false', '25210.10'],
  ['true', '35279.26'],
])(
  'the seniority premium is capped at two minimum wages (border zone: %s)',
  (isInBorderZone, expected) => {
    expect(
      getAmount({ salary: '60000', reason: 'justCause', isInBorderZone }, SENIORITY_PREMIUM),
    ).toBe(expected);
  },
);

test('dismissal without cause adds three months of integrated salary', () => {
  expect(getAmount({ reason: 'dismissal' }, 'result.severancePay')).toBe('56884.93');
});

test('refused reinstatement adds 20 days a year', () => {
  expect(
    getAmount(
      { reason: 'dismissal', isReinstatementRefused: 'true' },
      'latinAmerica.mxFiniquito.reinstatementPay',
    ),
  ).toBe('42148.53');
});

test('refuses an end date before the start date', () => {
  expect(getFieldErrors(finiquito, { ...JOB, startDate: '2026-07-01' })).toEqual({
    endDate: 'form.error.endBeforeStart',
  });
});
