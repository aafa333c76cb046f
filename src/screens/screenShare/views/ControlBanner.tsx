import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';

import { AppText, Button, Icon } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ScreenShare } from '@/models/screenShare';
import { FIXED_TEXT_MAX_FONT_SCALE } from '@/screens/call/views/callLayout';
import { TopBar } from '@/screens/call/views/TopBar';
import { spacing, touchTargets, useTheme } from '@/theme';

interface ControlBannerProps {
  sharer: ScreenShare['sharer'];
  name: string;
  onStop: () => void;
}

/** Stays on both sides for as long as control lasts. */
export function ControlBanner({ sharer, name, onStop }: ControlBannerProps): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const message = t(`screenShare.banner.${sharer}`, { name });
  useAnnouncement(message);

  return (
    <TopBar color="accent">
      <StatusBar barStyle="dark-content" />
      <View style={styles.banner}>
        {!hasLargeText && <Icon glyph={Pointer} color="onAccent" size={28} />}
        <AppText
          role="alert"
          aria-live="assertive"
          variant={hasLargeText ? 'captionStrong' : 'bodyStrong'}
          color="onAccent"
          maxFontScale={FIXED_TEXT_MAX_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </AppText>
        <Button
          label={t('screenShare.banner.stop')}
          variant="dangerSolid"
          maxFontScale={FIXED_TEXT_MAX_FONT_SCALE}
          // An injected gesture can cancel the owner's touch before its release.
          onPressIn={sharer === 'me' ? onStop : undefined}
          onPress={onStop}
          style={styles.stopButton}
        />
      </View>
    </TopBar>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  message: { flex: 1 },
  stopButton: { minWidth: touchTargets.large },
});
