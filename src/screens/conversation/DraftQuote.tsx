import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import type { MessageReference } from '@/models/message';
import { createStylesHook, radii, spacing, touchTargets } from '@/theme';

import { QuoteSummary } from './QuoteSummary';
import { useQuotedMessage } from './useQuotedMessage';

/** Above the composer: the message that the next one will quote. */
export function DraftQuote(reference: MessageReference): ReactNode {
  const { t } = useTranslation();
  const { drafts } = useAccount();
  const styles = useStyles();
  const quotedMessage = useQuotedMessage(reference);
  return (
    <View testID="draft-quote" style={styles.quote}>
      <View style={styles.summary}>
        <QuoteSummary quotedMessage={quotedMessage} />
      </View>
      <Touchable
        aria-label={t('conversation.reply.cancel')}
        onPress={() => drafts.setReplyToId(reference.contactId, undefined)}
        style={styles.cancelButton}
      >
        <Icon glyph={X} color="primary" />
        <AppText variant="captionStrong" color="primary" maxFontScale={1}>
          {t('common.cancel')}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  quote: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceTint,
  },
  summary: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.xs },
  cancelButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: touchTargets.regular,
    paddingHorizontal: spacing.md,
  },
}));
