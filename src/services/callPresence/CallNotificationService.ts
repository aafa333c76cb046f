import { shallow } from 'zustand/vanilla/shallow';

import { isAwaitingLocalAnswer } from '@/models/call';
import type { AppLifecycle } from '@/platform/AppLifecycle';
import type {
  OngoingCallNotification,
  OngoingCallNotifier,
  OngoingCallTexts,
} from '@/platform/OngoingCallNotifier';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { CallService } from '@/services/calls/CallService';
import type { CrashLog } from '@/services/diagnostics/CrashLog';

import { observeOngoingCall, type OngoingCall } from './observeOngoingCall';

interface CallNotificationDependencies {
  calls: Pick<CallService, 'store' | 'endCall'>;
  crashLog: CrashLog;
  getTexts: (call: OngoingCall) => OngoingCallTexts;
  lifecycle: AppLifecycle;
  ongoingCallNotifier: OngoingCallNotifier;
}

/** Shows the ongoing notification from the moment a call is placed or answered until it ends. */
export class CallNotificationService {
  private notification: OngoingCallNotification | null = null;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly dependencies: CallNotificationDependencies) {}

  start(): void {
    const { calls, lifecycle, ongoingCallNotifier } = this.dependencies;
    this.subscriptions = [
      observeOngoingCall(this.dependencies, 'callNotification.update', (call) =>
        this.setNotification(this.createNotification(call)),
      ),
      ongoingCallNotifier.subscribeToEndPress(() => calls.endCall()),
      // Android refuses a request made from the background, so it is repeated on return.
      lifecycle.subscribe((isForeground) => {
        if (isForeground && this.notification) this.showNotification(this.notification);
      }),
    ];
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.setNotification(null);
  }

  private createNotification(call: OngoingCall | null): OngoingCallNotification | null {
    if (!call || isAwaitingLocalAnswer(call)) return null;
    return {
      ...this.dependencies.getTexts(call),
      connectedAt: call.connectedAt,
      isCameraOn: call.local.isCameraOn,
    };
  }

  private setNotification(notification: OngoingCallNotification | null): void {
    if (shallow(notification, this.notification)) return;
    this.notification = notification;
    if (notification) this.showNotification(notification);
    else this.dependencies.ongoingCallNotifier.hideNotification();
  }

  private showNotification(notification: OngoingCallNotification): void {
    const { crashLog, ongoingCallNotifier } = this.dependencies;
    crashLog.runInBackground(
      'callNotification.show',
      ongoingCallNotifier.showNotification(notification),
    );
  }
}
