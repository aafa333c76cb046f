import { checkReleaseBundle } from '../../../scripts/phone/checkReleaseBundle';

const BUNDLE = {
  modulePaths: ['index.js', 'node_modules/react-native-webrtc/src/index.ts'],
  bytecodeByteCount: 7_000_000,
};

test('accepts phone code at the size limit', () => {
  expect(checkReleaseBundle(BUNDLE)).toEqual([]);
});

test.each([
  'dev/fakes/FakeServer.ts',
  'node_modules/react-native-web/dist/index.js',
  'src/platform/browser/createNobleCrypto.ts',
])('rejects a bundle that contains %s', (modulePath) => {
  const modulePaths = [...BUNDLE.modulePaths, modulePath];

  expect(checkReleaseBundle({ ...BUNDLE, modulePaths })).toEqual([
    `The bundle contains ${modulePath}`,
  ]);
});

test('rejects bytecode over 7 MB', () => {
  expect(checkReleaseBundle({ ...BUNDLE, bytecodeByteCount: 7_000_001 })).toEqual([
    'Bytecode is 7000001 bytes; the limit is 7000000',
  ]);
});

test('rejects module paths that are not relative to the project', () => {
  expect(checkReleaseBundle({ ...BUNDLE, modulePaths: ['/project/index.js'] })).toEqual([
    'The source map does not list index.js',
  ]);
});
