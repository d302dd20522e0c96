import { calculate, getFigure } from '@/test-support/tools';
import lifeCover from './lifeCover';

const ENTERED = {
  income: '40000',
  years: '15',
  debts: '220000',
  futureCosts: '60000',
  savings: '45000',
  existingCover: '100000',
};

const getCover = (change = {}) =>
  getFigure(calculate(lifeCover, { ...ENTERED, ...change }), 'planning.lifeCover.cover');

test('is needs less resources: 880,000 − 145,000', () => {
  expect(getCover()).toBe('735000.00');
});

// The sum of 40,000 / 1.02^k for k from 0 to 14 is 524,249.95 (Python's decimal module).
test('a return above inflation discounts the income of later years', () => {
  expect(getCover({ realRate: '2' })).toBe('659249.95');
});

test('is never negative', () => {
  expect(getCover({ existingCover: '2000000' })).toBe('0.00');
});
