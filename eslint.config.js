const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  'expo-asset',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-linking',
  'expo-localization',
  'expo-network',
  'expo-print',
  'expo-secure-store',
  'expo-sharing',
  'expo-speech',
  'expo-sqlite',
  'react-native-ble-plx',
];

const productImports = [
  { regex: '^\\.\\./', message: 'Import from another directory with the "@/" alias.' },
  {
    regex: '^(@|\\.)/(dev|e2e|benchmarks|scripts)/',
    message: 'Product code must not import development code.',
  },
  { regex: '^node:', message: 'Node modules do not exist on a phone.' },
];

const deviceImports = {
  regex: `^(${DEVICE_LIBRARIES.join('|')}|@/lib/device)(/|$)`,
  message: 'Device libraries belong in lib/device. Reach them through useServices().',
};

const dataAccessImports = {
  regex: '^(axios|drizzle-orm)(/|$)',
  message: 'SQL and HTTP belong in lib/. Reach them through a hook.',
};

function createLayerPattern(directories) {
  return {
    // Route parameter types are needed by everything that navigates.
    regex: `^@/(?!app/routes$)(${directories.join('|')})/`,
    message: 'Imports run app → components, hooks → context → lib → constants.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [...productImports, ...patterns] }] },
  };
}

const missingInHermes = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((entry) => ({ ...entry, message: 'Hermes lacks it on at least one platform.' }));

const missingOnPhone = ['Buffer', '__dirname', 'crypto', 'document', 'localStorage', 'window'].map(
  (name) => ({ name, message: 'This global belongs to Node or the browser.' }),
);

const productSyntax = [
  {
    selector: 'Property[key.name="signDisplay"]',
    message: 'Hermes on iOS ignores signDisplay.',
  },
  {
    selector: 'Identifier[name="__DEV__"]',
    message: 'Pass the difference in from dev/index.tsx through Services.',
  },
  {
    selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
    message: 'Product code has no browser branch. Add a stand-in to dev/.',
  },
];

const colorLiteralSyntax = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
  message: 'Take colours from the theme.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/{.expo,android,dist,ios}/',
    'benchmarks/sync-peer/',
    'output/',
    'server/',
    'lib/api/schema.d.ts',
    'lib/database/migrations/',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'always'],
      'no-empty': 'error',
      // tsc checks these faster, and resolves the "@/" alias.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['index.ts', '{app,components,constants,context,hooks,lib}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': ['error', { allow: ['error', 'warn'] }],
      'no-restricted-globals': ['error', ...missingOnPhone],
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-syntax': ['error', ...productSyntax, colorLiteralSyntax],
    },
  },
  {
    files: ['constants/**'],
    rules: { 'no-restricted-syntax': ['error', ...productSyntax] },
  },
  restrictImports(['index.ts'], []),
  restrictImports(['app/**'], [deviceImports, dataAccessImports]),
  restrictImports(
    ['components/**', 'hooks/**'],
    [deviceImports, dataAccessImports, createLayerPattern(['app'])],
  ),
  restrictImports(
    ['context/**'],
    [deviceImports, dataAccessImports, createLayerPattern(['app', 'components', 'hooks'])],
  ),
  restrictImports(
    ['lib/**'],
    [deviceImports, createLayerPattern(['app', 'components', 'context', 'hooks'])],
  ),
  restrictImports(
    ['lib/device/**'],
    [createLayerPattern(['app', 'components', 'context', 'hooks'])],
  ),
  restrictImports(
    ['constants/**'],
    [deviceImports, createLayerPattern(['app', 'components', 'context', 'hooks', 'lib'])],
  ),
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Playwright fixtures receive a callback named `use`, which is not React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
