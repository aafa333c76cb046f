import HardDrive from 'lucide-react-native/icons/hard-drive';
import { type ReactNode, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, LoadingState } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { sumItemSizes } from '@/models/storageUsage';

import { UsageByContact } from './UsageByContact';
import { UsageByKind } from './UsageByKind';
import { FreeSpaceNotice, UsageTotal } from './UsageSummary';

interface UsageReportProps {
  /** Without it, the report covers all contacts and lists them. */
  contactId?: string;
  totalDescription: string;
}

export function UsageReport({ contactId, totalDescription }: UsageReportProps): ReactNode {
  const { t } = useTranslation();
  const { storageUsage } = useAccount();
  const navigation = useMainNavigation();
  const measureUsage = useCallback(
    () => storageUsage.measureUsage(contactId),
    [contactId, storageUsage],
  );
  const [result, reloadUsage] = useAsyncResult('storage.measure', measureUsage);
  useEffect(() => navigation.addListener('focus', reloadUsage), [navigation, reloadUsage]);

  if (result.status === 'loading') return <LoadingState message={t('storage.loading')} />;
  if (result.status === 'failed') {
    return <ErrorState title={t('storage.failed')} error={result.error} onRetry={reloadUsage} />;
  }
  const { items, freeSpaceBytes } = result.value;
  if (items.length === 0) {
    return (
      <EmptyState
        icon={HardDrive}
        title={t('storage.emptyTitle')}
        message={t('storage.emptyMessage')}
      >
        <FreeSpaceNotice freeSpaceBytes={freeSpaceBytes} />
      </EmptyState>
    );
  }
  return (
    <>
      <UsageTotal sizeBytes={sumItemSizes(items)} description={totalDescription} />
      <FreeSpaceNotice freeSpaceBytes={freeSpaceBytes} />
      <UsageByKind items={items} onItemsRemoved={reloadUsage} />
      {contactId === undefined && <UsageByContact items={items} />}
    </>
  );
}
