import { useEnsurePermissions } from '@/hooks/useEnsurePermissions';
import { useRunTask } from '@/hooks/useRunTask';
import type { CallService } from '@/services/calls/CallService';

import type { CallActions } from './views/CallActions';
import { getCallPermissions } from './views/getCallPermissions';

/** The call actions that need no navigator. */
export function useCallControls(calls: CallService): Omit<CallActions, 'redialCall'> {
  const ensurePermissions = useEnsurePermissions();
  const runTask = useRunTask();

  async function answerCall(isCameraOn: boolean): Promise<void> {
    if (!(await ensurePermissions(...getCallPermissions(isCameraOn)))) return;
    await calls.answerCall({ isCameraOn });
  }

  async function turnCameraOn(): Promise<void> {
    if (!(await ensurePermissions('camera'))) return;
    await calls.setCameraOn(true);
    // The user can turn the camera off again while it opens.
    if (calls.store.getState().call?.local.isCameraOn) calls.preferSpeaker();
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
    dismissCall: () => calls.dismissCall(),
  };
}
