/** For tests that mock `AppRegistry.registerHeadlessTask`. */
import { setImmediate } from 'node:timers/promises';

import { AppRegistry } from 'react-native';

/** Starts the registered task, as a foreground service does. */
export function startHeadlessTask() {
  const [, provideTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
  return provideTask()();
}

export function getTaskStatus(task) {
  return Promise.race([task.then(() => 'finished'), setImmediate('pending')]);
}
