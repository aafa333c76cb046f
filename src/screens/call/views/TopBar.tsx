import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ColorName, useTheme } from '@/theme';

/** A strip above every screen, which covers the top inset. */
export function TopBar({ color, children }: { color: ColorName; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={{
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
        backgroundColor: colors[color],
      }}
    >
      {children}
    </View>
  );
}

/** Shows an optional `TopBar`, and removes the top inset of the screens below it. */
export function TopBarLayout({
  bar,
  children,
}: {
  bar: ReactNode;
  children: ReactNode;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const hasBar = Boolean(bar);
  const screenInsets = useMemo(() => (hasBar ? { ...insets, top: 0 } : insets), [hasBar, insets]);
  return (
    <>
      {bar}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
