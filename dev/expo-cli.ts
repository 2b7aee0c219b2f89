import { execFileSync } from 'node:child_process';

import { getNodeBinaryPath, ROOT_DIRECTORY } from './backend/paths';

/** The project uses no hosted Expo service, and offline mode works with or without internet. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a non-interactive Expo command and throws when it fails. */
export function runExpo(args: string[], environment: Record<string, string> = {}): void {
  execFileSync(getNodeBinaryPath('expo'), args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1', ...environment },
    // Standard output lists every asset. Errors go to standard error.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
