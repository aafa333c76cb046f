import { createStore } from 'zustand/vanilla';

import type { ScreenProtection } from '@/platform/ScreenProtection';
import type { Unsubscribe } from '@/platform/Unsubscribe';

export class FakeScreenProtection implements ScreenProtection {
  private referenceCount = 0;
  private readonly captureStore = createStore<boolean>(() => false);

  acquireProtection(): Unsubscribe {
    this.referenceCount += 1;
    return () => {
      this.referenceCount -= 1;
    };
  }

  isProtected(): boolean {
    return this.referenceCount > 0;
  }

  isExposedToCapture(): boolean {
    return this.captureStore.getState();
  }

  setExposedToCapture(isExposed: boolean): void {
    this.captureStore.setState(isExposed);
  }

  subscribeToCapture(listener: () => void): Unsubscribe {
    return this.captureStore.subscribe(listener);
  }
}
