import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Avatar, Icon, LoadingState, TouchableCard } from '@/components';
import { getContactName } from '@/locales/getContactName';
import { isFinalCallState } from '@/models/call';
import type { Contact } from '@/models/contact';
import { createStylesHook, spacing } from '@/theme';

import { useDesktopAccount } from '../../hooks/useDesktop';

interface ContactRowProps {
  contact: Contact;
  isSelected: boolean;
  onPress: () => void;
}

function ContactRow({ contact, isSelected, onPress }: ContactRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isInCall = useStore(
    useDesktopAccount().calls.store,
    ({ call }) => call !== null && !isFinalCallState(call.state),
  );
  const name = getContactName(t, contact);
  return (
    <TouchableCard
      aria-label={name}
      aria-current={isSelected}
      isDisabled={isInCall && !isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Avatar fingerprint={contact.id} label={contact.label} size={48} />
      <View style={styles.rowText}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {name}
        </AppText>
        {isInCall && isSelected && (
          <AppText variant="caption" color="textMuted">
            {t('desktopClient.contacts.inCall')}
          </AppText>
        )}
      </View>
      {isSelected && <Icon glyph={ChevronRight} color="primary" />}
    </TouchableCard>
  );
}

export interface ContactListProps {
  selectedId: string | undefined;
  onSelect: (contactId: string) => void;
}

export function ContactList({ selectedId, onSelect }: ContactListProps): ReactNode {
  const { t } = useTranslation();
  const { contacts, ownerLabel } = useStore(useDesktopAccount().contacts.store);
  const styles = useStyles();
  if (ownerLabel === null) return <LoadingState message={t('desktopClient.contacts.loading')} />;
  return (
    <FlatList
      data={[...contacts].sort((first, second) => first.label.localeCompare(second.label))}
      renderItem={({ item }) => (
        <ContactRow
          contact={item}
          isSelected={item.id === selectedId}
          onPress={() => onSelect(item.id)}
        />
      )}
      ListEmptyComponent={
        <AppText color="textMuted" isCentered style={styles.emptyText}>
          {t('desktopClient.contacts.none')}
        </AppText>
      }
      contentContainerStyle={styles.list}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  selectedRow: { borderColor: colors.primary, backgroundColor: colors.surfaceTint },
  rowText: { flex: 1 },
  emptyText: { padding: spacing.xl },
}));
