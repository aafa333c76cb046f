import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, EmptyState } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';

export function LockoutCountdown({ remainingMs }: { remainingMs: number }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatDurationInWords } = useFormatters();
  const title = t('vault.lockout.title');
  useAnnouncement(title);
  return (
    <EmptyState icon={Hourglass} title={title} message={t('vault.lockout.message')}>
      <AppText
        role="timer"
        aria-label={t('vault.lockout.remaining', { duration: formatDurationInWords(remainingMs) })}
        variant="display"
        color="primary"
        isCentered
        style={styles.countdown}
      >
        {formatDuration(remainingMs)}
      </AppText>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ countdown: { fontVariant: ['tabular-nums'] } });
