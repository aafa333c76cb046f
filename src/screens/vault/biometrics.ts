/** How biometric unlock is presented on every Vault screen. */
import type { TFunction } from 'i18next';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';

import type { IconGlyph } from '@/components';
import type { BiometricPrompt, BiometryType } from '@/platform/BiometricStore';

export const biometryIcons: Record<BiometryType, IconGlyph> = {
  face: ScanFace,
  fingerprint: FingerprintPattern,
};

export function getBiometricPrompt(t: TFunction): BiometricPrompt {
  return { title: t('vault.biometrics.promptTitle'), cancelLabel: t('common.cancel') };
}
