import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { type AudioKind, RECORDING_PROFILES } from '@/models/voice';

const WARNING_THRESHOLD_SECONDS = 10;

/** The time until the current recording reaches its limit. The phone vibrates when it is near. */
export function useCountdown(kind: AudioKind): { text: string; isNearLimit: boolean } {
  const { t } = useTranslation();
  const { haptics } = useServices().adapters;
  const elapsedSeconds = useStore(useAccount().voiceRecording.store, ({ recording }) =>
    Math.floor((recording?.durationMs ?? 0) / 1000),
  );
  const remainingSeconds = RECORDING_PROFILES[kind].maxDurationMs / 1000 - elapsedSeconds;
  const isNearLimit = remainingSeconds <= WARNING_THRESHOLD_SECONDS;

  useEffect(() => {
    if (isNearLimit) haptics.playEffect('error');
  }, [haptics, isNearLimit]);

  return { text: t('voice.recording.secondsLeft', { count: remainingSeconds }), isNearLimit };
}
