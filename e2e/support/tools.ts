import { expect } from '@playwright/test';
import { createToolInputs } from '@/test-support/records';
import { createToolContext } from '@/test-support/tools';
import { fillExample } from '@/tools/framework/run';
import { openApp } from './app';

const PHONE_WIDTH = 360;

/** Makes the window as tall as a tool's content, so that nothing is scrolled out of view. */
export async function expandToContent({ page, t }) {
  // The disclaimer ends the part of the screen that mounts after the first frame.
  await expect(page.getByText(t('tool.disclaimer'))).toBeVisible();
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('div')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
      0,
    ),
  );
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: height + hiddenHeight });
  await page.waitForTimeout(200);
}

/** Opens a tool on a narrow phone with its example entered. */
export async function openToolExample(page, tool, settings = {}) {
  const region = tool.country ?? settings.region ?? 'US';
  const entered = fillExample(tool.load(), createToolContext({}, { region }));
  await page.setViewportSize({ width: PHONE_WIDTH, height: 640 });
  const app = await openApp(page, {
    url: `/tools/${tool.id}`,
    fakes: { billing: 'subscribed' },
    records: { settings: { ...settings, region }, toolInputs: createToolInputs(tool.id, entered) },
  });
  await expect(page.getByTestId('headline')).toBeVisible();
  await expandToContent(app);
  return app;
}
