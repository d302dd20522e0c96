import { test } from '@playwright/test';
import { ALL_TOOLS } from '@/tools/registry';
import { openToolExample } from '../support/tools';

/** Each tool with its example, on a page tall enough to show all of it. */
for (const tool of ALL_TOOLS.filter(({ load }) => load)) {
  test(`whole-tool ${tool.id}`, async ({ page }) => {
    await openToolExample(page, tool);
    await page.screenshot({ path: `screenshots/tools/${tool.id}.png` });
  });
}
