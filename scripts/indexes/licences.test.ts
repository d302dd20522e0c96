import { readFileSync } from 'node:fs';
import { loadLicences } from '@/features/about/licences';
import packageJson from '@/package.json';
import { GENERATED_INDEXES } from '.';

const PATH = 'features/about/licences.generated.ts';
const { data, fonts, libraries } = loadLicences();

test('the licence list is current; run `npm run generate:indexes`', () => {
  expect(readFileSync(PATH, 'utf8')).toBe(GENERATED_INDEXES[PATH]());
});

test('every dependency is credited', () => {
  expect(fonts.length + libraries.length).toBe(Object.keys(packageJson.dependencies).length);
});

test('a font carries its copyright and the Open Font License', () => {
  const { text } = fonts.find(({ name }) => name === 'Space Grotesk');
  expect(text).toContain('The Space Grotesk Project Authors');
  expect(text).toContain('SIL OPEN FONT LICENSE Version 1.1');
});

test('every form of repository address becomes an https link', () => {
  for (const { url } of [...data, ...fonts, ...libraries]) {
    expect(url).toMatch(/^https:\/\/github\.com\/[\w-]+\/[\w.-]+$/);
  }
});
