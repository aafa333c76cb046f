import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { useStartCall } from '@/screens/call/useStartCall';
import { callModeIcons } from '@/screens/call/views/callModeIcons';
import { createStylesHook, spacing } from '@/theme';

import { ToolbarButton } from './ToolbarButton';

const CALL_MODES = ['voice', 'economy', 'video'] as const;

/** The actions that need a connection. While they are disabled, `StatusBanner` gives the reason. */
export function ConversationToolbar({ contactId }: { contactId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const startCall = useStartCall(contactId);
  const styles = useStyles();
  const isOnline = useStore(useAccount().auth.store, (state) => state.isOnline);
  const connectionProps = {
    isDisabled: !isOnline,
    accessibilityHint: isOnline ? undefined : t('chats.banners.offline.title'),
  };

  return (
    <View role="toolbar" style={styles.toolbar}>
      {CALL_MODES.map((mode) => (
        <ToolbarButton
          key={mode}
          icon={callModeIcons[mode]}
          label={t(`call.start.${mode}`)}
          aria-label={t(`callHistory.mode.${mode}`)}
          onPress={() => startCall(mode)}
          {...connectionProps}
        />
      ))}
      <ToolbarButton
        icon={Radio}
        label={t('conversation.talk')}
        onPress={() => navigation.navigate('PushToTalk', { contactId })}
        {...connectionProps}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.surfaceTint,
  },
}));
