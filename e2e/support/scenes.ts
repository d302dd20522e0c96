import { test } from '@playwright/test';
import { ANIMATION_WAIT_MS, openApp } from './app';

const SIZES = {
  small: { width: 360, height: 640 },
  large: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};
const LOCALES = {
  en: { language: 'en', region: 'US', digitStyle: 'latin' },
  hi: { language: 'hi', region: 'IN', digitStyle: 'native' },
};

const PHONE_VARIANTS = Object.keys(LOCALES).flatMap((language) =>
  ['day', 'night'].flatMap((mode) => ['small', 'large'].map((size) => ({ language, mode, size }))),
);

const VARIANTS = [...PHONE_VARIANTS, { language: 'en', mode: 'day', size: 'tablet' }];

/**
 * Renders one state of a screen in every variant, to screenshots/<language>-<mode>-<size>/<name>.png.
 * `prepare` drives the app into the state.
 */
export function defineScene(name, { url, records = {}, fakes, prepare }) {
  for (const { language, mode, size } of VARIANTS) {
    const variantName = `${language}-${mode}-${size}`;
    test(`${name} ${variantName}`, async ({ page }) => {
      await page.setViewportSize(SIZES[size]);
      const settings = { ...LOCALES[language], mode, ...records.settings };
      const app = await openApp(page, { url, fakes, records: { ...records, settings } });
      await prepare?.(app);
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
    });
  }
}
