import { expect, test } from '@playwright/test';
import { openApp } from './support/app';

const fakes = { billing: 'subscribed' };

test('acceptance 11, benefits finder by region: Germany does not list it', async ({ page }) => {
  const app = await openApp(page, { records: { settings: { region: 'DE' } }, fakes });

  await app.press('calculator.tools');

  await expect(page.getByText('Saved formulas')).toBeAttached();
  await expect(page.getByText('Benefits finder')).toHaveCount(0);
});

// PolicyEngine US gives this household 145 a month in SNAP.
test('the wizard leads to an estimate that survives a reload', async ({ page }) => {
  const app = await openApp(page, { url: '/tools/benefits-finder', fakes });
  const answerNumber = async (labelKey, digits) => {
    await app.enterNumber(labelKey, digits);
    await app.press('keypad.hide');
    await app.press('common.next');
  };
  await app.findControl('State').selectOption('TX');
  await app.press('common.next');
  await answerNumber('benefits.field.yourAge', '35');
  await answerNumber('benefits.field.earnings', '1300');
  await answerNumber('benefits.field.rent', '700');
  await app.press('benefits.showResults');

  await page.reload();

  await expect(page.getByTestId('program-snap')).toContainText('About $1,740 a year');
});
