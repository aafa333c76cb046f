import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Playback } from '@/services/playback/PlaybackService';

import { useAccount } from './useAccount';
import { useRunTask } from './useRunTask';

export interface PlaybackControls {
  status: Playback['status'] | 'stopped';
  positionMs: number;
  togglePlayback: () => void;
  seekTo: (positionMs: number) => void;
}

/** Controls the playback source `id`. After an interruption, Play continues where it stopped. */
export function usePlaybackControls(
  id: string,
  playFrom: (positionMs: number) => Promise<void>,
): PlaybackControls {
  const { playback } = useAccount();
  const runTask = useRunTask();
  const current = useStore(playback.store, (state) =>
    state.playback?.sourceId === id ? state.playback : null,
  );
  const [startPositionMs, setStartPositionMs] = useState(0);

  useEffect(
    () =>
      playback.store.subscribe((state) => {
        if (state.playback?.sourceId === id) setStartPositionMs(state.playback.positionMs);
      }),
    [id, playback],
  );
  useEffect(
    () =>
      playback.subscribeToCompletions((sourceId) => {
        if (sourceId === id) setStartPositionMs(0);
      }),
    [id, playback],
  );

  function togglePlayback(): void {
    if (current?.status === 'playing') runTask('playback.pause', playback.pausePlayback());
    else runTask('playback.play', playFrom(startPositionMs));
  }

  function seekTo(positionMs: number): void {
    if (current) runTask('playback.seek', playback.seekTo(positionMs));
    else setStartPositionMs(positionMs);
  }

  return {
    status: current?.status ?? 'stopped',
    positionMs: current?.positionMs ?? startPositionMs,
    togglePlayback,
    seekTo,
  };
}
