import { useEffect } from 'react';

import { type Call, isAwaitingLocalAnswer, isFinalCallState } from '@/models/call';

import { useDesktopAccount } from '../../hooks/useDesktop';

/** Has the browser ask before it leaves the page during a call, and hangs up if it does leave. */
export function useUnloadGuard(call: Call): void {
  const { calls } = useDesktopAccount();
  // Declining a ringing call would also stop it on the phone.
  const isInCall = !isFinalCallState(call.state) && !isAwaitingLocalAnswer(call);

  useEffect(() => {
    if (!isInCall) return;
    const controller = new AbortController();
    const options = { signal: controller.signal };
    addEventListener('beforeunload', (event) => event.preventDefault(), options);
    addEventListener('pagehide', () => calls.endCall(), options);
    return () => controller.abort();
  }, [calls, isInCall]);
}
