import { AppRegistry } from 'react-native';

import type { OngoingCallNotifier } from '@/platform/OngoingCallNotifier';

import NativeOngoingCall from './specs/NativeOngoingCallAndroid';

/** Started by OngoingCallService.kt. */
const TASK_KEY = 'OngoingCall';

/**
 * Drives Android's foreground service. The native module is null on iOS, where the `audio`
 * background mode keeps a call running and the system shows its own microphone indicator.
 */
export function createNativeOngoingCallNotifier(): OngoingCallNotifier {
  let callEnded: Promise<void> | undefined;
  let resolveCallEnded: (() => void) | undefined;

  if (NativeOngoingCall) {
    // Android suspends JavaScript timers in the background unless a headless task is pending.
    AppRegistry.registerHeadlessTask(TASK_KEY, () => async () => callEnded);
  }

  return {
    async showNotification(notification) {
      callEnded ??= new Promise((resolve) => {
        resolveCallEnded = resolve;
      });
      await NativeOngoingCall?.startService(notification);
    },
    hideNotification() {
      NativeOngoingCall?.stopService();
      resolveCallEnded?.();
      callEnded = undefined;
    },
    subscribeToEndPress(listener) {
      const subscription = NativeOngoingCall?.onEndPressed(listener);
      return () => subscription?.remove();
    },
  };
}
