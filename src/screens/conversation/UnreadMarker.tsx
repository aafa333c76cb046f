import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components';
import { createStylesHook, DETAIL_MAX_FONT_SCALE, radii, spacing } from '@/theme';

export function UnreadMarker(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      <View style={styles.line} />
      <AppText
        role="heading"
        variant="captionStrong"
        isCentered
        maxFontScale={DETAIL_MAX_FONT_SCALE}
      >
        {t('conversation.unreadMarker')}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  line: { flex: 1, height: 2, borderRadius: radii.full, backgroundColor: colors.accent },
}));
