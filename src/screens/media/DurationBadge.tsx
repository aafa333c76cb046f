import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Icon } from '@/components';
import { formatDuration } from '@/locales/createFormatters';
import { createStylesHook, radii, spacing } from '@/theme';

/** Marks its parent, a poster, as a video. */
export function DurationBadge({ durationMs }: { durationMs: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Icon glyph={Video} color="callText" size={18} />
      <AppText variant="captionStrong" color="callText" maxFontScale={1.25}>
        {formatDuration(durationMs)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: colors.callBackground,
  },
}));
