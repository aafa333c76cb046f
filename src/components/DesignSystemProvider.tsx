import { startOfDay } from 'date-fns/startOfDay';
import { type ReactNode, useCallback, useMemo, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { FormattersContext } from '@/hooks/useFormatters';
import { type UiHost, UiHostContext } from '@/hooks/useUiHost';
import { useWallTime } from '@/hooks/useWallTime';
import { createFormatters } from '@/locales/createFormatters';
import { createI18n } from '@/locales/createI18n';
import { selectLanguage } from '@/models/language';
import { createTheme, ThemeContext, useTheme } from '@/theme';

import { PermissionProvider } from './PermissionProvider';
import { ToastProvider } from './ToastProvider';

/**
 * Shrinks the whole app to the area above the keyboard. The offset lets the keyboard cover the
 * bottom inset that each screen adds.
 */
function KeyboardFrame({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1, backgroundColor: colors.background }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

interface DesignSystemProviderProps {
  host: UiHost;
  children: ReactNode;
}

/** Provides the theme, translations, formatters, safe area, toasts and permission explainer. */
export function DesignSystemProvider({ host, children }: DesignSystemProviderProps): ReactNode {
  const preferenceSource = host.displayPreferences ?? host.adapters.systemPreferences;
  const preferences = useSyncExternalStore(
    useCallback((listener) => preferenceSource.subscribe(listener), [preferenceSource]),
    () => preferenceSource.getValues(),
  );
  const { colorScheme, fontScale, languageTags, prefersReducedMotion, uses24HourClock } =
    preferences;
  const language = selectLanguage(languageTags);
  const todayMs = startOfDay(useWallTime(host.adapters)).getTime();

  const theme = useMemo(
    () => createTheme({ colorScheme, fontScale, prefersReducedMotion }),
    [colorScheme, fontScale, prefersReducedMotion],
  );
  const i18n = useMemo(() => createI18n([language], host.role), [host.role, language]);
  const formatters = useMemo(
    () => createFormatters({ t: i18n.t, language, uses24HourClock, todayMs }),
    [i18n, language, uses24HourClock, todayMs],
  );

  return (
    <UiHostContext value={host}>
      <ThemeContext value={theme}>
        <I18nextProvider i18n={i18n}>
          <FormattersContext value={formatters}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardFrame>
                <ToastProvider>
                  <PermissionProvider>{children}</PermissionProvider>
                </ToastProvider>
              </KeyboardFrame>
            </SafeAreaProvider>
          </FormattersContext>
        </I18nextProvider>
      </ThemeContext>
    </UiHostContext>
  );
}
