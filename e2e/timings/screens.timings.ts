/**
 * Times actions through the screens, from the click to the end of the next frame, and to the last
 * change of text. It asserts no limit. The clock is real, since a fake one also fakes frames.
 */
import { test } from '@playwright/test';
import { formatMs, getMedian, printRow } from '@/benchmarks/timing';
import { MAX_SCENARIO_COUNT } from '@/context/records/tools';
import { MAX_FORMULA_COUNT } from '@/lib/formulas/read';
import { MAX_TAPE_ENTRIES } from '@/lib/tape';
import { createTape, createToolInputs } from '@/test-support/records';
import { EVERY_RECORD } from '@/test-support/storedFormats';
import { ANIMATION_WAIT_MS, openApp } from '../support/app';

const PRESS_DURATION_MS = 60;
const KEY_PAUSE_MS = 300;
const ROUND_COUNT = 5;

const fakes = { billing: 'subscribed' };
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

const manyScenarios = Array.from({ length: MAX_SCENARIO_COUNT }, (_, index) => ({
  ...createToolInputs('tip', { bill: String(index) })[0],
  id: String(index),
  name: `Dinner ${index}`,
}));

/** The entered values of a list of `count` items that each hold `item`. */
const fillList = (listId, count, item) =>
  Object.fromEntries([
    [listId, String(count)],
    ...Array.from({ length: count }).flatMap((_, index) =>
      Object.entries(item).map(([id, text]) => [`${listId}.${index}.${id}`, text]),
    ),
  ]);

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
  'budget, 20 lines': openTool(
    'budget',
    { income: '9000', ...fillList('expenses', 20, { amount: '75' }) },
    'field.amount',
  ),
  'four offers': openTool(
    'offer-comparison',
    fillList('offers', 4, { salary: '90000' }),
    'field.yearlySalary',
  ),
  'investment return, 60 lines': openTool(
    'cash-flow-return',
    { finalValue: '7000', ...fillList('transactions', 60, { amount: '100', date: '2024-03-01' }) },
    'field.amount',
  ),
  'saved formula': {
    url: `/formulas/${EVERY_RECORD.formulas[0].id}`,
    records: { formulas: EVERY_RECORD.formulas },
    prepare: (app) => app.pressLabel(EVERY_RECORD.formulas[0].variables[0]),
  },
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
  '200 scenarios': {
    url: '/tools/tip',
    records: { scenarios: manyScenarios },
    label: 'Scenarios',
    closeLabel: 'Close',
  },
  'all sources': { url: '/settings', label: 'All sources' },
};

/** Runs in the page. Resolves with the times from the next click, once the screen has settled. */
function observeNextClick(settleMs) {
  window.pressTimes = new Promise((resolve) => {
    const startTimers = ({ timeStamp }) => {
      const times = {};
      const recordTime = (name) => () => (times[name] = performance.now() - timeStamp);
      // The highest priority puts this task right after the frame, ahead of React's deferred work.
      requestAnimationFrame(() =>
        scheduler.postTask(recordTime('frameMs'), { priority: 'user-blocking' }),
      );
      let text;
      const observer = new MutationObserver(() => {
        if (text !== document.body.textContent) recordTime('settledMs')();
        text = document.body.textContent;
      });
      observer.observe(document.body, { subtree: true, childList: true, characterData: true });
      setTimeout(() => {
        observer.disconnect();
        resolve(times);
      }, settleMs);
    };
    addEventListener('click', startTimers, { capture: true, once: true });
  });
}

async function timePress(page, control, settleMs) {
  await control.scrollIntoViewIfNeeded();
  await page.evaluate(observeNextClick, settleMs);
  await control.click({ delay: PRESS_DURATION_MS });
  return page.evaluate(() => window.pressTimes);
}

function printTimes(label, samples) {
  const formatMedian = (name) => formatMs(getMedian(samples.map((times) => times[name])));
  printRow(label, formatMedian('frameMs'), formatMedian('settledMs'));
}

for (const [name, { url, records, prepare }] of Object.entries(KEY_PRESSES)) {
  test(`key press: ${name}`, async ({ page }) => {
    const app = await openApp(page, { url, records, fakes, hasRealClock: true });
    await prepare?.(app);
    const samples = [];
    for (const label of Array(ROUND_COUNT)
      .fill(['1', '2', '3', 'Backspace', 'Backspace', 'Backspace'])
      .flat()) {
      samples.push(await timePress(page, app.findControl(label), KEY_PAUSE_MS));
    }
    printTimes(`key press: ${name}`, samples);
  });
}

for (const [name, { url, records, prepare, label, closeLabel = 'Back' }] of Object.entries(
  OPENINGS,
)) {
  test(`open: ${name}`, async ({ page }) => {
    const app = await openApp(page, { url, records, fakes, hasRealClock: true });
    const samples = [];
    for (let round = 0; round < ROUND_COUNT; round += 1) {
      await prepare?.(app);
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      const control = page.getByRole('button', { name: label }).last();
      samples.push(await timePress(page, control, ANIMATION_WAIT_MS));
      await app.pressLabel(closeLabel);
    }
    printTimes(`open: ${name}`, samples);
  });
}
