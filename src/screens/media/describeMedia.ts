import type { TFunction } from 'i18next';

import { formatDuration } from '@/locales/createFormatters';
import type { MediaContent } from '@/models/attachment';

/** "Photo", "Video, 0:12" or the name of a file. */
export function describeMedia(t: TFunction, content: MediaContent): string {
  switch (content.kind) {
    case 'photo':
      return t('media.photo');
    case 'video':
      return t('media.video', { duration: formatDuration(content.durationMs) });
    case 'file':
      return content.name || t('media.file');
  }
}
