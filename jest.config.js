const nodeProject = require('./jest.node.config');

/** SWC compiles React Native in a few seconds. Babel takes over a minute in each worker. */
function createSwcTransform(parser) {
  // As in React Native's Babel preset, class fields are assigned and not defined.
  const transform = { react: { runtime: 'automatic' }, useDefineForClassFields: false };
  return ['@swc/jest', { jsc: { target: 'es2022', parser, transform } }];
}

function createScreenProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    testMatch,
    sandboxInjectedGlobals: nodeProject.sandboxInjectedGlobals,
    moduleNameMapper: nodeProject.moduleNameMapper,
    // Lists and animations set state from timers. Real ones would fire between any two test steps.
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    setupFilesAfterEnv: [
      ...nodeProject.setupFilesAfterEnv,
      '<rootDir>/__tests__/support/setUpScreenTests.ts',
    ],
    transform: {
      '\\.ts$': createSwcTransform({ syntax: 'typescript' }),
      '\\.tsx$': createSwcTransform({ syntax: 'typescript', tsx: true }),
      '\\.m?js$': createSwcTransform({ syntax: 'flow', jsx: true, components: true, enums: true }),
    },
    transformIgnorePatterns: [
      'node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|lucide-react-native|@noble|@scure|qr/))',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Jest's default leaves one core idle, which doubles the time on two cores.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts', '!**/*.emulator.test.ts'],
    },
    createScreenProject('android', ['<rootDir>/__tests__/**/*.test.tsx']),
    // Only adapters and hooks read `Platform`. Two flows check the screens with iOS's components.
    createScreenProject('ios', [
      '<rootDir>/__tests__/**/*.test.tsx',
      '!**/__tests__/screens/**',
      '<rootDir>/__tests__/screens/{onboarding,conversation}.test.tsx',
    ]),
  ],
};
