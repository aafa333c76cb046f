import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useIsReplaced } from '@/hooks/useIsReplaced';
import { getContactName } from '@/locales/getContactName';
import { type Contact, isBlocked } from '@/models/contact';
import { UnblockButton } from '@/screens/contacts/UnblockButton';
import { createStylesHook, DETAIL_MAX_FONT_SCALE, spacing } from '@/theme';

import { Composer } from './Composer';
import { DraftQuote } from './DraftQuote';

/** The composer, or what replaces it while this phone cannot write to the contact. */
export function ConversationFooter({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const { drafts } = useAccount();
  const isReplaced = useIsReplaced();
  const replyToId = useStore(drafts.store, (state) => state.replyToIdByContactId[contact.id]);
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  if (isReplaced) return <View style={{ height: insets.bottom }} />;
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}>
      {isBlocked(contact) ? (
        <View style={styles.blocked}>
          <AppText variant="bodyStrong" isCentered maxFontScale={DETAIL_MAX_FONT_SCALE}>
            {t('contacts.blocked', { name: getContactName(t, contact) })}
          </AppText>
          <UnblockButton contact={contact} />
        </View>
      ) : (
        <>
          {replyToId && <DraftQuote key={replyToId} contactId={contact.id} id={replyToId} />}
          <Composer contactId={contact.id} replyToId={replyToId} />
        </>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    padding: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  blocked: { gap: spacing.md, padding: spacing.sm },
}));
