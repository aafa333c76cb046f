import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, Header, Row, RowGroup, Screen } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useRunTask } from '@/hooks/useRunTask';
import type { MainScreenProps } from '@/navigation/routes';
import { biometryIcons } from '@/screens/vault/biometrics';
import { NoPinScreen } from '@/screens/vault/NoPinScreen';
import { PinWarning } from '@/screens/vault/PinWarning';

export function VaultPinScreen({ navigation }: MainScreenProps<'VaultPin'>): ReactNode {
  const { t } = useTranslation();
  const { vault } = useAccount();
  const runTask = useRunTask();
  const { hasPin } = useStore(vault.store);
  const { biometryType, isEnabled } = useStore(vault.biometrics.store);

  function toggleBiometrics(): void {
    if (isEnabled) runTask('vault.disableBiometrics', vault.disableBiometrics());
    else if (biometryType) navigation.navigate('VaultBiometrics', { biometryType });
  }

  const header = <Header title={t('vault.settings.title')} onBack={() => navigation.goBack()} />;
  if (!hasPin) return <NoPinScreen header={header} />;
  return (
    <Screen header={header}>
      <RowGroup>
        <Row
          icon={KeyRound}
          title={t('vault.settings.change')}
          onPress={() => navigation.navigate('ChangeVaultPin')}
        />
        {biometryType && (
          <Row
            icon={biometryIcons[biometryType]}
            title={t(`vault.biometrics.${biometryType}.name`)}
            subtitle={t(isEnabled ? 'vault.biometrics.on' : 'vault.biometrics.off')}
            trailing={
              <Button
                label={t(isEnabled ? 'vault.biometrics.turnOff' : 'vault.biometrics.turnOn')}
                variant="tinted"
                onPress={toggleBiometrics}
              />
            }
          />
        )}
      </RowGroup>
      <PinWarning />
    </Screen>
  );
}
