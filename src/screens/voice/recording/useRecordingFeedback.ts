import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { getErrorMessage } from '@/locales/getErrorMessage';

/** Signals when the microphone opens and closes, and shows the recorder's failures. */
export function useRecordingFeedback(): void {
  const { t } = useTranslation();
  const { haptics } = useServices().adapters;
  const { voiceRecording } = useAccount();
  const showToast = useToast();

  useFocusEffect(
    useCallback(
      () =>
        voiceRecording.store.subscribe((state, previousState) => {
          const isCapturing = state.recording?.isCapturing ?? false;
          if (isCapturing === (previousState.recording?.isCapturing ?? false)) return;
          haptics.playEffect('press');
          if (isCapturing) AccessibilityInfo.announceForAccessibility(t('voice.recording.active'));
        }),
      [haptics, t, voiceRecording],
    ),
  );

  useFocusEffect(
    useCallback(
      () =>
        voiceRecording.failures.subscribe((error) => showToast(getErrorMessage(t, error), 'error')),
      [showToast, t, voiceRecording],
    ),
  );
}
