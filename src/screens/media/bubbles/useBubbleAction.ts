import { useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { useRunTask } from '@/hooks/useRunTask';
import type { MediaContent } from '@/models/attachment';
import type { Message } from '@/models/message';

import type { Transfer } from './useTransfer';

interface BubbleAction {
  /** Undefined while the attachment can be neither resumed nor opened. */
  runAction?: () => void;
  openAttachment: () => void;
  /** True while a file is decrypted for the system viewer. */
  isOpening: boolean;
}

/** What a tap on the bubble of an attachment does. */
export function useBubbleAction(
  message: Message<MediaContent>,
  { isAvailable, status }: Transfer,
): BubbleAction {
  const { attachments, media } = useAccount();
  const navigation = useMainNavigation();
  const runTask = useRunTask();
  const [isOpening, setIsOpening] = useState(false);

  function resumeTransfer(): void {
    runTask('attachments.resume', attachments.resumeTransfer(message));
  }

  function openAttachment(): void {
    const { content } = message;
    if (content.kind !== 'file') {
      navigation.navigate('MediaViewer', { message: { ...message, content } });
    } else if (!isOpening) {
      setIsOpening(true);
      runTask(
        'media.open',
        media.openFile(message).finally(() => setIsOpening(false)),
      );
    }
  }

  if (status === 'paused' || status === 'failed' || message.state === 'failed') {
    return { runAction: resumeTransfer, openAttachment, isOpening };
  }
  return { runAction: isAvailable ? openAttachment : undefined, openAttachment, isOpening };
}
