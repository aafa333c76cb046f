import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import { computeWaveform } from '@/models/waveform';
import { AudioCaption } from '@/screens/voice/AudioCaption';
import { Waveform, WAVEFORM_BAR_COUNT } from '@/screens/voice/Waveform';
import { createStylesHook, radii, spacing } from '@/theme';

const INDICATOR_DIAMETER = 14;

/** One level for each bar, with silence before the start of the recording. */
function getRecentLevels(levels: number[]): number[] {
  const startIndex = levels.length - WAVEFORM_BAR_COUNT;
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => levels[startIndex + index] ?? 0);
}

/** The timer and the live level of the current recording. */
export function RecordingMeter(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { recording } = useStore(useAccount().voiceRecording.store);
  const styles = useStyles();

  if (!recording?.isCapturing) {
    return (
      <View style={styles.meter}>
        <AudioCaption variant="body">{t('voice.recording.starting')}</AudioCaption>
      </View>
    );
  }
  const elapsedSeconds = Math.floor(recording.durationMs / 1000);
  return (
    <View style={styles.meter}>
      <View style={styles.indicator} />
      <AudioCaption role="timer" variant="rowTitle" color="text" style={styles.timer}>
        {formatDuration(elapsedSeconds * 1000)}
      </AudioCaption>
      <View style={styles.levels}>
        <Waveform
          waveform={computeWaveform(getRecentLevels(recording.levels))}
          playedFraction={1}
          color="primary"
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: spacing.xxxl,
    paddingHorizontal: spacing.sm,
  },
  indicator: {
    width: INDICATOR_DIAMETER,
    height: INDICATOR_DIAMETER,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
  },
  timer: { fontVariant: ['tabular-nums'] },
  levels: { flex: 1, marginLeft: spacing.xs },
}));
