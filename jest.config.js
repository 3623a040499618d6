// UTC hides date faults, so every test runs in a zone with daylight saving.
process.env.TZ = 'Australia/Sydney';

module.exports = {
  // With an empty cache, the first component test also transforms React Native.
  testTimeout: 180_000,
  projects: ['<rootDir>/dev/jest/node.config.js', '<rootDir>/dev/jest/components.config.js'],
};
