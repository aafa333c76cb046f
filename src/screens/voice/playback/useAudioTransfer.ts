import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';
import { useRunTask } from '@/hooks/useRunTask';
import type { AudioContent } from '@/models/attachment';
import type { Message } from '@/models/message';
import { type Transfer, useTransfer } from '@/screens/media/bubbles/useTransfer';

interface AudioTransfer extends Transfer {
  /** Why a received message cannot be played yet. */
  downloadText?: string;
  /** Defined while the message shows "Tap to retry" or "Tap to download". */
  resumeTransfer?: () => void;
}

export function useAudioTransfer(message: Message<AudioContent>): AudioTransfer {
  const { t } = useTranslation();
  const { attachments } = useAccount();
  const runTask = useRunTask();
  const transfer = useTransfer(message);
  const { progress, prompt, status } = transfer;
  const progressText =
    progress > 0
      ? t('voice.downloadProgress', { percentage: Math.round(progress * 100) })
      : t('voice.downloading');
  const isResumable = status === 'paused' || status === 'failed' || message.state === 'failed';
  return {
    ...transfer,
    downloadText: status === 'downloading' ? progressText : prompt?.text,
    resumeTransfer: isResumable
      ? () => runTask('attachments.resume', attachments.resumeTransfer(message))
      : undefined,
  };
}
