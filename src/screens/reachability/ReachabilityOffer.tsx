import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useIsReplaced } from '@/hooks/useIsReplaced';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { useServices } from '@/hooks/useServices';
import { DETAIL_MAX_FONT_SCALE } from '@/theme';

/** Offers the checks on a phone that can miss calls, from its first contact until they are opened. */
export function ReachabilityOffer(): ReactNode {
  const { t } = useTranslation();
  const { pushGateway } = useServices().adapters;
  const { contacts, reachability } = useAccount();
  const navigation = useMainNavigation();
  const isReplaced = useIsReplaced();
  const hasContact = useStore(contacts.store, (state) => state.contacts.length > 0);
  const isOfferDue = useStore(
    reachability.store,
    ({ isReviewed, problemCount }) => !isReviewed && (problemCount > 0 || !pushGateway),
  );
  if (isReplaced || !hasContact || !isOfferDue) return null;
  return (
    <Notice
      icon={BellRing}
      title={t('reachability.title')}
      message={t('reachability.offer')}
      maxFontScale={DETAIL_MAX_FONT_SCALE}
      onPress={() => navigation.navigate('Reachability')}
    />
  );
}
