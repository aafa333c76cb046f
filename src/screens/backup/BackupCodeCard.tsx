import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, Notice, splitIntoGroups } from '@/components';
import { useScreenProtection } from '@/hooks/useScreenProtection';
import { HiddenWhileSharing } from '@/screens/screenShare/HiddenWhileSharing';
import { spacing, useTheme } from '@/theme';

const GROUP_LENGTH = 4;

interface BackupCodeCardProps {
  code: string;
  hint?: string;
}

export function BackupCodeCard({ code, hint }: BackupCodeCardProps): ReactNode {
  const { t } = useTranslation();
  const groupsPerLine = useTheme().hasLargeText ? 2 : 3;
  const isExposedToCapture = useScreenProtection();
  if (isExposedToCapture) return <Notice tone="info" message={t('backup.code.hidden')} />;

  const lines = splitIntoGroups(code, groupsPerLine * GROUP_LENGTH);
  return (
    <HiddenWhileSharing>
      <Card style={styles.card}>
        <AppText
          testID="backup-code"
          aria-label={[...code].join(' ')}
          variant="heading"
          isCentered
          style={styles.code}
        >
          {lines.map((line) => splitIntoGroups(line, GROUP_LENGTH).join(' ')).join('\n')}
        </AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="textMuted" isCentered>
            {hint}
          </AppText>
        )}
      </Card>
    </HiddenWhileSharing>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.lg },
  code: { letterSpacing: 2 },
});
