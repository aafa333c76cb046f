import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import type { MessageReference } from '@/models/message';
import { DETAIL_MAX_FONT_SCALE } from '@/theme';

/** Says why the upload or download of a message's attachment failed, if it did. */
export function TransferFailureNotice({ message }: { message: MessageReference }): ReactNode {
  const { t } = useTranslation();
  const { errorCode, status } = useStore(useAccount().attachments.getStateStore(message));
  if (status !== 'expired' && status !== 'failed') return null;
  return (
    <Notice
      maxFontScale={DETAIL_MAX_FONT_SCALE}
      tone={status === 'expired' ? 'warning' : 'danger'}
      message={t(
        status === 'expired' ? 'errors.blob_missing' : `errors.${errorCode ?? 'unexpected'}`,
      )}
    />
  );
}
