import type { InboxDocument } from '@/backend/InboxGateway';
import { Timer } from '@/services/scheduling/Timer';

import type { EnvelopeReceiver } from './EnvelopeReceiver';
import type { TransportDependencies } from './TransportDependencies';

const COMMIT_RETRY_DELAY_MS = 15_000;

interface InboxProcessorDependencies extends TransportDependencies {
  receiver: EnvelopeReceiver;
  /** Receives the error that prevents storing envelopes, or null after a successful commit. */
  onReceiveErrorChange: (error: unknown) => void;
}

/** Commits inbox documents in batches, and deletes each batch from the server only afterwards. */
export class InboxProcessor {
  private readonly pendingDocuments = new Map<string, InboxDocument>();
  private readonly retryTimer: Timer;
  private isProcessing = false;

  constructor(private readonly dependencies: InboxProcessorDependencies) {
    this.retryTimer = new Timer(dependencies.clock);
  }

  addDocuments(documents: InboxDocument[]): void {
    for (const inboxDocument of documents)
      this.pendingDocuments.set(inboxDocument.id, inboxDocument);
    this.startProcessing();
  }

  hasPendingDocuments(): boolean {
    return this.pendingDocuments.size > 0;
  }

  /** The documents stay on the server, and the next listener reports them again. */
  clearDocuments(): void {
    this.pendingDocuments.clear();
    this.retryTimer.cancel();
  }

  private startProcessing(): void {
    if (!this.isProcessing)
      this.dependencies.crashLog.runInBackground('inbox.receive', this.processDocuments());
  }

  private async processDocuments(): Promise<void> {
    const { backend, crashLog, identity, onReceiveErrorChange, receiver } = this.dependencies;
    this.isProcessing = true;
    try {
      while (this.hasPendingDocuments()) {
        const processedIds = await receiver.receiveBatch([...this.pendingDocuments.values()]);
        for (const id of processedIds) this.pendingDocuments.delete(id);
        crashLog.runInBackground(
          'inbox.delete',
          backend.inbox.deleteEnvelopes(identity.fingerprint, processedIds),
        );
        onReceiveErrorChange(null);
      }
    } catch (error) {
      onReceiveErrorChange(error);
      if (this.hasPendingDocuments())
        this.retryTimer.start(COMMIT_RETRY_DELAY_MS, () => this.startProcessing());
      throw error;
    } finally {
      this.isProcessing = false;
    }
  }
}
