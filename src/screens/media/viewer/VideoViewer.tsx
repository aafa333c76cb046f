import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton, Notice, SeekBar } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import type { VideoPlayerHandle } from '@/platform/VideoPlayer';
import { spacing } from '@/theme';

import { ViewerPanel, type ViewerProps } from './ViewerPanel';

interface VideoViewerProps extends ViewerProps {
  durationMs: number;
}

interface PlayerProps extends VideoViewerProps {
  isInitiallyPaused: boolean;
}

function PlayerWithControls({
  message,
  uri,
  durationMs,
  onDecodeError,
  isInitiallyPaused,
}: PlayerProps): ReactNode {
  const { t } = useTranslation();
  const { lifecycle, VideoPlayer } = useServices().adapters;
  const { playback } = useAccount();
  const playerRef = useRef<VideoPlayerHandle>(null);
  const [isPaused, setIsPaused] = useState(isInitiallyPaused);
  const [positionMs, setPositionMs] = useState(0);

  // The video stops other audio, and pauses for a clip that starts or when the app is left.
  useEffect(() => {
    if (isPaused) return;
    playback.stopPlayback();
    const subscriptions = [
      playback.store.subscribe((state) => setIsPaused(state.playback !== null)),
      lifecycle.subscribe((isForeground) => setIsPaused(!isForeground)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [isPaused, lifecycle, playback]);

  function seekTo(targetMs: number): void {
    setPositionMs(targetMs);
    playerRef.current?.seekTo(targetMs);
  }

  function handleEnd(): void {
    setIsPaused(true);
    seekTo(0);
  }

  return (
    <>
      <View style={styles.viewport}>
        <VideoPlayer
          ref={playerRef}
          uri={uri}
          isPaused={isPaused}
          onPosition={setPositionMs}
          onEnd={handleEnd}
          onInterrupt={() => setIsPaused(true)}
          onError={onDecodeError}
        />
      </View>
      <ViewerPanel message={message}>
        <View style={styles.controls}>
          <IconButton
            icon={isPaused ? Play : Pause}
            label={t(isPaused ? 'playback.play' : 'playback.pause')}
            onPress={() => setIsPaused(!isPaused)}
          />
          <View style={styles.seekBar}>
            <SeekBar positionMs={positionMs} durationMs={durationMs} onSeek={seekTo} />
          </View>
        </View>
      </ViewerPanel>
    </>
  );
}

/** During a call no player is mounted, because on iOS it would reconfigure the audio session. */
export function VideoViewer(props: VideoViewerProps): ReactNode {
  const { t } = useTranslation();
  const isBlocked = useStore(useAccount().playback.store, (state) => state.isBlocked);
  const [wasBlocked, setWasBlocked] = useState(isBlocked);
  if (isBlocked && !wasBlocked) setWasBlocked(true);

  if (!isBlocked) return <PlayerWithControls {...props} isInitiallyPaused={wasBlocked} />;
  return (
    <View style={styles.blocked}>
      <Notice tone="info" message={t('errors.playback_blocked')} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  blocked: { flex: 1, justifyContent: 'center', padding: spacing.lg },
  controls: { flexDirection: 'row', gap: spacing.md },
  seekBar: { flex: 1 },
});
