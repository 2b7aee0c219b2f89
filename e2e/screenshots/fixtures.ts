import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import path from 'node:path';

import { OUTPUT_DIRECTORY } from '@/dev/backend/paths';
import { expect, test as base } from '@/e2e/support/fixtures';

/** Reanimated and navigation transitions run in JavaScript, where Playwright cannot skip them. */
const TRANSITION_MS = 500;

/** A phone scrolls by touch and by screen reader gestures, without keyboard focus. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

/** react-native-web removes the role of a modal that another one covers, but keeps aria-modal. */
const COVERED_MODAL_SELECTOR = '[aria-modal]:not([role])';

type ScreenshotFixtures = {
  /** Saves output/screenshots/PROJECT/NAME.png and checks the screen's accessibility. */
  captureScreen(name: string, page?: Page): Promise<void>;
};

export const test = base.extend<ScreenshotFixtures>({
  captureScreen: async ({ page: defaultPage }, use, { project }) => {
    await use(async (name, page = defaultPage) => {
      await page.waitForTimeout(TRANSITION_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, 'screenshots', project.name, `${name}.png`),
        animations: 'disabled',
      });
      expect.soft(await findSeriousViolations(page), `accessibility of "${name}"`).toEqual([]);
    });
  },
});

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .exclude(COVERED_MODAL_SELECTOR)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

export { expect };
