import { expect, test } from '@playwright/test';
import { openApp } from './support/app';

test('the list renders the last country only once it is scrolled to', async ({ page }) => {
  const app = await openApp(page, { url: '/sources' });
  const lastCountry = page.getByRole('button', { name: 'Vietnam' });
  await expect(page.getByRole('button', { name: 'Albania' })).toBeAttached();
  await expect(lastCountry).not.toBeAttached();

  await expect(async () => {
    await app.scrollBy(2000);
    await expect(lastCountry).toBeAttached({ timeout: 300 });
  }).toPass();
});
