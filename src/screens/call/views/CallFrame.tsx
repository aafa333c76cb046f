import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, spacing } from '@/theme';

import { useCallLayout } from './callLayout';

interface CallFrameProps {
  /** Below `children`, or beside them in landscape. It covers the bottom inset. */
  controls: ReactNode;
  children: ReactNode;
}

/** The background, the insets and the two areas of every view of a call. */
export function CallFrame({ controls, children }: CallFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isLandscape = useCallLayout() === 'landscape';
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        isLandscape && styles.landscapeFrame,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.main, isLandscape && { marginBottom: insets.bottom }]}>{children}</View>
      {controls}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.callBackground },
  landscapeFrame: { flexDirection: 'row' },
  main: { flex: 1, gap: spacing.sm, padding: spacing.md },
}));
