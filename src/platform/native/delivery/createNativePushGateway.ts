import { AppRegistry } from 'react-native';

import { Emitter } from '@/models/Emitter';
import NativeDelivery from '@/platform/native/specs/NativeDeliveryAndroid';
import type { PushGateway } from '@/platform/PushGateway';

/** Started by DeliveryService.kt. */
const TASK_KEY = 'Delivery';

/** Drives Android's delivery service. Returns null on iOS, which only Apple's push service wakes. */
export function createNativePushGateway(): PushGateway | null {
  const nativeModule = NativeDelivery;
  if (!nativeModule) return null;

  const wakes = new Emitter();
  let isUnregistered = false;
  let finishTask: (() => void) | undefined;

  // Android suspends JavaScript timers in the background unless a headless task is pending, so
  // each task stays pending until the next one starts.
  AppRegistry.registerHeadlessTask(TASK_KEY, () => async () => {
    if (isUnregistered) return;
    finishTask?.();
    await new Promise<void>((resolve) => {
      finishTask = resolve;
      wakes.emit();
    });
  });

  return {
    register(texts) {
      isUnregistered = false;
      return nativeModule.enableService(texts);
    },
    unregister() {
      isUnregistered = true;
      nativeModule.disableService();
      finishTask?.();
    },
    onWake: (handler) => wakes.subscribe(handler),
  };
}
