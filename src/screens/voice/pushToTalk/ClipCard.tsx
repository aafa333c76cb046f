import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components';
import { useContact } from '@/hooks/useContact';
import { useFormatters } from '@/hooks/useFormatters';
import { getContactName } from '@/locales/getContactName';
import type { AudioContent } from '@/models/attachment';
import type { Message } from '@/models/message';
import { AudioCaption } from '@/screens/voice/AudioCaption';
import { AudioMessageButton } from '@/screens/voice/playback/AudioMessageButton';
import { useAudioTransfer } from '@/screens/voice/playback/useAudioTransfer';
import { useMessagePlayback } from '@/screens/voice/playback/useMessagePlayback';
import { WaveformSeekBar } from '@/screens/voice/playback/WaveformSeekBar';
import { spacing } from '@/theme';

interface ClipCardProps {
  clip: Message<AudioContent>;
}

export const ClipCard = memo(function ClipCard({ clip }: ClipCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatTimeOrDay } = useFormatters();
  const contact = useContact(clip.contactId);
  const controls = useMessagePlayback(clip);
  const { downloadText, resumeTransfer } = useAudioTransfer(clip);
  const { durationMs, waveform } = clip.content;
  const isOutgoing = clip.direction === 'out';
  const isPlaying = controls.status === 'playing';

  function getStatusText(): string {
    if (isPlaying) return t('voice.playing');
    if (isOutgoing) return t(`conversation.states.${clip.state}`);
    return downloadText ?? formatTimeOrDay(clip.sentAt);
  }

  return (
    <Card testID="clip-card" style={styles.card}>
      <AudioMessageButton
        message={clip}
        controls={controls}
        variant={isPlaying ? 'primary' : 'tinted'}
      />
      <WaveformSeekBar
        waveform={waveform}
        durationMs={durationMs}
        positionMs={controls.positionMs}
        onSeek={resumeTransfer ?? controls.seekTo}
      >
        <AudioCaption>
          {t('voice.talk.clipCaption', {
            name: isOutgoing ? t('conversation.you') : getContactName(t, contact),
            duration: formatDuration(durationMs),
          })}
        </AudioCaption>
        <AudioCaption color={clip.state === 'failed' ? 'danger' : 'textMuted'}>
          {getStatusText()}
        </AudioCaption>
      </WaveformSeekBar>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
  },
});
