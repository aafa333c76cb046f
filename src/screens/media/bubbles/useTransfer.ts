import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useStore } from 'zustand';

import type { IconGlyph } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import { useRunTask } from '@/hooks/useRunTask';
import { useTranslateFunction } from '@/hooks/useTranslateFunction';
import type { AttachmentContent } from '@/models/attachment';
import type { Message } from '@/models/message';
import type { AttachmentState } from '@/services/attachments/AttachmentRepository';

/** Transfer texts have a fixed area, so that a download never resizes the bubble. */
export const TRANSFER_MAX_FONT_SCALE = 1.25;

const PROMPT_ICONS = {
  paused: Download,
  failed: RotateCw,
  storageFull: RotateCw,
  expired: ClockAlert,
};

export interface Transfer extends AttachmentState {
  isRunning: boolean;
  /** "3.1 MB", or "1.2 MB of 3.1 MB" while the transfer runs. */
  sizeText: string;
  /** Describes a stopped download. `MessageStatus` describes a stopped upload. */
  prompt?: { icon: IconGlyph; text: string };
  /** Defined while a tap downloads the file or retries the message. */
  resumeTransfer?: () => void;
}

function getPromptName({ errorCode, status }: AttachmentState): keyof typeof PROMPT_ICONS | null {
  if (status === 'paused' || status === 'expired') return status;
  if (status !== 'failed') return null;
  return errorCode === 'not_enough_space' || errorCode === 'storage_write_failed'
    ? 'storageFull'
    : 'failed';
}

/** The state of an attachment's upload or download, with the texts that its bubble shows. */
export function useTransfer(message: Message<AttachmentContent>): Transfer {
  const t = useTranslateFunction();
  const { formatSize } = useFormatters();
  const { attachments } = useAccount();
  const runTask = useRunTask();
  const state = useStore(attachments.getStateStore(message));
  const { sizeBytes } = message.content.attachment;

  const isRunning = state.status === 'uploading' || state.status === 'downloading';
  const isResumable =
    state.status === 'paused' || state.status === 'failed' || message.state === 'failed';
  const totalSize = formatSize(sizeBytes);
  const transferredSize = formatSize(sizeBytes * state.progress);
  const promptName = message.direction === 'in' ? getPromptName(state) : null;
  return {
    ...state,
    isRunning,
    sizeText: isRunning ? t('media.transfer.progress', { transferredSize, totalSize }) : totalSize,
    prompt: promptName
      ? { icon: PROMPT_ICONS[promptName], text: t(`media.transfer.${promptName}`) }
      : undefined,
    resumeTransfer: isResumable
      ? () => runTask('attachments.resume', attachments.resumeTransfer(message))
      : undefined,
  };
}
