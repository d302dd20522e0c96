import { expect, test } from '@playwright/test';
import { NOW, createTape } from '@/test-support/records';
import { openApp } from './support/app';

const CHAINED_TAPE = createTape(['2+3', '5'], ['ans*2', '10']);

const getLines = (page) => page.getByRole('button', { name: / = / });

/** The points of a swipe from the right end of `locator`. */
async function listSwipePoints(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return Array.from({ length: 12 }, (_, step) => ({
    x: x + width - 20 * (step + 1),
    y: y + height / 2,
  }));
}

async function swipeWithFinger(page, [start, ...points]) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', start);
  for (const point of points) await sendTouch('touchMove', point);
  await sendTouch('touchEnd');
}

async function swipeWithMouse(page, [start, ...points]) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  for (const { x, y } of points) await page.mouse.move(x, y);
  await page.mouse.up();
}

test('acceptance 1, natural phrasing: 25% of 1200 shows 300 and adds one tape entry', async ({
  page,
}) => {
  const app = await openApp(page);
  await app.pressKeys('25% of 1200 =');
  await expect(page.getByTestId('result')).toHaveText('300');
  await app.press('tape.title');
  await expect(page).toHaveURL('/tape');
  await expect(getLines(page)).toHaveCount(1);
});

test('acceptance 2, tape edit: changing 2+3 to 2+4 shows 6 and 12', async ({ page }) => {
  const app = await openApp(page, { url: '/tape', records: { tape: CHAINED_TAPE } });
  await app.pressLabel('2 + 3 = 5');
  await app.pressKeys('⌫ 4');
  await app.press('common.save');
  await expect(app.findControl('2 + 4 = 6')).toBeVisible();
  await expect(app.findControl('ans × 2 = 12')).toBeVisible();
});

test('acceptance 3, memory persists: MR inserts 50 after a restart', async ({ page }) => {
  const app = await openApp(page);
  await app.pressKeys('20 + 30 = M+ AC');
  await page.reload();
  await app.pressKeys('MR');
  await expect(app.findControl('Calculation')).toHaveText('50');
});

test('acceptance 4, send to tool: 84 fills the bill and each of 2 pays 48.30', async ({ page }) => {
  const app = await openApp(page);
  await app.pressKeys('84 =');
  await page.getByTestId('result').click({ delay: 900 });
  await app.pressLabel('Tip and split');
  await expect(app.findControl('Bill')).toHaveText('84');
  await expect(page.getByTestId('headline')).toHaveText('$48.30');
});

test('acceptance 5, loan formula: 10,000 at 6% for 12 months is 860.66', async ({ page }) => {
  const app = await openApp(page, { url: '/tools/loan' });
  await app.findControl('Unit').selectOption('months');
  await app.enterNumber('field.loanAmount', '10000');
  await app.press('common.next');
  await app.pressKeys('6');
  await app.press('common.next');
  await app.pressKeys('12');
  await expect(page.getByTestId('headline')).toHaveText('$860.66');
});

test('acceptance 6, Indian grouping and digits: 12345678 shows as १,२३,४५,६७८', async ({
  page,
}) => {
  const settings = { language: 'hi', region: 'IN', digitStyle: 'native' };
  const app = await openApp(page, { records: { settings } });
  await app.pressKeys('12345678 =');
  await expect(page.getByTestId('result')).toHaveText('१,२३,४५,६७८');
});

test('acceptance 12, clear all data: the app is empty and back at its defaults', async ({
  page,
}) => {
  const timestamps = { createdAt: NOW.toISOString(), updatedAt: NOW.toISOString() };
  const formula = {
    id: 'sale',
    name: 'Sale',
    expression: 'price*2',
    variables: ['price'],
    ...timestamps,
  };
  const records = {
    tape: CHAINED_TAPE,
    formulas: [formula],
    settings: { region: 'DE', theme: 'forest' },
  };
  const app = await openApp(page, { url: '/settings', records });

  await app.press('settings.clearAll');
  await app.press('settings.clearConfirm');

  await expect(page.getByText('12,345,678.9')).toBeVisible();
  await expect(app.findControl('Indigo')).toBeChecked();
  const storedKeys = await page.evaluate(() => Object.keys(localStorage));
  expect(storedKeys.filter((key) => key.startsWith('sumwell.'))).toEqual([]);
  await page.goto('/tape');
  await expect(page.getByText('No calculations yet.')).toBeVisible();
});

for (const [pointer, swipe] of Object.entries({ finger: swipeWithFinger, mouse: swipeWithMouse })) {
  test(`a ${pointer} swipe deletes a tape line, and Undo brings it back`, async ({ page }) => {
    const app = await openApp(page, { url: '/tape', records: { tape: CHAINED_TAPE } });
    await swipe(page, await listSwipePoints(app.findControl('2 + 3 = 5')));
    await expect(app.findControl('5 × 2 = 10')).toBeVisible();
    await app.press('common.undo');
    await expect(app.findControl('2 + 3 = 5')).toBeVisible();
  });
}

test('a tap on a digit places the cursor, which survives regrouping', async ({ page }) => {
  const app = await openApp(page);
  await app.pressKeys('1234');
  await app.findControl('Calculation').getByText('2', { exact: true }).click();
  await app.pressKeys('+ 9');
  await expect(app.findControl('Calculation')).toHaveText('12 + 934');
});

test('a phrase typed on the keyboard is previewed and calculated', async ({ page }) => {
  const app = await openApp(page);
  await app.press('keypad.typePhrase');
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type('30 is what % of 120');
  await expect(page.getByTestId('result')).toHaveText('25');
  await page.keyboard.press('Enter');
  await expect(app.findControl('30 as % of 120 = 25')).toBeVisible();
});

test('a full tape leaves the keypad in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const tape = createTape(...Array(500).fill(['2+3', '5']));
  const app = await openApp(page, { records: { tape } });
  await expect(app.findControl('Equals')).toBeInViewport({ ratio: 1 });
});

test('the picker closes once a tool is chosen', async ({ page }) => {
  const app = await openApp(page);
  await app.press('calculator.tools');
  await app.pressLabel('BMI');
  await expect(page).toHaveURL('/tools/bmi');
  await expect(page.getByLabel('Search tools')).toHaveCount(0);
});
