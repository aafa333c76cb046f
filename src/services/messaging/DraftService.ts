import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '@/platform/AppLifecycle';
import type { Clock } from '@/platform/Clock';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { readContacts } from '@/services/contacts/records';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { Database } from '@/storage/Database';
import { defineCollection } from '@/storage/recordKeys';
import type { Transaction } from '@/storage/Transaction';

import type { MessageService } from './MessageService';

const SAVE_DELAY_MS = 1000;

interface DraftRecord {
  contactId: string;
  text: string;
  replyToId?: string;
}

/** By contact id. */
export const draftRecords = defineCollection<DraftRecord>('draft');

interface DraftsState {
  textByContactId: Record<string, string>;
  /** The id of the message that the next outgoing message quotes. */
  replyToIdByContactId: Record<string, string | undefined>;
}

interface DraftServiceDependencies {
  clock: Clock;
  crashLog: CrashLog;
  database: Database;
  lifecycle: AppLifecycle;
  messages: MessageService;
}

/** The unsent text of each conversation, saved when typing pauses or the app leaves the screen. */
export class DraftService {
  readonly store = createStore<DraftsState>(() => ({
    textByContactId: {},
    replyToIdByContactId: {},
  }));
  private readonly unsavedContactIds = new Set<string>();
  private cancelSaveTimer?: Unsubscribe;
  private unsubscribeFromLifecycle?: Unsubscribe;

  constructor(private readonly dependencies: DraftServiceDependencies) {
    // A push-to-talk clip is sent from another screen, which does not show the quote.
    dependencies.messages.setReplyResolver((transaction, contactId, { kind }) =>
      kind === 'ptt' ? undefined : this.takeReplyToId(transaction, contactId),
    );
  }

  async start(): Promise<void> {
    const { database, lifecycle } = this.dependencies;
    const contacts = await readContacts(database);
    const drafts = await database.getReadable(contacts.map(({ id }) => draftRecords.getKey(id)));
    this.store.setState({
      textByContactId: Object.fromEntries(drafts.map(({ contactId, text }) => [contactId, text])),
      replyToIdByContactId: Object.fromEntries(
        drafts.map(({ contactId, replyToId }) => [contactId, replyToId]),
      ),
    });
    this.unsubscribeFromLifecycle = lifecycle.subscribe(() => void this.saveDrafts());
  }

  stop(): Promise<void> {
    this.unsubscribeFromLifecycle?.();
    return this.saveDrafts();
  }

  setText(contactId: string, text: string): void {
    this.store.setState(({ textByContactId }) => ({
      textByContactId: { ...textByContactId, [contactId]: text },
    }));
    this.scheduleSave(contactId);
  }

  /** Makes the next outgoing message a reply. An undefined `replyToId` cancels that. */
  setReplyToId(contactId: string, replyToId: string | undefined): void {
    this.store.setState(({ replyToIdByContactId }) => ({
      replyToIdByContactId: { ...replyToIdByContactId, [contactId]: replyToId },
    }));
    this.scheduleSave(contactId);
  }

  /**
   * Clears the draft at once, so that typing can continue and a second call sends nothing. If the
   * message cannot be stored, its text returns to the start of the draft.
   */
  async sendDraft(contactId: string): Promise<void> {
    const text = this.getText(contactId);
    if (text.trim() === '') return;
    this.setText(contactId, '');
    try {
      await this.dependencies.messages.sendText(contactId, text);
    } catch (error) {
      this.setText(contactId, text + this.getText(contactId));
      throw error;
    }
    await this.saveDrafts();
  }

  removeDraft(transaction: Transaction, contactId: string): void {
    transaction.remove(draftRecords.getKey(contactId));
    transaction.afterCommit(() => {
      this.setText(contactId, '');
      this.setReplyToId(contactId, undefined);
      this.unsavedContactIds.delete(contactId);
    });
  }

  private getText(contactId: string): string {
    return this.store.getState().textByContactId[contactId] ?? '';
  }

  private getReplyToId(contactId: string): string | undefined {
    return this.store.getState().replyToIdByContactId[contactId];
  }

  /** The draft keeps its quote unless `transaction` commits. */
  private takeReplyToId(transaction: Transaction, contactId: string): string | undefined {
    const replyToId = this.getReplyToId(contactId);
    if (replyToId) transaction.afterCommit(() => this.setReplyToId(contactId, undefined));
    return replyToId;
  }

  private scheduleSave(contactId: string): void {
    this.unsavedContactIds.add(contactId);
    this.cancelSaveTimer?.();
    this.cancelSaveTimer = this.dependencies.clock.startTimer(
      SAVE_DELAY_MS,
      () => void this.saveDrafts(),
    );
  }

  /** Never rejects. After a failure, the next call saves the same drafts again. */
  private async saveDrafts(): Promise<void> {
    const { crashLog, database } = this.dependencies;
    const contactIds = [...this.unsavedContactIds];
    if (contactIds.length === 0) return;
    this.cancelSaveTimer?.();
    this.unsavedContactIds.clear();
    try {
      await database.runTransaction((transaction) => {
        for (const contactId of contactIds) {
          transaction.set(draftRecords.getKey(contactId), {
            contactId,
            text: this.getText(contactId),
            replyToId: this.getReplyToId(contactId),
          });
        }
      });
    } catch (error) {
      crashLog.recordError('drafts.save', error);
      for (const contactId of contactIds) this.unsavedContactIds.add(contactId);
    }
  }
}
