import type { Database } from '@/storage/Database';
import { defineRecord, READ_AS_ABSENT } from '@/storage/recordKeys';
import type { Transaction } from '@/storage/Transaction';

export const refusedDeviceIdsRecord = defineRecord<string[]>('refusedDeviceIds', READ_AS_ABSENT);

interface RefusalTrackerDependencies {
  database: Database;
  onRefusalsChange: (refusedDeviceIds: string[]) => void;
}

/** Stores the devices for which the relay refused the last envelope. */
export class RefusalTracker {
  private committedIds: string[] = [];

  constructor(private readonly dependencies: RefusalTrackerDependencies) {}

  async start(): Promise<void> {
    const [deviceIds = []] = await this.dependencies.database.getReadable([refusedDeviceIdsRecord]);
    this.publishIds(deviceIds);
  }

  async setRefused(transaction: Transaction, deviceId: string, isRefused: boolean): Promise<void> {
    if (this.committedIds.includes(deviceId) === isRefused) return;
    const storedIds = (await transaction.get(refusedDeviceIdsRecord)) ?? [];
    const otherIds = storedIds.filter((id) => id !== deviceId);
    const deviceIds = isRefused ? [...otherIds, deviceId] : otherIds;
    transaction.set(refusedDeviceIdsRecord, deviceIds);
    transaction.afterCommit(() => this.publishIds(deviceIds));
  }

  private publishIds(deviceIds: string[]): void {
    this.committedIds = deviceIds;
    this.dependencies.onRefusalsChange(deviceIds);
  }
}
