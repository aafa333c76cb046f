import type { TouchableProps } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useToast } from '@/hooks/useToast';
import { useTranslateFunction } from '@/hooks/useTranslateFunction';
import type { MediaContent } from '@/models/attachment';
import type { Message } from '@/models/message';
import { type Transfer, useTransfer } from '@/screens/media/bubbles/useTransfer';
import { describeMedia } from '@/screens/media/describeMedia';
import { useOpenAttachment } from '@/screens/media/useOpenAttachment';

interface SharedItemButton {
  buttonProps: Pick<TouchableProps, 'aria-label' | 'isDisabled' | 'onPress'>;
  transfer: Transfer;
  /** True while the file is downloaded or decrypted. */
  isBusy: boolean;
}

/** A tap opens or downloads the attachment, as it does on the message's bubble. */
export function useSharedItemButton(message: Message<MediaContent>): SharedItemButton {
  const t = useTranslateFunction();
  const { formatDayAndTime } = useFormatters();
  const showToast = useToast();
  const transfer = useTransfer(message);
  const { openAttachment, isOpening } = useOpenAttachment(message);
  // On a bubble, a tap resends a failed message. Here nothing would tell the user that.
  const pressAction = transfer.isAvailable ? openAttachment : transfer.resumeTransfer;
  const spokenParts = [
    describeMedia(t, message.content),
    formatDayAndTime(message.sentAt),
    transfer.sizeText,
    transfer.prompt?.text,
  ];
  return {
    buttonProps: {
      'aria-label': spokenParts.filter(Boolean).join(', '),
      isDisabled: !pressAction && transfer.status !== 'expired',
      onPress: pressAction ?? (() => showToast(t('errors.blob_missing'), 'error')),
    },
    transfer,
    isBusy: isOpening || transfer.status === 'downloading',
  };
}
