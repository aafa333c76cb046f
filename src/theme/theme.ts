import { createContext, useContext } from 'react';
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import type { SystemPreferenceValues } from '@/platform/SystemPreferences';

import { type Colors, darkColors, lightColors } from './colors';

const LARGE_TEXT_FONT_SCALE = 1.3;

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** At least 1, so that no text is smaller than 16 points. */
  fontScale: number;
  /** If true, layouts stack what they otherwise put side by side. */
  hasLargeText: boolean;
  prefersReducedMotion: boolean;
}

type ThemeOptions = Pick<
  SystemPreferenceValues,
  'colorScheme' | 'fontScale' | 'prefersReducedMotion'
>;

export function createTheme({ colorScheme, fontScale, prefersReducedMotion }: ThemeOptions): Theme {
  const isDark = colorScheme === 'dark';
  return {
    colors: isDark ? darkColors : lightColors,
    isDark,
    fontScale: Math.max(fontScale, 1),
    hasLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
    prefersReducedMotion,
  };
}

export const ThemeContext = createContext(
  createTheme({ colorScheme: 'light', fontScale: 1, prefersReducedMotion: false }),
);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles for the current theme, built once per theme. */
export function createStylesHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
