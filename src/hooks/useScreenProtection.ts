import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './useServices';

/** A screen loses focus when its exit transition starts, and stays visible until that ends. */
const RELEASE_DELAY_MS = 500;

/**
 * Hides the calling screen from screenshots and the app switcher while it has focus. Returns true
 * during a screen capture that the system does not blank: the screen must then hide its secrets.
 */
export function useScreenProtection(): boolean {
  const { clock, screenProtection } = useServices().adapters;

  useFocusEffect(
    useCallback(() => {
      const releaseProtection = screenProtection.acquireProtection();
      return () => void clock.startTimer(RELEASE_DELAY_MS, releaseProtection);
    }, [clock, screenProtection]),
  );

  const subscribe = useCallback(
    (listener: () => void) => screenProtection.subscribeToCapture(listener),
    [screenProtection],
  );
  return useSyncExternalStore(subscribe, () => screenProtection.isExposedToCapture());
}
