import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import type { TimelineState } from '@/services/messaging/Timeline';

/** The loaded messages of a conversation. A failure to load is reported through `status`. */
export function useTimeline(contactId: string): TimelineState & { loadOlderPage: () => void } {
  const { messages } = useAccount();
  const timeline = useMemo(() => messages.createTimeline(contactId), [contactId, messages]);

  useEffect(() => {
    void timeline.open();
    return () => timeline.close();
  }, [timeline]);

  return { ...useStore(timeline.store), loadOlderPage: () => void timeline.loadOlderPage() };
}
