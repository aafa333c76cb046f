import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';

import { createNativePermissions } from '@/platform/native/createNativePermissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

test("requests the microphone by the platform's own name", async () => {
  await createNativePermissions().requestPermission('microphone');

  expect(request).toHaveBeenLastCalledWith(
    Platform.OS === 'ios' ? 'ios.permission.MICROPHONE' : 'android.permission.RECORD_AUDIO',
  );
});

test('reports a restricted or missing camera as blocked', async () => {
  jest.mocked(check).mockResolvedValue('unavailable');

  expect(await createNativePermissions().getStatus('camera')).toBe('blocked');
});

test('queues concurrent requests, which Android would report as blocked', async () => {
  let isDialogOpen = false;
  jest.mocked(request).mockImplementation(async () => {
    if (isDialogOpen) return 'blocked';
    isDialogOpen = true;
    await Promise.resolve();
    isDialogOpen = false;
    return 'granted';
  });
  const permissions = createNativePermissions();

  const statuses = await Promise.all([
    permissions.requestPermission('microphone'),
    permissions.requestPermission('camera'),
  ]);

  expect(statuses).toEqual(['granted', 'granted']);
});
