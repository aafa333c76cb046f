import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, SeekBar } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { usePlaybackControls } from '@/hooks/usePlaybackControls';
import type { Recording } from '@/models/recording';
import { createStylesHook, spacing } from '@/theme';

interface RecordingControlsProps {
  recording: Recording;
  onDelete: () => void;
}

export function RecordingControls({ recording, onDelete }: RecordingControlsProps): ReactNode {
  const { t } = useTranslation();
  const { recordings } = useAccount();
  const styles = useStyles();
  const { status, positionMs, togglePlayback, seekTo } = usePlaybackControls(
    recording.id,
    (startPositionMs) => recordings.playRecording(recording, startPositionMs),
  );
  const isPlaying = status === 'playing';

  return (
    <>
      <SeekBar positionMs={positionMs} durationMs={recording.durationMs} onSeek={seekTo} />
      <View style={styles.buttons}>
        <Button
          label={t(isPlaying ? 'playback.pause' : 'playback.play')}
          icon={isPlaying ? Pause : Play}
          isBusy={status === 'loading'}
          onPress={togglePlayback}
          style={styles.button}
        />
        <Button
          label={t('recordings.delete')}
          icon={Trash}
          variant="danger"
          onPress={onDelete}
          style={styles.button}
        />
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  buttons: {
    flexDirection: hasLargeText ? 'column' : 'row',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
  button: hasLargeText ? {} : { flex: 1 },
}));
