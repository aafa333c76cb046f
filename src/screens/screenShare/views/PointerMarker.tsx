import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';

import { useEntranceAnimation } from '@/hooks/useEntranceAnimation';
import type { ScreenPoint } from '@/models/remoteInput';
import { createStylesHook, radii } from '@/theme';

const DIAMETER = 64;

/** An amber ring with dark edges, visible on any background. `point` is relative to the parent. */
export function PointerMarker({ point }: { point: ScreenPoint }): ReactNode {
  const styles = useStyles();
  const scale = useEntranceAnimation().interpolate({ inputRange: [0, 1], outputRange: [1.8, 1] });
  return (
    <Animated.View
      testID="pointer-marker"
      style={[
        styles.marker,
        { left: `${point.x * 100}%`, top: `${point.y * 100}%`, transform: [{ scale }] },
      ]}
    >
      <View style={styles.ring} />
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  marker: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    margin: -DIAMETER / 2,
    borderWidth: 11,
    borderRadius: radii.full,
    borderColor: colors.callBackground,
    pointerEvents: 'none',
  },
  ring: {
    flex: 1,
    margin: -9,
    borderWidth: 7,
    borderRadius: radii.full,
    borderColor: colors.accent,
  },
}));
