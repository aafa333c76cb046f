import { useEnsurePermissions } from '@/hooks/useEnsurePermissions';
import { useRunTask } from '@/hooks/useRunTask';
import type { Call, CallMode } from '@/models/call';
import { useCallControls } from '@/screens/call/useCallControls';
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
  const controls = useCallControls(useDesktopAccount().calls);
  const startCall = useStartDesktopCall(contactId);
  return {
    ...controls,
    redialCall: () => startCall(mode),
    setSpeakerOn: undefined,
    switchCamera: undefined,
  };
}
