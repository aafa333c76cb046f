import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { type SeekProps, useSeekAccessibility } from '@/hooks/useSeekAccessibility';
import { Waveform } from '@/screens/voice/Waveform';
import { type ColorName, spacing, touchTargets } from '@/theme';

interface WaveformSeekBarProps extends SeekProps {
  waveform: number[];
  color?: ColorName;
  isDisabled?: boolean;
  /** Captions below the waveform. They are part of the touch target. */
  children: ReactNode;
}

/** A waveform that seeks on a tap or a drag. */
export function WaveformSeekBar({
  waveform,
  color = 'primary',
  isDisabled = false,
  children,
  ...seekProps
}: WaveformSeekBarProps): ReactNode {
  const { durationMs, positionMs, onSeek } = seekProps;
  const accessibilityProps = useSeekAccessibility(seekProps);
  const boundsRef = useRef({ pageX: 0, width: 1 });
  const [dragFraction, setDragFraction] = useState<number | null>(null);

  function getTouchFraction({ nativeEvent }: GestureResponderEvent): number {
    const { pageX, width } = boundsRef.current;
    return Math.min(Math.max((nativeEvent.pageX - pageX) / width, 0), 1);
  }

  function finishDrag(event: GestureResponderEvent): void {
    setDragFraction(null);
    onSeek(getTouchFraction(event) * durationMs);
  }

  return (
    <View
      {...accessibilityProps}
      aria-disabled={isDisabled}
      onLayout={({ nativeEvent }) => {
        boundsRef.current.width = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => !isDisabled}
      onResponderGrant={({ nativeEvent }) => {
        boundsRef.current.pageX = nativeEvent.pageX - nativeEvent.locationX;
      }}
      onResponderMove={(event) => setDragFraction(getTouchFraction(event))}
      onResponderRelease={finishDrag}
      onResponderTerminate={() => setDragFraction(null)}
      style={styles.seekBar}
    >
      <Waveform
        waveform={waveform}
        playedFraction={dragFraction ?? positionMs / Math.max(durationMs, 1)}
        color={color}
      />
      <View style={styles.captions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  seekBar: {
    flex: 1,
    justifyContent: 'center',
    minHeight: touchTargets.regular,
    pointerEvents: 'box-only',
  },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
