import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import type { BackupStatus } from '@/models/backup';

/** How the copy on the server differs from this phone. */
export function BackupWarnings({ status }: { status: BackupStatus }): ReactNode {
  const { t } = useTranslation();
  const { isPassphrasePending, lastBackup } = status;
  if (!lastBackup) return null;

  const damageCounts = [
    ['omittedFiles', lastBackup.omittedFileCount],
    ['omittedRecords', lastBackup.omittedRecordCount ?? 0],
    ['retainedRecords', lastBackup.retainedRecordCount ?? 0],
  ] as const;
  const warnings: string[] = damageCounts
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`backup.result.${name}`, { count }));
  if (isPassphrasePending) warnings.unshift(t('backup.result.passphrasePending'));
  return warnings.map((warning) => <Notice key={warning} message={warning} />);
}
