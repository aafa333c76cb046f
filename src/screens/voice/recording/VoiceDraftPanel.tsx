import { useFocusEffect } from '@react-navigation/native';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ButtonRow, ConfirmSheet, HEADER_MAX_FONT_SCALE } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import { usePlaybackControls } from '@/hooks/usePlaybackControls';
import { useRunTask } from '@/hooks/useRunTask';
import { AudioCaption } from '@/screens/voice/AudioCaption';
import { PlayButton } from '@/screens/voice/playback/PlayButton';
import { WaveformSeekBar } from '@/screens/voice/playback/WaveformSeekBar';
import type { VoiceDraft } from '@/services/voice/VoiceDraftService';
import { spacing } from '@/theme';

/** An unsent recording, with Play, Delete and Send. */
export function VoiceDraftPanel({ draft }: { draft: VoiceDraft }): ReactNode {
  const { t } = useTranslation();
  const { playback, voiceDrafts } = useAccount();
  const { formatDuration } = useFormatters();
  const runTask = useRunTask();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [isSending, setIsSending] = useState(false);
  const { durationMs, file, waveform } = draft;
  const controls = usePlaybackControls(file.id, (positionMs) =>
    voiceDrafts.playDraft(draft, positionMs),
  );
  useFocusEffect(useCallback(() => () => playback.stopPlayback(file.id), [file.id, playback]));

  function sendDraft(): void {
    setIsSending(true);
    runTask(
      'voiceDrafts.send',
      voiceDrafts.sendDraft(draft).finally(() => setIsSending(false)),
    );
  }

  return (
    <View style={styles.panel}>
      <View style={styles.player}>
        <PlayButton
          controls={controls}
          description={t('voice.draft.label', { duration: formatDuration(durationMs) })}
          variant="tinted"
        />
        <WaveformSeekBar
          waveform={waveform}
          durationMs={durationMs}
          positionMs={controls.positionMs}
          onSeek={controls.seekTo}
        >
          <AudioCaption>{formatDuration(controls.positionMs || durationMs)}</AudioCaption>
          <AudioCaption variant="captionStrong" color="text" maxFontScale={HEADER_MAX_FONT_SCALE}>
            {t('voice.draft.status')}
          </AudioCaption>
        </WaveformSeekBar>
      </View>
      <ButtonRow
        buttons={[
          {
            label: t('common.delete'),
            icon: Trash,
            variant: 'danger',
            isDisabled: isSending,
            onPress: () => setIsConfirmingDeletion(true),
          },
          {
            label: t('conversation.composer.send'),
            icon: SendHorizontal,
            variant: 'primary',
            isBusy: isSending,
            onPress: sendDraft,
          },
        ]}
      />
      {isConfirmingDeletion && (
        <ConfirmSheet
          title={t('voice.draft.deleteTitle')}
          message={t('voice.draft.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => voiceDrafts.deleteDraft(draft)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  player: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.xs },
});
