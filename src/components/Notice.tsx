import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radii, spacing, touchTargets, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

export const BANNER_MAX_FONT_SCALE = 1.25;

const tones = {
  info: { glyph: Info, background: 'surfaceTint', foreground: 'text' },
  warning: { glyph: TriangleAlert, background: 'accentTint', foreground: 'text' },
  success: { glyph: CircleCheck, background: 'successTint', foreground: 'success' },
  danger: { glyph: CircleAlert, background: 'dangerTint', foreground: 'danger' },
} as const;

export interface NoticeProps {
  tone?: keyof typeof tones;
  icon?: IconGlyph;
  title?: string;
  message: string;
  /** A full-width strip below a header. It does not scroll, so its text scales less. */
  isBanner?: boolean;
  maxFontScale?: number;
  /** Makes the whole notice a button. `message` then says what a tap does. */
  onPress?: () => void;
}

/** A tinted status message. Screen readers announce it when it appears or changes. */
export function Notice({
  tone = 'warning',
  icon,
  title,
  message,
  isBanner = false,
  maxFontScale = isBanner ? BANNER_MAX_FONT_SCALE : undefined,
  onPress,
}: NoticeProps): ReactNode {
  const { colors, hasLargeText } = useTheme();
  const { glyph, background, foreground } = tones[tone];
  useAnnouncement(title ?? message);

  const style = [styles.notice, isBanner && styles.banner, { backgroundColor: colors[background] }];
  const content = (
    <>
      {(isBanner || !hasLargeText) && <Icon glyph={icon ?? glyph} color={foreground} size={28} />}
      <View role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={styles.text}>
        {title !== undefined && (
          <AppText variant="bodyStrong" color={foreground} maxFontScale={maxFontScale}>
            {title}
          </AppText>
        )}
        <AppText
          variant={title ? 'caption' : 'body'}
          color={title ? 'textMuted' : foreground}
          maxFontScale={maxFontScale}
        >
          {message}
        </AppText>
      </View>
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      aria-label={title ? `${title}. ${message}` : message}
      onPress={onPress}
      style={style}
    >
      {content}
      <Icon glyph={ChevronRight} color={foreground} />
    </Touchable>
  );
}

interface ErrorNoticeProps {
  message: string | undefined;
  maxFontScale?: number;
}

/** Shows the `errorMessage` of `useAsyncAction`, if there is one. */
export function ErrorNotice({ message, maxFontScale }: ErrorNoticeProps): ReactNode {
  if (message === undefined) return null;
  return <Notice tone="danger" message={message} maxFontScale={maxFontScale} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTargets.regular,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: 0 },
  text: { flex: 1 },
});
