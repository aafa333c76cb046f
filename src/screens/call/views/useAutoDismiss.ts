import { useEffect } from 'react';

import { useUiHost } from '@/hooks/useUiHost';
import { type Call, isFinalCallState } from '@/models/call';
import type { CallService } from '@/services/calls/CallService';

import { shouldOfferRedial } from './callOutcome';

export const DISMISS_DELAY_MS = 3000;

/** Dismisses a finished call after `DISMISS_DELAY_MS`, unless its screen offers to call again. */
export function useAutoDismiss(
  calls: Pick<CallService, 'dismissCall'>,
  call: Call | null,
  isCallScreenOpen: boolean,
): void {
  const { clock } = useUiHost().adapters;
  const shouldDismiss =
    call !== null && isFinalCallState(call.state) && !(isCallScreenOpen && shouldOfferRedial(call));

  useEffect(() => {
    if (shouldDismiss) return clock.startTimer(DISMISS_DELAY_MS, () => calls.dismissCall());
  }, [calls, clock, shouldDismiss]);
}
