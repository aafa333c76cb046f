import { checkAndroidManifest } from '../../../scripts/phone/checkAndroidManifest';

const SERVICE_CLASS = 'class CallService : Service() {}';
const MICROPHONE_SERVICE =
  '<service android:name=".calls.CallService" android:foregroundServiceType="microphone" />';

function checkProject({ permissions = '', components = '', kotlin = '', typescript = '' }) {
  const manifest = `<manifest>${permissions}<application>${components}</application></manifest>`;
  return checkAndroidManifest({
    'android/app/src/main/AndroidManifest.xml': manifest,
    'android/CallService.kt': `package app.porchlight.calls\n${kotlin}`,
    'src/adapter.ts': typescript,
  });
}

test('accepts a declared service with its permission', () => {
  const permissions =
    '<uses-permission android:name="android.permission.FOREGROUND_SERVICE_MICROPHONE" />';

  const errors = checkProject({
    permissions,
    components: MICROPHONE_SERVICE,
    kotlin: SERVICE_CLASS,
  });

  expect(errors).toEqual([]);
});

test.each([
  ['Component app.porchlight.calls.CallService is not declared', { kotlin: SERVICE_CLASS }],
  [
    'Component app.porchlight.BootReceiver has no Kotlin class',
    { components: '<receiver android:name=".BootReceiver" />' },
  ],
  [
    'Permission FOREGROUND_SERVICE_MICROPHONE is not declared',
    { components: MICROPHONE_SERVICE, kotlin: SERVICE_CLASS },
  ],
  [
    'Foreground service type CAMERA is not declared',
    { kotlin: 'ServiceInfo.FOREGROUND_SERVICE_TYPE_CAMERA' },
  ],
  ['Permission RECORD_AUDIO is not declared', { kotlin: 'Manifest.permission.RECORD_AUDIO' }],
  ['Permission WAKE_LOCK is not declared', { kotlin: 'powerManager.newWakeLock(level, tag)' }],
  ['Permission CAMERA is not declared', { typescript: 'request(PERMISSIONS.ANDROID.CAMERA)' }],
])('reports "%s"', (expectedError, project) => {
  expect(checkProject(project)).toEqual([expectedError]);
});

test('does not count a removed permission as declared', () => {
  const errors = checkProject({
    permissions: '<uses-permission android:name="android.permission.CAMERA" tools:node="remove" />',
    kotlin: 'Manifest.permission.CAMERA',
  });

  expect(errors).toEqual(['Permission CAMERA is not declared']);
});

test('throws for malformed XML', () => {
  expect(() => checkProject({ components: '<service>' })).toThrow('closing tag');
});
