import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HEADER_MAX_FONT_SCALE } from '@/components';
import { RECORDING_PROFILES } from '@/models/voice';
import { AudioCaption } from '@/screens/voice/AudioCaption';

import { RecordingMeter } from './RecordingMeter';
import { useCountdown } from './useCountdown';

const MAX_DURATION_MINUTES = RECORDING_PROFILES.voice.maxDurationMs / 60_000;

/** Shown above the composer's buttons while a voice note is recorded. */
export function VoiceNoteStatus({ mode }: { mode: 'held' | 'tapped' }): ReactNode {
  const { t } = useTranslation();
  const countdown = useCountdown('voice');
  return (
    <View>
      <RecordingMeter />
      {countdown.isNearLimit ? (
        <AudioCaption variant="captionStrong" color="danger" isCentered>
          {countdown.text}
        </AudioCaption>
      ) : (
        <AudioCaption isCentered maxFontScale={HEADER_MAX_FONT_SCALE}>
          {t(`voice.recording.${mode}Hint`, { minutes: MAX_DURATION_MINUTES })}
        </AudioCaption>
      )}
    </View>
  );
}
