import type { Message } from '@/models/message';
import type { ColorName } from '@/theme';

type BubbleColors = Record<'background' | 'border' | 'text' | 'detail', ColorName>;

export function getBubbleColors({
  direction,
  state,
}: Pick<Message, 'direction' | 'state'>): BubbleColors {
  if (direction === 'in') {
    return { background: 'surface', border: 'outline', text: 'text', detail: 'textMuted' };
  }
  if (state === 'failed') {
    return { background: 'dangerTint', border: 'danger', text: 'text', detail: 'danger' };
  }
  return {
    background: 'bubbleOutgoing',
    border: 'bubbleOutgoing',
    text: 'onBubbleOutgoing',
    detail: 'onBubbleOutgoing',
  };
}
