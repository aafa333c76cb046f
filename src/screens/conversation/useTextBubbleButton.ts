import type { TouchableProps } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useRunTask } from '@/hooks/useRunTask';

import type { BubbleProps } from './BubbleFrame';
import { useSpokenLabel } from './useSpokenLabel';

/** For a bubble with nothing to open: a tap retries a failed message, or else opens its actions. */
export function useTextBubbleButton(
  { message, onOpenActions }: BubbleProps,
  spokenText: string,
): Pick<TouchableProps, 'aria-label' | 'onPress' | 'onLongPress'> {
  const { messages } = useAccount();
  const runTask = useRunTask();
  const retryMessage = (): void => runTask('messages.retry', messages.retryMessage(message));
  return {
    'aria-label': useSpokenLabel(message, spokenText),
    onPress: message.state === 'failed' ? retryMessage : onOpenActions,
    onLongPress: onOpenActions,
  };
}
