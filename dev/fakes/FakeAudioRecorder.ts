import {
  type AudioEncoding,
  type AudioRecorder,
  LEVEL_INTERVAL_MS,
  type LevelListener,
} from '@/platform/AudioRecorder';
import type { Clock } from '@/platform/Clock';
import type { FileSystem } from '@/platform/FileSystem';
import { Timer } from '@/services/scheduling/Timer';

/** Writes `contents` as its file, and reports `levelDb` as the clock advances. */
export class FakeAudioRecorder implements AudioRecorder {
  readonly fileType = { mimeType: 'audio/mp4', extension: 'm4a' };
  contents = Buffer.from('recorded audio');
  levelDb = -20;
  isRecording = false;
  /** While set, `startRecording` rejects with it. */
  startError?: Error;
  /** While set, `stopRecording` rejects with it. */
  stopError?: Error;
  private readonly levelTimer: Timer;

  constructor(
    clock: Clock,
    private readonly fileSystem: FileSystem,
  ) {
    this.levelTimer = new Timer(clock);
  }

  async startRecording(path: string, _: AudioEncoding, onLevel: LevelListener): Promise<void> {
    if (this.startError) throw this.startError;
    if (this.isRecording) throw new Error('startRecording was called while isRecording');
    this.isRecording = true;
    await this.fileSystem.appendBytes(path, this.contents);
    this.scheduleLevel(onLevel);
  }

  stopRecording(): Promise<void> {
    this.isRecording = false;
    this.levelTimer.cancel();
    return this.stopError ? Promise.reject(this.stopError) : Promise.resolve();
  }

  /** Stops reporting levels, as iOS does when a telephone call takes the microphone. */
  simulateInterruption(): void {
    this.levelTimer.cancel();
  }

  private scheduleLevel(onLevel: LevelListener): void {
    this.levelTimer.start(LEVEL_INTERVAL_MS, () => {
      this.scheduleLevel(onLevel);
      onLevel(this.levelDb);
    });
  }
}
