import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, Icon, type IconGlyph } from '@/components';
import { createStylesHook, radii, spacing } from '@/theme';

import { FIXED_TEXT_MAX_FONT_SCALE } from './callLayout';

interface CallChipProps {
  label: string;
  icon?: IconGlyph;
  hasRecordingDot?: boolean;
}

/** A status label. It is opaque, so that it keeps its contrast over video. */
export function CallChip({ label, icon, hasRecordingDot = false }: CallChipProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      {hasRecordingDot && <View style={styles.recordingDot} />}
      {icon && <Icon glyph={icon} color="callText" size={20} />}
      <AppText
        variant="caption"
        color="callText"
        maxFontScale={FIXED_TEXT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: 36,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.bubble,
    backgroundColor: colors.callControl,
  },
  recordingDot: {
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.recordingIndicator,
  },
  label: { flexShrink: 1 },
}));
