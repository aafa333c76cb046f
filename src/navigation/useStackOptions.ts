import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { useTheme } from '@/theme';

/** Options of every stack. Each screen renders its own `Header`. */
export function useStackOptions(): NativeStackNavigationOptions {
  const { prefersReducedMotion } = useTheme();
  return { headerShown: false, animation: prefersReducedMotion ? 'none' : 'default' };
}
