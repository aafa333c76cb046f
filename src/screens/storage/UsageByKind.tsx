import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, IconTile, RowGroup, SectionTitle } from '@/components';
import {
  groupItems,
  type ItemGroup,
  type StorageKind,
  type StoredItem,
  sumItemSizes,
} from '@/models/storageUsage';

import { kindIcons } from './kindIcons';
import { RemoveItemsSheet } from './RemoveItemsSheet';
import { UsageRow } from './UsageRow';

interface UsageByKindProps {
  items: StoredItem[];
  onItemsRemoved: () => void;
}

export function UsageByKind({ items, onItemsRemoved }: UsageByKindProps): ReactNode {
  const { t } = useTranslation();
  const [selectedGroup, setSelectedGroup] = useState<ItemGroup<StorageKind> | null>(null);
  const totalSizeBytes = sumItemSizes(items);
  return (
    <>
      <SectionTitle>{t('storage.byKind')}</SectionTitle>
      <RowGroup>
        {groupItems(items, ({ kind }) => kind).map((group) => (
          <UsageRow
            key={group.key}
            title={t(`storage.kinds.${group.key}`)}
            leading={<IconTile icon={kindIcons[group.key]} />}
            sizeBytes={group.sizeBytes}
            totalSizeBytes={totalSizeBytes}
            onPress={() => setSelectedGroup(group)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textMuted">
        {t('storage.byKindHint')}
      </AppText>
      {selectedGroup && (
        <RemoveItemsSheet
          kind={selectedGroup.key}
          items={selectedGroup.items}
          onItemsRemoved={onItemsRemoved}
          onClose={() => setSelectedGroup(null)}
        />
      )}
    </>
  );
}
