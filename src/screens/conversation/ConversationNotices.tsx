import Clock from 'lucide-react-native/icons/clock';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { HEADER_MAX_FONT_SCALE, Notice } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useIsReplaced } from '@/hooks/useIsReplaced';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { useServices } from '@/hooks/useServices';
import { useWallTime } from '@/hooks/useWallTime';
import { getContactName } from '@/locales/getContactName';
import { type Contact, isBlocked } from '@/models/contact';
import { isReceiptOverdue, type Message } from '@/models/message';
import { NeedsLabelNotice } from '@/screens/contacts/NeedsLabelNotice';
import { spacing } from '@/theme';

import { QuotaNotice } from './QuotaNotice';

/** True if a message is overdue and no later outgoing message was delivered. */
function isDeliveryStalled(messages: Message[], wallTimeMs: number): boolean {
  for (const message of messages) {
    if (message.direction === 'out' && message.state === 'delivered') return false;
    if (isReceiptOverdue(message, wallTimeMs)) return true;
  }
  return false;
}

interface ConversationNoticesProps {
  contact: Contact;
  /** Newest first. */
  messages: Message[];
}

/** Notices about this contact, shown after the newest message. */
export function ConversationNotices({ contact, messages }: ConversationNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { auth, transport } = useAccount();
  const navigation = useMainNavigation();
  const isReplaced = useIsReplaced();
  const wallTimeMs = useWallTime(useServices().adapters);
  const isRefused = useStore(transport.store, ({ refusedDeviceIds }) =>
    refusedDeviceIds.includes(contact.id),
  );
  const lostContactIds = useStore(auth.store, ({ account }) => account?.lostContactIds);
  const needsInvite = isRefused || lostContactIds?.includes(contact.id);
  const name = getContactName(t, contact);
  if (isReplaced || isBlocked(contact)) return null;

  return (
    <View style={styles.notices}>
      {/* Adds one gap before the first notice, and no height if there is none. */}
      <View />
      <NeedsLabelNotice contact={contact} />
      <QuotaNotice messages={messages} />
      {needsInvite && (
        <Notice
          maxFontScale={HEADER_MAX_FONT_SCALE}
          icon={UserRoundPlus}
          title={t('conversation.needsInvite.title')}
          message={t('conversation.needsInvite.message', { name })}
          onPress={() => navigation.navigate('Invite')}
        />
      )}
      {!needsInvite && isDeliveryStalled(messages, wallTimeMs) && (
        <Notice
          maxFontScale={HEADER_MAX_FONT_SCALE}
          icon={Clock}
          title={t('conversation.receiptOverdue.title')}
          message={t('conversation.receiptOverdue.message', { name })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.sm } });
