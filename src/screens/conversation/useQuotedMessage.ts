import { useEffect, useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import type { Message, MessageReference } from '@/models/message';

/** A message is `missing` if it was deleted, never arrived, or cannot be read. */
export type QuotedMessage = Message | 'loading' | 'missing';

/** Reads the original of a quote, and reads it again whenever its record changes. */
export function useQuotedMessage(
  { contactId, id }: MessageReference,
  initialValue: QuotedMessage = 'loading',
): QuotedMessage {
  const { crashLog } = useServices();
  const { database, messages } = useAccount();
  const [quotedMessage, setQuotedMessage] = useState(initialValue);

  useEffect(() => {
    function loadMessage(): void {
      messages.repository.readMessage(database, { contactId, id }).then(
        (message) => setQuotedMessage(message ?? 'missing'),
        (error: unknown) => {
          crashLog.recordError('messages.readQuote', error);
          setQuotedMessage('missing');
        },
      );
    }

    loadMessage();
    return messages.repository.committedRecords.subscribe((records) => {
      if (records.some((record) => record.id === id)) loadMessage();
    });
  }, [contactId, crashLog, database, id, messages]);

  return quotedMessage;
}
