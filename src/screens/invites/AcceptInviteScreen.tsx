import { type ReactNode, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, LoadingState, Screen } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useReloadOnReconnect } from '@/hooks/useReloadOnReconnect';
import type { MainScreenProps } from '@/navigation/routes';

import { AcceptInviteForm } from './AcceptInviteForm';
import { InviteFailure } from './InviteFailure';
import { useOpenConversation } from './useOpenConversation';

function ReceivedInvite({ link }: { link: string }): ReactNode {
  const { t } = useTranslation();
  const { inviteAcceptance } = useAccount();
  const openConversation = useOpenConversation();
  const openInvite = useCallback(() => inviteAcceptance.openInvite(link), [inviteAcceptance, link]);
  const [result, reload] = useAsyncResult('invites.open', openInvite);
  const invite = result.status === 'loaded' ? result.value : undefined;
  useReloadOnReconnect(result, reload);

  useEffect(() => {
    if (invite?.status === 'accepted') openConversation(invite.contactId);
  }, [invite, openConversation]);

  if (result.status === 'failed') return <InviteFailure error={result.error} onRetry={reload} />;
  if (invite?.status === 'preview') {
    return <AcceptInviteForm preview={invite.preview} onInvalidated={reload} />;
  }
  return <LoadingState message={t('invites.accept.loading')} />;
}

export function AcceptInviteScreen({
  navigation,
  route,
}: MainScreenProps<'AcceptInvite'>): ReactNode {
  const { t } = useTranslation();
  const { link } = route.params;
  return (
    <Screen
      header={<Header title={t('invites.accept.title')} onBack={() => navigation.goBack()} />}
    >
      <ReceivedInvite key={link} link={link} />
    </Screen>
  );
}
