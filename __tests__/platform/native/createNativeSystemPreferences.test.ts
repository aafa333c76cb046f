import { AccessibilityInfo, Appearance, AppState, Dimensions } from 'react-native';
import { getLocales } from 'react-native-localize';

import { createNativeSystemPreferences } from '@/platform/native/createNativeSystemPreferences';

jest.mock('react-native', () => ({
  AccessibilityInfo: { addEventListener: jest.fn(), isReduceMotionEnabled: jest.fn() },
  Appearance: { addChangeListener: jest.fn(), getColorScheme: jest.fn() },
  AppState: { addEventListener: jest.fn() },
  Dimensions: { addEventListener: jest.fn(), get: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ getLocales: jest.fn(), uses24HourClock: () => true }));

function emitEvent(addListener, event) {
  const listener = jest.mocked(addListener).mock.lastCall.at(-1);
  listener(event);
}

beforeEach(() => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(false);
  jest.mocked(Appearance.getColorScheme).mockReturnValue(null);
  jest.mocked(Dimensions.get).mockReturnValue({ fontScale: 1 });
  jest.mocked(getLocales).mockReturnValue([{ languageTag: 'en-GB' }]);
});

test('uses the light scheme when the system reports none', () => {
  expect(createNativeSystemPreferences().getValues().colorScheme).toBe('light');
});

test('returns the same object after an event that changed no value', () => {
  const preferences = createNativeSystemPreferences();
  const initialValues = preferences.getValues();

  emitEvent(Dimensions.addEventListener, {});

  expect(preferences.getValues()).toBe(initialValues);
});

test('follows a change of the text size', () => {
  const preferences = createNativeSystemPreferences();

  jest.mocked(Dimensions.get).mockReturnValue({ fontScale: 2 });
  emitEvent(Dimensions.addEventListener, {});

  expect(preferences.getValues().fontScale).toBe(2);
});

test('reads the language again on resume', () => {
  const preferences = createNativeSystemPreferences();

  jest.mocked(getLocales).mockReturnValue([{ languageTag: 'es-MX' }]);
  emitEvent(AppState.addEventListener, 'active');

  expect(preferences.getValues().languageTags).toEqual(['es-MX']);
});

test('notifies subscribers when the asynchronous reduced-motion setting arrives', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
  const preferences = createNativeSystemPreferences();

  await new Promise((resolve) => preferences.subscribe(resolve));

  expect(preferences.getValues().prefersReducedMotion).toBe(true);
});
