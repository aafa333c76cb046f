import type { StoreApi } from 'zustand/vanilla';

import type { Call, CallMode } from '@/models/call';

export interface CallStoreState {
  /** A finished call stays here until `dismissCall` or the next call. */
  call: Call | null;
}

/** Places and receives calls, one at a time. */
export interface CallService {
  readonly store: StoreApi<CallStoreState>;
  startCall(contactId: string, mode: CallMode): Promise<void>;
  answerCall(options?: { isCameraOn: boolean }): Promise<void>;
  /** Cancels, declines or hangs up, depending on the call's state. */
  endCall(): void;
  dismissCall(): void;
  setMuted(isMuted: boolean): void;
  setSpeakerOn(isSpeakerOn: boolean): void;
  setCameraOn(isCameraOn: boolean): Promise<void>;
  switchCamera(): Promise<void>;
  switchMode(mode: 'economy' | 'voice'): void;
  /** The recorder reports its state here, and the other side is told. */
  setRecording(isRecording: boolean): void;
}
