import type { Call, FinalCallState } from './call';

/**
 * A call's entry in its conversation. It is written locally and never sent. While the call lasts,
 * and if the process ended during it, `endReason` is null and `durationMs` is 0.
 */
export interface CallContent extends Pick<Call, 'mode' | 'path' | 'endReason' | 'durationMs'> {
  kind: 'call';
  state: FinalCallState;
}

export function isMissedCall(direction: Call['direction'], { state }: CallContent): boolean {
  return direction === 'in' && state === 'missed';
}
