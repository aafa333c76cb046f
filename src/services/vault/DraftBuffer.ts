import { MAX_VALUE_LENGTH } from '@/platform/KeyValueStore';
import { Timer } from '@/services/scheduling/Timer';
import type { Transaction } from '@/storage/Transaction';

import { vaultDraftRecord } from './records';
import type { VaultDependencies } from './VaultDependencies';

const WRITE_DELAY_MS = 500;
/** Leaves room for the base64 of the storage encryption. */
const MAX_STORED_LENGTH = MAX_VALUE_LENGTH / 2;

/**
 * Debounces writes of the encrypted draft. It holds no key and outlives a lock, so a draft that
 * could not be written is still there at the next unlock.
 */
export class DraftBuffer {
  private readonly writeTimer: Timer;
  private unwrittenCiphertext?: string;

  constructor(private readonly dependencies: VaultDependencies) {
    this.writeTimer = new Timer(dependencies.clock);
  }

  async readCiphertext(): Promise<string | undefined> {
    if (this.unwrittenCiphertext !== undefined) return this.unwrittenCiphertext;
    const [storedCiphertext] = await this.dependencies.database.getReadable([vaultDraftRecord]);
    return storedCiphertext;
  }

  scheduleWrite(ciphertext: string): void {
    this.unwrittenCiphertext = ciphertext;
    this.writeTimer.start(WRITE_DELAY_MS, () => this.flushWrite());
  }

  flushWrite(): void {
    const { crashLog, database } = this.dependencies;
    this.writeTimer.cancel();
    if (this.unwrittenCiphertext === undefined) return;
    crashLog.runInBackground(
      'vault.writeDraft',
      database.runTransaction((transaction) => this.writeDraft(transaction)),
    );
  }

  removeDraft(transaction: Transaction): void {
    transaction.remove(vaultDraftRecord);
    transaction.afterCommit(() => {
      this.unwrittenCiphertext = undefined;
    });
  }

  private writeDraft(transaction: Transaction): void {
    const ciphertext = this.unwrittenCiphertext;
    if (ciphertext === undefined || ciphertext.length > MAX_STORED_LENGTH) return;
    transaction.set(vaultDraftRecord, ciphertext);
    transaction.afterCommit(() => {
      if (this.unwrittenCiphertext === ciphertext) this.unwrittenCiphertext = undefined;
    });
  }
}
