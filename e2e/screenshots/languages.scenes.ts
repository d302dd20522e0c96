import { test } from '@playwright/test';
import { LANGUAGE_CODES } from '@/constants/languages';
import { ANIMATION_WAIT_MS, openApp } from '../support/app';
import { MAIN_SCREENS, MAIN_SCREEN_RECORDS, getHomeSettings } from '../support/languages';

test.use({ viewport: { width: 360, height: 760 } });

for (const language of LANGUAGE_CODES) {
  for (const [name, { url, prepare }] of Object.entries(MAIN_SCREENS)) {
    test(`language ${language} ${name}`, async ({ page }) => {
      const records = { ...MAIN_SCREEN_RECORDS, settings: getHomeSettings(language) };
      const app = await openApp(page, { url, records });
      await prepare?.(app);
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      await page.screenshot({ path: `screenshots/languages/${language}/${name}.png` });
    });
  }
}
