import { defineScene } from '../support/scenes';

const url = '/settings';
const openRow = (app, key) => app.page.getByRole('button', { name: app.t(key) }).click();

defineScene('settings', { url });
defineScene('settings-appearance', {
  url,
  prepare: (app) => app.findControl(app.t('settings.haptics')).scrollIntoViewIfNeeded(),
});
defineScene('settings-language', { url, prepare: (app) => openRow(app, 'settings.language') });
defineScene('settings-region', { url, prepare: (app) => openRow(app, 'settings.region') });
defineScene('settings-clear', { url, prepare: (app) => app.press('settings.clearAll') });
for (const [theme, backdrop] of [
  ['ocean', 'waves'],
  ['forest', 'glow'],
  ['ember', 'plain'],
]) {
  defineScene(`theme-${theme}`, { records: { settings: { theme, backdrop } } });
}
