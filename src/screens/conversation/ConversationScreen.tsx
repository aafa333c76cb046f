import { useFocusEffect } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Header, IconButton, ScreenFrame } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useContact } from '@/hooks/useContact';
import { useIsHeightLimited } from '@/hooks/useIsHeightLimited';
import { getContactName } from '@/locales/getContactName';
import { isBlocked } from '@/models/contact';
import type { MainScreenProps } from '@/navigation/routes';
import { StatusBanner } from '@/screens/chats/StatusBanner';
import { MissingContactScreen } from '@/screens/contacts/MissingContactScreen';
import { ClipBanner } from '@/screens/voice/pushToTalk/ClipBanner';
import { useTheme } from '@/theme';

import { ConversationFooter } from './ConversationFooter';
import { ConversationToolbar } from './ConversationToolbar';
import { MessageList } from './MessageList';

export function ConversationScreen({
  navigation,
  route,
}: MainScreenProps<'Conversation'>): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const isHeightLimited = useIsHeightLimited();
  const { messages } = useAccount();
  const { contactId, targetSequence } = route.params;
  const contact = useContact(contactId);

  useFocusEffect(
    useCallback(() => {
      messages.setFocusedConversation(contactId);
      return () => messages.setFocusedConversation(null);
    }, [contactId, messages]),
  );

  if (!contact) return <MissingContactScreen />;
  return (
    <ScreenFrame key={contactId}>
      <Header
        title={getContactName(t, contact)}
        onBack={() => navigation.goBack()}
        leading={
          !hasLargeText && <Avatar fingerprint={contactId} label={contact.label} size={44} />
        }
        trailing={
          <IconButton
            icon={EllipsisVertical}
            label={t('contacts.title')}
            variant="header"
            onPress={() => navigation.navigate('ContactDetails', { contactId })}
          />
        }
      />
      {!isHeightLimited && !isBlocked(contact) && <ConversationToolbar contactId={contactId} />}
      {!isHeightLimited && <StatusBanner onOpenStorage={() => navigation.navigate('Storage')} />}
      {!isHeightLimited && <ClipBanner excludedContactId={contactId} />}
      <MessageList contact={contact} targetSequence={targetSequence} />
      <ConversationFooter contact={contact} />
    </ScreenFrame>
  );
}
