/** Applies a received list to the transport's peer devices. */
import { computeFingerprint } from '@/crypto/identity';
import type { PeerDevice } from '@/models/contact';
import type { PublicIdentity } from '@/models/identity';
import type { CryptoProvider } from '@/platform/CryptoProvider';
import type { Transport } from '@/services/transport/createTransport';
import type { Transaction } from '@/storage/Transaction';

export function createPeerDevice(
  crypto: CryptoProvider,
  ownerId: string,
  identity: PublicIdentity,
): PeerDevice {
  return { id: computeFingerprint(crypto, identity.signingPublicKey), ownerId, identity };
}

export function selectDesktops(devices: PeerDevice[], ownerId: string): PeerDevice[] {
  return devices.filter((device) => device.ownerId === ownerId && device.id !== ownerId);
}

/** A device that is in both lists keeps its session. */
export async function replaceDevices(
  { peers }: Transport,
  transaction: Transaction,
  previousDevices: PeerDevice[],
  devices: PeerDevice[],
  options?: { offersSession: boolean },
): Promise<void> {
  for (const { id } of previousDevices) {
    if (!devices.some((device) => device.id === id)) await peers.removeDevice(transaction, id);
  }
  for (const device of devices) await peers.addDevice(transaction, device, options);
}
