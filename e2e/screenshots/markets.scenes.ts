import { createCachedForecast, createCachedQuote } from '@/test-support/lookups';
import { defineScene } from '../support/scenes';

const url = '/markets';
const settings = { zip: '10001' };
const offline = { indices: 'refuse', weather: 'refuse' };

const addZip = (zip) => async (app) => {
  await app.findControl(app.t('markets.zip.label')).fill(zip);
  await app.press('markets.zip.add');
};

defineScene('markets-fresh', { url, records: { settings } });
defineScene('markets-sources', {
  url,
  records: { settings },
  prepare: (app) => app.scrollBy(2000),
});
defineScene('markets-loading', {
  url,
  records: { settings },
  fakes: { indices: 'timeOut', weather: 'timeOut' },
});
defineScene('markets-stale', {
  url,
  fakes: offline,
  records: {
    settings,
    weather: [createCachedForecast('2027-01-08')],
    indexQuotes: ['USA', 'IND', 'EA20'].map((id) => createCachedQuote(id, '2026-12-20')),
  },
});
defineScene('markets-offline', { url, records: { settings }, fakes: offline });
defineScene('markets-none-chosen', { url, records: { selectedIndices: [] } });
defineScene('markets-choose', { url, prepare: (app) => app.press('markets.choose') });
defineScene('markets-zip-unknown', { url: '/settings', prepare: addZip('20500') });
defineScene('markets-zip-added', { url: '/settings', prepare: addZip('10001') });
