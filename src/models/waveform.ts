import { MAX_WAVEFORM_LENGTH, MAX_WAVEFORM_LEVEL } from './attachment';

/** Reduces `levels` (0 to 1) to the peak of each interval, from 0 to `MAX_WAVEFORM_LEVEL`. */
export function computeWaveform(levels: number[]): number[] {
  const length = Math.min(levels.length, MAX_WAVEFORM_LENGTH);
  const getIntervalStart = (index: number): number => Math.floor((index * levels.length) / length);
  return Array.from({ length }, (_, index) => {
    const interval = levels.slice(getIntervalStart(index), getIntervalStart(index + 1));
    const peak = Math.max(0, ...interval.filter(Number.isFinite));
    return Math.round(Math.min(peak, 1) * MAX_WAVEFORM_LEVEL);
  });
}
