import { useAccount } from '@/hooks/useAccount';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import type { Call } from '@/models/call';

import { useCallControls } from './useCallControls';
import { useStartCall } from './useStartCall';
import type { CallActions } from './views/CallActions';

/** Binds the call's controls to the phone's services, permissions and navigation. */
export function useCallActions({ contactId, mode }: Call): CallActions {
  const { calls } = useAccount();
  const navigation = useMainNavigation();
  const controls = useCallControls(calls);
  const startCall = useStartCall(contactId);

  return {
    ...controls,
    switchToPushToTalk: () => {
      calls.endCall();
      navigation.replace('PushToTalk', { contactId });
    },
    redialCall: () => startCall(mode),
    leaveScreen: () => navigation.goBack(),
  };
}
