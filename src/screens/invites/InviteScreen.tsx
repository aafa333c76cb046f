import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorState, Header, LoadingState, Screen } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useReloadOnReconnect } from '@/hooks/useReloadOnReconnect';
import type { MainScreenProps } from '@/navigation/routes';

import { CurrentInvite } from './CurrentInvite';
import { InviteList } from './InviteList';

export function InviteScreen({ navigation }: MainScreenProps<'Invite'>): ReactNode {
  const { t } = useTranslation();
  const { invites } = useAccount();
  const ensureInvite = useCallback(() => invites.ensureInvite(), [invites]);
  const [result, reload] = useAsyncResult('invites.ensure', ensureInvite);
  useReloadOnReconnect(result, reload);

  return (
    <Screen header={<Header title={t('invites.invite')} onBack={() => navigation.goBack()} />}>
      {result.status === 'loading' && <LoadingState message={t('invites.create.loading')} />}
      {result.status === 'failed' && (
        <ErrorState
          title={t('invites.create.failureTitle')}
          error={result.error}
          onRetry={reload}
        />
      )}
      {result.status === 'loaded' && (
        <CurrentInvite inviteId={result.value.id} onReplace={reload} />
      )}
      <Button
        label={t('invites.haveInvite')}
        variant="secondary"
        icon={ScanLine}
        onPress={() => navigation.navigate('EnterInvite')}
      />
      <InviteList />
    </Screen>
  );
}
