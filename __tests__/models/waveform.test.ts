import { MAX_WAVEFORM_LENGTH } from '@/models/attachment';
import { computeWaveform } from '@/models/waveform';

test('a long recording keeps the peak of each interval', () => {
  const levels = [...Array(999).fill(0), 1];
  expect(computeWaveform(levels)).toEqual([...Array(MAX_WAVEFORM_LENGTH - 1).fill(0), 99]);
});

test('levels outside 0 to 1 are clamped', () => {
  expect(computeWaveform([-3, NaN, 7])).toEqual([0, 0, 99]);
});
