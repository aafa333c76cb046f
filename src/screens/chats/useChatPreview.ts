import type { TFunction } from 'i18next';
import Info from 'lucide-react-native/icons/info';
import Mic from 'lucide-react-native/icons/mic';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Radio from 'lucide-react-native/icons/radio';

import type { IconGlyph } from '@/components';
import { isMissedCall } from '@/models/callContent';
import type { Message } from '@/models/message';
import { callModeIcons } from '@/screens/call/views/callModeIcons';
import { deliveryStateIcons } from '@/screens/conversation/deliveryStateIcons';
import { mediaIcons } from '@/screens/media/mediaIcons';
import { kindIcons } from '@/screens/storage/kindIcons';
import type { ColorName } from '@/theme';

import { describeMessage } from './describeMessage';

export interface MessagePreview {
  text: string;
  icon?: IconGlyph;
  color?: ColorName;
}

/** The last message as a row of Chats shows it. */
export function getMessagePreview(t: TFunction, message: Message): MessagePreview {
  const { content, direction, state } = message;
  const text = describeMessage(t, message);
  const color = state === 'failed' ? 'danger' : undefined;
  switch (content.kind) {
    case 'call':
      return isMissedCall(direction, content)
        ? { text, icon: PhoneMissed, color: 'danger' }
        : { text, icon: callModeIcons[content.mode] };
    case 'file':
    case 'photo':
    case 'video':
      return { text, icon: mediaIcons[content.kind], color };
    case 'ptt':
    case 'voice':
      return { text, icon: content.kind === 'ptt' ? Radio : Mic, color };
    case 'removed':
      return { text, icon: kindIcons[content.originalKind], color };
    case 'text':
      return { text, icon: direction === 'out' ? deliveryStateIcons[state] : undefined, color };
    default:
      return { text, icon: Info };
  }
}
