import { createStore } from 'zustand/vanilla';

import { generateKey } from '@/crypto/random';
import { unwrapNotesKey } from '@/crypto/vaultCipher';
import { AppError, hasErrorCode } from '@/models/AppError';
import { SerialQueue } from '@/models/SerialQueue';
import type { BiometricPrompt } from '@/platform/BiometricStore';
import type { Unsubscribe } from '@/platform/Unsubscribe';

import { BiometricUnlock } from './BiometricUnlock';
import { DraftBuffer } from './DraftBuffer';
import { PinAttemptLimiter } from './PinAttemptLimiter';
import { createHeader, derivePinKey } from './pinWrapping';
import { vaultHeaderRecord, vaultNoteIdsRecord, vaultNoteRecords } from './records';
import { startAutoLock } from './startAutoLock';
import type { VaultDependencies } from './VaultDependencies';
import { VaultSession } from './VaultSession';

interface VaultState {
  hasPin: boolean;
  /** Null while the Vault is locked. */
  session: VaultSession | null;
}

/** Creates, unlocks, locks and erases the Vault. */
export class VaultService {
  readonly store = createStore<VaultState>(() => ({ hasPin: false, session: null }));
  readonly pinAttempts: PinAttemptLimiter;
  readonly biometrics: BiometricUnlock;
  private readonly draftBuffer: DraftBuffer;
  private readonly queue = new SerialQueue();
  private subscriptions: Unsubscribe[] = [];
  private lockCount = 0;

  constructor(private readonly dependencies: VaultDependencies) {
    this.pinAttempts = new PinAttemptLimiter(dependencies);
    this.biometrics = new BiometricUnlock(dependencies);
    this.draftBuffer = new DraftBuffer(dependencies);
  }

  async start(): Promise<void> {
    const [hasPin] = await Promise.all([
      this.hasHeader(),
      this.pinAttempts.start(),
      this.biometrics.start(),
    ]);
    this.store.setState({ hasPin });
    this.subscriptions = [
      startAutoLock(this.dependencies, () => this.lockVault()),
      this.dependencies.lifecycle.subscribe((isForeground) => this.handleLifecycle(isForeground)),
    ];
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.pinAttempts.stop();
    this.lockVault();
  }

  createVault(pin: string): Promise<void> {
    const { crypto, database } = this.dependencies;
    return this.openSession(async () => {
      if (this.store.getState().hasPin)
        throw new AppError('vault_locked', 'a Vault already exists');
      const notesKey = generateKey(crypto);
      const header = await createHeader(this.dependencies, pin, () => notesKey);
      await database.runTransaction((transaction) => transaction.set(vaultHeaderRecord, header));
      this.store.setState({ hasPin: true });
      return notesKey;
    });
  }

  /** Resolves to false if `pin` is wrong. Rejects with `vault_locked_out` during a lockout. */
  async unlockWithPin(pin: string): Promise<boolean> {
    try {
      await this.openSession(() => this.unwrapWithPin(pin));
      return true;
    } catch (error) {
      if (hasErrorCode(error, 'decryption_failed')) return false;
      throw error;
    }
  }

  /** Leaves the Vault locked if the user cancels. */
  unlockWithBiometrics(prompt: BiometricPrompt): Promise<void> {
    return this.openSession(async () => {
      this.pinAttempts.assertNotLockedOut();
      const notesKey = await this.biometrics.readNotesKey(prompt);
      if (notesKey) await this.pinAttempts.resetAttempts();
      return notesKey;
    });
  }

  /** Drops the key and the decrypted notes, and cancels an unlock that is in progress. */
  lockVault(): void {
    const { session } = this.store.getState();
    this.lockCount += 1;
    this.store.setState({ session: null });
    session?.close();
    this.draftBuffer.flushWrite();
  }

  /** Needs an unlocked Vault. It rewrites one record, so exactly one PIN is valid at any time. */
  changePin(newPin: string): Promise<void> {
    const { database } = this.dependencies;
    return this.queue.runTask(async () => {
      const header = await createHeader(this.dependencies, newPin, () => this.getNotesKey());
      await database.runTransaction((transaction) => transaction.set(vaultHeaderRecord, header));
    });
  }

  /** Needs an unlocked Vault. Resolves to false if the user cancels. */
  enableBiometrics(prompt: BiometricPrompt): Promise<boolean> {
    return this.queue.runTask(() => this.biometrics.saveNotesKey(this.getNotesKey(), prompt));
  }

  disableBiometrics(): Promise<void> {
    return this.queue.runTask(() => this.biometrics.deleteNotesKey());
  }

  /** Needs no PIN. The keys go first, so an interruption leaves only undecryptable notes. */
  eraseVault(): Promise<void> {
    const { database } = this.dependencies;
    return this.queue.runTask(async () => {
      this.lockVault();
      await this.biometrics.deleteNotesKey();
      await database.runTransaction((transaction) => {
        transaction.remove(vaultHeaderRecord);
        transaction.remove(vaultNoteIdsRecord);
        this.draftBuffer.removeDraft(transaction);
      });
      this.store.setState({ hasPin: false });
      await this.pinAttempts.resetAttempts();
      await database.removeRecords(await database.listKeys(vaultNoteRecords));
    });
  }

  /** A corrupt header counts: it must neither stop the app nor be replaced without a warning. */
  private async hasHeader(): Promise<boolean> {
    const { entries, corruptNames } = await this.dependencies.database.readRecords([
      vaultHeaderRecord,
    ]);
    return entries.length + corruptNames.length > 0;
  }

  private async unwrapWithPin(pin: string): Promise<Uint8Array> {
    const { crypto, database } = this.dependencies;
    const header = await database.get(vaultHeaderRecord);
    if (!header) throw new AppError('storage_corrupt', 'the Vault header is missing');
    const pinKey = await derivePinKey(this.dependencies, pin, header);
    return this.pinAttempts.runAttempt(() =>
      unwrapNotesKey(crypto, pinKey, header.wrappedNotesKey),
    );
  }

  private openSession(obtainNotesKey: () => Promise<Uint8Array | null>): Promise<void> {
    const { dependencies, draftBuffer, lockCount: initialLockCount } = this;
    return this.queue.runTask(async () => {
      const notesKey = await obtainNotesKey();
      if (!notesKey || this.store.getState().session) return;
      const session = new VaultSession({ ...dependencies, draftBuffer }, notesKey);
      await session.loadContent();
      if (this.lockCount === initialLockCount) this.store.setState({ session });
      else session.close();
    });
  }

  private getNotesKey(): Uint8Array {
    const { session } = this.store.getState();
    if (!session) throw new AppError('vault_locked', 'the Vault has no session');
    return session.getNotesKey();
  }

  private handleLifecycle(isForeground: boolean): void {
    if (isForeground) {
      this.pinAttempts.refreshState();
      this.biometrics.refreshBiometryType();
    } else {
      this.draftBuffer.flushWrite();
    }
  }
}
