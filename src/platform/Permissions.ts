export type PermissionName = 'camera' | 'microphone';

/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Absent in a browser, whose settings a page cannot open. */
  openSystemSettings?(): Promise<void>;
}
