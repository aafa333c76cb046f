import { canReactTo, type MessageReference } from '@/models/message';
import { REACTION_PAYLOAD, type ReactionBody, type ReactionKind } from '@/models/reaction';
import type { Transport } from '@/services/transport/createTransport';
import type { IncomingPayload } from '@/services/transport/hooks';
import type { Database } from '@/storage/Database';
import { skipIfCorrupt } from '@/storage/skipIfCorrupt';
import type { Transaction } from '@/storage/Transaction';

import { assertContactWritable } from './assertContactWritable';
import type { MessageRepository } from './MessageRepository';

interface ReactionServiceDependencies {
  database: Database;
  repository: MessageRepository;
  transport: Transport;
}

/** Sends and receives reactions. Each is stored in the record of its message. */
export class ReactionService {
  constructor(private readonly dependencies: ReactionServiceDependencies) {
    dependencies.transport.receiver.registerHandler(REACTION_PAYLOAD, (transaction, payload) =>
      this.receiveReaction(transaction, payload),
    );
  }

  /** Replaces the reaction to an incoming message, or removes it if `kind` is null. */
  setReaction(reference: MessageReference, kind: ReactionKind | null): Promise<void> {
    const { database, repository, transport } = this.dependencies;
    return database.runTransaction(async (transaction) => {
      await assertContactWritable(transaction, reference.contactId);
      const message = await repository.readMessage(transaction, reference);
      if (!message || !canReactTo(message)) return;
      const payloadTs = await transport.sender.sendPayload(transaction, {
        deviceId: message.contactId,
        type: REACTION_PAYLOAD,
        body: { messageId: message.id, kind },
      });
      await repository.replaceMessage(transaction, { ...message, reaction: { kind, payloadTs } });
    });
  }

  private async receiveReaction(
    transaction: Transaction,
    { ts, restoreId, sender, body }: IncomingPayload<ReactionBody>,
  ): Promise<void> {
    const { repository } = this.dependencies;
    const message = await skipIfCorrupt(
      repository.readMessage(transaction, { contactId: sender.id, id: body.messageId }),
    );
    if (message?.direction !== 'out' || message.content.kind === 'call') return;
    // A restore can lower the sender's `ts`.
    const isAfterRestore = restoreId !== undefined && restoreId !== message.reaction?.restoreId;
    if (!isAfterRestore && message.reaction && ts <= message.reaction.payloadTs) return;
    await repository.replaceMessage(transaction, {
      ...message,
      reaction: { kind: body.kind, payloadTs: ts, restoreId },
    });
  }
}
