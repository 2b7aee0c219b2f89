import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from '@/dev/chromium';
import { baseConfig, PHONE } from '@/e2e/support/base-config';
import type { DeviceOptions } from '@/e2e/support/fixtures';

import type { ScreenshotOptions } from './fixtures';

const TABLET = {
  viewport: { width: 1180, height: 820 },
  safeAreaInsets: { top: 24, bottom: 20 },
};

const PORTRAIT_TABLET = { ...TABLET, viewport: { width: 820, height: 1180 } };

const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};

/** The preview scales its text by the browser's font size, which is 16 by default. */
const DOUBLE_FONT_SIZE = {
  launchOptions: { ...getChromiumLaunchOptions(), args: ['--blink-settings=defaultFontSize=32'] },
};

const AUDIT: ScreenshotOptions = { colorSchemes: ['light', 'dark'], checksAccessibility: true };

export default defineConfig<DeviceOptions & ScreenshotOptions>(baseConfig, {
  testMatch: '*.screenshots.ts',
  workers: 2,
  // The app follows the emulated colour scheme, so one run of a test captures both themes.
  use: { theme: 'auto', colorScheme: 'dark' },
  projects: [
    { name: 'phone', use: { ...PHONE, ...AUDIT, deviceScaleFactor: 2 } },
    { name: 'tablet', use: { ...TABLET, ...AUDIT } },
    { name: 'small', use: SMALL_PHONE },
    { name: 'large-text', use: { ...PHONE, ...DOUBLE_FONT_SIZE } },
    {
      name: 'portrait-tablet',
      testMatch: '{athletes,recording,team}.screenshots.ts',
      use: PORTRAIT_TABLET,
    },
  ],
});
