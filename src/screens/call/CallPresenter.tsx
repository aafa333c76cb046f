import { type ReactNode, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import { useContact } from '@/hooks/useContact';
import { getContactName } from '@/locales/getContactName';
import { isFinalCallState } from '@/models/call';
import type { MainNavigation } from '@/navigation/routes';

import { CallBar } from './views/CallBar';
import { TopBarLayout } from './views/TopBar';
import { useAutoDismiss } from './views/useAutoDismiss';

interface CallPresenterProps {
  navigation: Pick<MainNavigation, 'navigate'>;
  isCallScreenOpen: boolean;
  children: ReactNode;
}

/** Wraps the main stack. Opens each new call, and shows `CallBar` above every other screen. */
export function CallPresenter({
  navigation,
  isCallScreenOpen,
  children,
}: CallPresenterProps): ReactNode {
  const { t } = useTranslation();
  const { calls } = useAccount();
  const call = useStore(calls.store, (state) => state.call);
  const contact = useContact(call?.contactId);
  const ongoingCallId = call && !isFinalCallState(call.state) ? call.id : null;

  const openCallScreen = useCallback(() => {
    Keyboard.dismiss();
    navigation.navigate('Call', undefined, { pop: true });
  }, [navigation]);

  useEffect(() => {
    if (ongoingCallId !== null) openCallScreen();
  }, [ongoingCallId, openCallScreen]);
  useAutoDismiss(calls, call, isCallScreenOpen);

  const bar = call && !isCallScreenOpen && (
    <CallBar call={call} contactName={getContactName(t, contact)} onPress={openCallScreen} />
  );
  return <TopBarLayout bar={bar}>{children}</TopBarLayout>;
}
