const nodeProject = require('./jest.node.config');

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
    sandboxInjectedGlobals: nodeProject.sandboxInjectedGlobals,
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpScreenTests.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      'node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|lucide-react-native|@noble|@scure|qr/))',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts', '!**/*.emulator.test.ts'],
    },
    createScreenProject('android'),
    createScreenProject('ios'),
  ],
};
