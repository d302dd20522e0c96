import { readFileSync } from 'node:fs';
import { GENERATED_PAGES, renderPage } from '.';
import { replaceSection } from './markdown';

test.each(Object.keys(GENERATED_PAGES))('%s is current; run `npm run generate:docs`', (path) => {
  expect(readFileSync(path, 'utf8')).toBe(renderPage(path));
});

test('replaces only the text between the markers', () => {
  const page = 'Before <!-- generated:list -->old<!-- generated:list --> after';
  expect(replaceSection(page, 'list', 'new')).toBe(
    'Before <!-- generated:list -->\n\nnew\n\n<!-- generated:list --> after',
  );
});

test('refuses a page without a closing marker', () => {
  expect(() => replaceSection('<!-- generated:list -->', 'list', 'new')).toThrow('found 1');
});
