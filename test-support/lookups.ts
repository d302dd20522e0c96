/** Cached lookups for tests, in Jest and in the browser. */
export function createCachedRate(asOf, { base = 'EUR', quote = 'USD', rate = '1.1' } = {}) {
  return { base, quote, rate, asOf, fetchedAt: `${asOf}T12:00:00.000Z` };
}

export function createCachedQuote(seriesId, fetchDate) {
  return {
    seriesId,
    date: '2026-11-01',
    value: '214.62',
    history: [
      { date: '2026-09-01', value: '212.4' },
      { date: '2026-10-01', value: '211.08' },
    ],
    baseYear: 2015,
    fetchedAt: `${fetchDate}T12:00:00.000Z`,
  };
}

export function createCachedForecast(fetchDate) {
  const time = `${fetchDate}T12:00:00.000Z`;
  return {
    zip: '10001',
    hours: [{ time, tempC: -5, summary: 'snow', isNight: false }],
    expiresAt: `${fetchDate}T12:30:00.000Z`,
    lastModified: new Date(time).toUTCString(),
    fetchedAt: time,
  };
}
