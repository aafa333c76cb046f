/** Enforces the import direction described in docs/architecture.md. */

/** Directories of src/, from the highest layer to the lowest. */
const LAYERS = [
  ['app'],
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['theme', 'locales', 'assets'],
  ['services'],
  ['backend', 'storage'],
  ['crypto'],
  ['models', 'platform'],
];
const UI_DIRECTORIES = ['screens', 'components', 'hooks', 'theme', 'locales', 'assets'];
const COMPOSITION_DIRECTORIES = ['app', 'navigation'];

const DEV = { regex: '(^|/)dev/', message: 'Only tests and dev/ import dev/.' };
const FIREBASE = { regex: '^@?firebase(/|$)', message: 'Only src/backend imports firebase.' };
const PARENT = { regex: '^\\.\\./', message: 'Use an @/ import outside the current directory.' };
const ADAPTERS = {
  regex: '^@/platform/(native|browser|shared)/',
  message: 'Only entry points import platform implementations.',
};
const PHONE_LIBRARIES = {
  regex:
    '^(react-native-(?!svg|qrcode-svg|safe-area-context)|@react-native-(?!community/slider|async-storage)|@dr\\.pogodin/)',
  message: 'Only src/platform/native imports phone-only libraries.',
};
const ASYNC_STORAGE = {
  regex: '^@react-native-async-storage/',
  message: 'Only platform implementations import AsyncStorage.',
};
const REACT = {
  regex: '^react(-native)?$',
  allowTypeImports: true,
  message: 'Services and the layers below them run without React.',
};

function restrictDirectories(directories, allowTypeImports) {
  return directories.map((directory) => ({
    regex: `^@/${directory}(/|$)`,
    allowTypeImports,
    message: `This layer must not depend on src/${directory}.`,
  }));
}

function restrictImports(files, patterns) {
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

function getLayerPatterns(directory, higherDirectories) {
  if (COMPOSITION_DIRECTORIES.includes(directory)) {
    return restrictDirectories(higherDirectories, true);
  }
  if (UI_DIRECTORIES.includes(directory)) {
    const serviceDirectories = ['services', 'backend', 'storage', 'crypto'];
    return restrictDirectories([...higherDirectories, ...serviceDirectories], true);
  }
  return [REACT, ...restrictDirectories(higherDirectories, false)];
}

const directoryConfigs = LAYERS.flatMap((directories, layerIndex) =>
  directories.map((directory) =>
    restrictImports(
      [`src/${directory}/**/*.{ts,tsx}`],
      [
        DEV,
        PARENT,
        ADAPTERS,
        PHONE_LIBRARIES,
        ASYNC_STORAGE,
        ...(directory === 'backend' ? [] : [FIREBASE]),
        ...getLayerPatterns(directory, LAYERS.slice(0, layerIndex).flat()),
      ],
    ),
  ),
);

export const layerConfigs = [
  ...directoryConfigs,
  restrictImports(
    ['src/platform/native/**/*.{ts,tsx}'],
    [DEV, FIREBASE, ...restrictDirectories(LAYERS.slice(0, -1).flat(), false)],
  ),
  restrictImports(
    ['src/platform/{browser,shared}/**/*.{ts,tsx}'],
    [DEV, FIREBASE, PHONE_LIBRARIES, ...restrictDirectories(LAYERS.slice(0, -1).flat(), false)],
  ),
  restrictImports(['desktop/**/*.{ts,tsx}'], [DEV, FIREBASE, PHONE_LIBRARIES]),
  restrictImports(
    ['functions/src/**/*.ts'],
    [DEV, ...restrictDirectories(LAYERS.slice(0, -2).flat(), false)],
  ),
];
