/**
 * Makes this page the only user of `deviceName`'s storage, since two would reuse ratchet state.
 * The newest page wins, and `onLockLost` runs in the previous one.
 */
export function acquireDeviceLock(deviceName: string, onLockLost: () => void): void {
  navigator.locks
    .request(`phone/${deviceName}`, { steal: true }, () => new Promise<never>(() => {}))
    .catch(onLockLost);
}
