import { Emitter } from '@/models/Emitter';
import type { OngoingCallNotification, OngoingCallNotifier } from '@/platform/OngoingCallNotifier';
import type { Unsubscribe } from '@/platform/Unsubscribe';

export class FakeOngoingCallNotifier implements OngoingCallNotifier {
  notification: OngoingCallNotification | null = null;
  /** While set, `showNotification` rejects with it. */
  showError?: Error;
  private readonly endPresses = new Emitter();

  pressEnd(): void {
    this.endPresses.emit();
  }

  showNotification(notification: OngoingCallNotification): Promise<void> {
    if (this.showError) return Promise.reject(this.showError);
    this.notification = notification;
    return Promise.resolve();
  }

  hideNotification(): void {
    this.notification = null;
  }

  subscribeToEndPress(listener: () => void): Unsubscribe {
    return this.endPresses.subscribe(listener);
  }
}
