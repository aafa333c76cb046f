import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import { useContact } from '@/hooks/useContact';
import { useServices } from '@/hooks/useServices';
import { getContactName } from '@/locales/getContactName';
import { isFinalCallState } from '@/models/call';

import { useCallControls } from './useCallControls';
import { CallButton } from './views/CallButton';
import { CallView } from './views/CallView';

/** The ongoing call on a locked phone. Everything else needs unlocking, and its end closes it. */
export function LockScreenCall(): ReactNode {
  const { t } = useTranslation();
  const { lockScreen, VideoView } = useServices().adapters;
  const { auth, calls } = useAccount();
  const isOnline = useStore(auth.store, (state) => state.isOnline);
  const call = useStore(calls.store, (state) => state.call);
  const contact = useContact(call?.contactId);
  const controls = useCallControls(calls);
  const isOngoing = call !== null && !isFinalCallState(call.state);
  const openApp = (): void => lockScreen?.unlockAndOpenApp();

  useEffect(() => {
    if (!isOngoing) lockScreen?.closeCallWindow();
  }, [isOngoing, lockScreen]);

  if (!isOngoing) return null;
  return (
    <CallView
      call={call}
      contactName={getContactName(t, contact)}
      actions={{ ...controls, redialCall: openApp }}
      VideoView={VideoView}
      isOnline={isOnline}
      recordsCalls
      extraControls={
        <CallButton icon={LockKeyholeOpen} label={t('call.controls.unlock')} onPress={openApp} />
      }
    />
  );
}
