import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components';
import { createStylesHook, radii, spacing } from '@/theme';

const MIN_DIAMETER = 72;
const MAX_DIAMETER = 192;
const BOTTOM_GAP = spacing.sm;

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
        <View style={[styles.outerRing, ringStyle, isRinging && styles.faintRing]}>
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
  outerRing: { position: 'absolute' },
  faintRing: { backgroundColor: colors.callPanel },
  strongRing: { backgroundColor: colors.callControl },
}));
