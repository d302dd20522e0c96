import { defineScene } from '../support/scenes';

const searchSources = (query) => (app) =>
  app.findControl(app.t('about.sources.search')).fill(query);

defineScene('about-settings', {
  url: '/settings',
  prepare: (app) => app.findControl(app.t('settings.clearAll')).scrollIntoViewIfNeeded(),
});
defineScene('about-sources', { url: '/sources' });
defineScene('about-sources-countries', {
  url: '/sources',
  async prepare(app) {
    await app.press('about.sources.providers');
    await app.scrollBy(500);
  },
});
defineScene('about-sources-search', { url: '/sources', prepare: searchSources('mortgage') });
defineScene('about-sources-no-match', { url: '/sources', prepare: searchSources('zzzz') });
defineScene('about-privacy', { url: '/privacy' });
defineScene('about-privacy-end', { url: '/privacy', prepare: (app) => app.scrollBy(2000) });
defineScene('about-credits', { url: '/credits' });
defineScene('about-credits-licence', {
  url: '/credits',
  async prepare(app) {
    await app.pressLabel('axios');
    await app.scrollBy(200);
  },
});
