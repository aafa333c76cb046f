/** Tells the two sides of a recording apart, by giving each microphone a tone of its own. */
import type { Page } from '@playwright/test';

import type { AudioCapture } from './speechSimilarity';

export const TONE_AMPLITUDE = 0.25;
const SAMPLE_RATE = 8000;
/** Short, because the jitter buffer shifts the remote tone's phase. */
const WINDOW_SECONDS = 0.05;

/** Applies to the calls that `page` starts or answers from now on. */
export function setMicrophoneTone(page: Page, frequency: number): Promise<void> {
  return page.evaluate(
    ({ frequency, gain }) => {
      navigator.mediaDevices.getUserMedia = () => {
        const context = new AudioContext();
        const oscillator = new OscillatorNode(context, { frequency });
        const destination = new MediaStreamAudioDestinationNode(context);
        oscillator.connect(new GainNode(context, { gain })).connect(destination);
        oscillator.start();
        return Promise.resolve(destination.stream);
      };
    },
    { frequency, gain: TONE_AMPLITUDE },
  );
}

/** Decrypts and decodes the first recording of the Recordings tab. */
export function decodeNewestRecording(page: Page): Promise<AudioCapture> {
  return page.evaluate(async (sampleRate) => {
    const { recordings } = window.previewPhone.services.startup.store.getState().account;
    const [{ file }] = recordings.store.getState().recordings;
    const parts = [];
    await recordings.files.streamPlaintext(file, (part) => void parts.push(part));
    const context = new OfflineAudioContext({ length: 1, sampleRate });
    const audio = await context.decodeAudioData(await new Blob(parts).arrayBuffer());
    return { sampleRate, samples: audio.getChannelData(0) };
  }, SAMPLE_RATE);
}

/** The median, over all windows, of the amplitude at `frequency`. */
export function computeToneAmplitude({ sampleRate, samples }: AudioCapture, frequency: number) {
  const windowLength = WINDOW_SECONDS * sampleRate;
  const amplitudes: number[] = [];
  for (let start = 0; start + windowLength <= samples.length; start += windowLength) {
    let real = 0;
    let imaginary = 0;
    for (let index = start; index < start + windowLength; index += 1) {
      const phase = (2 * Math.PI * frequency * index) / sampleRate;
      real += samples[index] * Math.cos(phase);
      imaginary += samples[index] * Math.sin(phase);
    }
    amplitudes.push((2 * Math.hypot(real, imaginary)) / windowLength);
  }
  return amplitudes.sort((first, second) => first - second)[Math.floor(amplitudes.length / 2)];
}
