/** Runs `*.test.ts`: domain, sync, server and API tests. */
module.exports = {
  displayName: 'node',
  rootDir: '../..',
  testEnvironment: 'node',
  globalSetup: '<rootDir>/dev/jest/globalSetup.ts',
  globalTeardown: '<rootDir>/dev/jest/globalTeardown.ts',
  testMatch: ['**/__tests__/**/*.test.ts'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: ['node_modules/(?!uuid/)'],
};
