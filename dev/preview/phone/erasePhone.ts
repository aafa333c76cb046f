import { getSettingsKey } from './settings';
import { createPreviewAdapters } from './createPreviewAdapters';
import { SimulatedHardware } from './SimulatedHardware';

/** Makes `deviceName` a fresh install with the default settings. */
export async function erasePhone(deviceName: string): Promise<void> {
  const hardware = new SimulatedHardware(deviceName);
  const { keyValueStore, secretStore } = createPreviewAdapters(deviceName, hardware);
  await Promise.all([
    secretStore.deleteSecret(),
    keyValueStore.clear(),
    hardware.biometricStore.deleteSecret(),
    hardware.fileSystem.deleteAllFiles(),
  ]);
  localStorage.removeItem(getSettingsKey(deviceName));
}
