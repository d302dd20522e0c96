import { expect } from '@playwright/test';
import { asNumber } from '@/lib/quantity';
import { listKeyLabels } from '@/test-support/keys';
import { NOW, toStorageItems } from '@/test-support/records';
import { createTestTranslator } from '@/test-support/translator';

/** Long enough for a sheet to open. */
export const ANIMATION_WAIT_MS = 700;

/** Opens the dev export with `records` stored and the `fakes` switched, and returns helpers that drive it by label. */
export async function openApp(
  page,
  { url = '/', records = {}, fakes = {}, hasRealClock = false } = {},
) {
  if (!hasRealClock) await page.clock.setSystemTime(NOW);
  await page.addInitScript(
    (items) => {
      // Seeded once, so that a reload is a restart.
      if (sessionStorage.getItem('isSeeded')) return;
      sessionStorage.setItem('isSeeded', 'true');
      for (const [key, text] of items) localStorage.setItem(key, text);
    },
    [
      ...toStorageItems(records),
      ['sumwell-dev.fakes', JSON.stringify({ isPanelHidden: true, ...fakes })],
    ],
  );
  await page.goto(url);
  await expect(page.getByRole('heading').first()).toBeVisible();

  const t = createTestTranslator(records.settings);
  const findControl = (label) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  const pressLabel = (label) => findControl(label).click();
  const pressKeys = async (sequence) => {
    for (const label of listKeyLabels(sequence, t)) {
      await pressLabel(/^\d$/.test(label) ? t(asNumber(label)) : label);
    }
  };
  return {
    page,
    t,
    findControl,
    pressLabel,
    /** Presses the control whose label is this translation. */
    press: (key, params) => pressLabel(t(key, params)),
    pressKeys,
    async enterNumber(labelKey, sequence) {
      await pressLabel(t(labelKey));
      await pressKeys(`AC ${sequence}`);
    },
    async scrollBy(distance) {
      await page.mouse.move(8, page.viewportSize().height / 3);
      await page.mouse.wheel(0, distance);
    },
  };
}
