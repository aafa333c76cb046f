import type { CallAudio } from '@/platform/CallAudio';

/** Tracks what would be heard, and throws on an order of calls that breaks a phone's audio. */
export class FakeCallAudio implements CallAudio {
  tone: 'ringtone' | 'ringback' | 'busy' | null = null;
  /** Null outside a session. */
  route: 'earpiece' | 'speaker' | null = null;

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
  }

  private assertSession(expected: boolean): void {
    const hasSession = this.route !== null;
    if (hasSession !== expected)
      throw new Error(`hasSession is ${hasSession}, expected ${expected}`);
  }
}
