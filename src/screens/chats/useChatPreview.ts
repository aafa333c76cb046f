import type { TFunction } from 'i18next';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import { useStore } from 'zustand';

import type { IconGlyph } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useFocusedStore } from '@/hooks/useFocusedStore';
import { useTranslateFunction } from '@/hooks/useTranslateFunction';
import { isMissedCall } from '@/models/callContent';
import { type Contact, isBlocked } from '@/models/contact';
import type { ConversationSummary, Message } from '@/models/message';
import { callModeIcons } from '@/screens/call/views/callModeIcons';
import { deliveryStateIcons } from '@/screens/conversation/deliveryStateIcons';
import { kindIcons } from '@/screens/storage/kindIcons';
import type { ColorName } from '@/theme';

import { describeAudio, describeMessage, getExcerpt } from './describeMessage';

interface ChatPreview {
  text: string;
  icon?: IconGlyph;
  color?: ColorName;
}

function getMessageIcon({ content, direction, state }: Message): IconGlyph | undefined {
  switch (content.kind) {
    case 'call':
      return callModeIcons[content.mode];
    case 'removed':
      return kindIcons[content.originalKind];
    case 'text':
      return direction === 'out' ? deliveryStateIcons[state] : undefined;
    case 'unsupported':
      return Info;
    default:
      return kindIcons[content.kind];
  }
}

function getMessagePreview(t: TFunction, message: Message): ChatPreview {
  const { content, direction, state } = message;
  const text = describeMessage(t, message);
  if (state === 'failed') {
    return { text: t('chats.failedPreview', { text }), icon: CircleAlert, color: 'danger' };
  }
  if (content.kind === 'call' && isMissedCall(direction, content)) {
    return { text, icon: PhoneMissed, color: 'danger' };
  }
  return { text, icon: getMessageIcon(message) };
}

/** The second line of a row of Chats. An unread message takes precedence over a draft. */
export function useChatPreview(contact: Contact, summary?: ConversationSummary): ChatPreview {
  const t = useTranslateFunction();
  const { drafts, voiceDrafts } = useAccount();
  const textDraft = useFocusedStore(drafts.store, ({ textByContactId }) =>
    getExcerpt(textByContactId[contact.id]?.trim() ?? ''),
  );
  const voiceDraft = useStore(voiceDrafts.store, (state) =>
    state.drafts.find(({ contactId }) => contactId === contact.id),
  );
  const draftText = voiceDraft ? describeAudio(t, voiceDraft) : textDraft;

  if (isBlocked(contact)) return { text: t('chats.blocked'), icon: Ban };
  if (draftText !== '' && !summary?.unreadCount) {
    return { text: t('chats.draftPreview', { text: draftText }), icon: Pencil, color: 'primary' };
  }
  if (!summary?.lastMessage) return { text: t('chats.noMessages') };
  return getMessagePreview(t, summary.lastMessage);
}
