import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { isAttachmentContent } from '@/models/attachment';
import type { Message } from '@/models/message';

function UploadQuotaNotice({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const store = useAccount().attachments.getStateStore(message);
  const isExceeded = useStore(store, ({ errorCode }) => errorCode === 'quota_exceeded');
  return isExceeded && <Notice message={t('errors.quota_exceeded')} />;
}

interface QuotaNoticeProps {
  /** Newest first. */
  messages: Message[];
}

/** Explains why the newest outgoing attachment was not sent, if the cause is the storage quota. */
export function QuotaNotice({ messages }: QuotaNoticeProps): ReactNode {
  const message = messages.find(
    ({ content, direction }) => direction === 'out' && isAttachmentContent(content),
  );
  return message?.state === 'failed' && <UploadQuotaNotice message={message} />;
}
