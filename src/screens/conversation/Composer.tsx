import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { useRunTask } from '@/hooks/useRunTask';
import { AttachButton } from '@/screens/media/sending/AttachButton';
import { CancelRecordingButton } from '@/screens/voice/recording/CancelRecordingButton';
import { MicrophoneButton } from '@/screens/voice/recording/MicrophoneButton';
import { useRecordButton } from '@/screens/voice/recording/useRecordButton';
import { useVoiceDraft } from '@/screens/voice/recording/useVoiceDraft';
import { VoiceDraftPanel } from '@/screens/voice/recording/VoiceDraftPanel';
import { VoiceNoteStatus } from '@/screens/voice/recording/VoiceNoteStatus';
import { spacing, useTheme } from '@/theme';

import { ComposerInput } from './ComposerInput';

interface ComposerProps {
  contactId: string;
  /** Choosing a message to reply to focuses the text field. */
  replyToId?: string;
}

export function Composer({ contactId, replyToId }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const { drafts } = useAccount();
  const { hasLargeText } = useTheme();
  const navigation = useMainNavigation();
  const runTask = useRunTask();
  const text = useStore(drafts.store, (state) => state.textByContactId[contactId] ?? '');
  const voiceDraft = useVoiceDraft({ contactId, kind: 'voice' });
  const { mode, pressProps } = useRecordButton({ contactId, kind: 'voice' });
  const isRecording = mode !== 'idle';
  const hasText = text.trim() !== '';
  const inputRef = useRef<TextInput>(null);
  const previousReplyToId = useRef(replyToId);

  useEffect(() => {
    if (replyToId && replyToId !== previousReplyToId.current && navigation.isFocused()) {
      inputRef.current?.focus();
    }
    previousReplyToId.current = replyToId;
  }, [navigation, replyToId]);

  if (voiceDraft && !isRecording) {
    return <VoiceDraftPanel key={voiceDraft.file.id} draft={voiceDraft} />;
  }
  return (
    <>
      {isRecording && <VoiceNoteStatus mode={mode} />}
      <View style={styles.composer}>
        {isRecording ? (
          <CancelRecordingButton style={styles.cancelButton} />
        ) : (
          <>
            {/* Large text needs the width of the paperclip. */}
            {!(hasLargeText && hasText) && <AttachButton contactId={contactId} />}
            <ComposerInput
              ref={inputRef}
              text={text}
              onChangeText={(newText) => drafts.setText(contactId, newText)}
            />
          </>
        )}
        {isRecording || !hasText ? (
          <MicrophoneButton mode={mode} pressProps={pressProps} />
        ) : (
          <IconButton
            icon={SendHorizontal}
            label={t('conversation.composer.send')}
            onPress={() => runTask('messages.send', drafts.sendDraft(contactId))}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  composer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  cancelButton: { flex: 1 },
});
