import { useEffect, useEffectEvent } from 'react';

import { useAccount } from '@/hooks/useAccount';

/** Calls `listener` whenever an outgoing message is added to the conversation. */
export function useSentMessageListener(contactId: string, listener: () => void): void {
  const { store } = useAccount().messages;
  const notifyListener = useEffectEvent(listener);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const message = state.summaries[contactId]?.lastMessage;
        const firstNewSequence = previousState.summaries[contactId]?.nextSequence ?? 0;
        if (message?.direction === 'out' && message.sequence >= firstNewSequence) notifyListener();
      }),
    [contactId, store],
  );
}
