import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@/components';
import { createStylesHook } from '@/theme';

/** Shown while the keychain and the database are read. */
export function LaunchScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('onboarding.opening')} style={styles.screen}>
      <Logo size={156} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
}));
