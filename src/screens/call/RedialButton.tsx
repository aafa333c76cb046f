import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useContact } from '@/hooks/useContact';
import type { CallMode } from '@/models/call';
import { isBlocked } from '@/models/contact';
import type { Message } from '@/models/message';

import { useStartCall } from './useStartCall';
import { callModeIcons } from './views/callModeIcons';

interface RedialButtonProps {
  message: Pick<Message, 'contactId' | 'direction'>;
  mode: CallMode;
  /** Called before the call starts. */
  onPress?: () => void;
}

/** Repeats a call from the conversation's history. Renders nothing for a blocked contact. */
export function RedialButton({ message, mode, onPress }: RedialButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useStore(useAccount().auth.store, (state) => state.isOnline);
  const contact = useContact(message.contactId);
  const startCall = useStartCall(message.contactId);

  if (!contact || isBlocked(contact)) return null;
  return (
    <Button
      label={t(`call.callAgain.${message.direction}`)}
      variant="tinted"
      icon={callModeIcons[mode]}
      isDisabled={!isOnline}
      accessibilityHint={isOnline ? undefined : t('chats.banners.offline.title')}
      onPress={() => {
        onPress?.();
        startCall(mode);
      }}
    />
  );
}
