import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { type SeekProps, useSeekAccessibility } from '@/hooks/useSeekAccessibility';
import { spacing, touchTargets, useTheme } from '@/theme';

import { AppText } from './AppText';

const THUMB_DIAMETER = 28;

/** A slider through audio, above its position and its duration. */
export function SeekBar({ positionMs, durationMs, onSeek }: SeekProps): ReactNode {
  const { colors } = useTheme();
  const { formatDuration } = useFormatters();
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const shownPositionMs = Math.min(dragPositionMs ?? positionMs, durationMs);
  const position = formatDuration(shownPositionMs);
  const duration = formatDuration(durationMs);
  const accessibilityProps = useSeekAccessibility({
    positionMs: shownPositionMs,
    durationMs,
    onSeek,
  });

  function finishDrag(targetMs: number): void {
    setDragPositionMs(null);
    onSeek(targetMs);
  }

  return (
    <View {...accessibilityProps}>
      <View aria-hidden>
        <Slider
          tapToSeek
          value={shownPositionMs}
          maximumValue={durationMs}
          thumbSize={THUMB_DIAMETER}
          thumbTintColor={colors.primary}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.inputOutline}
          onSlidingStart={setDragPositionMs}
          onValueChange={(valueMs) =>
            setDragPositionMs((current) => (current === null ? null : valueMs))
          }
          onSlidingComplete={finishDrag}
          style={styles.slider}
        />
      </View>
      <View style={styles.times}>
        <AppText variant="caption" color="textMuted">
          {position}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {duration}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: touchTargets.regular },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.md,
    pointerEvents: 'none',
  },
});
