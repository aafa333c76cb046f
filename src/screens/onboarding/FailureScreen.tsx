import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, Header, Logo, Screen } from '@/components';

interface FailureScreenProps {
  error: unknown;
  onRetry: () => void;
  showsReinstallAdvice?: boolean;
}

/** Replaces the whole app after a start-up failure or a rendering error. */
export function FailureScreen({
  error,
  onRetry,
  showsReinstallAdvice,
}: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('common.appName')} leading={<Logo size={56} />} />}>
      <ErrorState
        title={t('onboarding.failureTitle')}
        error={error}
        onRetry={onRetry}
        advice={showsReinstallAdvice ? t('onboarding.reinstallAdvice') : undefined}
      />
    </Screen>
  );
}
