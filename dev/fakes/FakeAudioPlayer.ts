import type { AudioPlayer, AudioPlayerListener } from '@/platform/AudioPlayer';

/** A silent player. A test reports progress, the end or a failure through `listener`. */
export class FakeAudioPlayer implements AudioPlayer {
  /** Every URI that was started, in order. */
  readonly startedUris: string[] = [];
  status: 'stopped' | 'playing' | 'paused' = 'stopped';
  positionMs = 0;
  listener?: AudioPlayerListener;
  /** While set, `startPlayback` rejects with it. */
  startError?: Error;

  startPlayback(uri: string, listener: AudioPlayerListener): Promise<void> {
    if (this.startError) return Promise.reject(this.startError);
    if (this.status !== 'stopped') return Promise.reject(new Error('A file is already open'));
    this.startedUris.push(uri);
    this.status = 'playing';
    this.positionMs = 0;
    this.listener = listener;
    return Promise.resolve();
  }

  pausePlayback(): Promise<void> {
    return this.updateOpenFile({ status: 'paused' });
  }

  resumePlayback(): Promise<void> {
    return this.updateOpenFile({ status: 'playing' });
  }

  seekTo(positionMs: number): Promise<void> {
    return this.updateOpenFile({ positionMs });
  }

  stopPlayback(): Promise<void> {
    this.status = 'stopped';
    this.listener = undefined;
    return Promise.resolve();
  }

  private updateOpenFile(changes: Partial<FakeAudioPlayer>): Promise<void> {
    if (this.status === 'stopped') return Promise.reject(new Error('No file is open'));
    Object.assign(this, changes);
    return Promise.resolve();
  }
}
