import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useWallTime } from '@/hooks/useWallTime';
import { type BackupStatus, isBackupStale } from '@/models/backup';

interface BackupResultProps {
  status: BackupStatus;
}

function LastBackupNotice({ status }: BackupResultProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime, formatSize } = useFormatters();
  const wallTimeMs = useWallTime(useServices().adapters);
  const { lastBackup } = status;
  if (!lastBackup) {
    return (
      <Notice tone="info" title={t('backup.result.none')} message={t('backup.result.noneHint')} />
    );
  }
  const dayAndTime = formatDayAndTime(lastBackup.createdAt);
  const size = formatSize(lastBackup.sizeBytes);
  return isBackupStale(status, wallTimeMs) ? (
    <Notice
      title={t('backup.result.stale', { dayAndTime })}
      message={t('backup.result.staleHint', { size })}
    />
  ) : (
    <Notice
      tone="success"
      title={t('backup.result.succeeded', { dayAndTime })}
      message={t('backup.result.contents', { size })}
    />
  );
}

/** The result of the last run, and the time and size of the copy on the server. */
export function BackupResult({ status }: BackupResultProps): ReactNode {
  const { t } = useTranslation();
  const { lastFailure } = status;
  return (
    <>
      {lastFailure && (
        <Notice
          tone="danger"
          title={t('backup.result.failed')}
          message={t(`errors.${lastFailure.errorCode ?? 'unexpected'}`)}
        />
      )}
      <LastBackupNotice status={status} />
    </>
  );
}
