import { generateUuid } from '@/crypto/random';
import type { Envelope } from '@/models/envelope';

import { linkContacts } from '../../functions/src/contactLinks';
import { ACCOUNTS, getInboxPath, INVITES } from '../../functions/src/collections';
import { queryInbox } from './server/createFakeInboxGateway';
import { FakeClient } from './server/FakeClient';
import type { FakeServerContext } from './server/FakeConnection';
import { FakeDocumentStore } from './server/FakeDocumentStore';

const DEFAULT_STORAGE_LIMIT_BYTES = 25 * 1024 ** 3;

/**
 * Firebase in memory. It runs the real callables of functions/src and mirrors firestore.rules.
 * It uses no timers: every operation completes in microtasks.
 */
export class FakeServer {
  readonly documents = new FakeDocumentStore();
  private readonly context: FakeServerContext;

  constructor(dependencies: Pick<FakeServerContext, 'clock' | 'crypto'>) {
    this.context = {
      ...dependencies,
      documents: this.documents,
      storageLimitBytes: DEFAULT_STORAGE_LIMIT_BYTES,
    };
  }

  createClient(): FakeClient {
    return new FakeClient(this.context);
  }

  /** Applies to each account from its next `renewQuota`. */
  setStorageLimit(limitBytes: number): void {
    this.context.storageLimitBytes = limitBytes;
  }

  /** Returns the envelopes that wait for `fingerprint`, in `ts` order. */
  listEnvelopes(fingerprint: string): Envelope[] {
    return queryInbox(this.documents, fingerprint).map(({ data }) => data);
  }

  /** Writes any `data` to an inbox, as a faulty or hostile server could. */
  insertInboxDocument(fingerprint: string, documentId: string, data: object): void {
    this.documents.set<object>(getInboxPath(fingerprint), documentId, data);
  }

  deleteInboxDocument(fingerprint: string, documentId: string): void {
    this.documents.delete(getInboxPath(fingerprint), documentId);
  }

  /** Makes two accounts contacts without an invite. */
  linkContacts(firstOwnerId: string, secondOwnerId: string): void {
    const createdAt = this.context.clock.getWallTimeMs();
    linkContacts(this.documents, [firstOwnerId, secondOwnerId], { createdAt });
  }

  /** Makes another installation the active one, as a restore on a new phone does. */
  replaceInstallation(
    fingerprint: string,
    installationId = generateUuid(this.context.crypto),
  ): void {
    const account = this.documents.get(ACCOUNTS, fingerprint);
    if (!account) {
      throw new Error(`No account has the fingerprint ${fingerprint}`);
    }
    this.documents.set(ACCOUNTS, fingerprint, { ...account, installationId });
  }

  /** Marks open invites whose `expiresAt` has passed, as the scheduled clean-up does. */
  expireInvites(): void {
    for (const { id, data } of this.documents.query(INVITES, { state: 'open' })) {
      if (data.expiresAt <= this.context.clock.getWallTimeMs()) {
        this.documents.set(INVITES, id, { ...data, state: 'expired' });
      }
    }
  }
}
