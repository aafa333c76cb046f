import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Sheet } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import type { BackupProgress } from '@/models/backup';

import { ProgressCard } from './ProgressCard';

interface BackupControlsProps {
  progress: BackupProgress | null;
}

/** Back up now, which asks first on mobile data, or the running backup's progress. */
export function BackupControls({ progress }: BackupControlsProps): ReactNode {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { backup } = useAccount();
  const { network } = useServices().adapters;
  const [sizeToConfirm, setSizeToConfirm] = useState<number | null>(null);
  const closeSheet = (): void => setSizeToConfirm(null);

  function startBackup(): void {
    closeSheet();
    void backup.runBackup();
  }

  const request = useAsyncAction('backup.estimateDataUsage', async () => {
    if (network.getConnectionType() === 'cellular')
      setSizeToConfirm(await backup.estimateDataUsage());
    else startBackup();
  });

  if (progress) {
    return (
      <>
        <ProgressCard label={t(`backup.run.${progress.phase}`)} fraction={progress.fraction} />
        <Button
          label={t('backup.run.stop')}
          variant="secondary"
          onPress={() => backup.cancelBackup()}
        />
      </>
    );
  }
  return (
    <>
      <ErrorNotice message={request.errorMessage} />
      <Button
        label={t('backup.run.start')}
        icon={CloudUpload}
        isBusy={request.isPending}
        onPress={request.run}
      />
      {sizeToConfirm !== null && (
        <Sheet
          title={t('backup.mobileData.title')}
          message={t('backup.mobileData.message', { size: formatSize(sizeToConfirm) })}
          onClose={closeSheet}
        >
          <Button label={t('backup.mobileData.confirm')} onPress={startBackup} />
          <Button label={t('common.cancel')} variant="secondary" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
