import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';
import type { MainScreenProps } from '@/navigation/routes';
import { NewPinForm } from '@/screens/vault/pin/NewPinForm';

import { AuthenticatedScreen } from './AuthenticatedScreen';

export function ChangeVaultPinScreen({ navigation }: MainScreenProps<'ChangeVaultPin'>): ReactNode {
  const { t } = useTranslation();
  const { vault } = useAccount();
  const showToast = useToast();

  async function changePin(newPin: string): Promise<void> {
    await vault.changePin(newPin);
    showToast(t('vault.settings.changed'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <AuthenticatedScreen title={t('vault.settings.change')}>
      <NewPinForm title={t('vault.pin.chooseNew')} onSubmit={changePin} />
    </AuthenticatedScreen>
  );
}
