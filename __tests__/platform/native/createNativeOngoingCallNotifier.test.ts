import { createNativeOngoingCallNotifier } from '@/platform/native/createNativeOngoingCallNotifier';

import { getTaskStatus, startHeadlessTask } from '../../support/headlessTasks';

jest.mock('react-native', () => ({
  AppRegistry: { registerHeadlessTask: jest.fn() },
  TurboModuleRegistry: { get: () => ({ startService: jest.fn(), stopService: jest.fn() }) },
}));

let notifier;

beforeEach(async () => {
  notifier = createNativeOngoingCallNotifier();
  await notifier.showNotification({});
});

test('the headless task stays pending across updates, until the call ends', async () => {
  const task = startHeadlessTask();
  await notifier.showNotification({});
  expect(await getTaskStatus(task)).toBe('pending');

  notifier.hideNotification();
  expect(await getTaskStatus(task)).toBe('finished');
});

test('a headless task that starts after its call ended finishes at once', async () => {
  notifier.hideNotification();

  expect(await getTaskStatus(startHeadlessTask())).toBe('finished');
});

test('the next call has a pending headless task of its own', async () => {
  notifier.hideNotification();
  await notifier.showNotification({});

  expect(await getTaskStatus(startHeadlessTask())).toBe('pending');
});
