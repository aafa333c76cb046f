import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('announces the text only on iOS, which has no live regions', () => {
  renderHook(() => useAnnouncement('Saved'));

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.OS === 'ios' ? [['Saved']] : [],
  );
});

test('announces nothing without a text', () => {
  renderHook(() => useAnnouncement(undefined));

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
