import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { type PlaybackControls, usePlaybackControls } from '@/hooks/usePlaybackControls';
import type { AudioContent } from '@/models/attachment';
import type { Message } from '@/models/message';

/** Controls an audio message. Leaving the screen stops it, unless `ClipBanner` takes it over. */
export function useMessagePlayback(message: Message<AudioContent>): PlaybackControls {
  const { playback, voicePlayback } = useAccount();
  const { id } = message;

  useFocusEffect(
    useCallback(
      () => () => {
        if (voicePlayback.store.getState().autoplayedClip?.id !== id) playback.stopPlayback(id);
      },
      [id, playback, voicePlayback],
    ),
  );

  return usePlaybackControls(id, (positionMs) => voicePlayback.playMessage(message, positionMs));
}
