import { Linking } from 'react-native';

import { inputResultSchema } from '@/models/remoteInput';
import type { InputInjector } from '@/platform/InputInjector';
import NativeRemoteControl from '@/platform/native/specs/NativeRemoteControlAndroid';

/** Drives Android's accessibility service. Returns null on iOS, which has no equivalent. */
export function createNativeInputInjector(): InputInjector | null {
  const control = NativeRemoteControl;
  if (!control) return null;
  return {
    hasPermission: () => control.isServiceConnected(),
    subscribeToPermission(listener) {
      const subscription = control.onServiceChange(listener);
      return () => subscription.remove();
    },
    openSettings: (page) =>
      page === 'accessibility' ? control.openAccessibilitySettings() : Linking.openSettings(),
    bringAppToForeground: () => control.bringAppToForeground(),
    startGrant: (grantId, { message, stopLabel, moveLabel }) =>
      control.startGrant(grantId, message, stopLabel, moveLabel),
    endGrant: () => control.endGrant(),
    subscribeToRevocation(listener) {
      const subscription = control.onGrantRevoked(listener);
      return () => subscription.remove();
    },
    setAppInputAllowed(isAllowed) {
      control.setAppInputAllowed(isAllowed);
    },
    injectInput: async (grantId, input, { width, height }) =>
      inputResultSchema.parse(await control.injectInput(grantId, input, width, height)),
  };
}
