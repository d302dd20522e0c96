import Papa from 'papaparse';
import * as v from 'valibot';
import { addMonths, toCalendarDate } from '@/lib/dates/calendar';
import { SERIES_IDS } from '@/lib/lookups/indices';
import { positiveDecimalSchema, type IndexQuote } from '@/lib/lookups/schemas';
import { listOf } from '@/lib/schemas';
import { createHttpClient } from './httpClient';
import type { IndexSource } from './sources';

const DATAFLOW = 'OECD.SDD.STES,DSD_STES@DF_FINMARK,4.0';
const SERIES_KEY = `${SERIES_IDS.join('+')}.M.SHARE.IX._Z._Z._Z._Z.N`;
const HISTORY_MONTH_COUNT = 13;

const rowSchema = v.object({
  REF_AREA: v.string(),
  TIME_PERIOD: v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/)),
  OBS_VALUE: positiveDecimalSchema,
  BASE_PER: v.fallback(v.nullable(v.pipe(v.string(), v.regex(/^\d{4}$/), v.toNumber())), null),
});

type Row = v.InferOutput<typeof rowSchema>;

function toQuote(rows: readonly Row[], seriesId: string): IndexQuote {
  const seriesRows = rows
    .filter((row) => row.REF_AREA === seriesId)
    .sort((left, right) => left.TIME_PERIOD.localeCompare(right.TIME_PERIOD));
  const history = seriesRows.map((row) => ({
    date: `${row.TIME_PERIOD}-01`,
    value: row.OBS_VALUE,
  }));
  const latest = history.pop();
  if (!latest) throw new Error(`OECD response has no observation for seriesId "${seriesId}"`);
  return { seriesId, ...latest, history, baseYear: seriesRows.at(-1)?.BASE_PER ?? null };
}

/** One request covers every series, and concurrent `get` calls share it. */
export function createOecdSource(baseUrl: string, getNow: () => Date): IndexSource {
  // The CSV separator follows Accept-Language.
  const client = createHttpClient(baseUrl, { 'Accept-Language': 'en' });
  let pendingRows: Promise<readonly Row[]> | undefined;

  async function fetchRows(): Promise<readonly Row[]> {
    const startDate = addMonths(toCalendarDate(getNow()), -HISTORY_MONTH_COUNT);
    const response = await client.get<string>(`/public/rest/data/${DATAFLOW}/${SERIES_KEY}`, {
      responseType: 'text',
      params: {
        startPeriod: startDate.slice(0, 'YYYY-MM'.length),
        dimensionAtObservation: 'AllDimensions',
        format: 'csvfile',
      },
    });
    const { data } = Papa.parse(response.data, { header: true, delimiter: ',' });
    return v.parse(listOf(rowSchema), data);
  }

  return {
    async get(seriesId) {
      pendingRows ??= fetchRows().finally(() => {
        pendingRows = undefined;
      });
      return toQuote(await pendingRows, seriesId);
    },
  };
}
