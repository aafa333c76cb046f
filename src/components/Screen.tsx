import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing, useTheme } from '@/theme';

interface ScreenFrameProps {
  children: ReactNode;
}

/** The background and side insets, for a screen that has its own list and bottom inset. */
export function ScreenFrame({ children }: ScreenFrameProps): ReactNode {
  const { colors } = useTheme();
  const { left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor: colors.background, paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
    </View>
  );
}

/** Buttons at the bottom of a `Screen`, or after its content if that is taller. */
export function ScreenActions({ children }: ScreenFrameProps): ReactNode {
  return <View style={styles.actions}>{children}</View>;
}

interface ScreenProps extends ScreenFrameProps {
  /** Stays above the scrolling content, and covers the top inset. */
  header?: ReactNode;
  /** Rendered in `ScreenActions`. */
  actions?: ReactNode;
  /** One button that stays below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A scrolling screen inside the safe area. `DesignSystemProvider` keeps it above the keyboard. */
export function Screen({
  header,
  actions,
  footer,
  contentStyle,
  children,
}: ScreenProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScreenFrame>
      {header}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        persistentScrollbar
        contentContainerStyle={[
          styles.scrollContent,
          { paddingTop: header ? 0 : top, paddingBottom: footer ? 0 : bottom },
        ]}
      >
        <View style={[styles.content, contentStyle]}>
          {children}
          {actions && <ScreenActions>{actions}</ScreenActions>}
        </View>
      </ScrollView>
      {footer && <View style={[styles.footer, { marginBottom: bottom }]}>{footer}</View>}
    </ScreenFrame>
  );
}

/** The content layout of `Screen`, for the `contentContainerStyle` of a list in a `ScreenFrame`. */
export const screenContentStyle: ViewStyle = {
  flexGrow: 1,
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  gap: spacing.md,
  padding: spacing.lg,
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: screenContentStyle,
  footer: { ...screenContentStyle, flexGrow: 0, paddingTop: spacing.sm },
  actions: { gap: spacing.md, marginTop: 'auto', paddingTop: spacing.sm },
});
