import type { PermissionStatus } from './Permissions';

/** Shows one system notification at a time. A click on it brings the window to the front. */
export interface DesktopNotifier {
  getPermission(): PermissionStatus;
  requestPermission(): Promise<PermissionStatus>;
  /** Does nothing without the permission. */
  showNotification(title: string): void;
  hideNotification(): void;
}
