import { launchApp } from '@/test-support/app';

const LAZY_MODULE =
  /\/(data\/(rate-tables|national|benefits|zip)|tools\/(everyday|planning|pay|national|subscriber)\/|(locales|cldr\/names)\/(?!hi\b|index)|noto-sans-(?!devanagari))/;

/** The files that Jest has evaluated for this test file. */
function listLoadedFiles() {
  return Object.keys(require.cache);
}

test('startup evaluates no rate table, tool definition, ZIP table, second language or its font', async () => {
  await launchApp({ records: { settings: { language: 'hi', region: 'IN' } } });

  const loadedFiles = listLoadedFiles();

  expect(loadedFiles).toContainEqual(expect.stringContaining('/locales/hi/'));
  expect(loadedFiles.filter((path) => LAZY_MODULE.test(path))).toEqual([]);
});
