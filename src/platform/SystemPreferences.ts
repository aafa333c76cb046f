import type { Unsubscribe } from './Unsubscribe';

export interface SystemPreferenceValues {
  colorScheme: 'light' | 'dark';
  /** 1 is the default text size, and 2 is 200%. */
  fontScale: number;
  prefersReducedMotion: boolean;
  /** BCP 47 tags, most preferred first. */
  languageTags: readonly string[];
  uses24HourClock: boolean;
}

/** The operating system's display and language settings. */
export interface SystemPreferences {
  /** Returns the same object until a value changes. */
  getValues(): SystemPreferenceValues;
  subscribe(listener: () => void): Unsubscribe;
  /** Sets the scheme of the system's own views in the app. `getValues` then reports it. */
  setNativeColorScheme?(colorScheme: 'system' | 'light' | 'dark'): void;
}
