import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmButtons, ProgressBar, Row, RowGroup, Sheet } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useWallTime } from '@/hooks/useWallTime';
import {
  AGE_FILTERS,
  filterItemsByAge,
  type StorageKind,
  type StoredItem,
  sumItemSizes,
} from '@/models/storageUsage';

interface AgeFilterListProps {
  kind: StorageKind;
  items: StoredItem[];
  onSelect: (items: StoredItem[]) => void;
}

function AgeFilterList({ kind, items, onSelect }: AgeFilterListProps): ReactNode {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const wallTimeMs = useWallTime(useServices().adapters);
  return (
    <RowGroup>
      {AGE_FILTERS.map((filter) => {
        const title = t(`storage.ages.${filter}`);
        const selection = filterItemsByAge(items, filter, wallTimeMs);
        if (selection.length === 0) return null;
        const subtitle = t('storage.selection', {
          items: t(`storage.counts.${kind}`, { count: selection.length }),
          size: formatSize(sumItemSizes(selection)),
        });
        return (
          <Row key={filter} title={title} subtitle={subtitle} onPress={() => onSelect(selection)} />
        );
      })}
    </RowGroup>
  );
}

interface RemoveItemsSheetProps extends Omit<AgeFilterListProps, 'onSelect'> {
  onItemsRemoved: () => void;
  onClose: () => void;
}

/** Selects the items of one kind by age, then asks before it removes them. */
export function RemoveItemsSheet({
  kind,
  items,
  onItemsRemoved,
  onClose,
}: RemoveItemsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { storageUsage } = useAccount();
  const showToast = useToast();
  const [selection, setSelection] = useState<StoredItem[]>([]);
  const [progress, setProgress] = useState(0);
  const [abortController] = useState(() => new AbortController());
  const size = formatSize(sumItemSizes(selection));

  async function removeSelection(): Promise<void> {
    const removedItems = await storageUsage.removeItems(selection, {
      onProgress: setProgress,
      signal: abortController.signal,
    });
    showToast(t('storage.freed', { size: formatSize(sumItemSizes(removedItems)) }));
    onItemsRemoved();
  }

  function cancelRemoval(): void {
    abortController.abort();
    onClose();
  }

  if (selection.length === 0) {
    return (
      <Sheet
        title={t(`storage.kinds.${kind}`)}
        message={t('storage.chooseMessage')}
        onClose={onClose}
      >
        <AgeFilterList kind={kind} items={items} onSelect={setSelection} />
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('storage.confirmTitle', {
        items: t(`storage.counts.${kind}`, { count: selection.length }),
      })}
      message={t('storage.confirmMessage', { size })}
      onClose={cancelRemoval}
      footer={
        <ConfirmButtons
          isCancelFirst
          confirmLabel={t('storage.remove')}
          onConfirm={removeSelection}
          onClose={cancelRemoval}
        />
      }
    >
      {progress > 0 && <ProgressBar fraction={progress} label={t('storage.removing')} />}
    </Sheet>
  );
}
