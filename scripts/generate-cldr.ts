/** Writes data/cldr from the CLDR packages: number formats, currencies, and names per language. */
import { writeFileSync } from 'node:fs';
import { LANGUAGE_CODES } from '@/constants/languages';
import { buildNames } from './cldr/names';
import { buildNumberFormats } from './cldr/numberFormats';
import { findMainLocale, readLocale, readRegionCurrencies, readSupplemental } from './cldr/source';

function writeJson(name: string, content: object): void {
  writeFileSync(`data/cldr/${name}.json`, `${JSON.stringify(content, null, 1)}\n`);
}

const currencyByRegion = readRegionCurrencies();
const regions = Object.keys(currencyByRegion);
const currencies = [...new Set(Object.values(currencyByRegion))].sort();
const englishCurrencies = readLocale('numbers', 'en-001', 'currencies').numbers.currencies;

/** The symbol used where the currency circulates, such as S/ in Peru, if it is in Latin letters. */
function findLatinHomeSymbol(code: string): string | undefined {
  const homeLocale = findMainLocale(
    regions.find((region) => currencyByRegion[region] === code) ?? '',
  );
  const symbol: string =
    readLocale('numbers', homeLocale, 'currencies').numbers.currencies[code]?.symbol ?? '';
  return /^[ -~]+$/.test(symbol) ? symbol : undefined;
}

/** `local` is used where the currency circulates ($), `foreign` elsewhere (US$). */
const symbols = currencies.map((code) => {
  const { symbol = code, 'symbol-alt-narrow': narrowSymbol } = englishCurrencies[code] ?? {};
  return [code, { local: narrowSymbol ?? findLatinHomeSymbol(code) ?? symbol, foreign: symbol }];
});

writeJson('currencies', { currencyByRegion, symbols: Object.fromEntries(symbols) });
writeJson('first-weekdays', readSupplemental('weekData').firstDay);
writeJson('number-formats', buildNumberFormats(regions));
for (const language of LANGUAGE_CODES) {
  writeJson(`names/${language}`, buildNames(language, regions, currencies));
}
