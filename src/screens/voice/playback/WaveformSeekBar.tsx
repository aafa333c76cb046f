import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';

import { type SeekProps, useSeekAccessibility } from '@/hooks/useSeekAccessibility';
import { Waveform } from '@/screens/voice/Waveform';
import { type ColorName, spacing, touchTargets } from '@/theme';

/** The horizontal movement, in points, at which a press becomes a drag. */
const MIN_DRAG_DISTANCE = 10;

interface WaveformSeekBarProps extends SeekProps {
  waveform: number[];
  color?: ColorName;
  onLongPress?: () => void;
  /** Captions below the waveform. They are part of the touch target. */
  children: ReactNode;
}

/** A waveform that seeks on a tap or a drag. */
export function WaveformSeekBar({
  waveform,
  color = 'primary',
  onLongPress,
  children,
  ...seekProps
}: WaveformSeekBarProps): ReactNode {
  const { durationMs, positionMs, onSeek } = seekProps;
  const accessibilityProps = useSeekAccessibility(seekProps);
  const widthRef = useRef(1);
  const touchStartRef = useRef({ pageX: 0, locationX: 0 });
  const [dragFraction, setDragFraction] = useState<number | null>(null);

  function getDragDistance({ nativeEvent }: GestureResponderEvent): number {
    return nativeEvent.pageX - touchStartRef.current.pageX;
  }

  function getTouchFraction(event: GestureResponderEvent): number {
    const locationX = touchStartRef.current.locationX + getDragDistance(event);
    return Math.min(Math.max(locationX / widthRef.current, 0), 1);
  }

  function seekToTouch(event: GestureResponderEvent): void {
    setDragFraction(null);
    onSeek(getTouchFraction(event) * durationMs);
  }

  return (
    <View
      {...accessibilityProps}
      onLayout={({ nativeEvent }) => {
        widthRef.current = nativeEvent.layout.width;
      }}
      onStartShouldSetResponderCapture={({ nativeEvent: { pageX, locationX } }) => {
        touchStartRef.current = { pageX, locationX };
        return false;
      }}
      onMoveShouldSetResponderCapture={(event) =>
        Math.abs(getDragDistance(event)) > MIN_DRAG_DISTANCE
      }
      onResponderMove={(event) => setDragFraction(getTouchFraction(event))}
      onResponderRelease={seekToTouch}
      onResponderTerminate={() => setDragFraction(null)}
      style={styles.seekBar}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={seekToTouch}
        onLongPress={onLongPress}
        style={styles.touchTarget}
      >
        <Waveform
          waveform={waveform}
          playedFraction={dragFraction ?? positionMs / Math.max(durationMs, 1)}
          color={color}
        />
        <View style={styles.captions}>{children}</View>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  seekBar: { flex: 1 },
  touchTarget: {
    justifyContent: 'center',
    minHeight: touchTargets.regular,
    // `locationX` is relative to the touched view, which therefore must not be a caption.
    pointerEvents: 'box-only',
  },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
