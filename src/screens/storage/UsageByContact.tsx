import { type ReactNode, useDeferredValue } from 'react';

import { Avatar, RowGroup, SectionTitle } from '@/components';
import { useContact } from '@/hooks/useContact';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { useTranslateFunction } from '@/hooks/useTranslateFunction';
import { getContactName } from '@/locales/getContactName';
import { groupItems, type StoredItem, sumItemSizes } from '@/models/storageUsage';

import { UsageRow } from './UsageRow';

/** The later rows start below the screen, so they render after its first frame. */
const INITIAL_ROW_COUNT = 4;

interface ContactUsageRowProps {
  contactId: string;
  sizeBytes: number;
  totalSizeBytes: number;
}

function ContactUsageRow({ contactId, ...sizes }: ContactUsageRowProps): ReactNode {
  const t = useTranslateFunction();
  const navigation = useMainNavigation();
  const contact = useContact(contactId);
  return (
    <UsageRow
      title={getContactName(t, contact)}
      leading={<Avatar fingerprint={contactId} label={contact?.label ?? ''} size={42} />}
      onPress={() => navigation.navigate('ContactStorage', { contactId })}
      {...sizes}
    />
  );
}

export function UsageByContact({ items }: { items: StoredItem[] }): ReactNode {
  const t = useTranslateFunction();
  const totalSizeBytes = sumItemSizes(items);
  const rowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  return (
    <>
      <SectionTitle>{t('storage.byContact')}</SectionTitle>
      <RowGroup>
        {groupItems(items, ({ contactId }) => contactId)
          .slice(0, rowCount)
          .map(({ key, sizeBytes }) => (
            <ContactUsageRow
              key={key}
              contactId={key}
              sizeBytes={sizeBytes}
              totalSizeBytes={totalSizeBytes}
            />
          ))}
      </RowGroup>
    </>
  );
}
