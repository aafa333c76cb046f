import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MainScreenProps } from '@/navigation/routes';
import { BiometricOffer } from '@/screens/vault/BiometricOffer';

import { AuthenticatedScreen } from './AuthenticatedScreen';

/** Turns biometric unlock on, for a user who knows the PIN. */
export function VaultBiometricsScreen({
  navigation,
  route,
}: MainScreenProps<'VaultBiometrics'>): ReactNode {
  const { t } = useTranslation();
  const { biometryType } = route.params;
  return (
    <AuthenticatedScreen title={t(`vault.biometrics.${biometryType}.name`)}>
      <BiometricOffer biometryType={biometryType} onDone={() => navigation.goBack()} />
    </AuthenticatedScreen>
  );
}
