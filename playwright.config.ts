import { defineConfig } from '@playwright/test';
import { BROWSER_OPTIONS } from './scripts/browser';

const port = Number(process.env.E2E_PORT ?? 8192);
const exportDirectory = process.env.E2E_EXPORT_DIRECTORY ?? 'dev/dist-web';

export default defineConfig({
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  outputDir: `test-results/${port}`,
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    launchOptions: BROWSER_OPTIONS,
  },
  webServer: {
    command: `sirv ${exportDirectory} --single --quiet --host 127.0.0.1 --port ${port}`,
    port,
  },
  projects: [
    { name: 'timings', testDir: 'e2e/timings', testMatch: '*.timings.ts' },
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.scenes.ts' },
  ],
});
