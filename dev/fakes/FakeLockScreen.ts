import { createStore } from 'zustand/vanilla';

import type { LockScreen } from '@/platform/LockScreen';

export class FakeLockScreen implements LockScreen {
  readonly store = createStore(() => ({ isLocked: false, isCallWindowOpen: false }));

  isLocked(): boolean {
    return this.store.getState().isLocked;
  }

  isCallWindowTopmost(): boolean {
    return this.store.getState().isCallWindowOpen;
  }

  closeCallWindow(): void {
    this.store.setState({ isCallWindowOpen: false });
  }

  unlockAndOpenApp(): void {
    this.store.setState({ isLocked: false, isCallWindowOpen: false });
  }
}
