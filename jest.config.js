const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These packages resolve to ES modules under the react-native export condition.
const ES_MODULE_PACKAGES = '@reduxjs|immer|react-redux';

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{acceptance,adapters,ui}/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPlatform.ts'],

    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
  };
}

module.exports = {
  // The first test of a run also waits for Babel to compile React Native.
  testTimeout: 600_000,
  projects: [
    { displayName: 'unit', testEnvironment: 'node', testMatch: ['<rootDir>/test/unit/*.test.ts'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
