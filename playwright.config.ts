import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/scripts/chromium';

const port = process.env.PREVIEW_PORT ?? '8173';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  use: {
    baseURL,
    launchOptions: getChromiumLaunchOptions(),
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    permissions: ['clipboard-read', 'clipboard-write'],
  },
  webServer: { command: `npm run serve:preview -- --port ${port}`, url: baseURL },
  projects: [
    { name: 'e2e', testDir: 'test/browser', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'test/browser',
      testMatch: 'screenshots.ts',
      timeout: 180_000,
      use: { deviceScaleFactor: 2 },
    },
    { name: 'benchmarks', testDir: 'test/benchmarks', testMatch: '*.browser.ts', timeout: 600_000 },
  ],
});
