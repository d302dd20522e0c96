/** Reads the CLDR JSON packages. */
import { existsSync, readFileSync } from 'node:fs';

/** CLDR's JSON is deeply nested and has no published types. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any
export type CldrNode = any;

function readJson(path: string): CldrNode {
  return JSON.parse(readFileSync(`node_modules/${path}.json`, 'utf8'));
}

export function readSupplemental(name: string): CldrNode {
  return readJson(`cldr-core/supplemental/${name}`).supplemental[name];
}

export function readLocale(packageName: string, locale: string, fileName: string): CldrNode {
  return readJson(`cldr-${packageName}-full/main/${locale}/${fileName}`).main[locale];
}

const likelySubtags = readSupplemental('likelySubtags');
const defaultContent = new Set<string>(readJson('cldr-core/defaultContent').defaultContent);

/** The directory that holds `locale`'s data, or undefined when CLDR has no such locale. */
function findLocaleDirectory(locale: string): string | undefined {
  if (existsSync(`node_modules/cldr-numbers-full/main/${locale}`)) return locale;
  return defaultContent.has(locale) ? findLocaleDirectory(locale.replace(/-\w+$/, '')) : undefined;
}

export function findPairLocale(language: string, region: string): string | undefined {
  const script = likelySubtags[language]?.split('-')[1];
  return (
    findLocaleDirectory(`${language}-${region}`) ??
    findLocaleDirectory(`${language}-${script}-${region}`)
  );
}

/** The locale of the region's main language, or of its most spoken language that CLDR covers. */
export function findMainLocale(region: string): string {
  const [language, script] = (likelySubtags[`und-${region}`] ?? 'en-Latn').split('-');
  const populations = readSupplemental('territoryInfo')[region]?.languagePopulation ?? {};
  const spokenLanguages = Object.keys(populations).sort(
    (left, right) => populations[right]._populationPercent - populations[left]._populationPercent,
  );
  const candidates = [
    findLocaleDirectory(`${language}-${script}-${region}`),
    ...[language, ...spokenLanguages].map((candidate) => findPairLocale(candidate, region)),
  ];
  return candidates.find((candidate) => candidate !== undefined) ?? 'en';
}

/** The currency in circulation in each inhabited ISO 3166-1 region. */
export function readRegionCurrencies(): Record<string, string> {
  const { region: histories } = readSupplemental('currencyData');
  const territories = readSupplemental('territoryInfo');
  const entries = Object.entries<CldrNode[]>(histories).flatMap(([region, history]) => {
    const current = history
      .flatMap((item) => Object.entries<CldrNode>(item))
      .find(([, period]) => !period._to && period._tender !== 'false');
    const isInhabited = Number(territories[region]?._population) >= 500;
    const isIsoRegion = !['EA', 'IC', 'AC', 'DG', 'TA', 'CQ'].includes(region);
    return current && isInhabited && isIsoRegion ? [[region, current[0]]] : [];
  });
  return Object.fromEntries(entries);
}
