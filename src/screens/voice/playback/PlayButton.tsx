import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components';
import type { PlaybackControls } from '@/hooks/usePlaybackControls';

export interface PlayButtonProps extends Pick<ComponentProps<typeof IconButton>, 'variant'> {
  controls: PlaybackControls;
  /** Tells a screen reader's user what the button plays. */
  description: string;
}

export function PlayButton({ controls, description, ...buttonProps }: PlayButtonProps): ReactNode {
  const { t } = useTranslation();
  const isPlaying = controls.status === 'playing';
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      label={`${t(isPlaying ? 'playback.pause' : 'playback.play')}, ${description}`}
      onPress={controls.togglePlayback}
      {...buttonProps}
    />
  );
}
