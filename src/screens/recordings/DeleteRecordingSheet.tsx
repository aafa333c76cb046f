import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useContact } from '@/hooks/useContact';
import { useFormatters } from '@/hooks/useFormatters';
import { useToast } from '@/hooks/useToast';
import { getContactName } from '@/locales/getContactName';
import type { Recording } from '@/models/recording';

interface DeleteRecordingSheetProps {
  recording: Recording;
  onClose: () => void;
}

export function DeleteRecordingSheet({ recording, onClose }: DeleteRecordingSheetProps): ReactNode {
  const { t } = useTranslation();
  const { recordings } = useAccount();
  const { formatDayAndTime } = useFormatters();
  const showToast = useToast();
  const name = getContactName(t, useContact(recording.contactId));

  async function deleteRecording(): Promise<void> {
    await recordings.deleteRecording(recording);
    showToast(t('recordings.deleted'));
  }

  return (
    <ConfirmSheet
      title={t('recordings.confirmDelete.title')}
      message={t('recordings.confirmDelete.message', {
        name,
        dayAndTime: formatDayAndTime(recording.createdAt),
      })}
      confirmLabel={t('recordings.confirmDelete.confirm')}
      onConfirm={deleteRecording}
      onClose={onClose}
    />
  );
}
