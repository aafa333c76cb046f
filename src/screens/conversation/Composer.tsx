import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useRunTask } from '@/hooks/useRunTask';
import { AttachButton } from '@/screens/media/sending/AttachButton';
import { spacing } from '@/theme';

import { ComposerInput } from './ComposerInput';

export function Composer({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation();
  const { drafts } = useAccount();
  const runTask = useRunTask();
  const text = useStore(drafts.store, (state) => state.textByContactId[contactId] ?? '');

  return (
    <View style={styles.composer}>
      <AttachButton contactId={contactId} />
      <ComposerInput text={text} onChangeText={(newText) => drafts.setText(contactId, newText)} />
      <IconButton
        icon={SendHorizontal}
        label={t('conversation.composer.send')}
        isDisabled={text.trim() === ''}
        onPress={() => runTask('messages.send', drafts.sendDraft(contactId))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
