import { createStore } from 'zustand/vanilla';

import { generateUuid } from '@/crypto/random';
import { AppError } from '@/models/AppError';
import type { AudioDraft } from '@/models/attachmentDraft';
import { Emitter } from '@/models/Emitter';
import { SerialQueue } from '@/models/SerialQueue';
import {
  MIN_RECORDING_DURATION_MS,
  normalizeLevel,
  RECORDING_PROFILES,
  type RecordingTarget,
} from '@/models/voice';
import type { AppLifecycle } from '@/platform/AppLifecycle';
import type { Clock } from '@/platform/Clock';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { requireFreeSpace } from '@/services/attachments/transferPolicy';
import {
  type CallObserverDependencies,
  observeOngoingCall,
} from '@/services/callPresence/observeOngoingCall';
import type { AuthService } from '@/services/identity/AuthService';
import { Timer } from '@/services/scheduling/Timer';

import type { VoiceDraftDependencies, VoiceDraftService } from './VoiceDraftService';

/** The recorder is stopped this long before the limit, so that the file does not exceed it. */
const STOP_LATENCY_MS = 300;
/** iOS reports an interruption, such as a telephone call, only by no longer reporting levels. */
const LEVEL_TIMEOUT_MS = 3_000;
/** Cancelling a longer recording keeps it as a draft, so that one wrong tap does not destroy it. */
const MAX_DISCARDED_DURATION_MS = 10_000;

export interface ActiveRecording extends RecordingTarget {
  /** False until the microphone is open. */
  isCapturing: boolean;
  durationMs: number;
  /** From 0 to 1, oldest first. */
  levels: number[];
}

export interface VoiceRecordingDependencies
  extends VoiceDraftDependencies, CallObserverDependencies {
  auth: Pick<AuthService, 'store'>;
  clock: Clock;
  lifecycle: AppLifecycle;
  voiceDrafts: VoiceDraftService;
}

interface RecordingSession {
  recording: ActiveRecording;
  path: string;
  unblockPlayback: Unsubscribe;
}

type AudioConsumer = (contactId: string, audio: AudioDraft) => Promise<void>;

/**
 * Records one voice note or clip at a time, and never during a call.
 * See docs/reference/voice.md.
 */
export class VoiceRecordingService {
  readonly store = createStore<{ recording: ActiveRecording | null }>(() => ({ recording: null }));
  /** Emits the error if a recording that ended without a user's action was not sent or kept. */
  readonly failures = new Emitter<unknown>();
  private readonly recorderQueue = new SerialQueue();
  private readonly levelTimer: Timer;
  private session?: RecordingSession;
  private subscriptions: Unsubscribe[] = [];
  private isCallOngoing = false;

  constructor(private readonly dependencies: VoiceRecordingDependencies) {
    this.levelTimer = new Timer(dependencies.clock);
  }

  start(): void {
    this.subscriptions = [
      observeOngoingCall(this.dependencies, 'voiceRecording.observeCall', (call) => {
        this.isCallOngoing = call !== null;
        if (this.isCallOngoing) this.runInBackground(this.saveRecordingAsDraft());
      }),
      this.dependencies.lifecycle.subscribe((isForeground) => {
        if (!isForeground) this.runInBackground(this.saveRecordingAsDraft());
      }),
    ];
  }

  async stop(): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.runInBackground(this.saveRecordingAsDraft());
    await this.recorderQueue.waitUntilIdle();
  }

  /** Requires the microphone permission. Does nothing in the background or while recording. */
  async startRecording(target: RecordingTarget): Promise<void> {
    const { audioRecorder, auth, crypto, fileSystem, lifecycle, playback } = this.dependencies;
    if (this.session || !lifecycle.isForeground()) return;
    if (this.isCallOngoing) throw new AppError('call_in_progress', 'a call is ongoing');
    if (target.kind === 'ptt' && !auth.store.getState().isOnline) {
      throw new AppError('server_unreachable', 'kind is "ptt" and isOnline is false');
    }

    const fileName = `${generateUuid(crypto)}.${audioRecorder.fileType.extension}`;
    const session: RecordingSession = {
      recording: { ...target, isCapturing: false, durationMs: 0, levels: [] },
      path: `${fileSystem.temporaryDirectory}/${fileName}`,
      unblockPlayback: playback.blockPlayback(),
    };
    this.session = session;
    this.store.setState({ recording: session.recording });
    try {
      await this.recorderQueue.runTask(() => this.startRecorder(session));
    } catch (error) {
      if (this.session === session) await this.endSession();
      throw error;
    }
  }

  /** Ends the recording and sends it. If sending fails, it is kept as a draft. */
  async sendRecording(): Promise<void> {
    const { attachments, voiceDrafts } = this.dependencies;
    if (this.isShorterThan(MIN_RECORDING_DURATION_MS)) {
      await this.endSession();
      throw new AppError('recording_too_short', `durationMs is below ${MIN_RECORDING_DURATION_MS}`);
    }
    await this.endSession(async (contactId, audio) => {
      try {
        await attachments.sendAttachment(contactId, audio);
      } catch (error) {
        await voiceDrafts.saveDraft(contactId, audio);
        throw error;
      }
    });
  }

  saveRecordingAsDraft(): Promise<void> {
    const { voiceDrafts } = this.dependencies;
    if (this.isShorterThan(MIN_RECORDING_DURATION_MS)) return this.endSession();
    return this.endSession((contactId, audio) => voiceDrafts.saveDraft(contactId, audio));
  }

  cancelRecording(): Promise<void> {
    if (this.isShorterThan(MAX_DISCARDED_DURATION_MS)) return this.endSession();
    return this.saveRecordingAsDraft();
  }

  private isShorterThan(durationMs: number): boolean {
    return this.session !== undefined && this.session.recording.durationMs < durationMs;
  }

  private async startRecorder(session: RecordingSession): Promise<void> {
    const { audioRecorder, clock, fileSystem } = this.dependencies;
    const { maxDurationMs, ...encoding } = RECORDING_PROFILES[session.recording.kind];
    await requireFreeSpace(fileSystem, (maxDurationMs / 1000) * (encoding.bitsPerSecond / 8));

    let startTimeMs = clock.getMonotonicTimeMs();
    try {
      await audioRecorder.startRecording(session.path, encoding, (levelDb) =>
        this.handleLevel(session, levelDb, clock.getMonotonicTimeMs() - startTimeMs),
      );
    } catch (cause) {
      throw new AppError('microphone_unavailable', 'startRecording failed', { cause });
    }
    // Opening the microphone takes time, which is not part of the recording.
    startTimeMs = clock.getMonotonicTimeMs();
    this.updateRecording(session, { isCapturing: true });
  }

  private handleLevel(session: RecordingSession, levelDb: number, durationMs: number): void {
    if (this.session !== session) return;
    const { kind, levels } = session.recording;
    const { maxDurationMs } = RECORDING_PROFILES[kind];
    this.updateRecording(session, {
      durationMs: Math.min(durationMs, maxDurationMs),
      levels: levels.concat(normalizeLevel(levelDb)),
    });
    if (durationMs >= maxDurationMs - STOP_LATENCY_MS) {
      this.runInBackground(kind === 'ptt' ? this.sendRecording() : this.saveRecordingAsDraft());
    }
  }

  private updateRecording(session: RecordingSession, changes: Partial<ActiveRecording>): void {
    session.recording = { ...session.recording, ...changes };
    if (this.session !== session) return;
    this.levelTimer.start(LEVEL_TIMEOUT_MS, () =>
      this.runInBackground(this.saveRecordingAsDraft()),
    );
    this.store.setState({ recording: session.recording });
  }

  /** Ends the current session, if any. Without `consumeAudio`, its audio is discarded. */
  private async endSession(consumeAudio?: AudioConsumer): Promise<void> {
    const { session } = this;
    if (!session) return;
    this.session = undefined;
    this.levelTimer.cancel();
    this.store.setState({ recording: null });
    await this.recorderQueue.runTask(async () => {
      try {
        if (session.recording.isCapturing) await this.stopRecorder(session, consumeAudio);
      } finally {
        session.unblockPlayback();
        await this.dependencies.fileSystem.deleteFile(session.path);
      }
    });
  }

  private async stopRecorder(
    { path, recording }: RecordingSession,
    consumeAudio?: AudioConsumer,
  ): Promise<void> {
    const { audioRecorder, crashLog } = this.dependencies;
    const { contactId, durationMs, kind, levels } = recording;
    const { mimeType } = audioRecorder.fileType;
    try {
      await audioRecorder.stopRecording();
    } catch (cause) {
      if (consumeAudio) {
        throw new AppError('microphone_unavailable', 'stopRecording failed', { cause });
      }
      // Android rejects if it has not encoded any audio yet. The user needs no message for that.
      crashLog.recordError('voiceRecording.discard', cause);
    }
    await consumeAudio?.(contactId, { kind, path, mimeType, durationMs, levels });
  }

  private runInBackground(task: Promise<void>): void {
    task.catch((error: unknown) => {
      this.dependencies.crashLog.recordError('voiceRecording.end', error);
      this.failures.emit(error);
    });
  }
}
