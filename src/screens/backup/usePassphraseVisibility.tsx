import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { useScreenProtection } from '@/hooks/useScreenProtection';

/** The Show passphrase button and its state. The passphrase stays masked during a screen capture. */
export function usePassphraseVisibility(): { isMasked: boolean; visibilityButton: ReactNode } {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const isExposedToCapture = useScreenProtection();
  const isMasked = !isRevealed || isExposedToCapture;
  return {
    isMasked,
    visibilityButton: (
      <Button
        label={t(isMasked ? 'backup.passphrase.show' : 'backup.passphrase.hide')}
        icon={isMasked ? Eye : EyeOff}
        variant="tinted"
        isDisabled={isExposedToCapture}
        onPress={() => setIsRevealed(isMasked)}
      />
    ),
  };
}
