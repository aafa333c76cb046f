import type { PermissionName, Permissions, PermissionStatus } from '@/platform/Permissions';

/** Every permission is granted until `setStatus` changes it. A request changes nothing. */
export class FakePermissions implements Permissions {
  settingsOpenCount = 0;
  private readonly statuses = new Map<PermissionName, PermissionStatus>();

  setStatus(name: PermissionName, status: PermissionStatus): void {
    this.statuses.set(name, status);
  }

  getStatus(name: PermissionName): Promise<PermissionStatus> {
    return Promise.resolve(this.statuses.get(name) ?? 'granted');
  }

  requestPermission(name: PermissionName): Promise<PermissionStatus> {
    return this.getStatus(name);
  }

  openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
    return Promise.resolve();
  }
}
