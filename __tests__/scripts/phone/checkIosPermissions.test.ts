import { checkIosPermissions } from '../../../scripts/phone/checkIosPermissions';

const INFO_PLIST_PATH = 'ios/Porchlight/Info.plist';
const FILES = {
  [INFO_PLIST_PATH]: '<key>NSCameraUsageDescription</key>\n<string>For video calls.</string>',
  'ios/Podfile': 'setup_permissions(%w[Camera Microphone])',
  'src/adapter.ts': 'request(PERMISSIONS.IOS.CAMERA)',
};

test('accepts a permission with a usage description and a handler', () => {
  expect(checkIosPermissions(FILES)).toEqual([]);
});

test.each([
  ['missing', ''],
  ['empty', '<key>NSCameraUsageDescription</key>\n<string></string>'],
])('reports a usage description that is %s', (_description, infoPlist) => {
  expect(checkIosPermissions({ ...FILES, [INFO_PLIST_PATH]: infoPlist })).toEqual([
    'Info.plist has no NSCameraUsageDescription',
  ]);
});

test('reports a handler that the Podfile omits', () => {
  const files = { ...FILES, 'ios/Podfile': 'setup_permissions(%w[Microphone])' };

  expect(checkIosPermissions(files)).toEqual([
    'setup_permissions in the Podfile has no handler for CAMERA',
  ]);
});
