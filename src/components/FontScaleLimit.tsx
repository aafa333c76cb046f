import { type ReactNode, useMemo } from 'react';

import { ThemeContext, useTheme } from '@/theme';

interface FontScaleLimitProps {
  maxFontScale: number;
  children: ReactNode;
}

/** Applies `maxFontScale` to all text in `children`. They keep their layout for large text. */
export function FontScaleLimit({ maxFontScale, children }: FontScaleLimitProps): ReactNode {
  const theme = useTheme();
  const limitedTheme = useMemo(
    () => ({ ...theme, fontScale: Math.min(theme.fontScale, maxFontScale) }),
    [maxFontScale, theme],
  );
  return <ThemeContext value={limitedTheme}>{children}</ThemeContext>;
}
