import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Row } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useMainNavigation } from '@/hooks/useMainNavigation';

/** Opens the checks from Settings. */
export function ReachabilityRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const count = useStore(useAccount().reachability.store, (state) => state.problemCount);
  return (
    <Row
      icon={BellRing}
      title={t('reachability.title')}
      subtitle={count > 0 ? t('reachability.problems', { count }) : undefined}
      onPress={() => navigation.navigate('Reachability')}
    />
  );
}
