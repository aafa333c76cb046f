import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ButtonRow, ErrorNotice, HEADER_MAX_FONT_SCALE } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToast } from '@/hooks/useToast';
import type { MediaContent } from '@/models/attachment';
import type { Message } from '@/models/message';

interface ExportButtonsProps {
  message: Message<MediaContent>;
  onExported?: () => void;
}

/** Save and Share, once the attachment is on this phone. */
export function ExportButtons({ message, onExported }: ExportButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { attachments, media } = useAccount();
  const isAvailable = useStore(attachments.getStateStore(message), (state) => state.isAvailable);
  const showToast = useToast();
  const saving = useAsyncAction('media.save', async () => {
    if (!(await media.saveFile(message))) return;
    onExported?.();
    showToast(t('media.saved'));
  });
  const sharing = useAsyncAction('media.share', async () => {
    await media.shareFile(message);
    onExported?.();
  });

  if (!isAvailable) return null;
  return (
    <>
      <ErrorNotice
        message={saving.errorMessage ?? sharing.errorMessage}
        maxFontScale={HEADER_MAX_FONT_SCALE}
      />
      <ButtonRow
        buttons={[
          {
            label: t('common.save'),
            icon: Download,
            isBusy: saving.isPending,
            onPress: saving.run,
          },
          {
            label: t('media.share'),
            icon: Share2,
            isBusy: sharing.isPending,
            onPress: sharing.run,
          },
        ]}
      />
    </>
  );
}
