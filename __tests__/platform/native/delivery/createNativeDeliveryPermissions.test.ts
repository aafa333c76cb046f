import { openSettings, requestNotifications } from 'react-native-permissions';

import { createNativeDeliveryPermissions } from '@/platform/native/delivery/createNativeDeliveryPermissions';
import NativeNotifications from '@/platform/native/specs/NativeNotificationsAndroid';

jest.mock('react-native', () => ({
  TurboModuleRegistry: { get: () => ({ areNotificationsEnabled: jest.fn() }) },
}));
jest.mock('react-native-permissions', () => ({
  openSettings: jest.fn(),
  requestNotifications: jest.fn(),
}));

beforeEach(() => openSettings.mockClear());

test.each([
  ['an accepted prompt', 'granted', true, []],
  ['a refused prompt', 'denied', false, []],
  ['a block, as before Android 13', 'blocked', false, ['notifications']],
  ['a disabled channel', 'granted', false, ['notifications']],
])(
  'a notification request opens the settings only if needed: %s',
  async (_cause, status, isEnabled, expectedPages) => {
    requestNotifications.mockResolvedValue({ status });
    NativeNotifications.areNotificationsEnabled.mockResolvedValue(isEnabled);

    await createNativeDeliveryPermissions().requestPermission('notifications');

    expect(openSettings.mock.calls.flat()).toEqual(expectedPages);
  },
);

test('full-screen calls have no prompt, so a request opens their settings page', async () => {
  await createNativeDeliveryPermissions().requestPermission('fullScreenCalls');

  expect(openSettings).toHaveBeenCalledWith('fullscreen');
});
