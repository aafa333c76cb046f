import { createStore } from 'zustand/vanilla';

import type { SystemPreferences, SystemPreferenceValues } from '@/platform/SystemPreferences';

import { subscribeToEvents } from './subscribeToEvents';

const DEFAULT_FONT_SIZE_PX = 16;

export function createBrowserSystemPreferences(): SystemPreferences {
  const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');
  const reducedMotionQuery = matchMedia('(prefers-reduced-motion: reduce)');

  function readValues(): SystemPreferenceValues {
    const { fontSize } = getComputedStyle(document.documentElement);
    const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
    return {
      colorScheme: darkSchemeQuery.matches ? 'dark' : 'light',
      fontScale: parseFloat(fontSize) / DEFAULT_FONT_SIZE_PX,
      prefersReducedMotion: reducedMotionQuery.matches,
      languageTags: navigator.languages,
      uses24HourClock: !hour12,
    };
  }

  const store = createStore(readValues);
  subscribeToEvents(
    [darkSchemeQuery, reducedMotionQuery, window],
    ['change', 'languagechange'],
    () => store.setState(readValues()),
  );
  return { getValues: store.getState, subscribe: store.subscribe };
}
