const reactNativePreset = require('@react-native/jest-preset');

const nodeProject = require('./jest.node.config');
const { ALIAS_OPTIONS, createSwcTransform } = require('./jest.swc.config');

function createReactTransform(parser, jscOptions) {
  // As in React Native's Babel preset, class fields are assigned and not defined.
  const transform = { react: { runtime: 'automatic' }, useDefineForClassFields: false };
  return createSwcTransform({ parser, transform, ...jscOptions });
}

function createScreenProject(platform, testMatch) {
  return {
    displayName: platform,
    // `preset` would merge in a mapping of `react-native`, which Jest resolves anew for each import.
    ...reactNativePreset,
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    testMatch,
    testEnvironment: nodeProject.testEnvironment,
    testEnvironmentOptions: { exportConditions: ['require', 'react-native'] },
    moduleNameMapper: {
      ...nodeProject.moduleNameMapper,
      '^lucide-react-native/icons/': '<rootDir>/__tests__/support/iconMock.ts',
    },
    // Lists and animations set state from timers. Real ones would fire between any two test steps.
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    setupFilesAfterEnv: [
      ...nodeProject.setupFilesAfterEnv,
      '<rootDir>/__tests__/support/setUpScreenTests.ts',
    ],
    transform: {
      '\\.ts$': createReactTransform({ syntax: 'typescript' }, ALIAS_OPTIONS),
      '\\.tsx$': createReactTransform({ syntax: 'typescript', tsx: true }, ALIAS_OPTIONS),
      '\\.m?js$': createReactTransform({
        syntax: 'flow',
        jsx: true,
        components: true,
        enums: true,
      }),
      // The first match applies, so only the preset's transform for images is used.
      ...reactNativePreset.transform,
    },
    transformIgnorePatterns: [
      'node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|@noble|@scure|qr/))',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Jest's default leaves one core idle, which doubles the time on two cores.
  maxWorkers: '100%',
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
