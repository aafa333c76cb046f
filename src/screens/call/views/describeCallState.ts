import type { TFunction } from 'i18next';

import { type Call, isAwaitingLocalAnswer } from '@/models/call';

import { getCallOutcome } from './callOutcome';

/** Names the outcome of a finished call, the progress of a pending one, and otherwise the mode. */
export function describeCallState(t: TFunction, call: Call): string {
  const outcome = getCallOutcome(call);
  if (outcome) return t(`call.outcomes.${outcome}`);

  const modeName = t(`callHistory.mode.${call.mode}`);
  switch (call.state) {
    case 'calling':
    case 'ringing':
    case 'connecting':
    case 'reconnecting':
      return isAwaitingLocalAnswer(call) ? modeName : t(`callNotification.status.${call.state}`);
    default:
      return modeName;
  }
}
