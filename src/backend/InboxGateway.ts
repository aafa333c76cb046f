import type { Envelope } from '@/models/envelope';
import type { Unsubscribe } from '@/platform/Unsubscribe';

/** The number of undeleted documents that `subscribeToInbox` reports at most. */
export const INBOX_WINDOW_SIZE = 200;

/** A document of an inbox. The server is untrusted, so `data` is not yet validated. */
export interface InboxDocument {
  id: string;
  data: unknown;
}

export interface InboxGateway {
  /** Resolves on the relay's acknowledgement. Stays pending while there is no connection. */
  sendEnvelope(envelope: Envelope): Promise<void>;
  /**
   * Reports waiting and newly added documents in `ts` order. The number of reported documents that
   * are not yet deleted is bounded; deleting some releases the next. `onError` ends the listener.
   * `onDrained` is called when the server's inbox is found empty, or its last document is deleted.
   */
  subscribeToInbox(
    fingerprint: string,
    onDocuments: (documents: InboxDocument[]) => void,
    onError: (error: unknown) => void,
    onDrained?: () => void,
  ): Unsubscribe;
  /** Stays pending while there is no connection. */
  deleteEnvelopes(fingerprint: string, documentIds: string[]): Promise<void>;
  /** Queries the server outside the listener's connection, to detect a stalled listener. */
  fetchOldestEnvelopeId(fingerprint: string): Promise<string | null>;
}
