import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import type { Timeline, TimelineState } from '@/services/messaging/Timeline';

/** Opens a conversation around `targetSequence`, or at its newest message. */
export function useTimeline(contactId: string, targetSequence?: number): [TimelineState, Timeline] {
  const { messages } = useAccount();
  const timeline = useMemo(() => messages.createTimeline(contactId), [contactId, messages]);

  useEffect(() => {
    void timeline.open(targetSequence);
    return () => timeline.close();
  }, [targetSequence, timeline]);

  return [useStore(timeline.store), timeline];
}
