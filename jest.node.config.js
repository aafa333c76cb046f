const { ALIAS_OPTIONS, createSwcTransform } = require('./jest.swc.config');

/** Settings shared by the test projects that run without the React Native preset. */
module.exports = {
  testEnvironment: '<rootDir>/__tests__/support/TestEnvironment.js',
  testEnvironmentOptions: { exportConditions: ['node', 'node-addons'] },
  // For the module names in `jest.mock`, which SWC does not rewrite.
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/failOnConsoleError.ts'],
  transform: { '\\.ts$': createSwcTransform(ALIAS_OPTIONS), '\\.js$': createSwcTransform() },
  transformIgnorePatterns: ['node_modules/(?!(@noble|@scure|qr)/)'],
};
