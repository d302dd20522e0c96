import englishNames from '@/data/cldr/names/en.json';
import { listRateTables, loadRateTable, type RateTable } from '@/lib/tax';
import { RATE_TABLE_COUNTRIES } from '@/lib/tax/tables';
import { renderTable } from './markdown';

const countryNames: Record<string, string> = englishNames.region;

/** One value when every year has it, or else the value of each year. */
function describeByYear(tables: RateTable[], describeTable: (table: RateTable) => string): string {
  const descriptions = [...new Set(tables.map(describeTable))];
  if (descriptions.length === 1) return descriptions.join('');
  return tables.map((table) => `${table.year}: ${describeTable(table)}`).join('; ');
}

function describeRegions({ regions, year }: RateTable): string {
  if (regions.length === 0) return 'none';
  const olderCount = regions.filter((region) => region.year < year).length;
  return olderCount > 0 ? `${regions.length} (${olderCount} older)` : String(regions.length);
}

function listCells(country: string): string[] {
  const tables = listRateTables()
    .filter((id) => id.country === country)
    .flatMap(({ year }) => loadRateTable(country, year) ?? []);
  return [
    `${countryNames[country]} (${country})`,
    tables.map(({ year }) => year).join(', '),
    describeByYear(tables, describeRegions),
    describeByYear(tables, (table) => (table.selfEmployment ? 'yes' : 'no')),
    describeByYear(tables, (table) => table.provenance.confirmation),
  ];
}

export function renderRateTableCoverage(): string {
  const summary = `${RATE_TABLE_COUNTRIES.length} countries have ${listRateTables().length} tables.`;
  const table = renderTable(
    ['Country', 'Years', 'Regions', 'Self-employment', 'Confirmation'],
    RATE_TABLE_COUNTRIES.map(listCells),
  );
  return `${summary}\n\n${table}`;
}
