import { createDesktopAdapters } from '../../../desktop/browser/createDesktopAdapters';

export function getStorageName(deviceName: string): string {
  return `desktop/${deviceName}`;
}

/** Makes `deviceName` a desktop that has never been opened. */
export async function eraseDesktop(deviceName: string): Promise<void> {
  const { keyValueStore, secretStore } = createDesktopAdapters(getStorageName(deviceName));
  await Promise.all([secretStore.deleteSecret(), keyValueStore.clear()]);
}
