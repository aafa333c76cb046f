import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/components';
import { useMainNavigation } from '@/hooks/useMainNavigation';

/** Leads from a screen that needs a Vault to the tab that sets one up. */
export function NoPinScreen({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  return (
    <Screen header={header}>
      <EmptyState
        icon={KeyRound}
        title={t('vault.settings.noPinTitle')}
        message={t('vault.settings.noPinMessage')}
      >
        <Button
          label={t('vault.settings.openVault')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Vault' })}
        />
      </EmptyState>
    </Screen>
  );
}
