import { RATE_TABLE_INDEX } from './index.generated';
import type { RateTable, RateTableFile, TaxRegion } from './schema';

export interface RateTableId {
  country: string;
  year: number;
}

const loadedTables = new Map<string, RateTable>();

export function listRateTables(): RateTableId[] {
  return RATE_TABLE_INDEX.map(({ country, year }) => ({ country, year }));
}

/** The countries that have a table for any year. */
export const RATE_TABLE_COUNTRIES = [...new Set(RATE_TABLE_INDEX.map(({ country }) => country))];

/** Tests validate every file against the schema, so loading does not. */
export function loadRateTable(country: string, year: number): RateTable | undefined {
  const cacheKey = `${country}-${year}`;
  const loadedTable = loadedTables.get(cacheKey);
  if (loadedTable) return loadedTable;
  const entry = RATE_TABLE_INDEX.find((item) => item.country === country && item.year === year);
  if (!entry) return undefined;
  const [file, ...regions] = entry.loadFiles() as [RateTableFile, ...TaxRegion[]];
  const localTaxes = regions.flatMap((region) =>
    (region.localTaxes ?? []).map((localTax) => ({ ...localTax, region: region.id })),
  );
  const table = { ...file, regions, localTaxes };
  loadedTables.set(cacheKey, table);
  return table;
}

/** The newest table that had started by `date` (YYYY-MM-DD), or the oldest if none had. */
export function loadRateTableInForce(country: string, date: string): RateTable | undefined {
  const entries = RATE_TABLE_INDEX.filter((entry) => entry.country === country);
  const entry = entries.findLast(({ validFrom }) => validFrom <= date) ?? entries[0];
  return entry && loadRateTable(country, entry.year);
}
