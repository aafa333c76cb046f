import { unwrapBrowserTrack } from '@/platform/browser/BrowserMediaTrack';
import type { CallRecorder, CallRecorderInputs } from '@/platform/CallRecorder';
import type { MediaTrack } from '@/platform/MediaTrack';

/** Truncated WebM plays to its last whole block; truncated MP4 ends in a decoder error. */
const RECORDER_OPTIONS = {
  mimeType: 'audio/webm;codecs=opus',
  audioBitsPerSecond: 24_000,
  audioBitrateMode: 'constant',
};
const TIMESLICE_MS = 500;

interface RecordingGraph {
  context: AudioContext;
  mixer: MediaStreamAudioDestinationNode;
  sources: Map<MediaTrack, AudioNode>;
  recorder: MediaRecorder;
  stopped: Promise<unknown>;
}

/** The preview's stand-in for the phone's recorder. It mixes the call's tracks with Web Audio. */
export class WebAudioCallRecorder implements CallRecorder {
  readonly fileType = { mimeType: 'audio/webm', extension: 'webm' };
  private audibleTracks: MediaTrack[] = [];
  private blobs: Blob[] = [];
  private graph?: RecordingGraph;

  setInputs({ localTrack, remoteTrack, isMuted }: CallRecorderInputs): void {
    this.audibleTracks = [isMuted ? null : localTrack, remoteTrack].filter(
      (track) => track !== null,
    );
    if (this.graph) this.connectTracks(this.graph);
  }

  async startRecording(): Promise<void> {
    const context = new AudioContext();
    const mixer = new MediaStreamAudioDestinationNode(context, { channelCount: 1 });
    // Without a running source, Chromium records nothing in place of silence.
    const silence = new ConstantSourceNode(context, { offset: 0 });
    silence.connect(mixer);
    silence.start();

    const recorder = new MediaRecorder(mixer.stream, RECORDER_OPTIONS);
    recorder.ondataavailable = ({ data }) => this.blobs.push(data);
    const stopped = new Promise((resolve) => recorder.addEventListener('stop', resolve));
    this.graph = { context, mixer, sources: new Map(), recorder, stopped };
    this.connectTracks(this.graph);
    recorder.start(TIMESLICE_MS);
    await context.resume();
  }

  async readAudio(): Promise<Uint8Array> {
    const state = this.graph?.recorder.state;
    if (state !== 'recording')
      throw new Error(`MediaRecorder state is ${state}, expected recording`);
    return this.takeEncodedBytes();
  }

  async stopRecording(): Promise<Uint8Array> {
    if (!this.graph) throw new Error('startRecording has not succeeded');
    const { context, recorder, stopped } = this.graph;
    this.graph = undefined;
    recorder.stop();
    await stopped;
    await context.close();
    return this.takeEncodedBytes();
  }

  private connectTracks({ context, mixer, sources }: RecordingGraph): void {
    for (const [track, source] of sources) {
      if (this.audibleTracks.includes(track)) continue;
      source.disconnect();
      sources.delete(track);
    }
    for (const track of this.audibleTracks) {
      if (sources.has(track)) continue;
      const source = context.createMediaStreamSource(new MediaStream([unwrapBrowserTrack(track)]));
      source.connect(mixer);
      sources.set(track, source);
    }
  }

  private async takeEncodedBytes(): Promise<Uint8Array> {
    return new Uint8Array(await new Blob(this.blobs.splice(0)).arrayBuffer());
  }
}
