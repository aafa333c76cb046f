import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { spacing, touchTargets, useTheme } from '@/theme';

import { AppText } from './AppText';

/** A screen reader crosses the whole duration in this many swipes. */
const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const THUMB_SIZE = 28;

interface SeekBarProps {
  positionMs: number;
  durationMs: number;
  /** Called at the end of a drag, on a tap, and for a screen reader's adjustment. */
  onSeek: (positionMs: number) => void;
}

/** A slider through audio, above its position and its duration. */
export function SeekBar({ positionMs, durationMs, onSeek }: SeekBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDuration } = useFormatters();
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const shownPositionMs = Math.min(dragPositionMs ?? positionMs, durationMs);
  const position = formatDuration(shownPositionMs);
  const duration = formatDuration(durationMs);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const targetMs = positionMs + (direction * durationMs) / ACCESSIBILITY_STEP_COUNT;
    onSeek(Math.min(Math.max(targetMs, 0), durationMs));
  }

  function finishDrag(targetMs: number): void {
    setDragPositionMs(null);
    onSeek(targetMs);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('playback.position')}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationMs / 1000)}
      aria-valuenow={Math.round(shownPositionMs / 1000)}
      aria-valuetext={t('playback.positionValue', { position, duration })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden>
        <Slider
          tapToSeek
          value={shownPositionMs}
          maximumValue={durationMs}
          thumbSize={THUMB_SIZE}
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
