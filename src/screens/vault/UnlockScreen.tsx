import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, Screen } from '@/components';
import { useAccount } from '@/hooks/useAccount';

import { NoPinScreen } from './NoPinScreen';
import { ForgottenPinSheet } from './pin/ForgottenPinSheet';
import { LockoutCountdown } from './pin/LockoutCountdown';
import { UnlockForm } from './pin/UnlockForm';

interface UnlockScreenProps {
  header: ReactNode;
  title?: string;
}

/** Replaces the content of any Vault screen while the Vault is locked. */
export function UnlockScreen({ header, title }: UnlockScreenProps): ReactNode {
  const { t } = useTranslation();
  const { vault } = useAccount();
  const { hasPin } = useStore(vault.store);
  const { remainingLockoutMs } = useStore(vault.pinAttempts.store);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!hasPin) return <NoPinScreen header={header} />;
  return (
    <Screen header={header}>
      {remainingLockoutMs > 0 ? (
        <LockoutCountdown remainingMs={remainingLockoutMs} />
      ) : (
        <UnlockForm title={title ?? t('vault.pin.enter')} />
      )}
      <Button
        label={t('vault.forgot.open')}
        variant="tinted"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ForgottenPinSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
