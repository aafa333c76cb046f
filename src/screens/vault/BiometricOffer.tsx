import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ErrorNotice } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { BiometryType } from '@/platform/BiometricStore';

import { biometryIcons, getBiometricPrompt } from './biometrics';

interface BiometricOfferProps {
  biometryType: BiometryType;
  /** Called when biometric unlock is on, or was declined. */
  onDone: () => void;
}

export function BiometricOffer({ biometryType, onDone }: BiometricOfferProps): ReactNode {
  const { t } = useTranslation();
  const { vault } = useAccount();
  const enabling = useAsyncAction('vault.enableBiometrics', async () => {
    if (await vault.enableBiometrics(getBiometricPrompt(t))) onDone();
  });
  return (
    <EmptyState
      icon={biometryIcons[biometryType]}
      title={t(`vault.biometrics.${biometryType}.offer`)}
      message={t('vault.biometrics.offerMessage')}
    >
      <ErrorNotice message={enabling.errorMessage} />
      <Button
        label={t(`vault.biometrics.${biometryType}.use`)}
        isBusy={enabling.isPending}
        onPress={enabling.run}
      />
      <Button label={t('vault.biometrics.notNow')} variant="secondary" onPress={onDone} />
    </EmptyState>
  );
}
