import { expect, test } from '@playwright/test';
import { openApp } from './support/app';

test('a ZIP code added in Settings shows its weather in Markets after a restart', async ({
  page,
}) => {
  const app = await openApp(page, { url: '/settings', records: { settings: {} } });
  await app.findControl('US ZIP code').fill('10001');
  await app.press('markets.zip.add');
  await expect(page.getByText('Partly cloudy')).toBeVisible();

  await page.goto('/');
  await app.press('calculator.tools');
  await app.press('markets.title');

  await expect(page.getByText('41 °F')).toBeVisible();
});
