import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Header, Screen } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { ProtectedScreen } from '@/screens/vault/ProtectedScreen';
import { UnlockScreen } from '@/screens/vault/UnlockScreen';

interface AuthenticatedScreenProps {
  title: string;
  children: ReactNode;
}

/** Shows `children` only after a fresh unlock, and leaves the Vault locked. */
export function AuthenticatedScreen({ title, children }: AuthenticatedScreenProps): ReactNode {
  const { t } = useTranslation();
  const { vault } = useAccount();
  const navigation = useMainNavigation();
  const { session } = useStore(vault.store);

  useLayoutEffect(() => {
    vault.lockVault();
    return () => vault.lockVault();
  }, [vault]);

  const header = <Header title={title} onBack={() => navigation.goBack()} />;
  return (
    <ProtectedScreen header={header}>
      {session ? (
        <Screen header={header}>{children}</Screen>
      ) : (
        <UnlockScreen header={header} title={t('vault.pin.enterCurrent')} />
      )}
    </ProtectedScreen>
  );
}
