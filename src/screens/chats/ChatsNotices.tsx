import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import { StaleBackupNotice } from '@/screens/backup/StaleBackupNotice';
import { NeedsLabelNotice } from '@/screens/contacts/NeedsLabelNotice';
import { PendingAcceptanceNotice } from '@/screens/invites/PendingAcceptanceNotice';
import { ReachabilityOffer } from '@/screens/reachability/ReachabilityOffer';
import { spacing } from '@/theme';

/** Notices that scroll with the list of chats. */
export function ChatsNotices(): ReactNode {
  const account = useAccount();
  const { contacts } = useStore(account.contacts.store);
  const { pendingAcceptances } = useStore(account.inviteAcceptance.store);
  return (
    <View style={styles.notices}>
      {pendingAcceptances.map((acceptance) => (
        <PendingAcceptanceNotice key={acceptance.inviteId} acceptance={acceptance} />
      ))}
      {contacts
        .filter(({ needsLabel }) => needsLabel)
        .map((contact) => (
          <NeedsLabelNotice key={contact.id} contact={contact} />
        ))}
      <ReachabilityOffer />
      <StaleBackupNotice />
      {/* Adds one gap after the last notice, and no height if there is none. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.md } });
