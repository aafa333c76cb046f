/** Opaque panels at the bottom of a thumbnail, so that their contrast holds on any picture. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Icon, type IconGlyph, ProgressBar } from '@/components';
import { createStylesHook, radii, spacing, useTheme } from '@/theme';

import { TRANSFER_MAX_FONT_SCALE } from './useTransfer';

export function ProgressOverlay({ fraction, text }: { fraction: number; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.panel, styles.progress]}>
      <AppText variant="caption" color="callText" maxFontScale={TRANSFER_MAX_FONT_SCALE}>
        {text}
      </AppText>
      <ProgressBar fraction={fraction} label={text} color="callText" />
    </View>
  );
}

interface PromptOverlayProps {
  icon: IconGlyph;
  text: string;
  detail?: string;
}

export function PromptOverlay({ icon, text, detail }: PromptOverlayProps): ReactNode {
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.panel, styles.prompt]}>
      {!hasLargeText && <Icon glyph={icon} color="accent" size={26} />}
      <View style={styles.promptText}>
        <AppText variant="captionStrong" color="callText" maxFontScale={TRANSFER_MAX_FONT_SCALE}>
          {text}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="callTextMuted" maxFontScale={TRANSFER_MAX_FONT_SCALE}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    left: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.callBackground,
  },
  progress: { gap: spacing.xs, paddingBottom: spacing.md },
  prompt: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  promptText: { flex: 1 },
}));
