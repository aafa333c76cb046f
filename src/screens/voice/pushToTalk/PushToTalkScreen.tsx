import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card, Header, screenContentStyle, ScreenFrame } from '@/components';
import { useContact } from '@/hooks/useContact';
import { getContactName } from '@/locales/getContactName';
import type { MainScreenProps } from '@/navigation/routes';
import { MissingContactScreen } from '@/screens/contacts/MissingContactScreen';
import { useRecordButton } from '@/screens/voice/recording/useRecordButton';
import { useVoiceDraft } from '@/screens/voice/recording/useVoiceDraft';
import { VoiceDraftPanel } from '@/screens/voice/recording/VoiceDraftPanel';
import { spacing } from '@/theme';

import { ClipBanner } from './ClipBanner';
import { ClipList } from './ClipList';
import { ClipRecordingCard } from './ClipRecordingCard';
import { TalkButton } from './TalkButton';
import { useRecentClips } from './useRecentClips';

export function PushToTalkScreen({ navigation, route }: MainScreenProps<'PushToTalk'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { contactId } = route.params;
  const contact = useContact(contactId);
  const recentClips = useRecentClips(contactId);
  const recordButton = useRecordButton({ contactId, kind: 'ptt' });
  const draft = useVoiceDraft({ contactId, kind: 'ptt' });
  const isRecording = recordButton.mode !== 'idle';

  if (!contact) return <MissingContactScreen />;
  return (
    <ScreenFrame>
      <Header
        title={t('voice.talk.title', { name: getContactName(t, contact) })}
        onBack={() => navigation.goBack()}
      />
      <ClipBanner excludedContactId={contactId} />
      {isRecording ? <ClipRecordingCard /> : <ClipList {...recentClips} />}
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        {draft && !isRecording ? (
          <Card>
            <VoiceDraftPanel key={draft.file.id} draft={draft} />
          </Card>
        ) : (
          <TalkButton {...recordButton} />
        )}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  footer: { ...screenContentStyle, flexGrow: 0, paddingTop: spacing.sm },
});
