import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, HEADER_MAX_FONT_SCALE, type TouchableProps } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useRunTask } from '@/hooks/useRunTask';

export function CancelRecordingButton({ style }: Pick<TouchableProps, 'style'>): ReactNode {
  const { t } = useTranslation();
  const { voiceRecording } = useAccount();
  const runTask = useRunTask();
  return (
    <Button
      label={t('common.cancel')}
      aria-label={t('voice.recording.cancel')}
      icon={X}
      variant="danger"
      maxFontScale={HEADER_MAX_FONT_SCALE}
      onPress={() => runTask('voiceRecording.cancel', voiceRecording.cancelRecording())}
      style={style}
    />
  );
}
