import type { TFunction } from 'i18next';

import type { Transfer } from '@/screens/media/bubbles/useTransfer';

/** Says why a received audio message cannot be played yet. Returns undefined if it can. */
export function describeDownload(
  t: TFunction,
  { progress, prompt, status }: Transfer,
): string | undefined {
  if (status !== 'downloading') return prompt?.text;
  return progress > 0
    ? t('voice.downloadProgress', { percentage: Math.round(progress * 100) })
    : t('voice.downloading');
}
