import { calculate, getFieldErrors, getFigure } from '@/test-support/tools';
import overtime from './overtime';

// The example was published by Radar Pena.
const EXAMPLE = {
  wage: '5000000',
  'shifts.0.dayType': 'restDayOfSixDayWeek',
  'shifts.0.hours': '7',
};
const calculateWith = (overrides) => calculate(overtime, { ...EXAMPLE, ...overrides });

test('seven hours on a day off are paid double', () => {
  expect(getFigure(calculateWith(), 'result.overtimePay')).toEqual('404624.28');
});

test('only the first hour of each working day has the lower rate', () => {
  expect(
    getFigure(
      calculateWith({
        wage: '1730000',
        'shifts.0.dayType': 'workday',
        'shifts.0.hours': '3',
        'shifts.0.dayCount': '2',
      }),
      'result.overtimePay',
    ),
  ).toEqual('110000.00');
});

test('a five-day week has eight double hours', () => {
  expect(
    getFigure(
      calculateWith({
        wage: '1730000',
        'shifts.0.dayType': 'restDayOfFiveDayWeek',
        'shifts.0.hours': '10',
      }),
      'result.overtimePay',
    ),
  ).toEqual('230000.00');
});

test('a holiday on the shortest day has five double hours', () => {
  expect(
    getFigure(
      calculateWith({
        wage: '1730000',
        'shifts.0.dayType': 'holidayOnShortDay',
        'shifts.0.hours': '8',
      }),
      'result.overtimePay',
    ),
  ).toEqual('210000.00');
});

test('refuses more than four hours on a working day', () => {
  expect(getFieldErrors(overtime, { ...EXAMPLE, 'shifts.0.dayType': 'workday' })).toEqual({
    'shifts.0.hours': 'form.error.range',
  });
});
