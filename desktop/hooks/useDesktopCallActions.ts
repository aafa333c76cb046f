import { useEnsurePermissions } from '@/hooks/useEnsurePermissions';
import { useRunTask } from '@/hooks/useRunTask';
import type { Call, CallMode } from '@/models/call';
import type { CallActions } from '@/screens/call/views/CallActions';
import { getCallPermissions } from '@/screens/call/views/getCallPermissions';

import { useDesktopAccount } from './useDesktop';

export function useStartDesktopCall(contactId: string): (mode: CallMode) => void {
  const { calls } = useDesktopAccount();
  const ensurePermissions = useEnsurePermissions();
  const runTask = useRunTask();

  async function startCall(mode: CallMode): Promise<void> {
    const isAllowed = await ensurePermissions(...getCallPermissions(mode === 'video'));
    if (isAllowed) await calls.startCall(contactId, mode);
  }

  return (mode) => runTask('calls.start', startCall(mode));
}

/** A desktop has no earpiece, back camera or push-to-talk, so it omits those actions. */
export function useDesktopCallActions({ contactId, mode }: Call): CallActions {
  const { calls } = useDesktopAccount();
  const ensurePermissions = useEnsurePermissions();
  const runTask = useRunTask();
  const startCall = useStartDesktopCall(contactId);

  async function answerCall(isCameraOn: boolean): Promise<void> {
    const isAllowed = await ensurePermissions(...getCallPermissions(isCameraOn));
    if (isAllowed) await calls.answerCall({ isCameraOn });
  }

  async function setCameraOn(isCameraOn: boolean): Promise<void> {
    const isAllowed = !isCameraOn || (await ensurePermissions('camera'));
    if (isAllowed) await calls.setCameraOn(isCameraOn);
  }

  return {
    answerCall: ({ isCameraOn }) => runTask('calls.answer', answerCall(isCameraOn)),
    endCall: () => calls.endCall(),
    setMuted: (isMuted) => calls.setMuted(isMuted),
    setCameraOn: (isCameraOn) => runTask('calls.setCameraOn', setCameraOn(isCameraOn)),
    switchToEconomy: () => calls.switchMode('economy'),
    redialCall: () => startCall(mode),
    dismissCall: () => calls.dismissCall(),
  };
}
