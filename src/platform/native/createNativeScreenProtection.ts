import { createStore } from 'zustand/vanilla';

import type { ScreenProtection } from '@/platform/ScreenProtection';

import NativeScreenProtection from './specs/NativeScreenProtection';

export function createNativeScreenProtection(): ScreenProtection {
  const references = new Set<symbol>();
  const captureStore = createStore<boolean>(() => false);
  NativeScreenProtection.onCaptureChange((isCaptured) => captureStore.setState(isCaptured));
  NativeScreenProtection.startCaptureObserver();

  function applyProtection(): void {
    NativeScreenProtection.setProtectionEnabled(references.size > 0);
  }

  return {
    acquireProtection() {
      const reference = Symbol();
      references.add(reference);
      applyProtection();
      return () => {
        references.delete(reference);
        applyProtection();
      };
    },
    isExposedToCapture: captureStore.getState,
    subscribeToCapture: captureStore.subscribe,
  };
}
