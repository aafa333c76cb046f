export type DeliveryPermissionName = 'notifications' | 'fullScreenCalls' | 'batteryExemption';

/** What the system must allow before a call can reach a phone that is not in use. */
export interface DeliveryPermissions {
  isGranted(name: DeliveryPermissionName): Promise<boolean>;
  /** Shows the system's prompt, or else its settings page. It can resolve before the user decides. */
  requestPermission(name: DeliveryPermissionName): Promise<void>;
  openSettings(name: DeliveryPermissionName): Promise<void>;
}
