import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUiHost } from '@/hooks/useUiHost';
import { createStylesHook, radii, spacing } from '@/theme';

import { useCallLayout } from './callLayout';

/** End appears where Answer was, so the second tap of a double tap must not reach it. */
export const TAP_GUARD_MS = 700;

interface CallFooterProps {
  hasBackground?: boolean;
  children: ReactNode;
}

/** A wrapping row of controls that never scrolls. It ignores taps for `TAP_GUARD_MS` after mounting. */
export function CallFooter({ hasBackground = false, children }: CallFooterProps): ReactNode {
  const { clock } = useUiHost().adapters;
  const insets = useSafeAreaInsets();
  const isLandscape = useCallLayout() === 'landscape';
  const styles = useStyles();
  const [acceptsTaps, setAcceptsTaps] = useState(false);

  useEffect(() => clock.startTimer(TAP_GUARD_MS, () => setAcceptsTaps(true)), [clock]);

  return (
    <View
      style={[
        styles.footer,
        hasBackground && styles.background,
        isLandscape && styles.landscape,
        !acceptsTaps && styles.inert,
        { paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, fontScale, hasLargeText }) => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    rowGap: hasLargeText ? spacing.sm : spacing.md,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.lg,
  },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.callPanel,
  },
  landscape: {
    width: fontScale > 1 ? 320 : 300,
    borderTopRightRadius: 0,
    borderBottomLeftRadius: radii.sheet,
  },
  inert: { pointerEvents: 'box-only' },
}));
