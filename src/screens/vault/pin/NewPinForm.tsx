import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';

import { PinEntry } from './PinEntry';

interface NewPinFormProps {
  title: string;
  onSubmit: (pin: string) => Promise<void>;
}

/** Asks for a PIN twice, and starts again if the entries differ. */
export function NewPinForm({ title, onSubmit }: NewPinFormProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices().adapters;
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const saving = useAsyncAction('vault.savePin', onSubmit);

  function confirmPin(secondPin: string): void {
    const isMatch = secondPin === firstPin;
    setFirstPin(null);
    setHasMismatch(!isMatch);
    if (isMatch) saving.run(secondPin);
    else haptics.playEffect('error');
  }

  if (firstPin !== null || saving.isPending) {
    return (
      <PinEntry
        title={t('vault.pin.repeat')}
        busyMessage={saving.isPending ? t('vault.pin.saving') : undefined}
        onSubmit={confirmPin}
      />
    );
  }
  return (
    <PinEntry
      title={title}
      errorMessage={hasMismatch ? t('vault.pin.mismatch') : saving.errorMessage}
      onSubmit={setFirstPin}
    />
  );
}
