/** Builds the iOS and Android release bundles and fails if either contains development code. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { OUTPUT_DIRECTORY } from '@/dev/backend/paths';
import { RELEASE_ENVIRONMENT, runExpo } from '@/dev/expo-cli';

const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'bundles');
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|e2e|benchmarks|scripts)\/|\.test\.tsx?$|\/node_modules\/(react-native-web|sql\.js)\//;

function checkBundle(platform: string): void {
  const directory = path.join(EXPORT_DIRECTORY, '_expo', 'static', 'js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  assert(mapName, `The ${platform} export has no source map in ${directory}`);
  const mapPath = path.join(directory, mapName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));

  // Also proves that paths have the form that DEVELOPMENT_SOURCE_PATTERN expects.
  assert(sources.includes('/app/root.tsx'), `The ${platform} bundle lacks /app/root.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
    `The ${platform} bundle contains development code`,
  );

  const sizeMb = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${sizeMb.toFixed(1)} MB, none from dev/`);
}

runExpo(
  [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    EXPORT_DIRECTORY,
    // The Hermes compiler has no Linux build for Arm.
    ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
  ],
  RELEASE_ENVIRONMENT,
);
PLATFORMS.forEach(checkBundle);
