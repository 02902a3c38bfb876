import { test as base, expect } from '@playwright/test';

import { createAppDriver } from './appDriver';
import { installFakeSpeechSynthesis } from './fakeSpeechSynthesis';
import { API_URL } from './ports';

export { expect };

export const test = base.extend({
  textScale: [1, { option: true }],
  hasVoice: [true, { option: true }],

  /** A fresh install. The test fails if the page throws. */
  app: async ({ page, textScale, hasVoice }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await page.addInitScript(installFakeSpeechSynthesis, hasVoice);
    await page.addInitScript((scale) => {
      localStorage.preferences ??= JSON.stringify({ textScale: scale });
    }, textScale);
    await page.addInitScript((url) => localStorage.setItem('devApiUrl', url), API_URL);

    await provide(createAppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});
