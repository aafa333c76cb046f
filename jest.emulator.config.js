const nodeProject = require('./jest.node.config');

module.exports = {
  ...nodeProject,
  testMatch: ['<rootDir>/__tests__/**/*.emulator.test.ts'],
  setupFilesAfterEnv: [
    ...nodeProject.setupFilesAfterEnv,
    '<rootDir>/__tests__/support/setUpEmulatorTests.ts',
  ],
  testTimeout: 120_000,
  maxWorkers: 3,
};
