import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useRunTask } from '@/hooks/useRunTask';
import { AttachButton } from '@/screens/media/sending/AttachButton';
import { CancelRecordingButton } from '@/screens/voice/recording/CancelRecordingButton';
import { MicrophoneButton } from '@/screens/voice/recording/MicrophoneButton';
import { useRecordButton } from '@/screens/voice/recording/useRecordButton';
import { useVoiceDraft } from '@/screens/voice/recording/useVoiceDraft';
import { VoiceDraftPanel } from '@/screens/voice/recording/VoiceDraftPanel';
import { VoiceNoteStatus } from '@/screens/voice/recording/VoiceNoteStatus';
import { spacing } from '@/theme';

import { ComposerInput } from './ComposerInput';

export function Composer({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation();
  const { drafts } = useAccount();
  const runTask = useRunTask();
  const text = useStore(drafts.store, (state) => state.textByContactId[contactId] ?? '');
  const voiceDraft = useVoiceDraft({ contactId, kind: 'voice' });
  const { mode, pressProps } = useRecordButton({ contactId, kind: 'voice' });
  const isRecording = mode !== 'idle';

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
            <AttachButton contactId={contactId} />
            <ComposerInput
              text={text}
              onChangeText={(newText) => drafts.setText(contactId, newText)}
            />
          </>
        )}
        {isRecording || text.trim() === '' ? (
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
