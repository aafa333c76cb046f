import type { IceServers } from '@/models/iceServers';
import type { Unsubscribe } from '@/platform/Unsubscribe';

export interface CallDocument {
  callerDeviceId: string;
  callerOwnerId: string;
  calleeOwnerId: string;
}

export interface SignalDocument {
  from: string;
  to: string;
  ct: string;
}

/** Writes are applied in order, and stay pending while there is no connection. */
export interface CallGateway {
  createCall(callId: string, call: CallDocument): Promise<void>;
  deleteCall(callId: string): Promise<void>;
  /** Rejects with `server_refused` once the call document is deleted. */
  sendSignal(callId: string, signalId: string, signal: SignalDocument): Promise<void>;
  deleteSignals(callId: string, signalIds: string[]): Promise<void>;
  /** Reports the existing and newly added signals for `deviceId`, in no particular order. */
  subscribeToSignals(
    callId: string,
    deviceId: string,
    onSignals: (signals: SignalDocument[]) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe;
  getIceServers(): Promise<IceServers>;
}
