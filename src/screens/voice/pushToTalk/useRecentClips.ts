import { useEffect } from 'react';

import type { AudioContent } from '@/models/attachment';
import type { Message } from '@/models/message';
import { isClip } from '@/models/voice';
import { useTimeline } from '@/screens/conversation/useTimeline';
import type { TimelineState } from '@/services/messaging/Timeline';

/** Bounds the records that are read. Older clips remain in the conversation. */
const SCANNED_MESSAGE_COUNT = 200;

export interface RecentClips {
  /** Newest first. */
  clips: Message<AudioContent>[];
  status: TimelineState['status'];
  retryLoading: () => void;
}

/** The clips among the newest messages of a conversation. */
export function useRecentClips(contactId: string): RecentClips {
  const [{ messages, hasOlder, status }, timeline] = useTimeline(contactId);
  const needsOlderPage = status === 'ready' && hasOlder && messages.length < SCANNED_MESSAGE_COUNT;

  useEffect(() => {
    if (needsOlderPage) void timeline.loadOlderPage();
  }, [messages.length, needsOlderPage, timeline]);

  return {
    clips: messages.filter(isClip),
    status: needsOlderPage ? 'loading' : status,
    retryLoading: () => void timeline.retryFailedRequest(),
  };
}
