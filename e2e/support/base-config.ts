import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { OUTPUT_DIRECTORY } from '@/dev/backend/paths';
import { getChromiumLaunchOptions } from '@/dev/chromium';

import type { DeviceOptions } from './fixtures';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};

export const baseConfig = defineConfig<DeviceOptions>({
  globalSetup: require.resolve('./export-app'),
  outputDir: path.join(OUTPUT_DIRECTORY, 'playwright'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    hasTouch: true,
    locale: 'en-GB',
    screenshot: 'only-on-failure',
  },
});
