import type { Unsubscribe } from './Unsubscribe';

/** The tones of a call, and the routing of its audio. Starts and stops come in pairs. */
export interface CallAudio {
  /** Announces an incoming call, within the system's silent and vibration settings. */
  startRingtone(): void;
  stopRingtone(): void;
  /** Puts the device into call mode. On iOS this must precede opening the microphone. */
  startSession(): void;
  stopSession(options: { playsBusyTone: boolean }): void;
  /**
   * Asks for access to Bluetooth headsets and hearing aids, where that needs a permission.
   * Resolves to true if this request granted it; only later sessions can use them.
   */
  requestHeadsetAccess(): Promise<boolean>;
  /** Tells the caller that the other side is ringing. Requires a session. */
  startRingback(): void;
  stopRingback(): void;
  /**
   * Requires a session. With the speaker off, audio goes to a headset or the earpiece, and the
   * proximity sensor turns the screen off.
   */
  setSpeakerOn(isSpeakerOn: boolean): void;
  /** Reports asynchronously after `startSession` and on each change. A value can be repeated. */
  subscribeToHeadset(listener: (isConnected: boolean) => void): Unsubscribe;
}
