import AudioLines from 'lucide-react-native/icons/audio-lines';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Avatar, ConfirmButtons, Icon, Sheet } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { useToast } from '@/hooks/useToast';
import { getContactName } from '@/locales/getContactName';
import type { Contact } from '@/models/contact';
import { createStylesHook, radii, spacing, useTheme } from '@/theme';

const LOSSES = [
  { key: 'messages', icon: MessageCircle },
  { key: 'media', icon: Images },
  { key: 'recordings', icon: AudioLines },
] as const;

interface DeleteContactSheetProps {
  contact: Contact;
  onClose: () => void;
}

export function DeleteContactSheet({ contact, onClose }: DeleteContactSheetProps): ReactNode {
  const { t } = useTranslation();
  const { contactDeletion } = useAccount();
  const { hasLargeText } = useTheme();
  const navigation = useMainNavigation();
  const showToast = useToast();
  const styles = useStyles();
  const name = getContactName(t, contact);

  async function deleteContact(): Promise<void> {
    await contactDeletion.deleteContact(contact.id);
    navigation.popToTop();
    showToast(t('contactDeletion.deleted', { name }));
  }

  return (
    <Sheet
      illustration={<Avatar fingerprint={contact.id} label={contact.label} size={80} />}
      title={t('contactDeletion.title', { name })}
      message={t('contactDeletion.message')}
      onClose={onClose}
      footer={
        <ConfirmButtons
          confirmLabel={t('contactDeletion.button')}
          onConfirm={deleteContact}
          onClose={onClose}
        />
      }
    >
      <View style={styles.losses}>
        {LOSSES.map(({ key, icon }) => (
          <View key={key} style={styles.loss}>
            {!hasLargeText && <Icon glyph={icon} color="danger" />}
            <AppText variant="bodyStrong" color="danger" style={styles.lossText}>
              {t(`contactDeletion.losses.${key}`)}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textMuted" isCentered>
        {t('contactDeletion.consequence', { name })}
      </AppText>
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  losses: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.dangerTint,
  },
  loss: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lossText: { flex: 1 },
}));
