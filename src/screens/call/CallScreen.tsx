import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import { useContact } from '@/hooks/useContact';
import { useServices } from '@/hooks/useServices';
import { getContactName } from '@/locales/getContactName';
import type { Call } from '@/models/call';
import type { MainScreenProps } from '@/navigation/routes';
import { PointerPermissionNotice } from '@/screens/screenShare/PointerPermissionNotice';
import { useOwnerConfirmation } from '@/screens/screenShare/useOwnerConfirmation';
import { CallWithScreenShare } from '@/screens/screenShare/views/CallWithScreenShare';

import { useCallActions } from './useCallActions';
import { CallNotice } from './views/CallNotice';

function RecordingNotice({ fallback }: { fallback: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { callRecording } = useAccount();
  const notice = useStore(callRecording.store, (state) => state.notice);
  if (!notice) return fallback;
  return (
    <CallNotice
      isInline
      message={t(`call.recordingNotices.${notice}`)}
      action={{ label: t('call.dismissNotice'), onPress: () => callRecording.dismissNotice() }}
    />
  );
}

function PhoneCallView({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const { VideoView } = useServices().adapters;
  const { auth, calls, screenShare } = useAccount();
  const isOnline = useStore(auth.store, (state) => state.isOnline);
  const shareState = useStore(screenShare.store);
  const contactName = getContactName(t, useContact(call.contactId));
  const isSharing = shareState.share?.sharer === 'me';
  const { guardedActions, confirmationSheet } = useOwnerConfirmation(
    useCallActions(call),
    shareState.share,
    contactName,
  );
  return (
    <>
      <CallWithScreenShare
        call={call}
        contactName={contactName}
        actions={guardedActions}
        VideoView={VideoView}
        isOnline={isOnline}
        recordsCalls
        notice={
          <RecordingNotice fallback={isSharing && <PointerPermissionNotice name={contactName} />} />
        }
        shareState={shareState}
        shareActions={screenShare}
        onSwitchToVoice={() => calls.switchMode('voice')}
      />
      {confirmationSheet}
    </>
  );
}

/** Shows the current call, and closes when that call is dismissed. */
export function CallScreen({ navigation }: MainScreenProps<'Call'>): ReactNode {
  const { calls } = useAccount();
  const call = useStore(calls.store, (state) => state.call);
  const hasCall = call !== null;

  useEffect(
    () => navigation.addListener('beforeRemove', () => calls.dismissCall()),
    [calls, navigation],
  );
  useFocusEffect(
    useCallback(() => {
      if (!hasCall) navigation.goBack();
    }, [hasCall, navigation]),
  );

  return call && <PhoneCallView call={call} />;
}
