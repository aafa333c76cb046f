import NativeNotifications from '@/platform/native/specs/NativeNotificationsAndroid';
import type { Notifier } from '@/platform/Notifier';

/** Returns null on iOS, where nothing arrives while the app is closed. */
export function createNativeNotifier(): Notifier | null {
  const nativeModule = NativeNotifications;
  if (!nativeModule) return null;

  return {
    setChannelNames: (names) => nativeModule.setChannelNames(names),
    showConversation: (notification) => nativeModule.showConversation(notification),
    hideConversation: (contactId) => nativeModule.hideConversation(contactId),
    showIncomingCall: (notification) => nativeModule.showIncomingCall(notification),
    hideIncomingCall: () => nativeModule.hideIncomingCall(),
    subscribeToActions(listener) {
      const subscription = nativeModule.onAction(listener);
      nativeModule.startActionEvents();
      return () => subscription.remove();
    },
  };
}
