import { expect, test } from '@playwright/test';
import { createToolInputs } from '@/test-support/records';
import { createToolContext } from '@/test-support/tools';
import { fillExample } from '@/tools/framework/run';
import takeHomePay from '@/tools/pay/takeHomePay';
import { openApp } from '../support/app';
import { expandToContent } from '../support/tools';

const COUNTRY_WITHOUT_TABLE = 'AF';

const PLACES = {
  us: { country: 'US', region: 'PA' },
  'us-older-state': { country: 'US', region: 'AR' },
  de: { country: 'DE' },
  in: { country: 'IN' },
  gb: { country: 'GB' },
  br: { country: 'BR' },
  ch: { country: 'CH' },
  'no-table': { country: COUNTRY_WITHOUT_TABLE },
};

/** Take-home pay for a free user, on a page tall enough to show all of it. */
for (const [name, { country, ...selection }] of Object.entries(PLACES)) {
  test(`free-pay ${name}`, async ({ page }) => {
    const example = fillExample(takeHomePay, createToolContext({}, { region: country }));
    await page.setViewportSize({ width: 360, height: 640 });
    const app = await openApp(page, {
      url: '/tools/take-home-pay',
      records: {
        settings: { region: country },
        toolInputs: createToolInputs('take-home-pay', { ...example, ...selection }),
      },
    });
    await expect(page.getByTestId('headline')).toBeVisible();
    await expandToContent(app);
    await page.screenshot({ path: `screenshots/pay/${name}.png` });
  });
}
