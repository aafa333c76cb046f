import { useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { useRunTask } from '@/hooks/useRunTask';
import type { MediaContent } from '@/models/attachment';
import type { Message } from '@/models/message';

interface AttachmentOpener {
  openAttachment: () => void;
  /** True while a file is decrypted for the system viewer. */
  isOpening: boolean;
}

/** Opens a photo or video in the app's viewer, and a file in the system's. */
export function useOpenAttachment(message: Message<MediaContent>): AttachmentOpener {
  const { media } = useAccount();
  const navigation = useMainNavigation();
  const runTask = useRunTask();
  const [isOpening, setIsOpening] = useState(false);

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

  return { openAttachment, isOpening };
}
