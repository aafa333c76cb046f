import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, Card, Icon, QrCode, Touchable } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useRunTask } from '@/hooks/useRunTask';
import { useServices } from '@/hooks/useServices';
import {
  createStylesHook,
  DETAIL_MAX_FONT_SCALE,
  radii,
  spacing,
  touchTargets,
  useTheme,
} from '@/theme';

interface OpenInviteCardProps {
  inviteId: string;
  link: string;
}

/** The QR code and the link of an open invite, with Copy and Share. */
export function OpenInviteCard({ inviteId, link }: OpenInviteCardProps): ReactNode {
  const { t } = useTranslation();
  const { clipboard, shareSheet } = useServices().adapters;
  const { invites } = useAccount();
  const runTask = useRunTask();
  const { hasLargeText } = useTheme();
  const styles = useStyles();

  async function copyLink(): Promise<void> {
    await clipboard.writeText(link);
    await invites.markShared(inviteId);
  }

  async function shareLink(): Promise<void> {
    // Marked first, because the process can be killed while the other app is in the foreground.
    await invites.markShared(inviteId);
    await shareSheet.shareText(t('invites.create.shareMessage', { link }));
  }

  const shareButton = (
    <Button
      label={t('invites.create.shareLink')}
      icon={Share2}
      onPress={() => runTask('invites.share', shareLink())}
    />
  );

  return (
    <>
      {/* With large text, the card alone fills a small screen. */}
      {hasLargeText && shareButton}
      <Card style={styles.card}>
        <QrCode value={link} label={t('invites.create.codeLabel')} />
        <AppText variant="bodyStrong" isCentered style={styles.instruction}>
          {t('invites.create.instruction')}
        </AppText>
        <AppText variant="caption" color="textMuted" isCentered>
          {t('invites.create.validity')}
        </AppText>
        <Touchable
          aria-label={t('invites.create.copyLink')}
          onPress={() => runTask('invites.copy', copyLink(), t('invites.create.linkCopied'))}
          style={styles.copyButton}
        >
          <View style={styles.linkBox}>
            <AppText
              variant="caption"
              color="primary"
              numberOfLines={1}
              maxFontScale={1.25}
              style={styles.link}
            >
              {link.replace('https://', '')}
            </AppText>
            <Icon glyph={Copy} color="primary" size={18} />
            <AppText variant="captionStrong" color="primary" maxFontScale={DETAIL_MAX_FONT_SCALE}>
              {t('common.copy')}
            </AppText>
          </View>
        </Touchable>
      </Card>
      {!hasLargeText && shareButton}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { paddingBottom: spacing.xs },
  instruction: { marginVertical: spacing.xs },
  copyButton: { justifyContent: 'center', minHeight: touchTargets.regular },
  linkBox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceTint,
  },
  link: { flex: 1 },
}));
