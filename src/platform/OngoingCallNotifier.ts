import type { Unsubscribe } from './Unsubscribe';

export interface OngoingCallTexts {
  /** Names this kind of notification in the system settings. */
  channelName: string;
  title: string;
  text: string;
  endLabel: string;
}

export interface OngoingCallNotification extends OngoingCallTexts {
  /** The wall time from which the notification counts the duration. */
  connectedAt: number | null;
  isCameraOn: boolean;
}

/** Shows a call outside the app, and keeps its microphone, camera and timers running there. */
export interface OngoingCallNotifier {
  /** Shows or updates the notification. The first call needs the app in the foreground. */
  showNotification(notification: OngoingCallNotification): Promise<void>;
  hideNotification(): void;
  subscribeToEndPress(listener: () => void): Unsubscribe;
}
