import type { StoreApi } from 'zustand/vanilla';

import type { NotificationAction } from '@/platform/Notifier';

import type { FakeAppLifecycle } from '../../fakes/FakeAppLifecycle';
import { FakeLockScreen } from '../../fakes/FakeLockScreen';
import { FakeNotifier } from '../../fakes/FakeNotifier';
import type { PhoneSettings } from './settings';

/** Android's notifications and lock screen, and their effect on whether the app is visible. */
export class SimulatedSystemUi {
  readonly lockScreen = new FakeLockScreen();
  readonly notifier = new FakeNotifier();

  constructor(
    private readonly settings: StoreApi<PhoneSettings>,
    lifecycle: FakeAppLifecycle,
  ) {
    const { lockScreen, notifier } = this;
    lockScreen.store.subscribe(({ isLocked, isCallWindowOpen }) => {
      const isUnlockedByApp = !isLocked && settings.getState().isLocked;
      if (isUnlockedByApp) this.openApp();
      lifecycle.setForeground(isLocked ? isCallWindowOpen : settings.getState().isForeground);
    });
    notifier.store.subscribe(({ incomingCall }, previousState) => {
      const { notifications, fullScreenCalls } = settings.getState();
      const isNewCall = incomingCall !== null && incomingCall !== previousState.incomingCall;
      if (isNewCall && notifications && fullScreenCalls && lockScreen.isLocked()) this.showCall();
    });
    settings.subscribe(() => this.applySettings());
    this.applySettings();
  }

  openApp(): void {
    this.settings.setState({ isLocked: false, isForeground: true });
  }

  pressAction(type: NotificationAction['type'], targetId: string): void {
    if (type === 'open_conversation') this.openApp();
    if (type === 'answer_call') this.showCall();
    this.notifier.pressAction(type, targetId);
  }

  private showCall(): void {
    if (this.lockScreen.isLocked()) this.lockScreen.store.setState({ isCallWindowOpen: true });
    else this.openApp();
  }

  private applySettings(): void {
    const { isLocked } = this.settings.getState();
    this.lockScreen.store.setState((state) => ({
      isLocked,
      isCallWindowOpen: isLocked && state.isCallWindowOpen,
    }));
  }
}
