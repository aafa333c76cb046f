import type { Message } from '@/models/message';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { AuthService } from '@/services/identity/AuthService';
import type { MessageService } from '@/services/messaging/MessageService';
import { readMessagePage } from '@/services/messaging/records';
import type { Database } from '@/storage/Database';

interface LostContactDependencies {
  auth: AuthService;
  crashLog: CrashLog;
  database: Database;
  messages: MessageService;
}

/**
 * Fails the `sent` messages of a contact who deleted this phone or restored a backup without it,
 * since no receipt can come. After a new invite, the transport sends them again by itself.
 */
export class LostContactService {
  private unsubscribeFromAuth?: Unsubscribe;

  constructor(private readonly dependencies: LostContactDependencies) {}

  start(): void {
    const { auth, crashLog } = this.dependencies;
    this.unsubscribeFromAuth = auth.store.subscribe(({ account }, previousState) => {
      if (account === previousState.account) return;
      for (const contactId of account?.lostContactIds ?? []) {
        crashLog.runInBackground('contacts.failSentMessages', this.failSentMessages(contactId));
      }
    });
  }

  stop(): void {
    this.unsubscribeFromAuth?.();
  }

  /** Reads backwards, as far as the page of the last delivered message. */
  private async failSentMessages(contactId: string): Promise<void> {
    const { database, messages } = this.dependencies;
    let endSequence = (await messages.repository.readSummary(database, contactId)).nextSequence;
    while (endSequence > 0) {
      const page = await readMessagePage(database, contactId, endSequence);
      const outgoingMessages = page.messages.filter(({ payloadTs }) => payloadTs !== undefined);
      for (const message of outgoingMessages.filter(({ state }) => state === 'sent')) {
        await this.failMessage(message);
      }
      if (outgoingMessages.some(({ state }) => state === 'delivered')) return;
      endSequence = page.startSequence;
    }
  }

  private failMessage(reference: Message): Promise<void> {
    const { database, messages } = this.dependencies;
    return database.runTransaction(async (transaction) => {
      const message = await messages.repository.readMessage(transaction, reference);
      if (message?.state !== 'sent') return;
      await messages.repository.replaceMessage(transaction, { ...message, state: 'failed' });
    });
  }
}
