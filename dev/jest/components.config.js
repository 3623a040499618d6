const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@fortawesome/react-native',
  '@gorhom',
  '@shopify',
  'standard-navigation',
  'uuid',
];

/** Runs `*.test.tsx`: components and stories, on React Native's own renderer. */
module.exports = {
  displayName: 'components',
  rootDir: '../..',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/__tests__/**/*.test.tsx'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/dev/jest/libraryMocks.js',
  ],
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  // Animations would otherwise update components after a test's last assertion.
  fakeTimers: { enableGlobally: true },
};
