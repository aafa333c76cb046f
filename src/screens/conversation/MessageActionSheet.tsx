import Copy from 'lucide-react-native/icons/copy';
import Reply from 'lucide-react-native/icons/reply';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow, ConfirmButtons, Sheet } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useIsReplaced } from '@/hooks/useIsReplaced';
import { useRunTask } from '@/hooks/useRunTask';
import { useServices } from '@/hooks/useServices';
import { isAttachmentContent, isMediaContent } from '@/models/attachment';
import { type Contact, isBlocked } from '@/models/contact';
import { canReactTo, canReplyTo, type Message } from '@/models/message';
import type { MessageContent } from '@/models/messageContent';
import type { ReactionKind } from '@/models/reaction';
import { RedialButton } from '@/screens/call/RedialButton';
import { describeMessage } from '@/screens/chats/describeMessage';
import { ExportButtons } from '@/screens/media/ExportButtons';
import { TransferFailureNotice } from '@/screens/media/TransferFailureNotice';
import { useTheme } from '@/theme';

import { LinkButtons } from './LinkButtons';
import { ReactionPicker } from './ReactionPicker';

interface MessageActionSheetProps {
  contact: Contact;
  message: Message;
  onClose: () => void;
}

function getTextOrCaption(content: MessageContent): string {
  if (content.kind === 'text') return content.text;
  return 'caption' in content ? content.caption : '';
}

export function MessageActionSheet({
  contact,
  message,
  onClose,
}: MessageActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const { clipboard } = useServices().adapters;
  const { drafts, messages } = useAccount();
  const isReplaced = useIsReplaced();
  const runTask = useRunTask();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { content } = message;
  const text = getTextOrCaption(content);
  const canSend = !isReplaced && !isBlocked(contact);

  function setReaction(kind: ReactionKind | null): void {
    onClose();
    runTask('messages.react', messages.reactions.setReaction(message, kind));
  }

  function startReply(): void {
    onClose();
    drafts.setReplyToId(message.contactId, message.id);
  }

  function retryMessage(): void {
    onClose();
    runTask('messages.retry', messages.retryMessage(message));
  }

  function copyText(): void {
    onClose();
    runTask('messages.copy', clipboard.writeText(text), t('conversation.actions.copied'));
  }

  if (isConfirmingDeletion) {
    return (
      <Sheet
        title={t('conversation.actions.deleteTitle')}
        message={t('conversation.actions.deleteMessage')}
        onClose={onClose}
        footer={
          <ConfirmButtons
            isCancelFirst
            confirmLabel={t('common.delete')}
            onConfirm={() => messages.deleteMessage(message)}
            onClose={onClose}
          />
        }
      />
    );
  }

  const rowButtons = [];
  if (canSend && canReplyTo(message)) {
    rowButtons.push({ label: t('conversation.actions.reply'), icon: Reply, onPress: startReply });
  }
  if (text !== '') rowButtons.push({ label: t('common.copy'), icon: Copy, onPress: copyText });

  return (
    <Sheet
      title={t('conversation.actions.title')}
      message={hasLargeText ? undefined : describeMessage(t, message)}
      onClose={onClose}
    >
      {isAttachmentContent(content) && <TransferFailureNotice message={message} />}
      {canSend && message.state === 'failed' && (
        <ButtonRow
          buttons={[
            {
              label: t('common.tryAgain'),
              icon: RotateCw,
              variant: 'primary',
              onPress: retryMessage,
            },
          ]}
        />
      )}
      {canSend && canReactTo(message) && (
        <ReactionPicker selectedKind={message.reaction?.kind ?? null} onChange={setReaction} />
      )}
      {rowButtons.length > 0 && <ButtonRow buttons={rowButtons} />}
      {isMediaContent(content) && (
        <ExportButtons message={{ ...message, content }} onExported={onClose} />
      )}
      {content.kind === 'call' && (
        <RedialButton message={message} mode={content.mode} onPress={onClose} />
      )}
      <LinkButtons text={text} onPress={onClose} />
      <ButtonRow
        buttons={[
          {
            label: t('conversation.actions.deleteForMe'),
            icon: Trash,
            variant: 'danger',
            onPress: () => setIsConfirmingDeletion(true),
          },
        ]}
      />
      <ButtonRow
        buttons={[{ label: t('common.cancel'), variant: 'secondary', onPress: onClose }]}
      />
    </Sheet>
  );
}
