import { createNativePushGateway } from '@/platform/native/delivery/createNativePushGateway';

import { getTaskStatus, startHeadlessTask } from '../../../support/headlessTasks';

jest.mock('react-native', () => ({
  AppRegistry: { registerHeadlessTask: jest.fn() },
  TurboModuleRegistry: { get: () => ({ enableService: jest.fn(), disableService: jest.fn() }) },
}));

let gateway;
beforeEach(() => {
  gateway = createNativePushGateway();
});

test('a headless task wakes the app before register is called, as after a reboot', () => {
  const handleWake = jest.fn();
  gateway.onWake(handleWake);

  startHeadlessTask();

  expect(handleWake).toHaveBeenCalledTimes(1);
});

test('only the newest headless task stays pending', async () => {
  const tasks = [startHeadlessTask(), startHeadlessTask()];

  expect(await Promise.all(tasks.map(getTaskStatus))).toEqual(['finished', 'pending']);
});

test('unregister finishes the headless task', async () => {
  const task = startHeadlessTask();

  gateway.unregister();

  expect(await getTaskStatus(task)).toBe('finished');
});

test('a headless task that starts after unregister finishes at once', async () => {
  gateway.unregister();

  expect(await getTaskStatus(startHeadlessTask())).toBe('finished');
});

test('a new registration has a pending headless task again', async () => {
  gateway.unregister();
  await gateway.register({});

  expect(await getTaskStatus(startHeadlessTask())).toBe('pending');
});
