/** Runs `*.test.tsx`: components and stories, on React Native's own renderer. */
module.exports = {
  displayName: 'components',
  rootDir: '../..',
  preset: '@react-native/jest-preset',
  testMatch: ['**/__tests__/**/*.test.tsx'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};
