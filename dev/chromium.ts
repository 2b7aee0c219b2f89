import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { SetupError } from './backend/setup-error';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Selects the installed Chromium, so that Playwright needs no browser download. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const searchPath: string = process.env.PATH ?? '';
  const candidates = searchPath
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath =
    process.env.CHROMIUM_PATH || [...candidates, ...MACOS_PATHS].find(existsSync);
  if (!executablePath) {
    throw new SetupError('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  }
  return { executablePath };
}
