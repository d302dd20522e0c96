import { toDecimal } from '@/lib/decimal';
import { createTestTranslator } from '@/test-support/translator';
import { describePeriod, getHeadline, listByStatus } from './summary';

const t = createTestTranslator();

function createResult(programId, status, value, exclusiveGroup) {
  const annualValue = value === null ? null : toDecimal(value);
  return { programId, status, annualValue, exclusiveGroup };
}

function getHeadlineTexts(...results) {
  const { label, value, captions } = getHeadline(results);
  return [label, value, ...captions].map((text) => t(text));
}

test('the headline totals the likely values and mentions the possible ones', () => {
  expect(
    getHeadlineTexts(
      createResult('snap', 'likely', 4000),
      createResult('eitc', 'likely', 500),
      createResult('ssi', 'possible', 900),
    ),
  ).toEqual(['Likely benefits a year', '$4,500', 'About $900 more a year is possible.']);
});

test('a possible program adds only its excess over a likely one that it excludes', () => {
  expect(
    getHeadlineTexts(
      createResult('tanf', 'likely', 600, 'cashAid'),
      createResult('ssi', 'possible', 900, 'cashAid'),
    ),
  ).toContain('About $300 more a year is possible.');
});

test('the headline says when a match has no estimate', () => {
  expect(
    getHeadlineTexts(createResult('snap', 'likely', 100), createResult('wic', 'likely', null)),
  ).toContain('Help whose value varies is not counted.');
});

test('likely programs without an estimate are counted instead of showing $0', () => {
  expect(getHeadlineTexts(createResult('medicaid', 'likely', null))).toEqual([
    'You likely qualify for',
    '1 program',
  ]);
});

test('possible programs lead when none is likely', () => {
  expect(getHeadlineTexts(createResult('ssi', 'possible', 900))).toEqual([
    'You may qualify for',
    '1 program',
    'About $900 a year is possible.',
  ]);
});

test('a group lists the largest estimate first and programs without one last', () => {
  const results = [
    createResult('wic', 'likely', null),
    createResult('lifeline', 'likely', 111),
    createResult('snap', 'likely', 4000),
  ];

  const programIds = listByStatus(results, 'likely').map(({ programId }) => programId);

  expect(programIds).toEqual(['snap', 'lifeline', 'wic']);
});

test('a period of one calendar year is named by that year', () => {
  const period = describePeriod({ validFrom: '2026-01-01', validTo: '2026-12-31' });

  expect(t(period)).toBe('Figures for 2026');
});
