import AxeBuilder from '@axe-core/playwright';

import { test as base, expect } from '../support/fixtures';

const ANIMATION_SETTLE_MS = 800;
const DEVELOPER_HANDLE = '[data-testid="developer-menu-handle"]';

export { expect };

export const test = base.extend({
  /** Saves screenshots/<variant>/<name>.png, and checks the screen against WCAG with axe. */
  capture: async ({ page }, provide, testInfo) => {
    const variant = testInfo.project.name.replace('screenshots-', '');

    await provide(async (name) => {
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      await page.screenshot({
        path: `screenshots/${variant}/${name}.png`,
        style: `${DEVELOPER_HANDLE} { display: none; }`,
      });
      if (!variant.startsWith('phone')) return;

      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
        // These concern a keyboard's focus in the browser, which the phone app does not share.
        .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
        .exclude(DEVELOPER_HANDLE)
        .analyze();
      const problems = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
      expect.soft(problems, `Accessibility of ${name}`).toEqual([]);
    });
  },
});
