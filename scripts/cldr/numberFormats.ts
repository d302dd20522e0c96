import { LANGUAGE_CODES } from '@/constants/languages';
import type { NumberFormat } from '@/lib/number-format/conventions';
import { findMainLocale, findPairLocale, readLocale } from './source';

/** `¤ #,##0.00;¤-#,##0.00` → `¤ #`, without direction marks. */
function simplifyPattern(pattern: string): string {
  const [positivePattern = ''] = pattern.split(';');
  return positivePattern.replace(/[\u200e\u200f\u061c]/g, '').replace(/[#0][#0,.]*/, '#');
}

function readNumberFormat(locale: string, region: string): NumberFormat {
  const { numbers } = readLocale('numbers', locale, 'numbers');
  const { decimal, group } = numbers['symbols-numberSystem-latn'];
  const currencyFormats = numbers['currencyFormats-numberSystem-latn'];
  const decimalPattern: string = numbers['decimalFormats-numberSystem-latn'].standard;
  return {
    decimal,
    group,
    hasLakhGrouping: region === 'IN' || decimalPattern.includes(',##,'),
    minimumGroupingDigits: Number(numbers.minimumGroupingDigits),
    percentPattern: simplifyPattern(numbers['percentFormats-numberSystem-latn'].standard),
    currencyPattern: simplifyPattern(currencyFormats.standard),
  };
}

/** Distinct formats, indexed by region and by each language-region pair that differs from it. */
export function buildNumberFormats(regions: string[]): object {
  const formats: string[] = [];
  const indexByLocale: Record<string, number> = {};
  const internFormat = (locale: string, region: string): number => {
    const format = JSON.stringify(readNumberFormat(locale, region));
    if (!formats.includes(format)) formats.push(format);
    return formats.indexOf(format);
  };
  for (const region of regions) {
    indexByLocale[region] = internFormat(findMainLocale(region), region);
    for (const language of LANGUAGE_CODES) {
      const pairLocale = findPairLocale(language, region);
      const index = pairLocale === undefined ? undefined : internFormat(pairLocale, region);
      if (index !== undefined && index !== indexByLocale[region]) {
        indexByLocale[`${language}-${region}`] = index;
      }
    }
  }
  return { formats: formats.map((format) => JSON.parse(format)), indexByLocale };
}
