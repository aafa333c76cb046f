import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';

export function PinWarning(): ReactNode {
  const { t } = useTranslation();
  return <Notice title={t('vault.setup.warningTitle')} message={t('vault.setup.warningMessage')} />;
}
