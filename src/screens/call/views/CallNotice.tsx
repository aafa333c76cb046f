import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Button } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStylesHook, MAX_CONTENT_WIDTH, radii, spacing } from '@/theme';

import { FIXED_TEXT_MAX_FONT_SCALE } from './callLayout';

interface CallNoticeProps {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Puts the button beside `message`. Its label must then be one short word. */
  isInline?: boolean;
}

/** A message above the controls, which stays in view at every text size. */
export function CallNotice({ message, action, isInline = false }: CallNoticeProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={[styles.notice, isInline && styles.inlineNotice]}>
      <AppText
        role="status"
        aria-live="polite"
        variant="captionStrong"
        color="onAccent"
        isCentered={!isInline}
        maxFontScale={FIXED_TEXT_MAX_FONT_SCALE}
        style={isInline && styles.inlineMessage}
      >
        {message}
      </AppText>
      {action && (
        <Button variant="callNotice" maxFontScale={FIXED_TEXT_MAX_FONT_SCALE} {...action} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  notice: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.callNotice,
  },
  inlineNotice: { flexDirection: 'row', alignItems: 'center' },
  inlineMessage: { flex: 1 },
}));
