import { Emitter } from '@/models/Emitter';
import type { CaptureDevice, CaptureDevices } from '@/platform/CaptureDevices';
import type { Clock } from '@/platform/Clock';
import type { DesktopNotifier } from '@/platform/DesktopNotifier';
import type { PermissionStatus } from '@/platform/Permissions';

import type { DesktopAdapters } from '../../desktop/services/DesktopAdapters';
import { createFakeAdapters } from './createFakeAdapters';

class FakeCaptureDevices extends Emitter implements CaptureDevices {
  private devices: CaptureDevice[] = [];

  listDevices(): Promise<CaptureDevice[]> {
    return Promise.resolve(this.devices);
  }

  setDevices(devices: CaptureDevice[]): void {
    this.devices = devices;
    this.emit();
  }
}

class FakeDesktopNotifier implements DesktopNotifier {
  visibleTitle: string | null = null;

  getPermission(): PermissionStatus {
    return 'granted';
  }

  requestPermission(): Promise<PermissionStatus> {
    return Promise.resolve(this.getPermission());
  }

  showNotification(title: string): void {
    this.visibleTitle = title;
  }

  hideNotification(): void {
    this.visibleTitle = null;
  }
}

/** An in-memory desktop with real cryptography. */
export function createFakeDesktopAdapters(clock: Clock): DesktopAdapters {
  return {
    ...createFakeAdapters({ clock }),
    captureDevices: new FakeCaptureDevices(),
    deviceName: 'Firefox on Linux',
    notifier: new FakeDesktopNotifier(),
  };
}
