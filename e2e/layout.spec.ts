import { expect, test } from '@playwright/test';
import { LANGUAGE_CODES } from '@/constants/languages';
import { ALL_TOOLS } from '@/tools/registry';
import { ANIMATION_WAIT_MS, openApp } from './support/app';
import { MAIN_SCREENS, MAIN_SCREEN_RECORDS, getHomeSettings } from './support/languages';
import { listControlFaults, listLayoutFaults } from './support/layout';
import { openToolExample } from './support/tools';

/** The languages with the longest words. */
const TOOL_LANGUAGES = ['de', 'ml'];

test.use({ viewport: { width: 360, height: 640 } });

async function listFaults(page) {
  return [...(await listLayoutFaults(page)), ...(await listControlFaults(page))];
}

for (const language of LANGUAGE_CODES) {
  for (const [name, { url, prepare }] of Object.entries(MAIN_SCREENS)) {
    test(`screen ${name} fits a small phone in ${language}`, async ({ page }) => {
      const records = { ...MAIN_SCREEN_RECORDS, settings: getHomeSettings(language) };
      const app = await openApp(page, { url, records });
      await prepare?.(app);
      await page.waitForTimeout(ANIMATION_WAIT_MS);

      await expect.poll(() => listFaults(page), { timeout: 3000 }).toEqual([]);
    });
  }
}

for (const language of TOOL_LANGUAGES) {
  for (const tool of ALL_TOOLS.filter(({ load }) => load)) {
    test(`tool ${tool.id} fits a small phone in ${language}`, async ({ page }) => {
      const app = await openToolExample(page, tool, getHomeSettings(language));
      const closedOptions = page.getByRole('button', {
        name: app.t('form.moreOptions'),
        expanded: false,
      });
      while ((await closedOptions.count()) > 0) await closedOptions.first().click();

      await expect.poll(() => listFaults(page), { timeout: 3000 }).toEqual([]);
    });
  }
}
