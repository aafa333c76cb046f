import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

import type { Unsubscribe } from '@/platform/Unsubscribe';
import { useTheme } from '@/theme';

const SMALL_WINDOW_HEIGHT = 700;

function subscribeToKeyboard(listener: () => void): Unsubscribe {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** True while the keyboard leaves too little height for toolbars and banners. */
export function useIsHeightLimited(): boolean {
  const { hasLargeText } = useTheme();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  return isKeyboardVisible && (hasLargeText || height < SMALL_WINDOW_HEIGHT);
}
