import {
  type AudioEncoding,
  type AudioRecorder,
  LEVEL_INTERVAL_MS,
  type LevelListener,
} from '@/platform/AudioRecorder';
import type { FileSystem } from '@/platform/FileSystem';

/** About `LEVEL_INTERVAL_MS` of audio at 44.1 or 48 kHz. */
const LEVEL_SAMPLE_COUNT = 4096;

export function computePeakDb(samples: Float32Array): number {
  return 20 * Math.log10(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
}

/** Returns a function that stops the meter. */
function startLevelMeter(stream: MediaStream, onLevel: LevelListener): () => Promise<void> {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: LEVEL_SAMPLE_COUNT });
  const samples = new Float32Array(LEVEL_SAMPLE_COUNT);
  context.createMediaStreamSource(stream).connect(analyser);
  const interval = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    onLevel(computePeakDb(samples));
  }, LEVEL_INTERVAL_MS);
  return () => {
    clearInterval(interval);
    return context.close();
  };
}

/** Records the browser's microphone as Opus, because Chromium has no AAC encoder on Linux. */
export class BrowserAudioRecorder implements AudioRecorder {
  readonly fileType = { mimeType: 'audio/webm', extension: 'webm' };
  private finishRecording?: () => Promise<void>;

  constructor(private readonly fileSystem: Pick<FileSystem, 'appendBytes'>) {}

  async startRecording(
    path: string,
    { sampleRateHz, bitsPerSecond }: AudioEncoding,
    onLevel: LevelListener,
  ): Promise<void> {
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: { channelCount: 1, sampleRate: sampleRateHz, echoCancellation: false },
    });
    const recorder = new MediaRecorder(stream, {
      mimeType: 'audio/webm;codecs=opus',
      audioBitsPerSecond: bitsPerSecond,
    });
    const recordedBytes = new Promise<ArrayBuffer>((resolve) => {
      recorder.ondataavailable = ({ data }) => resolve(data.arrayBuffer());
    });
    const stopLevelMeter = startLevelMeter(stream, onLevel);
    recorder.start();

    this.finishRecording = async () => {
      recorder.stop();
      for (const track of stream.getTracks()) track.stop();
      await stopLevelMeter();
      await this.fileSystem.appendBytes(path, new Uint8Array(await recordedBytes));
    };
  }

  async stopRecording(): Promise<void> {
    await this.finishRecording?.();
    this.finishRecording = undefined;
  }
}
