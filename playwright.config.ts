import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/ports';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 1024, height: 768 };

const SCREENSHOT_VARIANTS = [
  { name: 'phone-light', viewport: PHONE, colorScheme: 'light' },
  { name: 'phone-dark', viewport: PHONE, colorScheme: 'dark' },
  { name: 'small-light', viewport: SMALL_PHONE, colorScheme: 'light' },
  { name: 'small-large-text-dark', viewport: SMALL_PHONE, colorScheme: 'dark', textScale: 2 },
  { name: 'tablet-light', viewport: TABLET, colorScheme: 'light' },
] as const;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    ...SCREENSHOT_VARIANTS.map(({ name, ...use }) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      use: { ...use, deviceScaleFactor: 2 },
    })),
  ],
  webServer: [
    { command: `sirv dev/dist --single --quiet --etag --port ${PREVIEW_PORT}`, url: PREVIEW_URL },
    {
      command: 'node --import tsx dev/startTestServer.ts',
      cwd: 'server',
      env: { PORT: String(API_PORT) },
      url: `${API_URL}/health`,
      timeout: 120_000,
      // Gives the server time to drop its database.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
  ],
});
