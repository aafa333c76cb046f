import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { AppText, Logo } from '@/components';
import { createStylesHook, spacing } from '@/theme';

const LOGO_HEIGHT_FRACTION = 0.21;

interface BrandPanelProps {
  subtitle: string;
  style?: StyleProp<ViewStyle>;
}

/** The logo and the app's name on the header colour. */
export function BrandPanel({ subtitle, style }: BrandPanelProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const styles = useStyles();
  return (
    <View style={[styles.panel, style]}>
      <Logo size={Math.round(height * LOGO_HEIGHT_FRACTION)} />
      <AppText role="heading" variant="display" color="onHeader" isCentered>
        {t('common.appName')}
      </AppText>
      <AppText color="onHeader" isCentered>
        {subtitle}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    paddingBottom: spacing.xl,
    backgroundColor: colors.header,
  },
}));
