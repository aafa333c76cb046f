import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, type IconGlyph, Touchable, type TouchableProps } from '@/components';
import { radii, spacing, touchTargets, useTheme } from '@/theme';

import { FIXED_TEXT_MAX_FONT_SCALE, useCallLayout } from './callLayout';

interface CallButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconGlyph;
  label: string;
  color?: 'callControl' | 'callAccept' | 'callEnd';
  /** Five `regular` buttons fit in one row. */
  size?: 'regular' | 'callControl' | 'large';
  /** Makes the button a switch. */
  isOn?: boolean;
}

/** A round control with its label below. On a phone it takes a third of its row by default. */
export function CallButton({
  icon,
  label,
  color = 'callControl',
  size = 'callControl',
  isOn,
  ...touchableProps
}: CallButtonProps): ReactNode {
  const { colors } = useTheme();
  const layout = useCallLayout();
  const diameter = touchTargets[size];
  const backgroundColor = colors[isOn ? 'callText' : color];
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={label}
      style={[
        styles.button,
        layout === 'wide' && styles.wideButton,
        layout === 'landscape' && styles.landscapeButton,
        size === 'regular' && styles.rowButton,
        size === 'large' && styles.largeButton,
      ]}
      {...touchableProps}
    >
      <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}>
        <Icon glyph={icon} color={isOn ? 'callBackground' : 'callText'} size={32} />
      </View>
      <AppText
        variant={size === 'large' ? 'bodyStrong' : 'captionStrong'}
        color="callText"
        isCentered
        maxFontScale={size === 'regular' ? 1 : FIXED_TEXT_MAX_FONT_SCALE}
        style={size === 'regular' && styles.rowLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.xs, width: '33%' },
  wideButton: { width: 120 },
  landscapeButton: { minWidth: touchTargets.callControl },
  rowButton: { flexGrow: 1, width: 'auto', maxWidth: 160 },
  // A longer label wraps, so that it does not run into its neighbours.
  rowLabel: { maxWidth: 124 },
  largeButton: { width: '45%' },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
