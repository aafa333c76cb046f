import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { biometryIcons, getBiometricPrompt } from '@/screens/vault/biometrics';

import { PinEntry } from './PinEntry';
import type { PinKeyProps } from './PinKeypad';

export function UnlockForm({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const { vault } = useAccount();
  const { haptics } = useServices().adapters;
  const { remainingAttemptCount } = useStore(vault.pinAttempts.store);
  const { biometryType, isEnabled } = useStore(vault.biometrics.store);
  const [isPinWrong, setIsPinWrong] = useState(false);
  const unlocking = useAsyncAction('vault.unlock', (unlockVault: () => Promise<void>) => {
    setIsPinWrong(false);
    return unlockVault();
  });

  async function unlockWithPin(pin: string): Promise<void> {
    if (await vault.unlockWithPin(pin)) return;
    haptics.playEffect('error');
    setIsPinWrong(true);
  }

  function getBiometricKey(): PinKeyProps | undefined {
    if (!isEnabled || !biometryType) return undefined;
    return {
      label: t(`vault.biometrics.${biometryType}.use`),
      icon: biometryIcons[biometryType],
      onPress: () => unlocking.run(() => vault.unlockWithBiometrics(getBiometricPrompt(t))),
    };
  }

  return (
    <PinEntry
      title={title}
      errorMessage={
        isPinWrong ? t('vault.pin.wrong', { count: remainingAttemptCount }) : unlocking.errorMessage
      }
      busyMessage={unlocking.isPending ? t('vault.pin.checking') : undefined}
      extraKey={getBiometricKey()}
      onSubmit={(pin) => unlocking.run(() => unlockWithPin(pin))}
    />
  );
}
