import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, EmptyState, LoadingState } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useContact } from '@/hooks/useContact';
import { getContactName } from '@/locales/getContactName';
import { HiddenWhileSharing } from '@/screens/screenShare/HiddenWhileSharing';

import { OpenInviteCard } from './OpenInviteCard';
import { useOpenConversation } from './useOpenConversation';

interface CurrentInviteProps {
  inviteId: string;
  onReplace: () => void;
}

/** The invite at the top of the Invite screen, following its state as it changes. */
export function CurrentInvite({ inviteId, onReplace }: CurrentInviteProps): ReactNode {
  const { t } = useTranslation();
  const { invites } = useAccount();
  const invite = useStore(invites.store, (state) =>
    state.invites.find(({ id }) => id === inviteId),
  );
  const contact = useContact(invite?.contactId);
  const openConversation = useOpenConversation();

  if (contact) {
    return (
      <EmptyState
        icon={HeartHandshake}
        title={t('invites.create.acceptedTitle', { name: getContactName(t, contact) })}
        message={t('invites.create.acceptedMessage')}
      >
        <Button
          label={t('invites.create.openChat')}
          icon={MessageCircle}
          onPress={() => openConversation(contact.id)}
        />
        <Button
          label={t('invites.create.newInvite')}
          variant="tinted"
          icon={Plus}
          onPress={onReplace}
        />
      </EmptyState>
    );
  }
  if (invite?.state === 'accepted')
    return <LoadingState message={t('invites.create.connecting')} />;
  if (!invite?.link) {
    return (
      <EmptyState
        icon={Link2Off}
        title={t('errors.invite_invalid')}
        message={t('invites.create.closedMessage')}
      >
        <Button label={t('invites.create.newInvite')} icon={Plus} onPress={onReplace} />
      </EmptyState>
    );
  }
  return (
    <>
      <HiddenWhileSharing>
        <OpenInviteCard inviteId={invite.id} link={invite.link} />
      </HiddenWhileSharing>
      {invite.isShared && (
        <Button
          label={t('invites.create.newInvite')}
          variant="tinted"
          icon={Plus}
          onPress={onReplace}
        />
      )}
    </>
  );
}
