import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, EmptyState, Screen } from '@/components';
import { useAccount } from '@/hooks/useAccount';

import { BiometricOffer } from './BiometricOffer';
import { NoteList } from './notes/NoteList';
import { NewPinForm } from './pin/NewPinForm';
import { PinWarning } from './PinWarning';
import { ProtectedScreen } from './ProtectedScreen';
import { UnlockScreen } from './UnlockScreen';
import { VaultTabHeader } from './VaultTabHeader';

function VaultContent({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { vault } = useAccount();
  const { hasPin, session } = useStore(vault.store);
  const { biometryType, isEnabled } = useStore(vault.biometrics.store);
  const [setupStep, setSetupStep] = useState<'pin' | 'biometrics' | null>(null);

  async function createVault(pin: string): Promise<void> {
    await vault.createVault(pin);
    setSetupStep(biometryType ? 'biometrics' : null);
  }

  // Each step has a key, so that it does not inherit the scroll offset of the previous one.
  if (setupStep === 'pin') {
    return (
      <Screen key={setupStep} header={header}>
        <NewPinForm title={t('vault.pin.choose')} onSubmit={createVault} />
        <Button label={t('common.cancel')} variant="tinted" onPress={() => setSetupStep(null)} />
      </Screen>
    );
  }
  if (!hasPin) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={LockKeyhole}
          title={t('vault.setup.title')}
          message={t('vault.setup.message')}
        >
          <PinWarning />
          <Button label={t('vault.setup.start')} onPress={() => setSetupStep('pin')} />
        </EmptyState>
      </Screen>
    );
  }
  if (!session) return <UnlockScreen header={header} />;
  if (setupStep === 'biometrics' && biometryType && !isEnabled) {
    return (
      <Screen key={setupStep} header={header}>
        <BiometricOffer biometryType={biometryType} onDone={() => setSetupStep(null)} />
      </Screen>
    );
  }
  return <NoteList header={header} session={session} />;
}

/** The Vault tab: set-up, the PIN pad or the notes. */
export function VaultScreen(): ReactNode {
  const header = <VaultTabHeader />;
  return (
    <ProtectedScreen header={header}>
      <VaultContent header={header} />
    </ProtectedScreen>
  );
}
