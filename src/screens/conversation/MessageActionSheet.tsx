import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmButtons, Sheet } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useRunTask } from '@/hooks/useRunTask';
import { useServices } from '@/hooks/useServices';
import { isMediaContent } from '@/models/attachment';
import type { Message } from '@/models/message';
import { RedialButton } from '@/screens/call/RedialButton';
import { getMessagePreview } from '@/screens/chats/getMessagePreview';
import { MediaActions } from '@/screens/media/MediaActions';

interface MessageActionSheetProps {
  message: Message;
  onClose: () => void;
}

export function MessageActionSheet({ message, onClose }: MessageActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useServices().adapters;
  const { messages } = useAccount();
  const runTask = useRunTask();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { content } = message;

  function copyText(text: string): void {
    onClose();
    runTask('messages.copy', clipboard.writeText(text), t('conversation.actions.copied'));
  }

  if (isConfirmingDeletion) {
    return (
      <Sheet
        title={t('conversation.actions.deleteTitle')}
        message={t('conversation.actions.deleteMessage')}
        onClose={onClose}
      >
        <ConfirmButtons
          isCancelFirst
          confirmLabel={t('common.delete')}
          onConfirm={() => messages.deleteMessage(message)}
          onClose={onClose}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('conversation.actions.title')}
      message={getMessagePreview(t, message).text}
      onClose={onClose}
    >
      {isMediaContent(content) && (
        <MediaActions message={{ ...message, content }} onClose={onClose} />
      )}
      {content.kind === 'call' && (
        <RedialButton message={message} mode={content.mode} onPress={onClose} />
      )}
      {content.kind === 'text' && (
        <Button
          label={t('common.copy')}
          variant="tinted"
          icon={Copy}
          onPress={() => copyText(content.text)}
        />
      )}
      <Button
        label={t('conversation.actions.deleteForMe')}
        variant="danger"
        icon={Trash}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
