import { execFileSync } from 'node:child_process';

import { getNodeBinaryPath, ROOT_DIRECTORY } from './backend/paths';

export const EXPO_ENVIRONMENT = {
  // The project uses no hosted Expo service, and offline mode works with or without internet.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // dev/ belongs to the root TypeScript project. Metro reads its alias from dev/jsconfig.json.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** What a release profile of eas.json provides, with an example address. */
export const RELEASE_ENVIRONMENT = {
  APP_VARIANT: 'release',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
};

/** Runs a non-interactive Expo command and throws when it fails. */
export function runExpo(args: string[], environment: Record<string, string> = {}): void {
  execFileSync(getNodeBinaryPath('expo'), args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1', ...environment },
    // Standard output lists every asset. Errors go to standard error.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
