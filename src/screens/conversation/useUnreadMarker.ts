import { useEffect, useState } from 'react';

import { useAccount } from '@/hooks/useAccount';

interface UnreadMarker {
  /** Where the latest run of unread messages began. */
  sequence?: number;
  /** True while the marker is above the viewport and has never been in it. */
  isUnseen: boolean;
  reportFirstVisible: (firstVisibleSequence: number) => void;
}

interface MarkerState {
  sequence?: number;
  visibility: 'unknown' | 'unseen' | 'seen';
}

/** The marker outlasts the unread state, which is cleared as soon as the conversation is visible. */
export function useUnreadMarker(contactId: string): UnreadMarker {
  const { store } = useAccount().messages;
  const [{ sequence, visibility }, setMarker] = useState<MarkerState>(() => ({
    sequence: store.getState().summaries[contactId]?.firstUnreadSequence ?? undefined,
    visibility: 'unknown',
  }));

  useEffect(
    () =>
      store.subscribe(({ summaries }) => {
        const firstUnreadSequence = summaries[contactId]?.firstUnreadSequence ?? null;
        if (firstUnreadSequence === null) return;
        setMarker({ sequence: firstUnreadSequence, visibility: 'unknown' });
      }),
    [contactId, store],
  );

  function reportFirstVisible(firstVisibleSequence: number): void {
    if (sequence === undefined || visibility === 'seen') return;
    const newVisibility = firstVisibleSequence > sequence ? 'unseen' : 'seen';
    if (newVisibility !== visibility) setMarker({ sequence, visibility: newVisibility });
  }

  return { sequence, isUnseen: visibility === 'unseen', reportFirstVisible };
}
