import { LANGUAGE_CODES } from '@/constants/languages';
import { readEntries } from './catalog';
import { LANGUAGE_CHECKS } from './checks';
import { findKeyUsage } from './usage';

describe('English', () => {
  const definedKeys = [...readEntries('en').keys()];
  const usage = findKeyUsage(new Set(definedKeys.map((key) => key.split('.')[0])));

  test('defines every key that the source names', () => {
    expect([...usage.keys].filter((key) => !definedKeys.includes(key))).toEqual([]);
  });

  test('has no unused key', () => {
    const isUsed = (key) =>
      usage.keys.has(key) || usage.prefixes.some((prefix) => key.startsWith(prefix));
    expect(definedKeys.filter((key) => !isUsed(key))).toEqual([]);
  });
});

describe.each(LANGUAGE_CODES)('[%s]', (language) => {
  test.each(Object.entries(LANGUAGE_CHECKS))('%s', (_, findViolations) => {
    expect(findViolations(language)).toEqual([]);
  });
});
