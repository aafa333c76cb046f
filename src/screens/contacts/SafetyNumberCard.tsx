import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, CodeGrid, Icon } from '@/components';
import { spacing, useTheme } from '@/theme';

interface SafetyNumberCardProps {
  safetyNumber: string;
  /** The other person's label, which may be empty. */
  label: string;
}

export function SafetyNumberCard({ safetyNumber, label }: SafetyNumberCardProps): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        {!hasLargeText && <Icon glyph={ShieldCheck} color="success" />}
        <AppText role="heading" variant="bodyStrong" color="success" isCentered>
          {t('contacts.safetyNumber.title')}
        </AppText>
      </View>
      <CodeGrid code={safetyNumber} groupLength={5} testID="safety-number" />
      <AppText variant="caption" color="textMuted" isCentered>
        {label
          ? t('contacts.safetyNumber.hint', { name: label })
          : t('contacts.safetyNumber.hintUnnamed')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
