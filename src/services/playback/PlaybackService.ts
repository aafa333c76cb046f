import { createStore } from 'zustand/vanilla';

import { AppError, hasErrorCode } from '@/models/AppError';
import { Emitter } from '@/models/Emitter';
import { SerialQueue } from '@/models/SerialQueue';
import type { AudioPlayer, AudioPlayerListener } from '@/platform/AudioPlayer';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import {
  type CallObserverDependencies,
  observeOngoingCall,
} from '@/services/callPresence/observeOngoingCall';
import type { TemporaryCopy } from '@/storage/TemporaryCopyPool';

export interface PlaybackSource {
  id: string;
  /** Decrypts the stored file. The service releases the copy. */
  openCopy(): Promise<TemporaryCopy>;
}

export interface Playback {
  sourceId: string;
  status: 'loading' | 'playing' | 'paused';
  positionMs: number;
}

export interface PlaybackState {
  playback: Playback | null;
  /** True during a call, and while a caller of `blockPlayback` holds its block. */
  isBlocked: boolean;
}

interface PlaybackDependencies extends CallObserverDependencies {
  audioPlayer: AudioPlayer;
}

/** One `playSource` request. Queued work is skipped once its session is no longer current. */
interface PlaybackSession {
  source: PlaybackSource;
  copy?: TemporaryCopy;
  pendingSeekCount: number;
}

/** Plays one encrypted audio file at a time, and never during a call. */
export class PlaybackService {
  readonly store = createStore<PlaybackState>(() => ({ playback: null, isBlocked: false }));
  private readonly playerQueue = new SerialQueue();
  private readonly completions = new Emitter<string>();
  private readonly blockers = new Set<symbol>();
  private session?: PlaybackSession;
  private unsubscribeFromCalls?: Unsubscribe;

  constructor(private readonly dependencies: PlaybackDependencies) {}

  start(): void {
    const callBlocker = Symbol('call');
    this.unsubscribeFromCalls = observeOngoingCall(this.dependencies, 'playback.block', (call) =>
      this.setBlocker(callBlocker, call !== null),
    );
  }

  async stop(): Promise<void> {
    this.unsubscribeFromCalls?.();
    this.stopPlayback();
    await this.playerQueue.waitUntilIdle();
  }

  /**
   * Resumes `source` if it is the current one, and otherwise plays it from `startPositionMs` in
   * place of the current one. Resolves when the audio has started or the request was superseded.
   */
  async playSource(source: PlaybackSource, startPositionMs = 0): Promise<void> {
    const { playback, isBlocked } = this.store.getState();
    if (isBlocked) throw new AppError('playback_blocked', 'playSource was called while isBlocked');
    if (playback?.sourceId === source.id) return this.resumePlayback();

    this.releaseSession();
    const session: PlaybackSession = { source, pendingSeekCount: 0 };
    this.session = session;
    const opening = this.runPlayerTask(() => this.openSession(session, startPositionMs));
    this.store.setState({
      playback: { sourceId: source.id, status: 'loading', positionMs: startPositionMs },
    });
    await opening;
  }

  async pausePlayback(): Promise<void> {
    if (this.store.getState().playback?.status !== 'playing') return;
    this.updatePlayback({ status: 'paused' });
    await this.runPlayerTask(() => this.dependencies.audioPlayer.pausePlayback());
  }

  async seekTo(positionMs: number): Promise<void> {
    const { session } = this;
    if (!session) return;
    session.pendingSeekCount += 1;
    this.updatePlayback({ positionMs });
    await this.runPlayerTask(() => this.dependencies.audioPlayer.seekTo(positionMs));
    session.pendingSeekCount -= 1;
  }

  /** With `sourceId`, it stops playback only if that source is the current one. */
  stopPlayback(sourceId = this.session?.source.id): void {
    if (!this.session || this.session.source.id !== sourceId) return;
    this.releaseSession();
    this.store.setState({ playback: null });
  }

  /** Stops playback, and refuses it until the returned function is called. */
  blockPlayback(): Unsubscribe {
    const blocker = Symbol('blockPlayback');
    this.setBlocker(blocker, true);
    return () => this.setBlocker(blocker, false);
  }

  /** `listener` receives the id of each source that played to its end. */
  subscribeToCompletions(listener: (sourceId: string) => void): Unsubscribe {
    return this.completions.subscribe(listener);
  }

  private async resumePlayback(): Promise<void> {
    if (this.store.getState().playback?.status !== 'paused') return;
    this.updatePlayback({ status: 'playing' });
    await this.runPlayerTask(() => this.dependencies.audioPlayer.resumePlayback());
  }

  private async openSession(session: PlaybackSession, startPositionMs: number): Promise<void> {
    const { audioPlayer } = this.dependencies;
    session.copy = await session.source.openCopy();
    if (this.session !== session) return;
    await audioPlayer.startPlayback(session.copy.uri, this.createListener(session));
    if (startPositionMs > 0) await audioPlayer.seekTo(startPositionMs);
    if (this.session === session) this.updatePlayback({ status: 'playing' });
  }

  private createListener(session: PlaybackSession): AudioPlayerListener {
    return {
      onPosition: (positionMs) => {
        // Until a seek completes, the player reports positions from before it.
        const isSeeking =
          session.pendingSeekCount > 0 || this.store.getState().playback?.status === 'loading';
        if (this.session === session && !isSeeking) this.updatePlayback({ positionMs });
      },
      onEnd: () => {
        if (this.session !== session) return;
        this.stopPlayback();
        this.completions.emit(session.source.id);
      },
      onError: (error) => {
        this.dependencies.crashLog.recordError('playback.decode', error);
        if (this.session === session) this.stopPlayback();
      },
    };
  }

  /** Queues `task` for the current session. A failure ends that session. */
  private async runPlayerTask(task: () => Promise<void>): Promise<void> {
    const { session } = this;
    await this.playerQueue.runTask(async () => {
      try {
        if (session && this.session === session) await task();
      } catch (cause) {
        if (this.session === session) this.stopPlayback();
        if (hasErrorCode(cause, 'storage_write_failed')) throw cause;
        throw new AppError('playback_failed', 'decrypting or playing the file failed', { cause });
      }
    });
  }

  private releaseSession(): void {
    const { session } = this;
    if (!session) return;
    this.session = undefined;
    const { audioPlayer, crashLog } = this.dependencies;
    const release = this.playerQueue.runTask(async () => {
      try {
        await audioPlayer.stopPlayback();
      } finally {
        await session.copy?.release();
      }
    });
    crashLog.runInBackground('playback.release', release);
  }

  private setBlocker(blocker: symbol, isActive: boolean): void {
    if (isActive === this.blockers.has(blocker)) return;
    if (isActive) this.blockers.add(blocker);
    else this.blockers.delete(blocker);
    this.store.setState({ isBlocked: this.blockers.size > 0 });
    if (isActive) this.stopPlayback();
  }

  private updatePlayback(changes: Partial<Playback>): void {
    this.store.setState(({ playback }) => ({ playback: playback && { ...playback, ...changes } }));
  }
}
