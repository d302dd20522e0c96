import { addDays } from 'date-fns';
import { asNumber } from '@/lib/quantity';
import { NOW } from '@/test-support/records';
import { defineScene } from '../support/scenes';

const url = '/upgrade';
const startTrial = (app) => app.press('upgrade.startTrial.day', { count: asNumber(7) });
const restorePurchases = (app) => app.press('upgrade.restore.action');
const showSection = (app) =>
  app
    .findControl(app.t('upgrade.restore.action'))
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));

function createSubscription(state, daysLeft) {
  return { state, expiresAt: addDays(NOW, daysLeft).toISOString() };
}

function createCache(ageInDays) {
  const checkedAt = addDays(NOW, -ageInDays).toISOString();
  return { entitlement: { pro: true, state: 'active', expiresAt: null, checkedAt } };
}

defineScene('upgrade', { url });
defineScene('upgrade-locked-tool', { url: '/tools/payslip-check' });
defineScene('upgrade-themes-after-lapse', {
  url: '/upgrade?feature=themes',
  fakes: { subscription: createSubscription('expired', -3) },
});
defineScene('upgrade-checking', { url, fakes: { billing: 'slow' } });
defineScene('upgrade-loading', {
  url,
  fakes: { billing: 'slow' },
  prepare: (app) => app.page.getByText(app.t('upgrade.loadingPlans')).waitFor(),
});
defineScene('upgrade-purchasing', { url, fakes: { billing: 'slow' }, prepare: startTrial });
defineScene('upgrade-unavailable', { url, fakes: { billing: 'unreachable' } });
defineScene('upgrade-unconfirmed', {
  url,
  records: createCache(8),
  fakes: { billing: 'unreachable' },
});
defineScene('upgrade-success', { url, prepare: startTrial });
defineScene('upgrade-success-tool', { url: '/tools/payslip-check', prepare: startTrial });
for (const billing of ['cancel', 'pending', 'fail']) {
  defineScene(`upgrade-${billing}`, { url, fakes: { billing }, prepare: startTrial });
}
defineScene('upgrade-nothing-to-restore', { url, prepare: restorePurchases });
defineScene('upgrade-already-subscribed', { url, fakes: { billing: 'subscribed' } });
defineScene('upgrade-terms', { url: '/terms' });

const settingsScene = { url: '/settings', prepare: showSection };
defineScene('upgrade-status-none', settingsScene);
for (const [state, daysLeft] of Object.entries({ trial: 5, active: 200, grace: 3, expired: -3 })) {
  defineScene(`upgrade-status-${state}`, {
    ...settingsScene,
    fakes: { subscription: createSubscription(state, daysLeft) },
  });
}
defineScene('upgrade-status-offline', {
  ...settingsScene,
  records: createCache(2),
  fakes: { billing: 'unreachable' },
});
for (const theme of ['orchid', 'graphite']) {
  defineScene(`upgrade-theme-${theme}`, {
    records: { settings: { theme } },
    fakes: { billing: 'subscribed' },
  });
}
defineScene('upgrade-dev-panel', {
  fakes: { isPanelHidden: false },
  prepare: (app) => app.pressLabel('Open dev panel'),
});
