import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';

import type { TouchableProps } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useEnsurePermissions } from '@/hooks/useEnsurePermissions';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { useRunTask } from '@/hooks/useRunTask';
import { useServices } from '@/hooks/useServices';
import { isSameTarget, MIN_RECORDING_DURATION_MS, type RecordingTarget } from '@/models/voice';
import { touchTargets } from '@/theme';

import { useRecordingFeedback } from './useRecordingFeedback';

export interface RecordButton {
  /** `held` sends on release. `tapped` records with no finger on the button, and sends on a tap. */
  mode: 'idle' | 'held' | 'tapped';
  pressProps: Pick<TouchableProps, 'onPress' | 'onPressIn' | 'onPressOut' | 'pressRetentionOffset'>;
}

/**
 * The behaviour of a button that records while it is held, or from one tap to the next. A finger
 * that slides off leaves the recording running. Leaving the screen keeps it as a draft.
 */
export function useRecordButton(target: RecordingTarget): RecordButton {
  const { permissions } = useServices().adapters;
  const { voiceRecording } = useAccount();
  const ensurePermissions = useEnsurePermissions();
  const navigation = useMainNavigation();
  const runTask = useRunTask();
  const { store } = voiceRecording;
  const isRecording = useStore(store, ({ recording }) => isSameTarget(recording, target));
  const [isHeld, setIsHeld] = useState(false);
  const pressActionRef = useRef<'start' | 'stop' | null>(null);
  useRecordingFeedback();

  const saveDraft = useEffectEvent(() => {
    // A task with nothing to save would hide the error toast of the previous one.
    if (!store.getState().recording) return;
    runTask('voiceRecording.saveDraft', voiceRecording.saveRecordingAsDraft());
  });
  useEffect(() => navigation.addListener('blur', () => saveDraft()), [navigation]);
  useEffect(() => () => saveDraft(), []);

  async function startRecording(): Promise<void> {
    if ((await permissions.getStatus('microphone')) !== 'granted') {
      // The system's prompt ends the press, so recording waits for the next one.
      await ensurePermissions('microphone');
    } else if (navigation.isFocused()) {
      await voiceRecording.startRecording(target);
    }
  }

  function beginPress(): void {
    pressActionRef.current = store.getState().recording ? 'stop' : 'start';
    if (pressActionRef.current === 'start') runTask('voiceRecording.start', startRecording());
  }

  function completePress(): void {
    // A screen reader activates the button without `onPressIn`.
    if (pressActionRef.current === null) beginPress();
    const durationMs = store.getState().recording?.durationMs ?? 0;
    if (pressActionRef.current === 'stop' || durationMs >= MIN_RECORDING_DURATION_MS) {
      runTask('voiceRecording.send', voiceRecording.sendRecording());
    }
    pressActionRef.current = null;
  }

  const recordingMode = isHeld ? 'held' : 'tapped';
  return {
    mode: isRecording ? recordingMode : 'idle',
    pressProps: {
      pressRetentionOffset: touchTargets.regular,
      onPressIn: () => {
        setIsHeld(true);
        beginPress();
      },
      onPressOut: () => setIsHeld(false),
      onPress: completePress,
    },
  };
}
