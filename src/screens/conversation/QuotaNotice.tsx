import HardDrive from 'lucide-react-native/icons/hard-drive';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, HEADER_MAX_FONT_SCALE, Notice, Sheet } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { isAttachmentContent } from '@/models/attachment';
import type { Message } from '@/models/message';

function UploadQuotaNotice({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const store = useAccount().attachments.getStateStore(message);
  const isExceeded = useStore(store, ({ errorCode }) => errorCode === 'quota_exceeded');
  const navigation = useMainNavigation();
  const [isExplaining, setIsExplaining] = useState(false);
  const closeSheet = (): void => setIsExplaining(false);

  function openStorage(): void {
    closeSheet();
    navigation.navigate('Storage');
  }

  if (!isExceeded) return null;
  return (
    <>
      <Notice
        maxFontScale={HEADER_MAX_FONT_SCALE}
        title={t('conversation.quota.title')}
        message={t('conversation.quota.message')}
        onPress={() => setIsExplaining(true)}
      />
      {isExplaining && (
        <Sheet
          title={t('conversation.quota.title')}
          message={t('errors.quota_exceeded')}
          onClose={closeSheet}
          footer={
            <>
              <Button label={t('storage.title')} icon={HardDrive} onPress={openStorage} />
              <Button label={t('common.close')} variant="secondary" onPress={closeSheet} />
            </>
          }
        />
      )}
    </>
  );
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
