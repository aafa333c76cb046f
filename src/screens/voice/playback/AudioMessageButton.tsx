import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconButton } from '@/components';
import type { AudioContent } from '@/models/attachment';
import type { Message } from '@/models/message';
import { describeMessage } from '@/screens/chats/describeMessage';
import { useSpokenLabel } from '@/screens/conversation/useSpokenLabel';
import { useTransfer } from '@/screens/media/bubbles/useTransfer';
import { createStylesHook, radii, touchTargets, useTheme } from '@/theme';

import { PlayButton, type PlayButtonProps } from './PlayButton';

interface AudioMessageButtonProps extends Omit<PlayButtonProps, 'description'> {
  message: Message<AudioContent>;
}

/** Plays an audio message, shows that it is downloading, or resumes its stopped transfer. */
export function AudioMessageButton({ message, ...playProps }: AudioMessageButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const transfer = useTransfer(message);
  const description = useSpokenLabel(message, describeMessage(t, message));
  const hasFailed = message.state === 'failed';
  const prompt = hasFailed ? { icon: RotateCw, text: t('common.tryAgain') } : transfer.prompt;

  if (prompt) {
    return (
      <IconButton
        icon={prompt.icon}
        label={`${prompt.text}, ${description}`}
        variant={hasFailed ? 'dangerSolid' : 'tinted'}
        isDisabled={!transfer.resumeTransfer}
        onPress={() => transfer.resumeTransfer?.()}
      />
    );
  }
  if (transfer.status === 'downloading') {
    return (
      <ActivityIndicator
        accessible
        aria-label={`${t('voice.downloading')} ${description}`}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  if (message.isUnplayed) {
    return (
      <PlayButton
        {...playProps}
        description={t('voice.unplayed.label', { description })}
        variant="accent"
      />
    );
  }
  return <PlayButton description={description} {...playProps} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  spinner: {
    width: touchTargets.regular,
    height: touchTargets.regular,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceTint,
  },
}));
