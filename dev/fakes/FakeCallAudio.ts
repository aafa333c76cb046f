import { Emitter } from '@/models/Emitter';
import type { CallAudio } from '@/platform/CallAudio';
import type { Unsubscribe } from '@/platform/Unsubscribe';

/** Tracks what would be heard, and throws on an order of calls that breaks a phone's audio. */
export class FakeCallAudio implements CallAudio {
  tone: 'ringtone' | 'ringback' | 'busy' | null = null;
  /** Null outside a session. `earpiece` includes a headset. */
  route: 'earpiece' | 'speaker' | null = null;
  private isHeadsetConnected = false;
  private readonly headsetStates = new Emitter<boolean>();

  startRingtone(): void {
    this.assertSession(false);
    this.tone = 'ringtone';
  }

  /** On iOS this deactivates the audio session. */
  stopRingtone(): void {
    this.assertSession(false);
    this.tone = null;
  }

  startSession(): void {
    this.assertSession(false);
    this.tone = null;
    this.route = 'earpiece';
  }

  stopSession({ playsBusyTone }: { playsBusyTone: boolean }): void {
    this.assertSession(true);
    this.route = null;
    if (playsBusyTone) this.tone = 'busy';
  }

  requestHeadsetAccess(): Promise<boolean> {
    return Promise.resolve(false);
  }

  startRingback(): void {
    this.assertSession(true);
    this.tone = 'ringback';
  }

  stopRingback(): void {
    this.tone = null;
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    this.assertSession(true);
    this.route = isSpeakerOn ? 'speaker' : 'earpiece';
    this.reportHeadset();
  }

  subscribeToHeadset(listener: (isConnected: boolean) => void): Unsubscribe {
    return this.headsetStates.subscribe(listener);
  }

  setHeadsetConnected(isConnected: boolean): void {
    this.isHeadsetConnected = isConnected;
    this.reportHeadset();
  }

  /** A phone reports asynchronously, and again after every change of the route. */
  private reportHeadset(): void {
    void Promise.resolve().then(() => this.headsetStates.emit(this.isHeadsetConnected));
  }

  private assertSession(expected: boolean): void {
    const hasSession = this.route !== null;
    if (hasSession !== expected)
      throw new Error(`hasSession is ${hasSession}, expected ${expected}`);
  }
}
