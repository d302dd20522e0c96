/** What the jurisdiction fields select, and the local tax lock. */
import { Decimal, subtract, sum } from '@/lib/decimal';
import { asMessage, asYear, type Displayable } from '@/lib/quantity';
import { getPlaceKey } from '@/lib/regions';
import { calculateTakeHomePay, type PayInput, type RateTable, type TakeHomePay } from '@/lib/tax';
import { hasLocalTax } from '@/lib/tax/lines';
import type { TaxRegion } from '@/lib/tax/schema';
import type { DataSet, EnteredValues, NoticeBlock, ToolContext } from '@/tools/framework';
import {
  LOCAL_RATE_OPTION_ID,
  NO_LOCAL_AREA,
  findSelectedRegion,
  readOptions,
  type OptionSettings,
} from './jurisdictionFields';
import { describeAssumption } from './taxText';

export interface Jurisdiction {
  table: RateTable;
  region?: TaxRegion;
  /** For a free user it excludes local tax, so no figure calculated from it contains any. */
  input: Omit<PayInput, 'grossAnnual'>;
  /** True when local tax could apply and is left out. The result must then say so. */
  isLocalTaxLocked: boolean;
}

export interface Pay extends TakeHomePay {
  grossAnnual: Decimal;
}

/** `inputs` are those of the form, or of the list item, that holds the jurisdiction fields. */
export function readJurisdiction(
  table: RateTable,
  inputs: Record<string, unknown>,
  { isSubscriber }: ToolContext,
): Jurisdiction {
  const region = findSelectedRegion(table, inputs.region);
  const options = readOptions(table, inputs);
  const localArea = inputs.localArea as string | undefined;
  const localRate = options[LOCAL_RATE_OPTION_ID];
  const couldOweLocalTax =
    (region !== undefined && hasLocalTax(region)) ||
    (Decimal.isBigNumber(localRate) && localRate.gt(0));
  return {
    table,
    region,
    input: {
      region: region?.id,
      localArea: localArea === NO_LOCAL_AREA ? undefined : localArea,
      options,
      excludesLocalTax: !isSubscriber,
    },
    isLocalTaxLocked: couldOweLocalTax && !isSubscriber,
  };
}

export function calculatePay({ table, input }: Jurisdiction, grossAnnual: Decimal): Pay {
  return { ...calculateTakeHomePay(table, { ...input, grossAnnual }), grossAnnual };
}

/** Tax and mandatory contributions, without deductions such as a retirement plan. */
export function sumTaxes(pay: TakeHomePay): Decimal {
  return sum([pay.incomeTax, pay.socialContributions, pay.localTax]);
}

export function getNetGain(before: TakeHomePay, after: TakeHomePay): Decimal {
  return subtract(after.netAnnual, before.netAnnual);
}

export function describeOlderRegions(
  table: RateTable,
  regions: (TaxRegion | undefined)[],
): Displayable[] {
  return [...new Set(regions)].flatMap((region) =>
    region && region.year < table.year
      ? asMessage('pay.notice.olderRegion', {
          region: getPlaceKey(table.country, region.id),
          regionYear: asYear(region.year),
        })
      : [],
  );
}

/** Names the year of a table that has lapsed, and of each region that is older than its table. */
export function listYearNotices(
  table: RateTable,
  regions: (TaxRegion | undefined)[],
  { today }: ToolContext,
): NoticeBlock[] {
  const olderTable = asMessage('pay.notice.olderTable', { year: asYear(table.year) });
  return [
    ...(table.validTo < today ? [olderTable] : []),
    ...describeOlderRegions(table, regions),
  ].map((text) => ({ type: 'notice', tone: 'warning', text }));
}

/** `places` holds the entered values of each place in the form. */
export function createTaxDataSet(
  table: RateTable,
  places: EnteredValues[],
  { isSelfEmployed }: OptionSettings = {},
): DataSet {
  const regions = places.map((place) => findSelectedRegion(table, place.region));
  const localTaxSources = places.flatMap(
    ({ localArea }, index) =>
      regions[index]?.localTaxes?.find(({ areaId }) => areaId === localArea)?.sources ?? [],
  );
  const parts = [table, ...regions, isSelfEmployed ? table.selfEmployment : undefined];
  const assumptions = parts.flatMap((part) => part?.assumptions ?? []);
  const sources = [...parts.flatMap((part) => part?.sources ?? []), ...localTaxSources];
  return {
    year: table.year,
    version: table.version,
    validTo: table.validTo,
    assumptions: [
      ...describeOlderRegions(table, regions),
      ...new Map(
        assumptions.map((item) => [JSON.stringify(item), describeAssumption(item)]),
      ).values(),
    ],
    sources: [...new Map(sources.map((source) => [source.url, source])).values()],
  };
}
