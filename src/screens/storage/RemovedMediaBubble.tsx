import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components';
import type { RemovedContent } from '@/models/removedContent';
import type { BubbleProps } from '@/screens/conversation/BubbleFrame';
import { BubbleNote } from '@/screens/conversation/BubbleNote';
import { getBubbleColors } from '@/screens/conversation/getBubbleColors';
import { TextBubble } from '@/screens/conversation/TextBubble';

import { kindIcons } from './kindIcons';

interface RemovedMediaBubbleProps extends BubbleProps {
  content: RemovedContent;
}

/** A message whose file was removed on the Storage screen. Its name and caption remain. */
export function RemovedMediaBubble({
  content: { originalKind, fileName, caption },
  ...props
}: RemovedMediaBubbleProps): ReactNode {
  const { t } = useTranslation();
  const { message } = props;
  const note = t(`storage.removed.${originalKind}`);
  const spokenText = [note, fileName, caption].filter(Boolean).join(', ');

  return (
    <TextBubble {...props} text={caption} spokenText={spokenText}>
      <BubbleNote message={message} icon={kindIcons[originalKind]} text={note} />
      {fileName !== '' && (
        <AppText variant="bodyStrong" color={getBubbleColors(message).text} numberOfLines={3}>
          {fileName}
        </AppText>
      )}
    </TextBubble>
  );
}
