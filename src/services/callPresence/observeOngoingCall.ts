import { type Call, isFinalCallState, type OngoingCallState } from '@/models/call';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { CallService, CallStoreState } from '@/services/calls/CallService';
import type { CrashLog } from '@/services/diagnostics/CrashLog';

export type OngoingCall = Call & { state: OngoingCallState };

export interface CallObserverDependencies {
  calls: Pick<CallService, 'store'>;
  crashLog: CrashLog;
}

function isOngoingCall(call: Call | null): call is OngoingCall {
  return call !== null && !isFinalCallState(call.state);
}

/**
 * Calls `observer` now and on every change, with null if no call is ongoing. An exception is
 * recorded under `context`, because it would otherwise abort the call's own state transition.
 */
export function observeOngoingCall(
  { calls, crashLog }: CallObserverDependencies,
  context: string,
  observer: (call: OngoingCall | null) => void,
): Unsubscribe {
  function notifyObserver({ call }: CallStoreState): void {
    try {
      observer(isOngoingCall(call) ? call : null);
    } catch (error) {
      crashLog.recordError(context, error);
    }
  }

  notifyObserver(calls.store.getState());
  return calls.store.subscribe(notifyObserver);
}
