import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Avatar, Header, IconTile, Screen, TouchableCard } from '@/components';
import { getContactName } from '@/locales/getContactName';
import type { CallMode } from '@/models/call';
import type { Contact } from '@/models/contact';
import { callModeIcons } from '@/screens/call/views/callModeIcons';
import { createStylesHook, spacing } from '@/theme';

import { useDesktopAccount } from '../../hooks/useDesktop';
import { useStartDesktopCall } from '../../hooks/useDesktopCallActions';
import { StatusBanner } from './StatusBanner';

const CALL_MODES: CallMode[] = ['voice', 'economy', 'video'];

interface ContactPaneProps {
  contact: Contact;
  /** Set while the sidebar is hidden. */
  onBack?: () => void;
}

/** The selected contact, with a button for each kind of call. */
export function ContactPane({ contact, onBack }: ContactPaneProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useStore(useDesktopAccount().auth.store, (state) => state.isOnline);
  const startCall = useStartDesktopCall(contact.id);
  const styles = useStyles();
  const name = getContactName(t, contact);
  const avatar = <Avatar fingerprint={contact.id} label={contact.label} size={onBack ? 44 : 136} />;
  return (
    <Screen
      header={
        onBack && (
          <>
            <Header title={name} leading={avatar} onBack={onBack} />
            <StatusBanner />
          </>
        )
      }
      contentStyle={styles.content}
    >
      {!onBack && (
        <>
          {avatar}
          <AppText role="heading" variant="display" isCentered>
            {name}
          </AppText>
        </>
      )}
      <View style={styles.modes}>
        {CALL_MODES.map((mode) => (
          <TouchableCard
            key={mode}
            aria-label={t(`desktopClient.modes.${mode}.title`)}
            isDisabled={!isOnline}
            onPress={() => startCall(mode)}
            style={styles.mode}
          >
            <IconTile
              icon={callModeIcons[mode]}
              color="onPrimary"
              backgroundColor="primary"
              size={56}
            />
            <View>
              <AppText variant="rowTitle" isCentered>
                {t(`desktopClient.modes.${mode}.title`)}
              </AppText>
              <AppText variant="caption" color="textMuted" isCentered>
                {t(`desktopClient.modes.${mode}.hint`)}
              </AppText>
            </View>
          </TouchableCard>
        ))}
      </View>
      <AppText variant="caption" color="textMuted" isCentered style={styles.privacyNote}>
        {t('desktopClient.contacts.privacy')}
      </AppText>
    </Screen>
  );
}

const useStyles = createStylesHook(({ fontScale, hasLargeText }) => ({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    maxWidth: 720 * fontScale,
  },
  modes: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch', gap: spacing.md },
  mode: {
    flexGrow: 1,
    flexBasis: hasLargeText ? 250 : 150,
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xl,
  },
  privacyNote: { maxWidth: 460 * fontScale },
}));
