import { AccessibilityInfo, Appearance, AppState, Dimensions } from 'react-native';
import { getLocales, uses24HourClock } from 'react-native-localize';
import { createStore } from 'zustand/vanilla';

import type { SystemPreferences, SystemPreferenceValues } from '@/platform/SystemPreferences';

function readValues(prefersReducedMotion: boolean): SystemPreferenceValues {
  return {
    colorScheme: Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
    fontScale: Dimensions.get('window').fontScale,
    prefersReducedMotion,
    languageTags: getLocales().map((locale) => locale.languageTag),
    uses24HourClock: uses24HourClock(),
  };
}

export function createNativeSystemPreferences(): SystemPreferences {
  const store = createStore(() => readValues(false));

  function refreshValues(prefersReducedMotion = store.getState().prefersReducedMotion): void {
    const values = readValues(prefersReducedMotion);
    if (JSON.stringify(values) !== JSON.stringify(store.getState())) {
      store.setState(values);
    }
  }

  Appearance.addChangeListener(() => refreshValues());
  Dimensions.addEventListener('change', () => refreshValues());
  // The language and the clock format have no change event, so they are read again on resume.
  AppState.addEventListener('change', () => refreshValues());
  AccessibilityInfo.addEventListener('reduceMotionChanged', refreshValues);
  void AccessibilityInfo.isReduceMotionEnabled().then(refreshValues);

  return {
    getValues: store.getState,
    subscribe: store.subscribe,
    setNativeColorScheme(colorScheme) {
      Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
      refreshValues();
    },
  };
}
