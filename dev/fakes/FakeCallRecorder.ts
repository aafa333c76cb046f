import { encodeUtf8 } from '@/models/encoding';
import type { CallRecorder, CallRecorderInputs } from '@/platform/CallRecorder';

/** Records text in place of audio, so that a test can read what a recording contains. */
export class FakeCallRecorder implements CallRecorder {
  readonly fileType = { mimeType: 'audio/aac', extension: 'aac' };
  inputs?: CallRecorderInputs;
  isRecording = false;
  /** While set, the named method rejects. */
  failingMethod?: 'startRecording' | 'readAudio' | 'stopRecording';
  private unreadText = '';

  addSpeech(side: 'local' | 'remote', text: string): void {
    const isMuted = side === 'local' && this.inputs?.isMuted;
    if (this.isRecording && !isMuted) this.unreadText += text;
  }

  setInputs(inputs: CallRecorderInputs): void {
    this.inputs = inputs;
  }

  async startRecording(): Promise<void> {
    await this.injectFailure('startRecording');
    this.isRecording = true;
    this.unreadText = '';
  }

  async readAudio(): Promise<Uint8Array> {
    await this.injectFailure('readAudio');
    return this.takeUnreadBytes();
  }

  async stopRecording(): Promise<Uint8Array> {
    this.isRecording = false;
    await this.injectFailure('stopRecording');
    return this.takeUnreadBytes();
  }

  private takeUnreadBytes(): Uint8Array {
    const bytes = encodeUtf8(this.unreadText);
    this.unreadText = '';
    return bytes;
  }

  private injectFailure(method: typeof this.failingMethod): Promise<void> {
    return method === this.failingMethod
      ? Promise.reject(new Error(`${method} failed`))
      : Promise.resolve();
  }
}
