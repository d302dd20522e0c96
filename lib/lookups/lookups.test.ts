import { getShownValue } from '@/lib/quantity';
import { createCachedQuote, createCachedRate } from '@/test-support/lookups';
import { describeTemperature } from './forecast';
import { getMonthlyChange, listShownSeriesIds } from './indices';
import { findRate } from './rates';
import { isStale } from './staleness';
import { findCoordinates, parseZip } from './zipCodes';

describe('findRate', () => {
  const pair = { base: 'USD', quote: 'EUR' };
  const direct = createCachedRate('2027-01-05', { ...pair, rate: '0.9' });

  test('inverts the opposite pair', () => {
    const opposite = createCachedRate('2027-01-05', { rate: '1.25' });
    expect(findRate([opposite], pair).rate.toFixed()).toBe('0.8');
  });

  test('prefers the pair itself to an inverse of the same date', () => {
    expect(findRate([createCachedRate('2027-01-05'), direct], pair).rate.toFixed()).toBe('0.9');
  });

  test('prefers a more recent inverse', () => {
    expect(findRate([direct, createCachedRate('2027-01-09')], pair).asOf).toBe('2027-01-09');
  });

  test('gives nothing for a pair that shares only one currency', () => {
    expect(findRate([direct], { base: 'USD', quote: 'INR' })).toBeUndefined();
  });
});

test.each([
  ['2027-01-11', false],
  ['2027-01-03', false],
  ['2027-01-02', true],
])('on 2027-01-10, isStale(%s) is %s', (date, expected) => {
  expect(isStale(date, '2027-01-10')).toBe(expected);
});

describe('listShownSeriesIds', () => {
  test.each([
    ['IN', 'IND'],
    ['BR', 'BRA'],
    ['IE', 'EA20'],
    ['KE', 'USA'],
  ])('by default, region %s starts with %s', (region, expected) => {
    expect(listShownSeriesIds(null, region)[0]).toBe(expected);
  });

  test('moves the selected home index to the front', () => {
    expect(listShownSeriesIds(['USA', 'IND'], 'IN')).toEqual(['IND', 'USA']);
  });

  test('leaves out a home index that the user has switched off', () => {
    expect(listShownSeriesIds(['USA'], 'IN')).toEqual(['USA']);
  });
});

describe('getMonthlyChange', () => {
  const quote = createCachedQuote('USA', '2027-01-10');

  test('211.08 to 214.62 is 1.68%', () => {
    expect(getMonthlyChange(quote).toFixed()).toBe('1.68');
  });

  test('gives nothing when the month before is missing', () => {
    expect(getMonthlyChange({ ...quote, date: '2026-12-01' })).toBeUndefined();
  });
});

test.each([
  [-1.4, 'US', '29'],
  [-40, 'US', '-40'],
  [21.5, 'DE', '22'],
])('%d °C in region %s shows as %s', (tempC, region, expected) => {
  expect(getShownValue(describeTemperature(tempC, region)).toFixed()).toBe(expected);
});

test.each([
  ['00601', '00601'],
  [' 10001 ', '10001'],
  ['10001-1234', '10001'],
  ['१०००१', '10001'],
  ['1000', undefined],
  ['100011', undefined],
  ['1000a', undefined],
])('parseZip(%j) is %s', (text, expected) => {
  expect(parseZip(text)).toBe(expected);
});

test('findCoordinates keeps the leading zeros of a ZIP code', () => {
  expect(findCoordinates('00601')).toEqual({ latitude: '18.18', longitude: '-66.75' });
});
