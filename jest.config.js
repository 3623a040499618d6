// UTC hides date faults, so every test runs in a zone with daylight saving.
process.env.TZ = 'Australia/Sydney';

module.exports = {
  testTimeout: 60_000,
  projects: ['<rootDir>/dev/jest/node.config.js', '<rootDir>/dev/jest/components.config.js'],
};
