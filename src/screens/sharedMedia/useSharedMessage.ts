import { useCallback } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { isMediaContent, type MediaContent } from '@/models/attachment';
import type { Message, MessageReference } from '@/models/message';

/** Returns undefined while the message is read, and if it is deleted or corrupt. */
export function useSharedMessage({
  contactId,
  id,
}: MessageReference): Message<MediaContent> | undefined {
  const { database, messages } = useAccount();
  const readMessage = useCallback(
    () => messages.repository.readMessage(database, { contactId, id }),
    [contactId, database, id, messages],
  );
  const [result] = useAsyncResult('sharedMedia.readMessage', readMessage);
  if (result.status !== 'loaded' || !result.value) return undefined;
  const { content } = result.value;
  return isMediaContent(content) ? { ...result.value, content } : undefined;
}
