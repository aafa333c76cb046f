import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type Call,
  type CallEndReason,
  type FinalCallState,
  isConnectedCallState,
  isFinalCallState,
  NO_TRACKS,
  type OngoingCallState,
} from '@/models/call';
import type { Clock } from '@/platform/Clock';
import { Timer } from '@/services/scheduling/Timer';

export type CallEvent = 'ring' | 'answer' | 'connect' | 'audio_stalled' | 'audio_received';

interface StateDefinition {
  transitions: Partial<Record<CallEvent, OngoingCallState>>;
  timeout?: { delayMs: number; reason: CallEndReason };
}

const STATES: Record<OngoingCallState, StateDefinition> = {
  calling: {
    transitions: { ring: 'ringing', answer: 'connecting' },
    timeout: { delayMs: 45_000, reason: 'no_answer' },
  },
  ringing: {
    transitions: { answer: 'connecting' },
    timeout: { delayMs: 60_000, reason: 'no_answer' },
  },
  connecting: {
    transitions: { connect: 'active' },
    timeout: { delayMs: 30_000, reason: 'connection_failed' },
  },
  active: { transitions: { audio_stalled: 'reconnecting' } },
  reconnecting: {
    transitions: { audio_received: 'active' },
    timeout: { delayMs: 25_000, reason: 'connection_lost' },
  },
};

export function isAnswered({ state }: Call): boolean {
  return state === 'connecting' || isConnectedCallState(state);
}

function getFinalState(call: Call, reason: CallEndReason): FinalCallState {
  switch (reason) {
    case 'local_hangup':
    case 'remote_hangup':
    case 'no_answer':
      return isAnswered(call) ? 'ended' : 'missed';
    case 'declined':
    case 'declined_elsewhere':
      return 'declined';
    case 'busy':
      return call.direction === 'out' ? 'busy' : 'missed';
    case 'answered_elsewhere':
    case 'superseded':
      return 'ended';
    case 'connection_failed':
    case 'connection_lost':
    case 'media_failed':
      return 'failed';
  }
}

/** Holds one call. Only this class changes its state, and a finished call never changes. */
export class CallStateMachine {
  readonly store: StoreApi<Call>;
  private readonly timer: Timer;

  constructor(
    private readonly clock: Clock,
    call: Call,
    private readonly onTimeout: (reason: CallEndReason) => void,
  ) {
    this.store = createStore(() => call);
    this.timer = new Timer(clock);
    this.enterState('calling');
  }

  get call(): Call {
    return this.store.getState();
  }

  get isFinished(): boolean {
    return isFinalCallState(this.call.state);
  }

  /** Returns false, and changes nothing, if the current state has no transition for `event`. */
  dispatchEvent(event: CallEvent): boolean {
    const { state } = this.call;
    const nextState = isFinalCallState(state) ? undefined : STATES[state].transitions[event];
    if (nextState) this.enterState(nextState);
    return nextState !== undefined;
  }

  updateCall(changes: Partial<Omit<Call, 'state' | 'endReason'>>): void {
    if (!this.isFinished) this.store.setState(changes);
  }

  finishCall(endReason: CallEndReason): void {
    if (this.isFinished) return;
    this.timer.cancel();
    const { connectedAtMonotonicMs, local, remote } = this.call;
    const nowMs = this.clock.getMonotonicTimeMs();
    this.store.setState({
      state: getFinalState(this.call, endReason),
      endReason,
      endedAt: this.clock.getWallTimeMs(),
      durationMs: Math.round(nowMs - (connectedAtMonotonicMs ?? nowMs)),
      local: { ...local, isCameraOn: false, isRecording: false },
      remote: { ...remote, isCameraOn: false, isRecording: false },
      localTracks: NO_TRACKS,
      remoteTracks: NO_TRACKS,
      isCameraRequested: false,
      suggestion: null,
    });
  }

  private enterState(state: OngoingCallState): void {
    const { timeout } = STATES[state];
    if (timeout) this.timer.start(timeout.delayMs, () => this.onTimeout(timeout.reason));
    else this.timer.cancel();

    const isFirstConnection = state === 'active' && this.call.connectedAt === null;
    this.store.setState({
      state,
      ...(isFirstConnection && {
        connectedAt: this.clock.getWallTimeMs(),
        connectedAtMonotonicMs: this.clock.getMonotonicTimeMs(),
      }),
    });
  }
}
