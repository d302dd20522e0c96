import { readFileSync, readdirSync } from 'node:fs';
import { RATE_TABLE_COUNTRIES } from '@/lib/tax/tables';
import { PROVIDER_SOURCES } from '@/services/lookups/providers';
import { createToolContext } from '@/test-support/tools';
import { listTools } from '@/tools/registry';
import { listSourceGroups } from './sourceGroups';

const TODAY = '2027-01-10';
const groups = listSourceGroups();
const loadUrls = (group) => group.loadEntries(TODAY).map(({ url }) => url);
const listedUrls = new Set(groups.flatMap(loadUrls));
const listMissing = (urls) => [...new Set(urls)].filter((url) => !listedUrls.has(url));

test('lists every link in the bundled data files', () => {
  const urls = readdirSync('data', { recursive: true })
    .filter((path) => path.endsWith('.json'))
    .flatMap((path) => [
      ...readFileSync(`data/${path}`, 'utf8').matchAll(/"(?:url|sourceUrl)": "(.+?)"/g),
    ])
    .map(([, url]) => url);

  expect(urls.length).toBeGreaterThan(500);
  expect(listMissing(urls)).toEqual([]);
});

test('lists every source that a tool shows in any country', () => {
  const sources = RATE_TABLE_COUNTRIES.flatMap((region) =>
    listTools(region)
      .flatMap((tool) => tool.load?.() ?? [])
      .flatMap((definition) => [
        ...definition.sources,
        ...(definition.getDataSet?.(createToolContext({}, { region }))?.sources ?? []),
      ]),
  );

  expect(listMissing(sources.map(({ url }) => url))).toEqual([]);
});

test('lists every lookup provider', () => {
  expect(listMissing(PROVIDER_SOURCES.map(({ url }) => url))).toEqual([]);
});

test('every link is https', () => {
  expect([...listedUrls].filter((url) => !url.startsWith('https://'))).toEqual([]);
});

test('no group is empty', () => {
  expect(groups.filter((group) => loadUrls(group).length === 0)).toEqual([]);
});

test('no group repeats a link', () => {
  for (const urls of groups.map(loadUrls)) expect(urls).toEqual([...new Set(urls)]);
});

test('a rate table loads with its group, and not before', () => {
  jest.isolateModules(() => {
    const path = '@/data/rate-tables/GB/2026.json';
    const loadFile = jest.fn(() => jest.requireActual(path));
    jest.doMock(path, loadFile);

    const group = require('./sourceGroups')
      .listSourceGroups()
      .find(({ id }) => id === 'GB');
    expect(loadFile).not.toHaveBeenCalled();

    group.loadEntries(TODAY);
    expect(loadFile).toHaveBeenCalled();
  });
});
