import { createNativeNotifier } from '@/platform/native/delivery/createNativeNotifier';
import NativeNotifications from '@/platform/native/specs/NativeNotificationsAndroid';

jest.mock('react-native', () => ({
  TurboModuleRegistry: { get: () => ({ onAction: jest.fn(), startActionEvents: jest.fn() }) },
}));

test('the subscriber receives the action that launched the app', () => {
  const launchAction = { type: 'open_conversation', targetId: 'bob' };
  NativeNotifications.startActionEvents.mockImplementation(() => {
    for (const [listener] of NativeNotifications.onAction.mock.calls) listener(launchAction);
  });
  const handleAction = jest.fn();

  createNativeNotifier().subscribeToActions(handleAction);

  expect(handleAction).toHaveBeenCalledWith(launchAction);
});
