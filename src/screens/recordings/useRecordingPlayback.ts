import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import { useRunTask } from '@/hooks/useRunTask';
import type { Recording } from '@/models/recording';
import type { Playback } from '@/services/playback/PlaybackService';

interface RecordingPlayback {
  status: Playback['status'] | 'stopped';
  positionMs: number;
  togglePlayback: () => void;
  seekTo: (positionMs: number) => void;
}

/** Controls one recording. After a call or a change of tab, Play continues where it stopped. */
export function useRecordingPlayback(recording: Recording): RecordingPlayback {
  const { id } = recording;
  const { playback, recordings } = useAccount();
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
    if (current?.status === 'playing') runTask('recordings.pause', playback.pausePlayback());
    else runTask('recordings.play', recordings.playRecording(recording, startPositionMs));
  }

  function seekTo(positionMs: number): void {
    if (current) runTask('recordings.seek', playback.seekTo(positionMs));
    else setStartPositionMs(positionMs);
  }

  return {
    status: current?.status ?? 'stopped',
    positionMs: current?.positionMs ?? startPositionMs,
    togglePlayback,
    seekTo,
  };
}
