import { expect, test } from '@playwright/test';
import { createCachedRate } from '@/test-support/lookups';
import { openApp } from './support/app';

test('acceptance 7, currency offline: 100 EUR uses the cached rate and shows its date', async ({
  page,
}) => {
  const app = await openApp(page, {
    url: '/tools/currency',
    records: { settings: {}, fxRates: [createCachedRate('2027-01-08')] },
    fakes: { fx: 'refuse' },
  });

  await app.enterNumber('field.amount', '100');

  await expect(page.getByTestId('headline')).toHaveText('$110.00');
  await expect(page.getByText('Rate from Jan 8, 2027')).toBeVisible();
});
