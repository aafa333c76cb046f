import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components';
import { useScreenProtection } from '@/hooks/useScreenProtection';

interface ProtectedScreenProps {
  /** Shown while `children` are hidden. */
  header: ReactNode;
  children: ReactNode;
}

/** The root of every screen that shows a note or takes a PIN. */
export function ProtectedScreen({ header, children }: ProtectedScreenProps): ReactNode {
  const { t } = useTranslation();
  const isExposedToCapture = useScreenProtection();
  if (!isExposedToCapture) return children;
  return (
    <Screen header={header}>
      <EmptyState
        icon={EyeOff}
        title={t('vault.captured.title')}
        message={t('vault.captured.message')}
      />
    </Screen>
  );
}
