import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useMainNavigation } from '@/hooks/useMainNavigation';
import { useServices } from '@/hooks/useServices';

/** Opens Accept invite for a deep link, including one that arrived before the identity existed. */
export function usePendingInviteLink(): void {
  const { inviteLinks } = useServices();
  const navigation = useMainNavigation();
  const link = useStore(inviteLinks.store, (state) => state.pendingLink);

  useEffect(() => {
    if (link === null) return;
    navigation.navigate('AcceptInvite', { link });
    inviteLinks.clearPendingLink();
  }, [inviteLinks, link, navigation]);
}
