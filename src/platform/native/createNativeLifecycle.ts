import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '@/platform/AppLifecycle';

/**
 * iOS reports `inactive` at launch and behind system prompts such as Face ID. The app is still
 * visible then, so only `background` counts as leaving the foreground.
 */
export function createNativeLifecycle(): AppLifecycle {
  const store = createStore<boolean>(() => AppState.currentState !== 'background');
  AppState.addEventListener('change', (status) => store.setState(status !== 'background'));

  return {
    isForeground: store.getState,
    subscribe: (listener) => store.subscribe((isForeground) => listener(isForeground)),
  };
}
