import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText, Icon, type IconGlyph, Touchable, type TouchableProps } from '@/components';
import { createStylesHook, radii, spacing, touchTargets, useTheme } from '@/theme';

/** Four labels must fit side by side in a 320-point window. */
const MAX_FONT_SCALE = 1.25;
/** In a narrower window, the longest label at 100% text size exceeds a quarter of the toolbar. */
const MIN_EQUAL_WIDTH_WINDOW = 360;

interface ToolbarButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconGlyph;
  label: string;
}

export function ToolbarButton({ icon, label, ...touchableProps }: ToolbarButtonProps): ReactNode {
  const { fontScale } = useTheme();
  const styles = useStyles();
  const hasEqualWidth = useWindowDimensions().width >= MIN_EQUAL_WIDTH_WINDOW * fontScale;
  const { isDisabled } = touchableProps;
  const color = isDisabled ? 'text' : 'primary';
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, hasEqualWidth && styles.equalWidth, !isDisabled && styles.enabled]}
      {...touchableProps}
    >
      <Icon glyph={icon} color={color} />
      <AppText variant="captionStrong" color={color} maxFontScale={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: touchTargets.regular,
    minHeight: touchTargets.regular,
    padding: spacing.xs,
    borderRadius: radii.button,
  },
  equalWidth: { flexBasis: 0 },
  enabled: { backgroundColor: colors.surface },
}));
