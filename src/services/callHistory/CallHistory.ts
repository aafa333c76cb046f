import { type Call, isFinalCallState } from '@/models/call';
import type { CallContent } from '@/models/callContent';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { LateCallOutcome } from '@/services/calls/CallRouter';
import type { CallService } from '@/services/calls/CallService';
import { readContact } from '@/services/contacts/records';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { MessageService } from '@/services/messaging/MessageService';
import type { Database } from '@/storage/Database';
import type { Transaction } from '@/storage/Transaction';

interface CallHistoryDependencies {
  calls: Pick<CallService, 'store' | 'subscribeToFinishedCalls' | 'subscribeToLateOutcomes'>;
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
      calls.subscribeToLateOutcomes((outcome) => this.correctMissedCall(outcome)),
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

  private correctMissedCall({ callId, contactId, endReason }: LateCallOutcome): void {
    const { crashLog, database, messages } = this.dependencies;
    const state = endReason === 'answered_elsewhere' ? 'ended' : 'declined';
    const correction = database.runTransaction(async (transaction) => {
      const message = await messages.repository.readMessage(transaction, { id: callId, contactId });
      if (message?.content.kind !== 'call' || message.content.state !== 'missed') return;
      const content: CallContent = { ...message.content, state, endReason };
      await messages.repository.markMessageRead(transaction, message);
      await messages.repository.replaceMessage(transaction, { ...message, content });
    });
    crashLog.runInBackground('callHistory.correct', correction);
  }

  private async writeMessage(transaction: Transaction, call: Call): Promise<void> {
    const { messages } = this.dependencies;
    const { repository } = messages;
    const { id, contactId, direction, startedAt } = call;
    // Deleting a contact ends a call that has not rung yet.
    if (!(await readContact(transaction, contactId))) return;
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
