import { useCallback } from 'react';

import { useMainNavigation } from '@/hooks/useMainNavigation';

/** Returns a function that closes the invite screens and opens a conversation on top of Chats. */
export function useOpenConversation(): (contactId: string) => void {
  const navigation = useMainNavigation();
  return useCallback(
    (contactId) => {
      navigation.popTo('Tabs', { screen: 'Chats' });
      navigation.navigate('Conversation', { contactId });
    },
    [navigation],
  );
}
