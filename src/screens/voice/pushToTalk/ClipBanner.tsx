import CircleStop from 'lucide-react-native/icons/circle-stop';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Button, HEADER_MAX_FONT_SCALE, Touchable } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useContact } from '@/hooks/useContact';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { getContactName } from '@/locales/getContactName';
import { createStylesHook, spacing, touchTargets } from '@/theme';

interface ClipBannerProps {
  /** The contact whose clips the screen already shows. */
  excludedContactId?: string;
}

/** Names the sender of a clip that plays automatically, and offers to reply or to stop it. */
export function ClipBanner({ excludedContactId }: ClipBannerProps): ReactNode {
  const { t } = useTranslation();
  const { voicePlayback } = useAccount();
  const navigation = useMainNavigation();
  const styles = useStyles();
  const { autoplayedClip } = useStore(voicePlayback.store);
  const contact = useContact(autoplayedClip?.contactId);
  if (!contact || contact.id === excludedContactId) return null;

  const title = t('voice.banner.title', { name: getContactName(t, contact) });
  return (
    <View style={styles.banner}>
      <Touchable
        aria-label={`${title}. ${t('voice.banner.reply')}`}
        onPress={() => navigation.push('PushToTalk', { contactId: contact.id })}
        style={styles.sender}
      >
        <AppText variant="bodyStrong" numberOfLines={2} maxFontScale={HEADER_MAX_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" maxFontScale={HEADER_MAX_FONT_SCALE}>
          {t('voice.banner.reply')}
        </AppText>
      </Touchable>
      <Button
        label={t('voice.banner.stop')}
        icon={CircleStop}
        variant="accent"
        maxFontScale={HEADER_MAX_FONT_SCALE}
        onPress={() => voicePlayback.stopAutoplay()}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.accentTint,
  },
  sender: { flex: 1, justifyContent: 'center', minHeight: touchTargets.regular },
}));
