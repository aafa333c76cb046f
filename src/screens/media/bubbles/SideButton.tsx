import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Touchable } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useRunTask } from '@/hooks/useRunTask';
import { useTranslateFunction } from '@/hooks/useTranslateFunction';
import type { BubbleProps } from '@/screens/conversation/BubbleFrame';
import { touchTargets } from '@/theme';

interface SideButtonProps extends BubbleProps {
  isTransferring: boolean;
}

/** Beside the bubble of an attachment: Cancel during a transfer, and otherwise the actions. */
export function SideButton({ message, isTransferring, onOpenActions }: SideButtonProps): ReactNode {
  const t = useTranslateFunction();
  const { attachments } = useAccount();
  const runTask = useRunTask();

  if (!isTransferring) {
    return (
      <Touchable
        aria-label={t('conversation.actions.title')}
        onPress={onOpenActions}
        style={styles.button}
      >
        <Icon glyph={EllipsisVertical} color="textMuted" size={26} />
      </Touchable>
    );
  }
  return (
    <Touchable
      aria-label={t(
        message.direction === 'out'
          ? 'media.transfer.cancelUpload'
          : 'media.transfer.cancelDownload',
      )}
      onPress={() => runTask('attachments.cancel', attachments.cancelTransfer(message))}
      style={styles.button}
    >
      <Icon glyph={X} color="primary" size={26} />
      <AppText variant="captionStrong" color="primary" maxFontScale={1}>
        {t('media.transfer.cancel')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: touchTargets.regular,
    minHeight: touchTargets.regular,
  },
});
