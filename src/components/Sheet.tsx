import { createContext, type ReactNode, useContext, useLayoutEffect } from 'react';
import { Animated, KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEntranceAnimation } from '@/hooks/useEntranceAnimation';
import { useUiHost } from '@/hooks/useUiHost';
import { createStylesHook, MAX_CONTENT_WIDTH, radii, spacing, useTheme } from '@/theme';

import { AppText } from './AppText';

/** While false, the sheets below the provider are hidden. */
export const SheetVisibilityContext = createContext(true);

export interface SheetProps {
  title: string;
  message?: string;
  /** An avatar or an `IconBadge` above the title. Omitted at large text sizes. */
  illustration?: ReactNode;
  /** Stays below the scrolling content, for a decision that must need no scrolling. */
  footer?: ReactNode;
  /** If true, a tap outside does not close the sheet. */
  hasUnsavedInput?: boolean;
  /** Called by the back button, Escape and a tap outside. The sheet must offer a button too. */
  onClose: () => void;
  children?: ReactNode;
}

/** A modal bottom sheet, open while it is mounted. iOS presents only one at a time. */
export function Sheet({
  title,
  message,
  illustration,
  footer,
  hasUnsavedInput = false,
  onClose,
  children,
}: SheetProps): ReactNode {
  const { hasLargeText } = useTheme();
  const isVisible = useContext(SheetVisibilityContext);
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const progress = useEntranceAnimation();
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [spacing.xxxl, 0] });
  const { remoteInputGate, role } = useUiHost();
  const isDialog = role === 'desktop';
  const bottomPadding = { paddingBottom: insets.bottom + spacing.lg };

  useLayoutEffect(() => {
    if (isVisible) return remoteInputGate?.blockInput();
  }, [isVisible, remoteInputGate]);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View
        aria-hidden
        onStartShouldSetResponder={() => !hasUnsavedInput}
        onResponderRelease={onClose}
        style={[styles.scrim, { opacity: progress }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.container,
          isDialog && styles.dialogContainer,
          { paddingTop: insets.top + spacing.lg },
        ]}
      >
        <Animated.View
          testID="sheet"
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isDialog && styles.dialog,
            { opacity: progress, transform: [{ translateY }] },
          ]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            persistentScrollbar
            contentContainerStyle={[styles.content, !footer && bottomPadding]}
          >
            <View style={styles.heading}>
              {!hasLargeText && illustration}
              <AppText role="heading" variant="heading" isCentered>
                {title}
              </AppText>
              {message !== undefined && (
                <AppText color="textMuted" isCentered>
                  {message}
                </AppText>
              )}
            </View>
            {children}
          </ScrollView>
          {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dialogContainer: { justifyContent: 'center', padding: spacing.lg },
  dialog: { borderRadius: radii.sheet },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xl },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: hasLargeText ? 1 : 0,
    borderColor: colors.outline,
  },
  heading: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
}));
