import { createStore } from 'zustand/vanilla';

import type { CaptureDevice, CaptureDeviceKind, CaptureDevices } from '@/platform/CaptureDevices';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { WebRtc } from '@/platform/WebRtc';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { Database } from '@/storage/Database';
import { defineRecord } from '@/storage/recordKeys';

type DeviceIds = Partial<Record<CaptureDeviceKind, string>>;

const preferredIdsRecord = defineRecord<DeviceIds>('captureDeviceIds');

interface CaptureDeviceState {
  devices: CaptureDevice[];
  preferredIds: DeviceIds;
}

interface CaptureDeviceDependencies {
  captureDevices: CaptureDevices;
  crashLog: CrashLog;
  database: Database;
  webRtc: WebRtc;
}

/** Returns undefined, which means the browser's default, unless the preferred device is connected. */
export function getSelectedDeviceId(
  { devices, preferredIds }: CaptureDeviceState,
  kind: CaptureDeviceKind,
): string | undefined {
  return devices.find(({ id }) => id === preferredIds[kind])?.id;
}

/** The user's choice of microphone and camera. */
export class CaptureDeviceService {
  readonly store = createStore<CaptureDeviceState>(() => ({ devices: [], preferredIds: {} }));
  /** Opens the selected devices. */
  readonly webRtc: WebRtc;
  private unsubscribe?: Unsubscribe;

  constructor(private readonly dependencies: CaptureDeviceDependencies) {
    const { webRtc } = dependencies;
    this.webRtc = {
      createPeerConnection: (...parameters) => webRtc.createPeerConnection(...parameters),
      openMicrophone: async () => webRtc.openMicrophone(await this.findDeviceId('microphone')),
      openCamera: async (facing) => webRtc.openCamera(facing, await this.findDeviceId('camera')),
    };
  }

  async start(): Promise<void> {
    const { captureDevices, crashLog, database } = this.dependencies;
    this.store.setState({ preferredIds: (await database.get(preferredIdsRecord)) ?? {} });
    this.unsubscribe = captureDevices.subscribe(() =>
      crashLog.runInBackground('captureDevices.refresh', this.refreshDevices()),
    );
  }

  stop(): void {
    this.unsubscribe?.();
  }

  async refreshDevices(): Promise<void> {
    this.store.setState({ devices: await this.dependencies.captureDevices.listDevices() });
  }

  /** An undefined `deviceId` selects the browser's default. */
  selectDevice(kind: CaptureDeviceKind, deviceId: string | undefined): Promise<void> {
    return this.dependencies.database.runTransaction((transaction) => {
      const preferredIds = { ...this.store.getState().preferredIds, [kind]: deviceId };
      transaction.set(preferredIdsRecord, preferredIds);
      transaction.afterCommit(() => this.store.setState({ preferredIds }));
    });
  }

  private async findDeviceId(kind: CaptureDeviceKind): Promise<string | undefined> {
    await this.refreshDevices();
    return getSelectedDeviceId(this.store.getState(), kind);
  }
}
