import type { Call } from '@/models/call';

/** A call that fails as it connects would otherwise be labelled "0 sec". */
export const MIN_SHOWN_DURATION_MS = 1000;

/** Whether each outcome offers to call again, and so stays on the screen until it is closed. */
const OFFERS_REDIAL = {
  ended: false,
  cancelled: false,
  declined: false,
  answeredElsewhere: false,
  declinedElsewhere: false,
  missed: true,
  unanswered: true,
  unavailable: true,
  busy: true,
  connectionFailed: true,
  connectionLost: true,
  microphoneFailed: true,
};

export type CallOutcome = keyof typeof OFFERS_REDIAL;

/** How the call finished from the local user's point of view, or null while it is ongoing. */
export function getCallOutcome({ direction, state, endReason }: Call): CallOutcome | null {
  if (direction === 'in' && state === 'missed') return 'missed';
  switch (endReason) {
    case null:
      return null;
    case 'local_hangup':
      return state === 'missed' ? 'cancelled' : 'ended';
    case 'remote_hangup':
    case 'no_answer':
    case 'superseded':
      return state === 'missed' ? 'unanswered' : 'ended';
    case 'declined':
      return direction === 'in' ? 'declined' : 'unavailable';
    case 'busy':
      return 'busy';
    case 'answered_elsewhere':
      return 'answeredElsewhere';
    case 'declined_elsewhere':
      return 'declinedElsewhere';
    case 'connection_failed':
      return 'connectionFailed';
    case 'connection_lost':
      return 'connectionLost';
    case 'media_failed':
      return 'microphoneFailed';
  }
}

export function shouldOfferRedial(call: Call): boolean {
  const outcome = getCallOutcome(call);
  return outcome !== null && OFFERS_REDIAL[outcome];
}
