import { expect, test } from '@playwright/test';
import { openApp } from './support/app';

const fakes = { billing: 'subscribed' };

test('acceptance 10, saved formula: "Sale" with 80 and 25 gives 60', async ({ page }) => {
  const app = await openApp(page, { url: '/tools/saved-formulas', fakes });
  await app.press('formulas.create');
  await app.findControl('Name').fill('Sale');
  await app.findControl('Formula').fill('price*(1-disc/100)');
  await app.press('common.save');

  await app.pressLabel('price');
  await app.pressKeys('80');
  await app.press('common.next');
  await app.pressKeys('25');
  await app.press('common.done');

  await expect(page.getByTestId('headline')).toHaveText('60');
});

test('typing continues after a symbol inserted at the cursor', async ({ page }) => {
  const app = await openApp(page, { url: '/formulas/editor', fakes });
  await app.findControl('Formula').pressSequentially('ac');
  await page.keyboard.press('ArrowLeft');

  await app.press('keypad.times');
  await page.keyboard.type('b+');

  await expect(app.findControl('Formula')).toHaveValue('a×b+c');
});
