import { type ReactNode, useEffect, useState } from 'react';
import { Animated, View } from 'react-native';

import { Avatar } from '@/components';
import { createStylesHook, radii, spacing, useTheme } from '@/theme';

const MIN_DIAMETER = 72;
const MAX_DIAMETER = 192;
const BOTTOM_GAP = spacing.sm;
const PULSE_HALF_PERIOD_MS = 900;
/** At this scale the outer ring is hidden behind the inner one. */
const PULSE_MIN_SCALE = 5 / 6;

/** The outer ring of a ringing call. It stands still under reduced motion. */
function PulsingRing(): ReactNode {
  const { prefersReducedMotion } = useTheme();
  const styles = useStyles();
  const [scale] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (prefersReducedMotion) return;
    const steps = [PULSE_MIN_SCALE, 1].map((toValue) =>
      Animated.timing(scale, { toValue, duration: PULSE_HALF_PERIOD_MS, useNativeDriver: true }),
    );
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => animation.stop();
  }, [prefersReducedMotion, scale]);

  return <Animated.View style={[styles.outerRing, styles.faintRing, { transform: [{ scale }] }]} />;
}

interface CallAvatarProps {
  fingerprint: string;
  label: string;
  /** Adds a second ring. */
  isRinging: boolean;
}

/** Takes the height that its siblings leave, and is omitted if that is under `MIN_DIAMETER`. */
export function CallAvatar({ fingerprint, label, isRinging }: CallAvatarProps): ReactNode {
  const styles = useStyles();
  const [diameter, setDiameter] = useState(0);
  const ringWidth = Math.round(diameter / 12);
  const ringStyle = { padding: ringWidth, borderRadius: radii.full };
  return (
    <View
      onLayout={({ nativeEvent }) => setDiameter(nativeEvent.layout.height - BOTTOM_GAP)}
      style={styles.container}
    >
      {diameter >= MIN_DIAMETER && (
        <View style={[styles.rings, ringStyle]}>
          {isRinging && <PulsingRing />}
          <View style={[ringStyle, isRinging ? styles.strongRing : styles.faintRing]}>
            <Avatar fingerprint={fingerprint} label={label} size={diameter - 4 * ringWidth} />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flexGrow: 1, alignItems: 'center', maxHeight: MAX_DIAMETER + BOTTOM_GAP },
  rings: { position: 'absolute' },
  outerRing: { position: 'absolute', inset: 0, borderRadius: radii.full },
  faintRing: { backgroundColor: colors.callPanel },
  strongRing: { backgroundColor: colors.callControl },
}));
