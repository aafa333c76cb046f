import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { ANIMATION_DURATION_MS, useTheme } from '@/theme';

/** A value that runs from 0 to 1 after mounting. Under reduced motion it starts at 1. */
export function useEntranceAnimation(): Animated.Value {
  const { prefersReducedMotion } = useTheme();
  const [progress] = useState(() => new Animated.Value(prefersReducedMotion ? 1 : 0));

  useEffect(() => {
    if (prefersReducedMotion) return;
    Animated.timing(progress, {
      toValue: 1,
      duration: ANIMATION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [prefersReducedMotion, progress]);

  return progress;
}
