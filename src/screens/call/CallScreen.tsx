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

import { useCallActions } from './useCallActions';
import { CallNotice } from './views/CallNotice';
import { CallView } from './views/CallView';

function RecordingNotice(): ReactNode {
  const { t } = useTranslation();
  const { callRecording } = useAccount();
  const notice = useStore(callRecording.store, (state) => state.notice);
  if (!notice) return null;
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
  const isOnline = useStore(useAccount().auth.store, (state) => state.isOnline);
  const contact = useContact(call.contactId);
  const actions = useCallActions(call);
  return (
    <CallView
      call={call}
      contactName={getContactName(t, contact)}
      actions={actions}
      VideoView={VideoView}
      isOnline={isOnline}
      recordsCalls
      notice={<RecordingNotice />}
    />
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
