/** The years, assumptions and sources of every country among the offers. */
import type { DataSet, NoticeBlock, ToolContext } from '@/tools/framework';
import { createTaxDataSet, listYearNotices } from '@/tools/shared/jurisdiction';
import { findSelectedRegion } from '@/tools/shared/jurisdictionFields';
import { describeInCountry, groupOffersByCountry } from './offerFields';

export function listCountryNotices(context: ToolContext): NoticeBlock[] {
  const groups = groupOffersByCountry(context);
  return groups.flatMap(({ table, places }) => {
    const regions = places.map((place) => findSelectedRegion(table, place.region));
    return listYearNotices(table, regions, context).map((notice) => ({
      ...notice,
      text: describeInCountry(notice.text, table, groups),
    }));
  });
}

/** The year and version are those of the country whose figures lapse first. */
export function mergeDataSets(context: ToolContext): DataSet {
  const groups = groupOffersByCountry(context);
  const dataSets = groups.map(({ table, places }) => {
    const dataSet = createTaxDataSet(table, places);
    const assumptions = (dataSet.assumptions ?? []).map((text) =>
      describeInCountry(text, table, groups),
    );
    return { ...dataSet, assumptions };
  });
  const firstToLapse = dataSets.reduce((first, dataSet) =>
    (dataSet.validTo ?? '') < (first.validTo ?? '') ? dataSet : first,
  );
  const sources = dataSets.flatMap((dataSet) => dataSet.sources);
  return {
    ...firstToLapse,
    assumptions: dataSets.flatMap((dataSet) => dataSet.assumptions),
    sources: [...new Map(sources.map((source) => [source.url, source])).values()],
  };
}
