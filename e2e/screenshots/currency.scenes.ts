import { createCachedRate } from '@/test-support/lookups';
import { createToolInputs } from '@/test-support/records';
import { defineScene } from '../support/scenes';

const url = '/tools/currency';
const toolInputs = createToolInputs('currency', { amount: '250', from: 'EUR', to: 'USD' });
const pinnedPairs = [
  { base: 'EUR', quote: 'USD' },
  { base: 'USD', quote: 'INR' },
  { base: 'GBP', quote: 'JPY' },
];

defineScene('currency-empty', { url });
defineScene('currency-result', { url, records: { toolInputs } });
defineScene('currency-typing', { url, prepare: (app) => app.enterNumber('field.amount', '1200') });
defineScene('currency-pinned', {
  url,
  records: { toolInputs, pinnedPairs },
  prepare: (app) => app.scrollBy(480),
});
defineScene('currency-loading', { url, records: { toolInputs }, fakes: { fx: 'timeOut' } });
defineScene('currency-stale', {
  url,
  records: { toolInputs, fxRates: [createCachedRate('2026-12-20')] },
  fakes: { fx: 'refuse' },
});
defineScene('currency-no-rate', { url, records: { toolInputs }, fakes: { fx: 'refuse' } });
