import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import { useOpenConversation } from '@/screens/invites/useOpenConversation';

/** Opens the conversation of a tapped notification, including one that launched the app. */
export function usePendingConversation(): void {
  const { notifications } = useAccount();
  const openConversation = useOpenConversation();
  const contactId = useStore(notifications.store, (state) => state.pendingContactId);

  useEffect(() => {
    if (contactId === null) return;
    openConversation(contactId);
    notifications.clearPendingContact();
  }, [contactId, notifications, openConversation]);
}
