import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { useTranslateFunction } from '@/hooks/useTranslateFunction';
import { CallRow } from '@/screens/call/CallRow';
import { MediaBubble } from '@/screens/media/bubbles/MediaBubble';
import { RemovedMediaBubble } from '@/screens/storage/RemovedMediaBubble';
import { AudioBubble } from '@/screens/voice/AudioBubble';

import type { BubbleProps } from './BubbleFrame';
import { BubbleNote } from './BubbleNote';
import { TextBubble } from './TextBubble';

/** Selects the view for each kind of message. */
export function MessageContent(props: BubbleProps): ReactNode {
  const t = useTranslateFunction();
  const { content } = props.message;
  switch (content.kind) {
    case 'call':
      return <CallRow {...props} content={content} />;
    case 'file':
    case 'photo':
    case 'video':
      return <MediaBubble {...props} content={content} />;
    case 'ptt':
    case 'voice':
      return <AudioBubble {...props} content={content} />;
    case 'removed':
      return <RemovedMediaBubble {...props} content={content} />;
    case 'text':
      return <TextBubble {...props} text={content.text} />;
    default:
      return (
        <TextBubble {...props} text="" spokenText={t('conversation.unsupported')}>
          <BubbleNote message={props.message} icon={Info} text={t('conversation.unsupported')} />
        </TextBubble>
      );
  }
}
