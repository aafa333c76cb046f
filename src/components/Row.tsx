import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, spacing, type TextVariant, touchTargets, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  /** The current value of the setting that the row opens. */
  value?: string;
  icon?: IconGlyph;
  /** A decoration in place of `icon`. Both are omitted at large text sizes. */
  leading?: ReactNode;
  /** A control, for a row without `onPress`. It moves below the text at large text sizes. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** One line of a `RowGroup`. */
export function Row({
  title,
  titleVariant = 'bodyStrong',
  subtitle,
  value,
  icon,
  leading,
  trailing,
  onPress,
}: RowProps): ReactNode {
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const content = (
    <>
      {!hasLargeText && (icon ? <IconTile icon={icon} /> : leading)}
      <View style={styles.body}>
        <View style={styles.titles}>
          <AppText variant={titleVariant}>{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText variant="caption" color="textMuted">
            {value}
          </AppText>
        )}
        {trailing}
      </View>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon glyph={ChevronRight} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ hasLargeText }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTargets.regular,
    padding: spacing.md,
  },
  body: hasLargeText
    ? { flex: 1, gap: spacing.xs }
    : { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: hasLargeText ? {} : { flex: 1 },
}));
