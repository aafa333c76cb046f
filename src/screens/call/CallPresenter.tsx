import { type ReactNode, useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import { useContact } from '@/hooks/useContact';
import { useServices } from '@/hooks/useServices';
import { getContactName } from '@/locales/getContactName';
import { type Call, isFinalCallState } from '@/models/call';
import type { MainNavigation } from '@/navigation/routes';

import { CallBar } from './views/CallBar';
import { shouldOfferRedial } from './views/callOutcome';

export const DISMISS_DELAY_MS = 3000;

/** Dismisses a finished call after `DISMISS_DELAY_MS`, unless its screen offers to call again. */
function useAutoDismiss(call: Call | null, isCallScreenOpen: boolean): void {
  const { clock } = useServices().adapters;
  const { calls } = useAccount();
  const shouldDismiss =
    call !== null && isFinalCallState(call.state) && !(isCallScreenOpen && shouldOfferRedial(call));

  useEffect(() => {
    if (shouldDismiss) return clock.startTimer(DISMISS_DELAY_MS, () => calls.dismissCall());
  }, [calls, clock, shouldDismiss]);
}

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
  const insets = useSafeAreaInsets();
  const call = useStore(useAccount().calls.store, (state) => state.call);
  const contact = useContact(call?.contactId);
  const ongoingCallId = call && !isFinalCallState(call.state) ? call.id : null;
  const hasBar = call !== null && !isCallScreenOpen;
  const screenInsets = useMemo(() => (hasBar ? { ...insets, top: 0 } : insets), [hasBar, insets]);

  const openCallScreen = useCallback(() => {
    Keyboard.dismiss();
    navigation.navigate('Call', undefined, { pop: true });
  }, [navigation]);

  useEffect(() => {
    if (ongoingCallId !== null) openCallScreen();
  }, [ongoingCallId, openCallScreen]);
  useAutoDismiss(call, isCallScreenOpen);

  return (
    <>
      {hasBar && (
        <CallBar call={call} contactName={getContactName(t, contact)} onPress={openCallScreen} />
      )}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
