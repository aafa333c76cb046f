import { useAccount } from '@/hooks/useAccount';
import { useEnsurePermissions } from '@/hooks/useEnsurePermissions';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { useRunTask } from '@/hooks/useRunTask';
import type { CallMode } from '@/models/call';

import { getCallPermissions } from './views/getCallPermissions';

/** Returns a function that calls `contactId`, or reopens an ongoing call with that contact. */
export function useStartCall(contactId: string): (mode: CallMode) => void {
  const { calls } = useAccount();
  const navigation = useMainNavigation();
  const ensurePermissions = useEnsurePermissions();
  const runTask = useRunTask();

  async function startCall(mode: CallMode): Promise<void> {
    if (!(await ensurePermissions(...getCallPermissions(mode === 'video')))) return;
    await calls.startCall(contactId, mode);
    navigation.navigate('Call', undefined, { pop: true });
  }

  return (mode) => runTask('calls.start', startCall(mode));
}
