import { addMonths, toCalendarDate } from '@/lib/dates/calendar';
import type { Observation } from '@/lib/lookups/schemas';
import type { IndexSource } from '@/services/lookups/sources';
import { simulateRequest, type FakeLookup } from './lookupBehaviour';

interface FakeIndexSource extends IndexSource, FakeLookup {
  /** Series that fail while the others load. */
  missingIds: string[];
}

const MONTH_COUNT = 13;

/** An invented curve that differs by series and ends last month. */
function inventObservation(seriesId: string, today: string, monthsAgo: number): Observation {
  const seed = [...seriesId].reduce((total, letter) => total * 7 + letter.charCodeAt(0), 0);
  const value = 120 + (seed % 130) - monthsAgo * (seed % 4) + 5 * Math.sin(seed + monthsAgo);
  return { date: addMonths(`${today.slice(0, 7)}-01`, -monthsAgo), value: value.toFixed(2) };
}

export function createFakeIndexSource(getNow: () => Date): FakeIndexSource {
  const fake: FakeIndexSource = {
    behaviour: 'succeed',
    requests: [],
    missingIds: [],
    async get(seriesId) {
      await simulateRequest(fake, [seriesId]);
      if (fake.missingIds.includes(seriesId)) throw new Error(`No rows for series ${seriesId}`);
      const today = toCalendarDate(getNow());
      const history = Array.from({ length: MONTH_COUNT - 1 }, (_, index) =>
        inventObservation(seriesId, today, MONTH_COUNT - index),
      );
      return { seriesId, ...inventObservation(seriesId, today, 1), history, baseYear: 2015 };
    },
  };
  return fake;
}
