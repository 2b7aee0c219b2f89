import path from 'node:path';

import { ROOT_DIRECTORY } from '@/dev/backend/paths';
import { runExpo } from '@/dev/expo-cli';

export const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'dist');

/** Playwright's global setup. Relative addresses let one export work on every port. */
export default function exportApp(): void {
  if (process.env.SKIP_EXPORT) return;
  runExpo(['export', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY, 'dev'], {
    EXPO_PUBLIC_API_URL: '/api',
    EXPO_PUBLIC_PRINT_URL: '/print',
  });
}
