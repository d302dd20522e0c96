/** Times actions through the screens, from the click to the end of the next frame. It asserts no limit. */
import { test } from '@playwright/test';
import { formatMs, getMedian, printRow } from '@/benchmarks/timing';
import { MAX_FORMULA_COUNT } from '@/lib/formulas/read';
import { MAX_TAPE_ENTRIES } from '@/lib/tape';
import { createTape, createToolInputs } from '@/test-support/records';
import { EVERY_RECORD } from '@/test-support/storedFormats';
import { ANIMATION_WAIT_MS, openApp } from '../support/app';

const KEY_PAUSE_MS = 200;
const ROUND_COUNT = 5;

const fullTape = createTape(
  ...Array.from({ length: MAX_TAPE_ENTRIES }, (_, index) => [
    index ? 'ans+1' : '1',
    String(index + 1),
  ]),
);
const manyFormulas = Array.from({ length: MAX_FORMULA_COUNT }, (_, index) => ({
  ...EVERY_RECORD.formulas[0],
  id: String(index),
}));
const longDraft = {
  draft: { atoms: [...'1234+'.repeat(96)], cursor: 480 },
  isShowingResult: false,
};

const openTool = (id, fields, labelKey) => ({
  url: `/tools/${id}`,
  records: { toolInputs: createToolInputs(id, fields) },
  prepare: (app) => app.press(labelKey),
});

const KEY_PRESSES = {
  'calculator, empty tape': {},
  'calculator, 500 lines': { records: { tape: fullTape } },
  'calculator, 480 characters': { records: { inputLine: longDraft } },
  'tape editor, 500 lines': {
    url: '/tape',
    records: { tape: fullTape },
    prepare: (app) => app.pressLabel('ans + 1 = 496'),
  },
  tip: openTool('tip', {}, 'everydayMoney.tip.bill'),
  'loan, 100 years': openTool(
    'loan',
    { principal: '1', rate: '6', term: '100' },
    'field.loanAmount',
  ),
  'take-home pay': openTool('take-home-pay', {}, 'field.grossPay'),
  'unit converter': openTool('units', {}, 'everydayMeasures.value'),
};

const OPENINGS = {
  'tool picker': { label: 'Tools', closeLabel: 'Close' },
  'tape, 500 lines': { records: { tape: fullTape }, label: 'Tape' },
  settings: { label: 'Settings' },
  'take-home pay': { prepare: (app) => app.pressLabel('Tools'), label: 'Take-home pay' },
  'schedule, 100 years': {
    url: '/tools/loan',
    records: {
      toolInputs: createToolInputs('loan', { principal: '9000', rate: '6', term: '100' }),
    },
    label: 'Payment schedule',
    closeLabel: 'Close',
  },
  '200 formulas': {
    records: { formulas: manyFormulas },
    prepare: (app) => app.pressLabel('Tools'),
    label: 'Saved formulas',
  },
  'all sources': { url: '/settings', label: 'All sources' },
};

async function timePress(page, control) {
  await control.scrollIntoViewIfNeeded();
  await page.evaluate(() => {
    window.pressDuration = new Promise((resolve) => {
      const startFrameTimer = () => {
        const start = performance.now();
        requestAnimationFrame(() => setTimeout(() => resolve(performance.now() - start)));
      };
      addEventListener('click', startFrameTimer, { capture: true, once: true });
    });
  });
  await control.click();
  return page.evaluate(() => window.pressDuration);
}

for (const [name, { url, records, prepare }] of Object.entries(KEY_PRESSES)) {
  test(`key press: ${name}`, async ({ page }) => {
    const app = await openApp(page, { url, records });
    await prepare?.(app);
    const durations = [];
    for (const label of Array(ROUND_COUNT)
      .fill(['1', '2', '3', 'Backspace', 'Backspace', 'Backspace'])
      .flat()) {
      await page.waitForTimeout(KEY_PAUSE_MS);
      durations.push(await timePress(page, app.findControl(label)));
    }
    printRow(`key press: ${name}`, formatMs(getMedian(durations)));
  });
}

for (const [name, { url, records, prepare, label, closeLabel = 'Back' }] of Object.entries(
  OPENINGS,
)) {
  test(`open: ${name}`, async ({ page }) => {
    const app = await openApp(page, { url, records, fakes: { billing: 'subscribed' } });
    const durations = [];
    for (let round = 0; round < ROUND_COUNT; round += 1) {
      await prepare?.(app);
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      durations.push(await timePress(page, page.getByRole('button', { name: label }).last()));
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      await app.pressLabel(closeLabel);
    }
    printRow(`open: ${name}`, formatMs(getMedian(durations)));
  });
}
