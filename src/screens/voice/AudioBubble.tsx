import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import type { AudioContent } from '@/models/attachment';
import type { BubbleProps } from '@/screens/conversation/BubbleFrame';
import { getBubbleColors } from '@/screens/conversation/getBubbleColors';
import { MessageStatus } from '@/screens/conversation/MessageStatus';
import { AttachmentFrame } from '@/screens/media/bubbles/AttachmentFrame';
import { useTransfer } from '@/screens/media/bubbles/useTransfer';
import { spacing } from '@/theme';

import { AudioCaption } from './AudioCaption';
import { AudioMessageButton } from './playback/AudioMessageButton';
import { describeDownload } from './playback/describeDownload';
import { useMessagePlayback } from './playback/useMessagePlayback';
import { WaveformSeekBar } from './playback/WaveformSeekBar';

interface AudioBubbleProps extends BubbleProps {
  content: AudioContent;
}

/** A voice note or a push-to-talk clip in a conversation. */
export function AudioBubble({ content, onOpenActions, ...props }: AudioBubbleProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const message = { ...props.message, content };
  const controls = useMessagePlayback(message);
  const transfer = useTransfer(message);
  const { isRunning, resumeTransfer } = transfer;
  const { background, detail } = getBubbleColors(message);
  const isIncoming = message.direction === 'in';
  const duration = formatDuration(controls.positionMs || content.durationMs);

  function getDurationText(): string {
    if (message.isUnplayed) return t('voice.unplayed.duration', { duration });
    return content.kind === 'ptt' ? t('voice.clipDuration', { duration }) : duration;
  }

  return (
    <AttachmentFrame message={message} isTransferring={isRunning} onOpenActions={onOpenActions}>
      {/* Not a control for screen readers: the buttons in and beside the bubble do the same. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={resumeTransfer ?? onOpenActions}
        onLongPress={onOpenActions}
        style={styles.content}
      >
        <View style={styles.player}>
          <AudioMessageButton
            message={message}
            controls={controls}
            variant={background === 'bubbleOutgoing' ? 'tinted' : 'primary'}
          />
          <WaveformSeekBar
            waveform={content.waveform}
            color={isIncoming ? 'primary' : detail}
            durationMs={content.durationMs}
            positionMs={controls.positionMs}
            onSeek={resumeTransfer ?? controls.seekTo}
            onLongPress={onOpenActions}
          >
            <AudioCaption
              variant={message.isUnplayed ? 'captionStrong' : 'caption'}
              color={transfer.status === 'failed' ? 'danger' : detail}
            >
              {describeDownload(t, transfer) ?? getDurationText()}
            </AudioCaption>
            {isIncoming && <MessageStatus message={message} />}
          </WaveformSeekBar>
        </View>
        {!isIncoming && <MessageStatus message={message} />}
      </Touchable>
    </AttachmentFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.sm, paddingRight: spacing.md },
  player: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
