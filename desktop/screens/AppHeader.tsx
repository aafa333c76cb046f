import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Logo } from '@/components';

export function AppHeader(): ReactNode {
  const { t } = useTranslation();
  return <Header title={t('common.appName')} leading={<Logo size={56} />} />;
}
