import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MAX_WAVEFORM_LEVEL } from '@/models/attachment';
import { type ColorName, useTheme } from '@/theme';

export const WAVEFORM_BAR_COUNT = 32;
const BAR_PITCH = 6;
const BAR_WIDTH = 3;
const HEIGHT = 32;
const UNPLAYED_OPACITY = 0.45;
/** Bars are scaled to the peak level, or to this if it is higher, so that silence stays flat. */
const MIN_PEAK_LEVEL = 0.6 * MAX_WAVEFORM_LEVEL;

/** Returns one SVG path command for each bar. */
function computeBars(waveform: number[]): string[] {
  const peakLevel = Math.max(MIN_PEAK_LEVEL, ...waveform);
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => {
    const level = waveform[Math.floor((index * waveform.length) / WAVEFORM_BAR_COUNT)] ?? 0;
    // Levels are logarithmic. The exponent restores the contrast between syllables.
    const length = Math.max(1, Math.round((level / peakLevel) ** 3 * (HEIGHT - BAR_WIDTH)));
    return `M${(index + 0.5) * BAR_PITCH} ${(HEIGHT - length) / 2}v${length}`;
  });
}

interface WaveformProps {
  /** Levels from 0 to `MAX_WAVEFORM_LEVEL`. */
  waveform: number[];
  /** From 0 to 1. The bars after it are translucent. */
  playedFraction: number;
  color: ColorName;
}

export function Waveform({ waveform, playedFraction, color }: WaveformProps): ReactNode {
  const { colors } = useTheme();
  const bars = computeBars(waveform);
  const playedBars = bars.slice(0, Math.ceil(playedFraction * WAVEFORM_BAR_COUNT));
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WAVEFORM_BAR_COUNT * BAR_PITCH} ${HEIGHT}`}
        preserveAspectRatio="none"
        stroke={colors[color]}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      >
        <Path d={bars.join('')} opacity={UNPLAYED_OPACITY} />
        {playedBars.length > 0 && <Path d={playedBars.join('')} />}
      </Svg>
    </View>
  );
}
