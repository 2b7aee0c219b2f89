import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import path from 'node:path';

import { size } from '@/constants/theme';
import { OUTPUT_DIRECTORY } from '@/dev/backend/paths';
import { expect, test as base } from '@/e2e/support/fixtures';

/** Reanimated and navigation transitions run in JavaScript, where Playwright cannot skip them. */
const TRANSITION_MS = 500;

/** A phone scrolls by touch and by screen reader gestures, without keyboard focus. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

/** react-native-web removes the role of a modal that another one covers, but keeps aria-modal. */
const COVERED_MODAL_SELECTOR = '[aria-modal]:not([role])';

const CONTROL_SELECTOR = '[role=button], [role=radio], [role=checkbox], [role=tab]';

export type ScreenshotOptions = {
  /** The themes of each capture. The last one stays applied. */
  colorSchemes: ('light' | 'dark')[];
  /** Fails a capture on a serious axe finding or on a touch target under 44 pt. */
  checksAccessibility: boolean;
};

type ScreenshotFixtures = ScreenshotOptions & {
  /**
   * Saves output/screenshots/PROJECT-THEME/NAME.png for each theme. Waits until the content has
   * loaded, unless `name` ends in "-loading".
   */
  captureScreen(name: string, page?: Page): Promise<void>;
};

export const test = base.extend<ScreenshotFixtures>({
  colorSchemes: [['dark'], { option: true }],
  checksAccessibility: [false, { option: true }],

  captureScreen: async (
    { page: defaultPage, colorSchemes, checksAccessibility },
    use,
    { project },
  ) => {
    await use(async (name, page = defaultPage) => {
      await page.waitForTimeout(TRANSITION_MS);
      if (!name.endsWith('-loading')) await expect(getLoadingRows(page)).toHaveCount(0);

      // The screenshots come first, because a toast or a scan may end during the checks.
      for (const colorScheme of colorSchemes) {
        await applyColorScheme(page, colorScheme);
        const directory = path.join(
          OUTPUT_DIRECTORY,
          'screenshots',
          `${project.name}-${colorScheme}`,
        );
        await page.screenshot({
          path: path.join(directory, `${name}.png`),
          animations: 'disabled',
        });
      }
      if (!checksAccessibility) return;

      expect.soft(await findSmallTargets(page), `small targets of "${name}"`).toEqual([]);
      for (const colorScheme of colorSchemes) {
        await applyColorScheme(page, colorScheme);
        const violations = await findSeriousViolations(page);
        expect.soft(violations, `accessibility of "${name}", ${colorScheme}`).toEqual([]);
      }
    });
  },
});

export function getLoadingRows(page: Page): Locator {
  return page.getByRole('progressbar', { name: 'Loading' });
}

async function applyColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  // The first frame reports the media change, and the second one follows React's render.
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map(
          (control) =>
            `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth} × ${control.offsetHeight}`,
        ),
    size.touchTarget,
  );
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, and the default mode opens a second page to merge their results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .exclude(COVERED_MODAL_SELECTOR)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

export { expect };
