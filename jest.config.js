const expoPreset = require('jest-expo/jest-preset');

const ignoredPaths = ['<rootDir>/server/', '<rootDir>/output/', '<rootDir>/benchmarks/sync-peer/'];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ignoredPaths,
};

/** @type {import('jest').Config} */
module.exports = {
  // The first test of a file also pays for transforming its lazily required modules.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'unit',
      preset: 'jest-expo',
      testMatch: ['**/*.test.ts?(x)'],
      testPathIgnorePatterns: ['/node_modules/', '\\.integration\\.test\\.ts$'],
      // @exodus/bytes is published only as ES modules, so Babel must transform it too.
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('|expo|', '|expo|@exodus/bytes|'),
      ),
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/jest-setup.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'integration',
      testEnvironment: 'node',
      testMatch: ['**/*.integration.test.ts'],
      // babel-preset-expo rewrites EXPO_PUBLIC_ variables to imports of an ES module in `expo`.
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
    },
  ],
};
