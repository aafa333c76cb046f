import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components';
import { createStylesHook, DETAIL_MAX_FONT_SCALE, radii, spacing } from '@/theme';

export const BADGE_SIZE = 28;
const LARGE_BADGE_SIZE = 38;
const MAX_COUNT = 99;

export function UnreadBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="captionStrong" color="onAccent" maxFontScale={DETAIL_MAX_FONT_SCALE}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => {
  const size = hasLargeText ? LARGE_BADGE_SIZE : BADGE_SIZE;
  return {
    badge: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: size,
      minHeight: size,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.full,
      backgroundColor: colors.accent,
    },
  };
});
