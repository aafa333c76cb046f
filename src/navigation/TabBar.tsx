import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText, Touchable } from '@/components';
import { createStylesHook, radii, spacing, touchTargets, useTheme } from '@/theme';

/** The width that the bar needs per character of its labels, at the default text size. */
const CHARACTER_WIDTH = 10.85;
const MAX_FONT_SCALE = 1.5;

/** Each tab is as wide as its label needs, and labels scale only as far as all of them fit. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const styles = useStyles();
  const labels = state.routes.map((route) => descriptors[route.key]?.options.title);
  const fittingFontScale = width / (CHARACTER_WIDTH * labels.join('').length);
  const maxFontScale = Math.min(Math.max(fittingFontScale, 1), MAX_FONT_SCALE);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={options?.title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View aria-hidden style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              {options?.tabBarIcon?.({ focused: isSelected, color: colors[color], size: 26 })}
            </View>
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              maxFontScale={maxFontScale}
              numberOfLines={1}
            >
              {options?.title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    minWidth: touchTargets.regular,
    paddingVertical: spacing.sm,
  },
  indicator: {
    alignItems: 'center',
    width: touchTargets.regular,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.surfaceTint },
}));
