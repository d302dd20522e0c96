import { readFileSync, readdirSync } from 'node:fs';
import { listJsonNames } from './files';

const ROOT = 'data/rate-tables';

/** For each region, the newest `<id>-<year>` file that is not newer than `tableYear`. */
function listRegionPaths(country: string, tableYear: number): string[] {
  const pathById = new Map<string, string>();
  for (const name of listJsonNames(`${ROOT}/${country}/regions`)) {
    const [id = '', year] = name.split('-');
    if (Number(year) <= tableYear) pathById.set(id, `${ROOT}/${country}/regions/${name}.json`);
  }
  return [...pathById.values()];
}

function renderEntry(country: string, year: number): string {
  const path = `${ROOT}/${country}/${year}.json`;
  const { validFrom } = JSON.parse(readFileSync(path, 'utf8')) as { validFrom: string };
  const requires = [path, ...listRegionPaths(country, year)].map((item) => `require('@/${item}')`);
  return `  { country: '${country}', year: ${year}, validFrom: '${validFrom}', loadFiles: () => [${requires.join(', ')}] },\n`;
}

export function renderRateTableIndex(): string {
  const entries = readdirSync(ROOT)
    .sort()
    .flatMap((country) =>
      listJsonNames(`${ROOT}/${country}`).map((year) => renderEntry(country, Number(year))),
    );
  const type = '{ country: string; year: number; validFrom: string; loadFiles: () => unknown[] }[]';
  return `export const RATE_TABLE_INDEX: ${type} = [\n${entries.join('')}];\n`;
}
