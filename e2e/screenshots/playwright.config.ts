import { defineConfig } from '@playwright/test';

import { baseConfig, PHONE } from '@/e2e/support/base-config';
import type { DeviceOptions } from '@/e2e/support/fixtures';

const TABLET = {
  viewport: { width: 1180, height: 820 },
  safeAreaInsets: { top: 24, bottom: 20 },
};

const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};

export default defineConfig<DeviceOptions>(baseConfig, {
  testMatch: '*.screenshots.ts',
  projects: [
    { name: 'phone-dark', use: { ...PHONE, theme: 'dark', deviceScaleFactor: 2 } },
    { name: 'phone-light', use: { ...PHONE, theme: 'light', deviceScaleFactor: 2 } },
    { name: 'tablet-dark', use: { ...TABLET, theme: 'dark' } },
    { name: 'tablet-light', use: { ...TABLET, theme: 'light' } },
    { name: 'small-dark', use: { ...SMALL_PHONE, theme: 'dark', deviceScaleFactor: 2 } },
  ],
});
