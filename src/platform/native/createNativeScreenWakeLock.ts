import InCallManager from 'react-native-incall-manager';

import type { ScreenWakeLock } from '@/platform/ScreenWakeLock';

export function createNativeScreenWakeLock(): ScreenWakeLock {
  return {
    acquireLock() {
      InCallManager.setKeepScreenOn(true);
      return () => InCallManager.setKeepScreenOn(false);
    },
  };
}
