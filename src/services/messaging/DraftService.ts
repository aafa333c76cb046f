import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '@/platform/AppLifecycle';
import type { Clock } from '@/platform/Clock';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { readContacts } from '@/services/contacts/records';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { Database } from '@/storage/Database';
import { defineCollection } from '@/storage/recordKeys';

import type { MessageService } from './MessageService';

const SAVE_DELAY_MS = 1000;

/** By contact id. */
export const draftRecords = defineCollection<{ contactId: string; text: string }>('draft');

interface DraftServiceDependencies {
  clock: Clock;
  crashLog: CrashLog;
  database: Database;
  lifecycle: AppLifecycle;
  messages: MessageService;
}

/** The unsent text of each conversation, saved when typing pauses or the app leaves the screen. */
export class DraftService {
  readonly store = createStore<{ textByContactId: Record<string, string> }>(() => ({
    textByContactId: {},
  }));
  private readonly unsavedContactIds = new Set<string>();
  private cancelSaveTimer?: Unsubscribe;
  private unsubscribeFromLifecycle?: Unsubscribe;

  constructor(private readonly dependencies: DraftServiceDependencies) {}

  async start(): Promise<void> {
    const { database, lifecycle } = this.dependencies;
    const contacts = await readContacts(database);
    const drafts = await database.getReadable(contacts.map(({ id }) => draftRecords.getKey(id)));
    this.store.setState({
      textByContactId: Object.fromEntries(drafts.map(({ contactId, text }) => [contactId, text])),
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
    this.unsavedContactIds.add(contactId);
    this.cancelSaveTimer?.();
    this.cancelSaveTimer = this.dependencies.clock.startTimer(
      SAVE_DELAY_MS,
      () => void this.saveDrafts(),
    );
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

  private getText(contactId: string): string {
    return this.store.getState().textByContactId[contactId] ?? '';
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
          });
        }
      });
    } catch (error) {
      crashLog.recordError('drafts.save', error);
      for (const contactId of contactIds) this.unsavedContactIds.add(contactId);
    }
  }
}
