import { createStore } from 'zustand/vanilla';

import { type Call, isAwaitingLocalAnswer } from '@/models/call';
import type { DesktopNotifier } from '@/platform/DesktopNotifier';
import type { PermissionStatus } from '@/platform/Permissions';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import {
  type CallObserverDependencies,
  observeOngoingCall,
} from '@/services/callPresence/observeOngoingCall';

interface RingNotificationDependencies extends CallObserverDependencies {
  getTitle: (call: Call) => string;
  notifier: DesktopNotifier;
}

/** Shows a system notification for as long as an incoming call rings. */
export class RingNotificationService {
  readonly store = createStore<{ permission: PermissionStatus }>(() => ({ permission: 'denied' }));
  private ringingCallId?: string;
  private unsubscribeFromCalls?: Unsubscribe;

  constructor(private readonly dependencies: RingNotificationDependencies) {}

  start(): void {
    this.store.setState({ permission: this.dependencies.notifier.getPermission() });
    this.unsubscribeFromCalls = observeOngoingCall(
      this.dependencies,
      'ringNotification.update',
      (call) => this.setRingingCall(call && isAwaitingLocalAnswer(call) ? call : null),
    );
  }

  stop(): void {
    this.unsubscribeFromCalls?.();
    this.setRingingCall(null);
  }

  async requestPermission(): Promise<void> {
    this.store.setState({ permission: await this.dependencies.notifier.requestPermission() });
  }

  private setRingingCall(call: Call | null): void {
    const { getTitle, notifier } = this.dependencies;
    if (call?.id === this.ringingCallId) return;
    this.ringingCallId = call?.id;
    if (call) notifier.showNotification(getTitle(call));
    else notifier.hideNotification();
  }
}
