import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ErrorNotice, Notice } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import type { MediaContent } from '@/models/attachment';
import type { Message } from '@/models/message';

import { ExportButtons } from './ExportButtons';

interface MediaActionsProps {
  message: Message<MediaContent>;
  onClose: () => void;
}

/** The part of a message's action sheet that concerns its photo, video or file. */
export function MediaActions({ message, onClose }: MediaActionsProps): ReactNode {
  const { t } = useTranslation();
  const { attachments } = useAccount();
  const { errorCode, isAvailable, status } = useStore(attachments.getStateStore(message));
  return (
    <>
      {status === 'expired' && <Notice message={t('errors.blob_missing')} />}
      {status === 'failed' && <ErrorNotice message={t(`errors.${errorCode ?? 'unexpected'}`)} />}
      {isAvailable && <ExportButtons message={message} onExported={onClose} />}
    </>
  );
}
