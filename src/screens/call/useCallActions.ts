import { useAccount } from '@/hooks/useAccount';
import { useEnsurePermissions } from '@/hooks/useEnsurePermissions';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { useRunTask } from '@/hooks/useRunTask';
import type { Call } from '@/models/call';

import { getCallPermissions, useStartCall } from './useStartCall';
import type { CallActions } from './views/CallActions';

/** Binds the call's controls to the phone's services, permissions and navigation. */
export function useCallActions({ contactId, mode }: Call): CallActions {
  const { calls } = useAccount();
  const navigation = useMainNavigation();
  const ensurePermissions = useEnsurePermissions();
  const runTask = useRunTask();
  const startCall = useStartCall(contactId);

  async function answerCall(isCameraOn: boolean): Promise<void> {
    if (!(await ensurePermissions(...getCallPermissions(isCameraOn)))) return;
    await calls.answerCall({ isCameraOn });
  }

  async function turnCameraOn(): Promise<void> {
    if (!(await ensurePermissions('camera'))) return;
    await calls.setCameraOn(true);
    // The phone is now held away from the ear.
    calls.setSpeakerOn(true);
  }

  return {
    answerCall: ({ isCameraOn }) => runTask('calls.answer', answerCall(isCameraOn)),
    endCall: () => calls.endCall(),
    setMuted: (isMuted) => calls.setMuted(isMuted),
    setSpeakerOn: (isSpeakerOn) => calls.setSpeakerOn(isSpeakerOn),
    setCameraOn: (isCameraOn) =>
      runTask('calls.setCameraOn', isCameraOn ? turnCameraOn() : calls.setCameraOn(false)),
    switchCamera: () => runTask('calls.switchCamera', calls.switchCamera()),
    switchToEconomy: () => calls.switchMode('economy'),
    switchToPushToTalk: () => {
      calls.endCall();
      navigation.replace('PushToTalk', { contactId });
    },
    redialCall: () => startCall(mode),
    dismissCall: () => calls.dismissCall(),
    leaveScreen: () => navigation.goBack(),
  };
}
