import { expect, test } from '@playwright/test';
import { createTape } from '@/test-support/records';
import { openApp } from './support/app';

const OWN_FILE_TYPES = ['document', 'script', 'stylesheet', 'font', 'image'];

/** Blocks and lists every request that is not for one of the app's own files. */
async function observeRequests(page, baseURL) {
  const urls = [];
  await page.route('**', (route) => {
    const request = route.request();
    if (request.url().startsWith(baseURL) && OWN_FILE_TYPES.includes(request.resourceType())) {
      return route.continue();
    }
    urls.push(request.url());
    return route.abort();
  });
  page.on('websocket', (socket) => urls.push(socket.url()));
  return urls;
}

test('the observer sees a request that the page makes', async ({ page, baseURL }) => {
  const urls = await observeRequests(page, baseURL);
  await openApp(page);

  await page.evaluate(() => fetch('/probe').catch(() => {}));

  expect(urls).toEqual([`${baseURL}/probe`]);
});

test('no library sends a request from the calculator, a tool or a page', async ({
  page,
  baseURL,
}) => {
  const urls = await observeRequests(page, baseURL);
  const app = await openApp(page, { records: { tape: createTape(['2+3', '5']) } });

  await app.pressKeys('73914 + 1 =');
  await page.goto('/tools/take-home-pay?value=73914');
  await expect(page.getByTestId('headline')).toBeVisible();
  for (const url of ['/tape', '/settings', '/sources', '/privacy', '/credits', '/upgrade']) {
    await page.goto(url);
    await expect(page.getByRole('heading').first()).toBeVisible();
  }

  expect(urls).toEqual([]);
});
