import type { DesktopNotifier } from '@/platform/DesktopNotifier';
import type { PermissionStatus } from '@/platform/Permissions';

const STATUSES: Record<NotificationPermission, PermissionStatus> = {
  default: 'denied',
  denied: 'blocked',
  granted: 'granted',
};

export function createBrowserNotifier(iconUrl: string): DesktopNotifier {
  let notification: Notification | undefined;
  return {
    getPermission: () => STATUSES[Notification.permission],
    requestPermission: async () => STATUSES[await Notification.requestPermission()],
    showNotification(title) {
      if (Notification.permission !== 'granted') return;
      notification?.close();
      notification = new Notification(title, { icon: iconUrl, requireInteraction: true });
      notification.onclick = () => window.focus();
    },
    hideNotification: () => notification?.close(),
  };
}
