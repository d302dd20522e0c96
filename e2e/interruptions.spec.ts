/** Changes in mid-task, and links into the app. */
import { expect, test } from '@playwright/test';
import { createTestTranslator } from '@/test-support/translator';
import { openApp } from './support/app';
import { enterNumbers, findHeadline, findText, openTool } from './support/jobs';

test.describe('in mid-task', () => {
  async function selectRegion(app, name) {
    await app.press('settings.title');
    await app.page.getByRole('button', { name: 'Region' }).click();
    await app.findControl('Search').fill(name);
    await app.pressLabel(name);
    await app.press('common.back');
  }

  test('a change of region keeps the value of a half-typed calculation', async ({ page }) => {
    const app = await openApp(page);
    await app.pressKeys('1234.5 +');

    await selectRegion(app, 'Germany');
    await app.pressKeys('0.25 =');

    await expect(page.getByTestId('result')).toHaveText('1.234,75');
  });

  // 300,000 over 30 years at 6.5% costs 1,896.20 a month.
  test('a change of region keeps the inputs of a tool', async ({ page }) => {
    const app = await openApp(page);
    await openTool(app, 'Loan');
    await enterNumbers(app, 'Loan amount', ['300000', '6.5', '30']);
    await app.press('common.back');

    await selectRegion(app, 'Germany');
    await openTool(app, 'Loan');

    await expect(findHeadline(page)).toHaveText('1.896,20 €');
  });

  test('a change of language keeps the screen and a half-typed calculation', async ({ page }) => {
    const app = await openApp(page);
    const translateToHindi = createTestTranslator({ language: 'hi' });
    await app.pressKeys('25% of 1200');
    await app.press('settings.title');

    await page.getByRole('button', { name: 'Language' }).click();
    await app.pressLabel('हिन्दी');

    await expect(page).toHaveURL('/settings');
    await app.pressLabel(translateToHindi('common.back'));
    await expect(page.getByTestId('result')).toHaveText('३००');
  });

  test('an open tool takes the new date when the app returns after midnight', async ({ page }) => {
    const app = await openApp(page);
    await openTool(app, 'Age');
    await expect(findText(page, 'Jan 10, 2027')).toBeVisible();

    await page.clock.setSystemTime('2027-01-11T08:00:00Z');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

    await expect(findText(page, 'Jan 11, 2027')).toBeVisible();
  });

  test('a clock that is set back keeps the order of the tape', async ({ page }) => {
    const app = await openApp(page);
    await app.pressKeys('2 + 3 =');

    await page.clock.setSystemTime('2027-01-02T08:00:00Z');
    await app.pressKeys('* 2 =');
    await page.goto('/tape');

    const firstLine = await app.findControl('2 + 3 = 5').boundingBox();
    const secondLine = await app.findControl('ans × 2 = 10').boundingBox();
    expect(firstLine.y).toBeLessThan(secondLine.y);
  });

  test('a tool chosen before the picker has started to open closes it', async ({ page }) => {
    const app = await openApp(page);
    await page.evaluate(() => {
      const observer = new MutationObserver(() => {
        const tile = document.querySelector('[aria-label="BMI"]');
        if (tile) observer.disconnect();
        tile?.click();
      });
      observer.observe(document.body, { childList: true, subtree: true });
    });

    await app.press('calculator.tools');

    await expect(page).toHaveURL('/tools/bmi');
    await expect(page.getByLabel('Search tools')).toHaveCount(0);
  });
});

test.describe('a link', () => {
  test('to a locked tool keeps its value until the purchase', async ({ page }) => {
    const app = await openApp(page, { url: '/tools/payslip-check?value=2500' });

    await app.pressLabel('Start 7-day free trial');

    await expect(app.findControl('Gross pay on the payslip')).toHaveText('2,500');
  });

  test('to a locked tool closes to the calculator', async ({ page }) => {
    const app = await openApp(page, { url: '/tools/payslip-check' });

    await app.press('common.close');

    await expect(app.findControl('Equals')).toBeVisible();
  });

  for (const [kind, toolId] of Object.entries({ 'a foreign': 'in-ppf', 'an unknown': 'unknown' })) {
    test(`to ${kind} tool leads to the calculator`, async ({ page }) => {
      const app = await openApp(page, { url: `/tools/${toolId}` });
      await expect(findText(page, 'This page is not available')).toBeVisible();

      await app.press('shell.openCalculator');

      await expect(app.findControl('Equals')).toBeVisible();
    });
  }
});
