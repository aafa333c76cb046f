import Lock from 'lucide-react-native/icons/lock';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, IconTile } from '@/components';
import { BrandPanel } from '@/screens/onboarding/BrandPanel';
import { createStylesHook, spacing } from '@/theme';

const BENEFITS = [
  { key: 'calls', icon: Phone },
  { key: 'help', icon: MousePointerClick },
  { key: 'privacy', icon: Lock },
] as const;

/** Says what the desktop client is for, beside the code. */
export function IntroPanel(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <BrandPanel subtitle={t('desktopClient.link.tagline')} />
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} style={styles.benefit}>
          <IconTile icon={icon} color="accent" backgroundColor="headerControl" size={52} />
          <AppText color="onHeader" maxFontScale={1.25} style={styles.benefitText}>
            {t(`desktopClient.link.benefits.${key}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    width: '40%',
    padding: spacing.xxl,
    backgroundColor: colors.header,
  },
  benefit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: 340,
  },
  benefitText: { flex: 1 },
}));
