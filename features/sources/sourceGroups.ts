/** Every source in the app, read from the data that the tools use. A group loads its own on demand. */
import type { IconName } from '@/constants/icons';
import { listBenefitSources } from '@/lib/benefits';
import { asLiteral, type Displayable } from '@/lib/quantity';
import { getPlaceKey } from '@/lib/regions';
import type { Source } from '@/lib/source';
import { listRateTables, loadRateTable, type RateTable } from '@/lib/tax';
import { RATE_TABLE_COUNTRIES } from '@/lib/tax/tables';
import { PROVIDER_SOURCES } from '@/services/lookups/providers';
import { ALL_TOOLS, type Tool } from '@/tools/registry';

export interface SourceEntry extends Source {
  /** The tools, taxes and areas that rely on the source. */
  usages: Displayable[];
}

export interface SourceGroup {
  id: string;
  /** A translation key. */
  title: string;
  /** Omitted for a country's own group, which shows the country code. */
  icon?: IconName;
  /** Omitted for sources that apply in every country. */
  country?: string;
  /** `today` (YYYY-MM-DD) selects the edition of each tool's data set. */
  loadEntries: (today: string) => SourceEntry[];
}

function toEntries(sources: readonly Source[] = [], ...usages: Displayable[]): SourceEntry[] {
  return sources.map(({ title, url }) => ({ title, url, usages }));
}

/** One entry for each URL, with the first title and all the usages. */
function mergeEntries(entries: SourceEntry[]): SourceEntry[] {
  const entriesByUrl = new Map<string, SourceEntry>();
  for (const entry of entries) {
    const first = entriesByUrl.get(entry.url);
    entriesByUrl.set(
      entry.url,
      first ? { ...first, usages: [...first.usages, ...entry.usages] } : entry,
    );
  }
  return [...entriesByUrl.values()];
}

function listToolEntries(tool: Tool, today: string): SourceEntry[] {
  if (!tool.load) return [];
  const definition = tool.load();
  // Only a national tool has a data set of its own. The others cite a country's rate table.
  const dataSet = tool.country
    ? definition.getDataSet?.({ region: tool.country, today, isSubscriber: true, entered: {} })
    : undefined;
  return toEntries([...definition.sources, ...(dataSet?.sources ?? [])], `${tool.textKey}.title`);
}

function listRegionalEntries({ country, regions }: RateTable): SourceEntry[] {
  return regions.flatMap(({ id, sources, localTaxes = [] }) => [
    ...toEntries(sources, getPlaceKey(country, id)),
    ...localTaxes.flatMap((localTax) => toEntries(localTax.sources, asLiteral(localTax.name))),
  ]);
}

function listCountryEntries(country: string, today: string): SourceEntry[] {
  const tables = listRateTables()
    .filter((id) => id.country === country)
    .sort((left, right) => right.year - left.year)
    .flatMap(({ year }) => loadRateTable(country, year) ?? []);
  const tools = ALL_TOOLS.filter((tool) => tool.country === country);
  return mergeEntries([
    ...tables.flatMap((table) => [
      ...toEntries(table.sources, 'about.sources.taxOnPay'),
      ...toEntries(table.selfEmployment?.sources, 'about.sources.selfEmployment'),
    ]),
    ...tools.flatMap((tool) => listToolEntries(tool, today)),
    ...tables.flatMap(listRegionalEntries),
  ]);
}

function listGeneralToolEntries(isIncluded: (tool: Tool) => boolean, today: string): SourceEntry[] {
  const tools = ALL_TOOLS.filter((tool) => !tool.country && isIncluded(tool));
  return mergeEntries(tools.flatMap((tool) => listToolEntries(tool, today)));
}

export function listSourceGroups(): SourceGroup[] {
  const toolCountries = ALL_TOOLS.flatMap((tool) => tool.country ?? []);
  const countryGroups = [...new Set([...RATE_TABLE_COUNTRIES, ...toolCountries])].map(
    (country): SourceGroup => ({
      id: country,
      title: `cldr.region.${country}`,
      country,
      loadEntries: (today) => listCountryEntries(country, today),
    }),
  );
  return [
    ...countryGroups,
    {
      id: 'benefits',
      title: 'about.sources.benefits',
      icon: 'heart-outline',
      country: 'US',
      loadEntries: () => toEntries(listBenefitSources()),
    },
    {
      id: 'calculatorTools',
      title: 'about.sources.calculatorTools',
      icon: 'calculator-outline',
      loadEntries: (today) => listGeneralToolEntries(({ group }) => group === 'everyday', today),
    },
    {
      id: 'moneyTools',
      title: 'picker.moneyTools',
      icon: 'wallet-outline',
      loadEntries: (today) => listGeneralToolEntries(({ group }) => group !== 'everyday', today),
    },
    {
      id: 'providers',
      title: 'about.sources.providers',
      icon: 'pulse-outline',
      loadEntries: () => toEntries(PROVIDER_SOURCES),
    },
  ];
}
