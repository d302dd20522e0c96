import { createToolInputs } from '@/test-support/records';
import { ANIMATION_WAIT_MS } from '../support/app';
import { defineScene } from '../support/scenes';

const searchTools = (query) => async (app) => {
  await app.press('calculator.tools');
  await app.page.waitForTimeout(ANIMATION_WAIT_MS);
  await app.findControl(app.t('picker.search')).fill(query);
};
const loan = {
  url: '/tools/loan',
  records: {
    toolInputs: createToolInputs('loan', { principal: '400000', rate: '6.5', term: '30' }),
  },
};

defineScene('picker-send', {
  async prepare(app) {
    await app.pressKeys('84');
    await app.press('tool.sendToTool');
  },
});
defineScene('picker-shortcuts', {
  records: { favouriteTools: ['tip', 'take-home-pay'], recentTools: ['loan', 'units'] },
  prepare: (app) => app.press('calculator.tools'),
});
defineScene('picker-money-tools', {
  async prepare(app) {
    await app.press('calculator.tools');
    await app.findControl(app.t('pay.raiseImpact.title')).scrollIntoViewIfNeeded();
  },
});
defineScene('picker-search', { prepare: searchTools('emi') });
defineScene('picker-no-match', { prepare: searchTools('zzz') });

defineScene('tool-empty', { url: '/tools/loan' });
defineScene('tool-sent-value', { url: '/tools/tip?value=84' });
defineScene('tool-typing', {
  url: '/tools/loan',
  prepare: (app) => app.enterNumber('field.loanAmount', '1200*12'),
});
defineScene('tool-invalid', { ...loan, prepare: (app) => app.enterNumber('field.term', '1000') });
defineScene('tool-scrolled', { ...loan, prepare: (app) => app.scrollBy(620) });
defineScene('tool-references', {
  ...loan,
  async prepare(app) {
    await app.press('tool.assumptions');
    await app.scrollBy(2000);
  },
});
defineScene('tool-schedule', { ...loan, prepare: (app) => app.press('result.schedule') });
defineScene('tool-scenarios', { ...loan, prepare: (app) => app.press('scenario.title') });
defineScene('tool-saved-scenarios', {
  ...loan,
  records: {
    ...loan.records,
    scenarios: ['Credit union, 30 years', 'Bank offer'].map((name) => ({
      ...loan.records.toolInputs[0],
      id: name,
      name,
    })),
  },
  prepare: (app) => app.press('scenario.title'),
});
defineScene('tool-calendar', {
  url: '/tools/age',
  prepare: (app) => app.press('field.dateOfBirth'),
});
