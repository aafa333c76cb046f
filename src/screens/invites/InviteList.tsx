import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, ConfirmSheet, Row, RowGroup, SectionTitle } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useContact } from '@/hooks/useContact';
import { useFormatters } from '@/hooks/useFormatters';
import type { Invite } from '@/services/invites/types';

interface InviteRowProps {
  invite: Invite;
  onRevoke: () => void;
}

function InviteRow({ invite, onRevoke }: InviteRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const name = useContact(invite.contactId)?.label;
  const title = name
    ? t('invites.list.acceptedBy', { name })
    : t(`invites.list.states.${invite.state}`);

  if (invite.state !== 'open') {
    return (
      <Row
        title={title}
        subtitle={t('invites.list.created', { dayAndTime: formatDayAndTime(invite.createdAt) })}
      />
    );
  }
  return (
    <Row
      title={title}
      subtitle={t('invites.list.expires', { dayAndTime: formatDayAndTime(invite.expiresAt) })}
      trailing={<Button label={t('invites.list.revoke')} variant="danger" onPress={onRevoke} />}
    />
  );
}

/** This phone's invites, the open ones first. */
export function InviteList(): ReactNode {
  const { t } = useTranslation();
  const { invites } = useAccount();
  const allInvites = useStore(invites.store, (state) => state.invites);
  const [inviteIdToRevoke, setInviteIdToRevoke] = useState<string | null>(null);
  if (allInvites.length === 0) return null;

  const listedInvites = [
    ...allInvites.filter(({ state }) => state === 'open'),
    ...allInvites.filter(({ state }) => state !== 'open'),
  ];
  return (
    <>
      <SectionTitle>{t('invites.list.title')}</SectionTitle>
      <RowGroup>
        {listedInvites.map((invite) => (
          <InviteRow
            key={invite.id}
            invite={invite}
            onRevoke={() => setInviteIdToRevoke(invite.id)}
          />
        ))}
      </RowGroup>
      {inviteIdToRevoke !== null && (
        <ConfirmSheet
          title={t('invites.list.revokeTitle')}
          message={t('invites.list.revokeMessage')}
          confirmLabel={t('invites.list.revokeConfirm')}
          onConfirm={() => invites.revokeInvite(inviteIdToRevoke)}
          onClose={() => setInviteIdToRevoke(null)}
        />
      )}
    </>
  );
}
