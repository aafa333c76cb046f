import type { TFunction } from 'i18next';
import Info from 'lucide-react-native/icons/info';
import Mic from 'lucide-react-native/icons/mic';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Radio from 'lucide-react-native/icons/radio';

import type { IconGlyph } from '@/components';
import { formatDuration } from '@/locales/createFormatters';
import { isMissedCall } from '@/models/callContent';
import type { Message } from '@/models/message';
import { callModeIcons } from '@/screens/call/views/callModeIcons';
import { describeCall } from '@/screens/conversation/describeCall';
import { deliveryStateIcons } from '@/screens/conversation/MessageStatus';
import { describeMedia, mediaIcons } from '@/screens/media/describeMedia';
import type { ColorName } from '@/theme';

export interface MessagePreview {
  text: string;
  icon?: IconGlyph;
  color?: ColorName;
}

const MAX_PREVIEW_LENGTH = 120;

function getExcerpt(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  const excerpt = characters.slice(0, MAX_PREVIEW_LENGTH).join('');
  return characters.length > MAX_PREVIEW_LENGTH ? `${excerpt}…` : excerpt;
}

/** A one-line summary of each kind of message. */
export function getMessagePreview(
  t: TFunction,
  { content, direction, state }: Message,
): MessagePreview {
  const color = state === 'failed' ? 'danger' : undefined;
  switch (content.kind) {
    case 'call': {
      const text = describeCall(t, direction, content);
      return isMissedCall(direction, content)
        ? { text, icon: PhoneMissed, color: 'danger' }
        : { text, icon: callModeIcons[content.mode] };
    }
    case 'file':
    case 'photo':
    case 'video':
      return {
        text: getExcerpt(content.caption || describeMedia(t, content)),
        icon: mediaIcons[content.kind],
        color,
      };
    case 'ptt':
    case 'voice':
      return {
        text: t(`voice.summary.${content.kind}`, { duration: formatDuration(content.durationMs) }),
        icon: content.kind === 'ptt' ? Radio : Mic,
        color,
      };
    case 'text':
      return {
        text: getExcerpt(content.text),
        icon: direction === 'out' ? deliveryStateIcons[state] : undefined,
        color,
      };
    default:
      return { text: t('conversation.unsupported'), icon: Info };
  }
}
