import KeyRound from 'lucide-react-native/icons/key-round';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, ConfirmButtons, IconBadge, Notice, Sheet } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useToast } from '@/hooks/useToast';

/** Explains that a PIN cannot be recovered, then asks before it erases the Vault. */
export function ForgottenPinSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { vault } = useAccount();
  const showToast = useToast();
  const { biometryType, isEnabled } = useStore(vault.biometrics.store);
  const [isConfirming, setIsConfirming] = useState(false);

  async function eraseVault(): Promise<void> {
    await vault.eraseVault();
    showToast(t('vault.forgot.erased'));
  }

  if (isConfirming) {
    return (
      <Sheet
        title={t('vault.forgot.confirmTitle')}
        message={t('vault.forgot.confirmMessage')}
        illustration={<IconBadge icon={TriangleAlert} size={96} />}
        onClose={onClose}
        footer={
          <ConfirmButtons
            confirmLabel={t('vault.forgot.confirm')}
            onConfirm={eraseVault}
            onClose={onClose}
          />
        }
      />
    );
  }
  // Erase comes last, where the next step has Cancel, so that a double tap erases nothing.
  return (
    <Sheet
      title={t('vault.forgot.open')}
      message={t('vault.forgot.message')}
      illustration={<IconBadge icon={KeyRound} size={96} />}
      onClose={onClose}
    >
      {isEnabled && biometryType && (
        <Notice tone="info" message={t(`vault.forgot.biometricHint.${biometryType}`)} />
      )}{' '}
      <Button label={t('common.close')} variant="secondary" onPress={onClose} />
      <Button
        label={t('vault.forgot.erase')}
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
    </Sheet>
  );
}
