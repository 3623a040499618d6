const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];
const STORY_FILES = ['**/*.stories.tsx'];

const FEATURE_NAMES = [
  'away',
  'calendar',
  'crew',
  'help',
  'money',
  'more',
  'onboarding',
  'records',
  'regularStays',
  'reminders',
  'safety',
  'settings',
  'subscription',
  'tasks',
  'travel',
  'unsavedEdits',
];

const NATIVE_ONLY_IMPORTS = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    'react-native-background-fetch',
    'react-native-encrypted-storage',
    'react-native-geolocation-service',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-permissions',
    'react-native-share',
    '**/adapters/*',
  ],
  message: 'Only src/adapters imports native-only libraries. Call useServices() instead.',
};

const ICON_BARREL_IMPORT = {
  regex: '^@fortawesome/free-solid-svg-icons$',
  message: 'The barrel adds 997 kB to the bundle. Import each icon from its own module.',
};

function forbidDirectories(...directoryNames) {
  return {
    regex: `^(\\.\\./)+(${directoryNames.join('|')})(/|$)`,
    message: `This layer must not import from: ${directoryNames.join(', ')}.`,
  };
}

function forbidOtherFeatureInternals(ownFeatureName) {
  const otherNames = FEATURE_NAMES.filter(name => name !== ownFeatureName).join('|');
  return {
    regex: `^(\\.\\./)+(${otherNames})/|/features/(${otherNames})/(?!locales/)`,
    message: "Import another feature through that feature's index.ts.",
  };
}

function restrictImports(files, patterns) {
  return {
    files: [files],
    ignores: [...TEST_FILES, ...STORY_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const APP_RESTRICTIONS = [forbidDirectories('server', 'dev'), ICON_BARREL_IMPORT];

module.exports = defineConfig(
  globalIgnores(['android/', 'ios/', 'build/']),
  js.configs.recommended,
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommendedTypeChecked],
    plugins: { 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'server/tsconfig.json', 'dev/tsconfig.json'],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  // A fake implements an asynchronous interface without awaiting anything.
  { files: ['dev/**', ...STORY_FILES], rules: { '@typescript-eslint/require-await': 'off' } },
  {
    files: TEST_FILES,
    extends: [typescript.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  restrictImports('domain/**', [
    forbidDirectories('src', 'server', 'dev'),
    { regex: '^(node:|react|pg$|axios$)', message: 'domain contains no React, Node or I/O.' },
  ]),
  restrictImports('server/**', [forbidDirectories('src', 'dev')]),
  restrictImports('src/**', [
    ...APP_RESTRICTIONS,
    NATIVE_ONLY_IMPORTS,
    forbidOtherFeatureInternals(),
  ]),
  restrictImports('src/adapters/**', APP_RESTRICTIONS),
  FEATURE_NAMES.map(name =>
    restrictImports(`src/features/${name}/**`, [
      ...APP_RESTRICTIONS,
      NATIVE_ONLY_IMPORTS,
      forbidOtherFeatureInternals(name),
    ]),
  ),
);
