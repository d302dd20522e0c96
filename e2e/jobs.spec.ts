/** Whole jobs, each from the calculator of a fresh install. */
import { expect, test } from '@playwright/test';
import { ANIMATION_WAIT_MS, openApp } from './support/app';
import { enterNumbers, findHeadline, findText, openTool } from './support/jobs';

const fakes = { billing: 'subscribed' };

// 1,350 + 840.5 + 2,300 = 4,490.5
test('total a shop’s bills in Hindi and correct an early line', async ({ page }) => {
  const settings = { language: 'hi', region: 'IN', digitStyle: 'native' };
  const app = await openApp(page, { records: { settings } });
  await app.pressKeys('1250 = + 840.5 = + 2300 =');
  await expect(page.getByTestId('result')).toHaveText('४,३९०.५');

  await app.press('tape.title');
  await app.pressLabel('१,२५० = १,२५०');
  await app.pressKeys('AC 1350');
  await app.press('common.save');
  await app.press('common.back');

  await expect(page.getByTestId('result')).toHaveText('४,४९०.५');
});

// (62.50 + 48 + 39.50) × 1.18 ÷ 3 = 59
test('split a dinner', async ({ page }) => {
  const app = await openApp(page);
  await app.pressKeys('62.5 + 48 + 39.5');
  await app.press('tool.sendToTool');
  await app.pressLabel('Tip and split');
  await app.pressLabel('18%');
  await app.pressLabel('Increase: People');

  await expect(findHeadline(page)).toHaveText('$59.00');
});

// 300,000 over 30 years costs 1,896.20 a month at 6.5% and 1,798.65 at 6%.
test('compare two mortgages and send the difference to Budget', async ({ page }) => {
  const app = await openApp(page);
  await app.press('calculator.tools');
  await app.findControl('Search tools').fill('mortgage');
  await app.pressLabel('Loan comparison');
  await enterNumbers(app, 'Loan amount', ['300000', '6.5', '30', '', '', '6', '30']);
  await expect(app.findControl('Monthly payment, Loan 2, $1,798.65, Best')).toBeAttached();

  await app.pressLabel('Difference, Loan 1, $97.55');
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  await app.press('tool.sendToTool');
  await app.pressLabel('Budget');
  await app.press('tool.moveValue');
  await app.pressLabel('Amount (Savings)');
  await enterNumbers(app, 'Monthly income', ['5000', '1798.65']);
  await app.press('keypad.hide');

  await expect(findHeadline(page)).toHaveText('$3,103.80');
});

// A twelfth of the 90,000 case in lib/tax/fixtures/pay/DE.json, with 80 too much wage tax.
test('check a German payslip', async ({ page }) => {
  const app = await openApp(page, { records: { settings: { region: 'DE' } }, fakes });
  await openTool(app, 'Payslip check');
  await enterNumbers(app, 'Gross pay on the payslip', ['7500']);
  await app.pressLabel('Totals');
  await enterNumbers(app, 'Income tax', ['1699.83', '1443.09', '', '', '4357.08']);

  await expect(findText(page, '80,00 € more than the estimate')).toBeAttached();
  await expect(findText(page, 'Matches')).toHaveCount(1);
});

// The single filers on 75,000 in lib/tax/fixtures/us-pay.json keep 61,592.50 and 55,312.21 in 2026.
test('compare offers in Texas and New York City', async ({ page }) => {
  const app = await openApp(page, { fakes });
  await page.clock.setSystemTime('2026-12-15T12:00:00Z');
  await openTool(app, 'Offer comparison');
  const states = page.getByLabel('State', { exact: true });
  await states.first().selectOption('TX');
  await states.last().selectOption('NY');
  await app.findControl('City or county').selectOption('newYorkCity');
  await enterNumbers(app, 'Yearly salary', ['75000', '', '', '75000']);

  await expect(app.findControl('Net value, Offer 1, $61,593, Best')).toBeAttached();
  await expect(app.findControl('Net value, Offer 2, $55,312')).toBeAttached();
});

// `ca-4-family` in lib/benefits/fixtures/households.json gets 602 a month in SNAP.
test('find benefits for a family of four', async ({ page }) => {
  const app = await openApp(page, { fakes });
  await openTool(app, 'Benefits finder');
  await app.findControl('State').selectOption('CA');
  await app.press('common.next');
  await app.press('benefits.field.isMarried');
  await app.pressLabel('Increase: People in your household');
  await app.pressLabel('Increase: People in your household');
  await enterNumbers(app, 'Your age', ['34', '32', '6', '3']);
  await app.press('common.next');
  await enterNumbers(app, 'Your income from work', ['3000', '0', '', '']);
  await app.press('common.next');
  await enterNumbers(app, 'Rent or mortgage', ['1900']);
  await app.press('keypad.hide');
  await app.press('common.next');
  await app.press('benefits.showResults');

  await expect(page.getByTestId('program-snap')).toContainText('About $7,224 a year');
});

// The fake rate is 1.08 dollars for a euro.
test('convert money offline with the rate of three days ago', async ({ page }) => {
  const app = await openApp(page, { fakes: { isPanelHidden: false } });
  await openTool(app, 'Currency');
  await expect(page.getByText('Rate from Jan 10, 2027')).toBeVisible();
  await app.pressLabel('Open dev panel');
  await app.pressLabel('fx: refuse');
  await page.clock.setSystemTime('2027-01-13T12:00:00Z');
  await page.goto('/');

  await app.pressKeys('250');
  await app.press('tool.sendToTool');
  await app.pressLabel('Currency');

  await expect(findHeadline(page)).toHaveText('$270.00');
  await expect(page.getByText('Rate from Jan 10, 2027')).toBeVisible();
});

test('lapse and restore a subscription', async ({ page }) => {
  const app = await openApp(page, { fakes: { isPanelHidden: false } });
  const switchFake = async (label) => {
    await app.pressLabel('Open dev panel');
    await app.pressLabel(label);
    await app.pressLabel('Close dev panel');
  };
  await openTool(app, 'Payslip check, Pro');
  await app.pressLabel('Start 7-day free trial');
  await enterNumbers(app, 'Gross pay on the payslip', ['2500']);

  await switchFake('sandbox subscription: expired');
  await expect(findText(page, 'Pro has ended')).toBeVisible();
  await app.press('upgrade.restore.action');
  await expect(page.getByText(app.t('upgrade.restore.nothingFound'))).toBeVisible();
  await switchFake('billing: restorable');
  await app.press('upgrade.restore.action');

  await expect(app.findControl('Gross pay on the payslip')).toHaveText('2,500');
});
