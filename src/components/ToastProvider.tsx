import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useEntranceAnimation } from '@/hooks/useEntranceAnimation';
import { ToastContext, type ToastControls, type ToastTone } from '@/hooks/useToast';
import { useUiHost } from '@/hooks/useUiHost';
import { createStylesHook, MAX_CONTENT_WIDTH, radii, spacing, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

const DURATIONS_MS: Record<ToastTone, number> = { success: 4000, error: 8000 };
/** Clears the tab bar and the composer. */
const BOTTOM_OFFSET = 96;

interface ToastProps {
  message: string;
  tone: ToastTone;
}

function Toast({ message, tone }: ToastProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const opacity = useEntranceAnimation();
  useAnnouncement(message);
  return (
    <Animated.View style={[styles.overlay, { opacity, bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View role="alert" aria-live="polite" style={styles.toast}>
        {!hasLargeText && (
          <Icon glyph={tone === 'error' ? CircleAlert : CircleCheck} color="background" />
        )}
        <AppText color="background" maxFontScale={1.5} style={styles.message}>
          {message}
        </AppText>
      </View>
    </Animated.View>
  );
}

/** Implements `useToast`. A new toast replaces the current one. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock, haptics } = useUiHost().adapters;
  const styles = useStyles();
  const [toast, setToast] = useState<(ToastProps & { id?: string }) | null>(null);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast(message, tone = 'success', id) {
        haptics.playEffect(tone);
        setToast({ message, tone, id });
      },
      hideToast: (id) => setToast((current) => (current?.id === id ? null : current)),
    }),
    [haptics],
  );

  useEffect(() => {
    if (toast) return clock.startTimer(DURATIONS_MS[toast.tone], () => setToast(null));
  }, [clock, toast]);

  return (
    <ToastContext value={controls}>
      <View style={styles.container}>
        {children}
        {toast && <Toast key={toast.message} message={toast.message} tone={toast.tone} />}
      </View>
    </ToastContext>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: MAX_CONTENT_WIDTH,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  message: { flexShrink: 1 },
}));
