import {
  canUseFullScreenIntent,
  openSettings,
  requestNotifications,
} from 'react-native-permissions';

import type { DeliveryPermissions } from '@/platform/DeliveryPermissions';
import NativeDelivery from '@/platform/native/specs/NativeDeliveryAndroid';
import NativeNotifications from '@/platform/native/specs/NativeNotificationsAndroid';

const SETTINGS_PAGES = {
  notifications: 'notifications',
  fullScreenCalls: 'fullscreen',
  batteryExemption: 'application',
} as const;

/** Returns null on iOS. */
export function createNativeDeliveryPermissions(): DeliveryPermissions | null {
  const delivery = NativeDelivery;
  const notifications = NativeNotifications;
  if (!delivery || !notifications) return null;

  const checks = {
    notifications: () => notifications.areNotificationsEnabled(),
    fullScreenCalls: canUseFullScreenIntent,
    batteryExemption: () => delivery.hasBatteryExemption(),
  };
  const requests = {
    async notifications(): Promise<void> {
      const { status } = await requestNotifications();
      // `denied` is the user's answer to the prompt. No prompt can lift a block or enable a channel.
      if (status === 'denied' || (await checks.notifications())) return;
      await openSettings(SETTINGS_PAGES.notifications);
    },
    fullScreenCalls: () => openSettings(SETTINGS_PAGES.fullScreenCalls),
    batteryExemption: () => delivery.requestBatteryExemption(),
  };

  return {
    isGranted: (name) => checks[name](),
    requestPermission: (name) => requests[name](),
    openSettings: (name) => openSettings(SETTINGS_PAGES[name]),
  };
}
