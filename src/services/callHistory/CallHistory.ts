import { type Call, isFinalCallState } from '@/models/call';
import type { CallContent } from '@/models/callContent';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { CallService } from '@/services/calls/CallService';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { MessageService } from '@/services/messaging/MessageService';
import type { Database } from '@/storage/Database';
import type { Transaction } from '@/storage/Transaction';

interface CallHistoryDependencies {
  calls: Pick<CallService, 'store' | 'subscribeToFinishedCalls'>;
  crashLog: CrashLog;
  database: Database;
  messages: MessageService;
}

function createContent({ mode, path, state, endReason, durationMs }: Call): CallContent {
  const finalState = isFinalCallState(state) ? state : 'ended';
  return { kind: 'call', mode, path, state: finalState, endReason, durationMs };
}

/** Adds each call to its conversation, as a local message with the call's id. */
export class CallHistory {
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly dependencies: CallHistoryDependencies) {}

  start(): void {
    const { calls } = this.dependencies;
    this.subscriptions = [
      // Saving on connect keeps the entry if the process ends during the call.
      calls.store.subscribe(({ call }, previous) => {
        if (call?.state === 'active' && previous.call?.state === 'connecting') this.saveCall(call);
      }),
      calls.subscribeToFinishedCalls((call) => this.saveCall(call)),
    ];
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  private saveCall(call: Call): void {
    const { crashLog, database } = this.dependencies;
    crashLog.runInBackground(
      'callHistory.save',
      database.runTransaction((transaction) => this.writeMessage(transaction, call)),
    );
  }

  private async writeMessage(transaction: Transaction, call: Call): Promise<void> {
    const { messages } = this.dependencies;
    const { repository } = messages;
    const { id, contactId, direction, startedAt } = call;
    const content = createContent(call);

    if (await repository.isKnownMessage(transaction, call)) {
      const message = await repository.readMessage(transaction, call);
      if (message?.content.kind === 'call') {
        await repository.replaceMessage(transaction, { ...message, content });
      }
      return;
    }
    const isMissed = direction === 'in' && call.state === 'missed';
    await repository.appendMessage(
      transaction,
      { id, contactId, direction, content, sentAt: startedAt, state: 'delivered' },
      { isUnread: isMissed && !messages.isConversationVisible(contactId) },
    );
  }
}
