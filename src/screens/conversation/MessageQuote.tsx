import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components';
import { useTranslateFunction } from '@/hooks/useTranslateFunction';
import type { Message } from '@/models/message';
import { describeMessage } from '@/screens/chats/describeMessage';
import { createStylesHook, radii, spacing } from '@/theme';

import { QuoteSummary } from './QuoteSummary';
import { useQuotedMessage } from './useQuotedMessage';

interface MessageQuoteProps {
  reply: Message;
  replyToId: string;
  /** If it is already loaded, the first frame shows the quote. */
  original?: Message;
  onJump: (sequence: number) => void;
}

/** The quote behind the top edge of a reply's bubble. A tap shows the original. */
export function MessageQuote({ reply, replyToId, original, onJump }: MessageQuoteProps): ReactNode {
  const t = useTranslateFunction();
  const styles = useStyles();
  const quotedMessage = useQuotedMessage({ contactId: reply.contactId, id: replyToId }, original);
  const style = [styles.quote, reply.direction === 'out' && styles.outgoing];
  const summary = <QuoteSummary quotedMessage={quotedMessage} />;

  if (typeof quotedMessage === 'string') return <View style={style}>{summary}</View>;
  return (
    <Touchable
      aria-label={t('conversation.reply.quote', { text: describeMessage(t, quotedMessage) })}
      accessibilityHint={t('conversation.reply.quoteHint')}
      onPress={() => onJump(quotedMessage.sequence)}
      style={style}
    >
      {summary}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  quote: {
    alignSelf: 'flex-start',
    minWidth: '50%',
    maxWidth: '84%',
    marginTop: spacing.sm,
    marginBottom: -radii.bubble,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceTint,
  },
  outgoing: { alignSelf: 'flex-end' },
}));
