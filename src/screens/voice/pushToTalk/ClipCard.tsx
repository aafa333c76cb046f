import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import type { AudioContent } from '@/models/attachment';
import type { Message } from '@/models/message';
import { useAuthorName } from '@/screens/conversation/useAuthorName';
import { useTransfer } from '@/screens/media/bubbles/useTransfer';
import { AudioCaption } from '@/screens/voice/AudioCaption';
import { AudioMessageButton } from '@/screens/voice/playback/AudioMessageButton';
import { describeDownload } from '@/screens/voice/playback/describeDownload';
import { useMessagePlayback } from '@/screens/voice/playback/useMessagePlayback';
import { WaveformSeekBar } from '@/screens/voice/playback/WaveformSeekBar';
import { spacing } from '@/theme';

interface ClipCardProps {
  clip: Message<AudioContent>;
}

export const ClipCard = memo(function ClipCard({ clip }: ClipCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatTimeOrDay } = useFormatters();
  const authorName = useAuthorName(clip);
  const controls = useMessagePlayback(clip);
  const transfer = useTransfer(clip);
  const { durationMs, waveform } = clip.content;
  const isPlaying = controls.status === 'playing';
  const hasFailed = clip.state === 'failed' || transfer.status === 'failed';

  function describeClipStatus(): string {
    if (isPlaying) return t('voice.playing');
    if (clip.direction === 'out') return t(`conversation.states.${clip.state}`);
    const idleText = clip.isUnplayed ? t('voice.unplayed.status') : formatTimeOrDay(clip.sentAt);
    return describeDownload(t, transfer) ?? idleText;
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
        onSeek={transfer.resumeTransfer ?? controls.seekTo}
      >
        <AudioCaption>
          {t('voice.talk.clipCaption', {
            name: authorName,
            duration: formatDuration(durationMs),
          })}
        </AudioCaption>
        <AudioCaption
          variant={clip.isUnplayed || hasFailed ? 'captionStrong' : 'caption'}
          color={hasFailed ? 'danger' : 'textMuted'}
        >
          {describeClipStatus()}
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
