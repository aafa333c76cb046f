import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components';
import { getErrorMessage } from '@/locales/getErrorMessage';
import { hasErrorCode } from '@/models/AppError';
import { insertWordBreaks } from '@/screens/media/insertWordBreaks';
import { mediaIcons } from '@/screens/media/mediaIcons';
import type { SelectionFailure } from '@/services/media/MediaSelection';

interface FailureNoticeProps {
  failure: SelectionFailure;
  isDisabled: boolean;
  onSendAsFile: (itemId: string) => void;
}

/** Says why a file was refused. A photo or video in an unsupported format can be sent as a file. */
export function FailureNotice({
  failure,
  isDisabled,
  onSendAsFile,
}: FailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { error, itemId, name } = failure;
  const isUnsupported = hasErrorCode(error, 'photo_unsupported', 'video_unsupported');
  return (
    <>
      <Notice
        tone="danger"
        title={insertWordBreaks(name) || t('media.file')}
        message={getErrorMessage(t, error)}
      />
      {isUnsupported && itemId !== undefined && (
        <Button
          label={t('media.send.asFile')}
          icon={mediaIcons.file}
          variant="secondary"
          isDisabled={isDisabled}
          onPress={() => onSendAsFile(itemId)}
        />
      )}
    </>
  );
}
