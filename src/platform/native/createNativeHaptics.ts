import HapticFeedback from 'react-native-haptic-feedback';

import type { Haptics } from '@/platform/Haptics';

const FEEDBACK_TYPES = {
  press: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export function createNativeHaptics(): Haptics {
  return { playEffect: (effect) => HapticFeedback.trigger(FEEDBACK_TYPES[effect]) };
}
