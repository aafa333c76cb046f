import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Notice, screenContentStyle, ScreenFrame } from '@/components';
import type { OnboardingScreenProps } from '@/navigation/routes';
import { useHasInterruptedRestore } from '@/screens/backup/useHasInterruptedRestore';
import { createStylesHook, DETAIL_MAX_FONT_SCALE, radii, spacing, useTheme } from '@/theme';

import { BenefitList } from './BenefitList';
import { BrandPanel } from './BrandPanel';

export function WelcomeScreen({ navigation }: OnboardingScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const hasInterruptedRestore = useHasInterruptedRestore();
  return (
    <ScreenFrame>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.scrollContent, { paddingBottom: insets.bottom }]}
      >
        <BrandPanel subtitle={t('onboarding.tagline')} style={styles.brandPanel} />
        <View style={styles.content}>
          {hasInterruptedRestore && (
            <Notice
              title={t('backup.interruptedNotice.title')}
              message={t('backup.interruptedNotice.message')}
              maxFontScale={DETAIL_MAX_FONT_SCALE}
              onPress={() => navigation.navigate('Restore')}
            />
          )}
          {!hasLargeText && !hasInterruptedRestore && <BenefitList />}
          <View style={styles.actions}>
            <Button
              label={t('onboarding.createIdentity')}
              variant={hasInterruptedRestore ? 'secondary' : 'primary'}
              onPress={() => navigation.navigate('CreateIdentity')}
            />
            <Button
              label={t('backup.restore.title')}
              variant={hasInterruptedRestore ? 'primary' : 'secondary'}
              onPress={() => navigation.navigate('Restore')}
            />
          </View>
          {/* With large text the list comes last, so that the actions need no scrolling. */}
          {hasLargeText && <BenefitList />}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  statusBar: { backgroundColor: colors.header },
  scrollContent: { flexGrow: 1 },
  brandPanel: { borderBottomLeftRadius: radii.sheet, borderBottomRightRadius: radii.sheet },
  content: {
    ...screenContentStyle,
    justifyContent: 'space-between',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  actions: { gap: spacing.md },
}));
