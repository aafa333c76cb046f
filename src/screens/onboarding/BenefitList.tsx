import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MailOpen from 'lucide-react-native/icons/mail-open';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconTile } from '@/components';
import { spacing, useTheme } from '@/theme';

const benefits = [
  { name: 'noAccount', icon: UserRoundX },
  { name: 'inviteOnly', icon: MailOpen },
  { name: 'encrypted', icon: LockKeyhole },
] as const;

export function BenefitList(): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText, isDark } = useTheme();
  return (
    <View style={styles.list}>
      {benefits.map(({ name, icon }) => (
        <View key={name} style={styles.benefit}>
          {!hasLargeText && (
            <IconTile
              icon={icon}
              color={isDark ? 'accent' : 'primary'}
              backgroundColor="accentTint"
              size={50}
            />
          )}
          <View style={styles.text}>
            <AppText variant="bodyStrong">{t(`onboarding.benefits.${name}.title`)}</AppText>
            <AppText variant="caption" color="textMuted">
              {t(`onboarding.benefits.${name}.message`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
