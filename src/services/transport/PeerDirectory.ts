import type { Session } from '@/crypto/ratchet';
import type { PeerDevice } from '@/models/contact';
import { Emitter } from '@/models/Emitter';
import { RetryingTask } from '@/services/scheduling/RetryingTask';
import type { RecordReader, Transaction } from '@/storage/Transaction';

import type { Outbox } from './Outbox';
import {
  controlPayloadIndexes,
  outboxEntries,
  peerDevicesRecord,
  readPeerDevice,
  readPeerDevices,
  sessionRecords,
  unconfirmedPayloads,
} from './records';
import type { SessionNegotiator } from './SessionNegotiator';
import type { TransportDependencies } from './TransportDependencies';

interface PeerDirectoryDependencies extends TransportDependencies {
  negotiator: SessionNegotiator;
  outbox: Outbox;
}

/** The devices whose envelopes this device accepts. */
export class PeerDirectory {
  readonly removedDeviceIds = new Emitter<string>();
  private readonly repairTask: RetryingTask;

  constructor(private readonly dependencies: PeerDirectoryDependencies) {
    this.repairTask = new RetryingTask(dependencies, 'transport.offerSessions', () =>
      dependencies.database.runTransaction((transaction) => this.repairSessions(transaction)),
    );
  }

  start(): void {
    this.repairTask.startAttempt();
  }

  stop(): void {
    this.repairTask.stop();
  }

  async listDevices(reader: RecordReader, ownerId: string): Promise<PeerDevice[]> {
    return (await readPeerDevices(reader)).filter((device) => device.ownerId === ownerId);
  }

  /** A known device is left as it is. */
  async addDevice(
    transaction: Transaction,
    device: PeerDevice,
    { offersSession = true } = {},
  ): Promise<void> {
    if (await readPeerDevice(transaction, device.id)) return;
    await this.storeDevice(transaction, device);
    if (offersSession) await this.dependencies.negotiator.offerSession(transaction, device.id);
  }

  /** Has no effect on an unknown device, or on one with a session or an outstanding offer. */
  async offerSessionIfMissing(transaction: Transaction, deviceId: string): Promise<void> {
    if (await transaction.get(sessionRecords.getKey(deviceId))) return;
    if (await readPeerDevice(transaction, deviceId)) {
      await this.dependencies.negotiator.offerSession(transaction, deviceId);
    }
  }

  /** Adds `device` with the session of an invite's handshake, or replaces its session. */
  async startInviteSession(
    transaction: Transaction,
    device: PeerDevice,
    session: Session,
  ): Promise<void> {
    const { negotiator, outbox } = this.dependencies;
    await this.storeDevice(transaction, device);
    await negotiator.startInviteSession(transaction, device.id, session);
    // The relay now accepts the envelopes that it refused while the two were not contacts.
    transaction.afterCommit(() => outbox.getQueue(device.id).resetBackoff());
  }

  /** Removes the device, its session and everything that waits to be sent to it. */
  async removeDevice(transaction: Transaction, deviceId: string): Promise<void> {
    const { crashLog, outbox } = this.dependencies;
    const devices = await readPeerDevices(transaction);
    transaction.set(
      peerDevicesRecord,
      devices.filter(({ id }) => id !== deviceId),
    );
    transaction.remove(sessionRecords.getKey(deviceId));
    transaction.remove(controlPayloadIndexes.getKey(deviceId));
    await outbox.removeQueue(transaction, deviceId);
    transaction.afterCommit(() => this.removedDeviceIds.emit(deviceId));
    transaction.afterCommit(() =>
      crashLog.runInBackground('transport.removeDevice', this.removeQueuedRecords(deviceId)),
    );
  }

  private async storeDevice(transaction: Transaction, device: PeerDevice): Promise<void> {
    const devices = await readPeerDevices(transaction);
    transaction.set(peerDevicesRecord, [...devices.filter(({ id }) => id !== device.id), device]);
  }

  /**
   * A restored phone has its peer devices but no session records. A corrupt outbox entry also
   * requires a new session, because that resends every unconfirmed payload.
   */
  private async repairSessions(transaction: Transaction): Promise<void> {
    const { negotiator, outbox } = this.dependencies;
    const devices = await readPeerDevices(transaction);
    const records = await transaction.getMany(devices.map(({ id }) => sessionRecords.getKey(id)));
    for (const [index, { id }] of devices.entries()) {
      if (!records[index] || outbox.getQueue(id).hasCorruptEntry) {
        await negotiator.offerSession(transaction, id);
      }
    }
  }

  private async removeQueuedRecords(deviceId: string): Promise<void> {
    const { database } = this.dependencies;
    const keys = [
      ...(await database.listKeys(unconfirmedPayloads, deviceId)),
      ...(await database.listKeys(outboxEntries, deviceId)),
    ];
    await database.removeRecords(keys);
  }
}
