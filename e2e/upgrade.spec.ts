import { expect, test } from '@playwright/test';
import { openApp } from './support/app';

const url = '/tools/payslip-check';
const findHeading = (page, name) => page.getByRole('heading', { name, exact: true });

test('acceptance 8, locked tool: a free user who opens Payslip check sees Upgrade', async ({
  page,
}) => {
  const app = await openApp(page);

  await app.pressLabel('Tools');
  await app.pressLabel('Payslip check, Pro');

  await expect(findHeading(page, 'Check a payslip line by line')).toBeVisible();
});

test('acceptance 9, purchase and restore: Restore purchases unlocks the tools', async ({
  page,
}) => {
  const app = await openApp(page, { url, fakes: { billing: 'restorable' } });

  await app.pressLabel('Restore purchases');

  await expect(findHeading(page, 'Payslip check')).toBeVisible();
});

test('the sandbox subscription survives a restart', async ({ page }) => {
  const app = await openApp(page, { url });
  await app.pressLabel('Start 7-day free trial');
  await expect(findHeading(page, 'Payslip check')).toBeVisible();

  await page.evaluate(() => localStorage.removeItem('sumwell.entitlement'));
  await page.reload();

  await expect(findHeading(page, 'Payslip check')).toBeVisible();
});

test('the dev panel lapses the subscription', async ({ page }) => {
  const app = await openApp(page, { url, fakes: { billing: 'subscribed', isPanelHidden: false } });

  await app.pressLabel('Open dev panel');
  await app.pressLabel('sandbox subscription: expired');
  await app.pressLabel('Close dev panel');

  await expect(findHeading(page, 'Check a payslip line by line')).toBeVisible();
});
