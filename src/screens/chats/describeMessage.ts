/** Notifications use this with no UI, so it must not import React Native or icons. */
import type { TFunction } from 'i18next';

import { formatDuration } from '@/locales/createFormatters';
import type { AudioContent } from '@/models/attachment';
import type { Message } from '@/models/message';
import { describeCall } from '@/screens/conversation/describeCall';
import { describeMedia } from '@/screens/media/describeMedia';

const MAX_EXCERPT_LENGTH = 120;

export function getExcerpt(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

export function describeAudio(
  t: TFunction,
  { kind, durationMs }: Pick<AudioContent, 'kind' | 'durationMs'>,
): string {
  return t(`voice.summary.${kind}`, { duration: formatDuration(durationMs) });
}

/** A one-line summary of each kind of message. */
export function describeMessage(t: TFunction, { content, direction }: Message): string {
  switch (content.kind) {
    case 'call':
      return describeCall(t, direction, content);
    case 'file':
    case 'photo':
    case 'video':
      return getExcerpt(content.caption || describeMedia(t, content));
    case 'ptt':
    case 'voice':
      return describeAudio(t, content);
    case 'removed':
      return getExcerpt(content.caption || t(`storage.removed.${content.originalKind}`));
    case 'text':
      return getExcerpt(content.text);
    default:
      return t('conversation.unsupported');
  }
}
