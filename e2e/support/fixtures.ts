import { test as base, expect } from '@playwright/test';

import { createAppDriver } from './appDriver';
import { installFakeSpeechSynthesis } from './fakeSpeechSynthesis';
import { API_URL } from './ports';

export { expect };

/** Gives the test a driver for `page`. The test fails if the page throws. */
async function provideDevice(page, { textScale, hasVoice }, provide) {
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));
  await page.addInitScript(installFakeSpeechSynthesis, hasVoice);
  await page.addInitScript((scale) => {
    localStorage.preferences ??= JSON.stringify({ textScale: scale });
  }, textScale);
  await page.addInitScript((url) => localStorage.setItem('devApiUrl', url), API_URL);

  await provide(createAppDriver(page));
  expect(pageErrors).toEqual([]);
}

export const test = base.extend({
  textScale: [1, { option: true }],
  hasVoice: [true, { option: true }],

  /** A fresh install. */
  app: ({ page, textScale, hasVoice }, provide) =>
    provideDevice(page, { textScale, hasVoice }, provide),

  /** A fresh install on another device. */
  secondApp: async ({ browser, textScale, hasVoice }, provide) => {
    const context = await browser.newContext();
    await provideDevice(await context.newPage(), { textScale, hasVoice }, provide);
    await context.close();
  },
});
