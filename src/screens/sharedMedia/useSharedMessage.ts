import { useCallback } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { isMediaContent, type MediaContent } from '@/models/attachment';
import type { Message } from '@/models/message';

import type { SharedItem } from './groupIntoRows';

/** Returns undefined while the message is read, and if it is deleted or corrupt. */
export function useSharedMessage({
  contactId,
  sequence,
}: SharedItem): Message<MediaContent> | undefined {
  const { database, messages } = useAccount();
  const readMessage = useCallback(
    () => messages.repository.readMessageAt(database, contactId, sequence),
    [contactId, database, messages, sequence],
  );
  const [result] = useAsyncResult('sharedMedia.readMessage', readMessage);
  if (result.status !== 'loaded' || !result.value) return undefined;
  const { content } = result.value;
  return isMediaContent(content) ? { ...result.value, content } : undefined;
}
