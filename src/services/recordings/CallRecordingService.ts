import { createStore } from 'zustand/vanilla';

import { type Call, isConnectedCallState } from '@/models/call';
import { MIN_RECORDING_FREE_SPACE_BYTES, type RecordingNotice } from '@/models/recording';
import { SerialQueue } from '@/models/SerialQueue';
import type { FileSystem } from '@/platform/FileSystem';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { observeOngoingCall } from '@/services/callPresence/observeOngoingCall';
import type { CallService } from '@/services/calls/CallService';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import { Timer } from '@/services/scheduling/Timer';

import { RecordingWriter, type RecordingWriterDependencies } from './RecordingWriter';

const WRITE_INTERVAL_MS = 1000;

/** Describes the ongoing call, and is reset when that call ends. */
export interface CallRecordingState {
  isRecording: boolean;
  notice: RecordingNotice | null;
}

const IDLE_STATE: CallRecordingState = { isRecording: false, notice: null };

interface CallRecordingDependencies extends RecordingWriterDependencies {
  calls: Pick<CallService, 'store' | 'setRecording'>;
  crashLog: CrashLog;
  fileSystem: FileSystem;
}

/**
 * Records each voice or economy call from the moment it connects. A call has at most one
 * recording: once stopped, recording does not resume. No failure here affects the call.
 */
export class CallRecordingService {
  readonly store = createStore<CallRecordingState>(() => IDLE_STATE);
  private readonly recorderQueue = new SerialQueue();
  private readonly writeTimer: Timer;
  /** The ongoing call, from the first time that it is connected. */
  private connectedCallId?: string;
  /** Changed only by tasks of `recorderQueue`. */
  private writer?: RecordingWriter;
  private unsubscribeFromCalls?: Unsubscribe;

  constructor(private readonly dependencies: CallRecordingDependencies) {
    this.writeTimer = new Timer(dependencies.clock);
  }

  start(): void {
    this.unsubscribeFromCalls = observeOngoingCall(this.dependencies, 'recording.observe', (call) =>
      this.handleCallChange(call),
    );
  }

  async stop(): Promise<void> {
    this.unsubscribeFromCalls?.();
    this.handleCallChange(null);
    await this.recorderQueue.waitUntilIdle();
  }

  dismissNotice(): void {
    this.store.setState({ notice: null });
  }

  private handleCallChange(call: Call | null): void {
    const previousCallId = this.connectedCallId;
    if (previousCallId !== undefined && previousCallId !== call?.id) {
      this.connectedCallId = undefined;
      this.store.setState(IDLE_STATE);
      this.enqueueTask(previousCallId, () => this.finishRecording());
    }
    if (!call || !isConnectedCallState(call.state)) return;

    if (this.connectedCallId === undefined) {
      this.connectedCallId = call.id;
      this.enqueueTask(call.id, () => this.startRecording(call));
    } else if (call.mode === 'video') {
      this.enqueueTask(call.id, async () => {
        if (this.writer) await this.stopRecording(call.id, 'camera_on');
      });
    }
    this.dependencies.callRecorder.setInputs({
      localTrack: call.localTracks.microphone,
      remoteTrack: call.remoteTracks.microphone,
      isMuted: call.local.isMuted,
    });
  }

  private enqueueTask(callId: string, task: () => Promise<void>): void {
    const { crashLog } = this.dependencies;
    const result = this.recorderQueue.runTask(async () => {
      try {
        await task();
      } catch (error) {
        crashLog.recordError('recording.write', error);
        await this.stopRecording(callId, 'failed');
      }
    });
    crashLog.runInBackground('recording.finish', result);
  }

  private async startRecording({ id: callId, contactId, mode }: Call): Promise<void> {
    if (mode === 'video') return this.stopRecording(callId, null);
    if (await this.isSpaceLow()) return this.stopRecording(callId, 'low_space');

    await this.dependencies.callRecorder.startRecording();
    this.writer = new RecordingWriter(this.dependencies, { callId, contactId, mode });
    this.publishState(callId, { isRecording: true, notice: null });
    await this.writer.saveDraft();
    this.scheduleWrite(callId, this.writer);
  }

  private scheduleWrite(callId: string, writer: RecordingWriter): void {
    this.writeTimer.start(WRITE_INTERVAL_MS, () =>
      this.enqueueTask(callId, async () => {
        if (this.writer !== writer) return;
        if (await this.isSpaceLow()) return this.stopRecording(callId, 'low_space');
        await writer.writeAvailableAudio();
        this.scheduleWrite(callId, writer);
      }),
    );
  }

  private stopRecording(callId: string, notice: RecordingNotice | null): Promise<void> {
    this.publishState(callId, { isRecording: false, notice });
    return this.finishRecording();
  }

  private async finishRecording(): Promise<void> {
    const { writer } = this;
    this.writer = undefined;
    this.writeTimer.cancel();
    await writer?.finishRecording();
  }

  private publishState(callId: string, state: CallRecordingState): void {
    if (callId !== this.connectedCallId) return;
    this.store.setState(state);
    this.dependencies.calls.setRecording(state.isRecording);
  }

  private async isSpaceLow(): Promise<boolean> {
    return (
      (await this.dependencies.fileSystem.getFreeSpaceBytes()) < MIN_RECORDING_FREE_SPACE_BYTES
    );
  }
}
