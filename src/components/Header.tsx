import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, spacing, type TextVariant, touchTargets, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { IconButton } from './IconButton';

/** A header does not scroll, so its text scales less than the content's. */
export const HEADER_MAX_FONT_SCALE = 1.25;
/** The longest title that fits between two buttons at full size. */
const MAX_SHORT_TITLE_LENGTH = 8;

interface HeaderProps {
  title: string;
  /** Marks the root screen of a tab, which has a larger title. */
  icon?: IconGlyph;
  onBack?: () => void;
  /** Shown before the title. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

function getTitleVariant(isTabRoot: boolean, isWidthLimited: boolean): TextVariant {
  if (isTabRoot) return isWidthLimited ? 'heading' : 'title';
  return isWidthLimited ? 'bodyStrong' : 'heading';
}

export function Header({ title, icon, onBack, leading, trailing }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const isWidthLimited = Boolean(trailing) && title.length > MAX_SHORT_TITLE_LENGTH;
  const hasSpaceForIcon = !trailing || !(isWidthLimited || hasLargeText);
  return (
    <View style={[styles.header, { paddingTop: Math.max(insets.top, spacing.sm) }]}>
      {onBack && (
        <IconButton icon={ChevronLeft} label={t('common.back')} variant="header" onPress={onBack} />
      )}
      {icon && hasSpaceForIcon && (
        <View style={styles.icon}>
          <Icon glyph={icon} color="onHeader" size={30} />
        </View>
      )}
      {leading}
      <View style={styles.title}>
        <AppText
          role="heading"
          variant={getTitleVariant(icon !== undefined, isWidthLimited)}
          color="onHeader"
          maxFontScale={HEADER_MAX_FONT_SCALE}
          numberOfLines={2}
        >
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    backgroundColor: colors.header,
  },
  icon: { marginLeft: spacing.md },
  title: { flex: 1, justifyContent: 'center', minHeight: touchTargets.regular },
}));
