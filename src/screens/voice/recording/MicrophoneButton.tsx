import Mic from 'lucide-react-native/icons/mic';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components';

import type { RecordButton } from './useRecordButton';

export function MicrophoneButton({ mode, pressProps }: RecordButton): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={mode === 'tapped' ? SendHorizontal : Mic}
      label={t(mode === 'idle' ? 'voice.recording.start' : 'voice.recording.send')}
      variant={mode === 'held' ? 'dangerSolid' : 'primary'}
      style={styles.button}
      {...pressProps}
    />
  );
}

// The icon can be replaced during a press, so it must not be the target of the touch.
const styles = StyleSheet.create({ button: { pointerEvents: 'box-only' } });
