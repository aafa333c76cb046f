import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useAccount } from '@/hooks/useAccount';
import { describeMessage } from '@/screens/chats/describeMessage';

/** Has the screen reader speak each message that arrives in the visible conversation. */
export function useIncomingAnnouncements(): void {
  const { t } = useTranslation();
  const { messages } = useAccount();

  useFocusEffect(
    useCallback(
      () =>
        messages.receivedMessages.subscribe((message) => {
          if (!messages.isConversationVisible(message.contactId)) return;
          AccessibilityInfo.announceForAccessibility(describeMessage(t, message));
        }),
      [messages, t],
    ),
  );
}
