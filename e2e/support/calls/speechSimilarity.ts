/**
 * Compares received speech with what was sent, by the correlation of their envelopes in
 * one-third-octave bands. This is the principle of STOI, but the scores are not STOI scores.
 */

export interface AudioCapture {
  sampleRate: number;
  samples: Float32Array;
}

const BAND_FREQUENCIES_HZ = Array.from({ length: 12 }, (_, index) => 250 * 2 ** (index / 3));
const BAND_QUALITY_FACTOR = 4.3;
const FRAMES_PER_SECOND = 80;
/** The jitter buffer changes the delay during a call, so each second is aligned separately. */
const SEGMENT_FRAME_COUNT = FRAMES_PER_SECOND;
const MAX_OFFSET_FRAME_COUNT = 2 * FRAMES_PER_SECOND;

/** Returns the level of each frame after a biquad band-pass filter. Frames overlap by half. */
function computeEnvelope({ sampleRate, samples }: AudioCapture, frequencyHz: number) {
  const angle = (2 * Math.PI * frequencyHz) / sampleRate;
  const alpha = Math.sin(angle) / (2 * BAND_QUALITY_FACTOR);
  const feedback = 2 * Math.cos(angle);
  const energies = new Float64Array(Math.ceil((samples.length * FRAMES_PER_SECOND) / sampleRate));
  let previousOutput = 0;
  let earlierOutput = 0;
  for (let index = 2; index < samples.length; index += 1) {
    const input = alpha * (samples[index] - samples[index - 2]);
    const output = (input + feedback * previousOutput - (1 - alpha) * earlierOutput) / (1 + alpha);
    earlierOutput = previousOutput;
    previousOutput = output;
    energies[Math.floor((index * FRAMES_PER_SECOND) / sampleRate)] += output * output;
  }
  return energies.map((energy, index) => Math.sqrt(energy + (energies[index + 1] ?? 0)));
}

/** The alignment search calls this about a million times, and `reduce` would double its time. */
function computeMean(values: Float64Array | number[]) {
  let sum = 0;
  for (let index = 0; index < values.length; index += 1) sum += values[index];
  return sum / values.length;
}

/** Pearson's coefficient. It is 0 if either side is constant, as silence is. */
function computeCorrelation(first: Float64Array, second: Float64Array) {
  const firstMean = computeMean(first);
  const secondMean = computeMean(second);
  let covariance = 0;
  let firstVariance = 0;
  let secondVariance = 0;
  for (let index = 0; index < first.length; index += 1) {
    covariance += (first[index] - firstMean) * (second[index] - secondMean);
    firstVariance += (first[index] - firstMean) ** 2;
    secondVariance += (second[index] - secondMean) ** 2;
  }
  return covariance / Math.sqrt(firstVariance * secondVariance) || 0;
}

/** Returns 1 for identical speech and 0 for silence. */
export function computeSpeechSimilarity(sent: AudioCapture, received: AudioCapture): number {
  const bands = BAND_FREQUENCIES_HZ.map((frequencyHz) => ({
    sent: computeEnvelope(sent, frequencyHz),
    received: computeEnvelope(received, frequencyHz),
  }));
  const getSegment = (envelope: Float64Array, start: number) =>
    envelope.subarray(start, start + SEGMENT_FRAME_COUNT);
  const scoreSegment = (start: number, offset: number) =>
    computeMean(
      bands.map((band) =>
        computeCorrelation(getSegment(band.sent, start), getSegment(band.received, start + offset)),
      ),
    );

  const offsets = Array.from(
    { length: 2 * MAX_OFFSET_FRAME_COUNT },
    (_, index) => index - MAX_OFFSET_FRAME_COUNT,
  );
  const lastStart = bands[0].sent.length - SEGMENT_FRAME_COUNT - MAX_OFFSET_FRAME_COUNT;
  const scores: number[] = [];
  for (let start = MAX_OFFSET_FRAME_COUNT; start <= lastStart; start += SEGMENT_FRAME_COUNT) {
    scores.push(Math.max(...offsets.map((offset) => scoreSegment(start, offset))));
  }
  return computeMean(scores);
}
