import { createStore } from 'zustand/vanilla';

import { type Call, createCall } from '@/models/call';

export const CONTACT_ID = 'a'.repeat(64);

/** The part of `CallService` that its observers use. A test sets the call's state directly. */
export class CallServiceStub {
  readonly store = createStore<{ call: Call | null }>(() => ({ call: null }));
  private callCount = 0;

  getCall() {
    return this.store.getState().call;
  }

  beginCall(fields: Partial<Call> = {}) {
    this.callCount += 1;
    const id = `call-${this.callCount}`;
    const call = createCall({
      id,
      contactId: CONTACT_ID,
      direction: 'out',
      mode: 'voice',
      startedAt: 0,
      ...fields,
    });
    this.store.setState({ call: { ...call, ...fields } });
  }

  updateCall(changes: Partial<Call>) {
    this.store.setState({ call: { ...this.getCall(), ...changes } });
  }

  updateLocalStatus(changes: Partial<Call['local']>) {
    this.updateCall({ local: { ...this.getCall().local, ...changes } });
  }

  setRecording(isRecording: boolean) {
    this.updateLocalStatus({ isRecording });
  }

  setHeadsetConnected(hasHeadset: boolean) {
    this.updateCall({ hasHeadset });
  }

  endCall() {
    this.updateCall({ state: 'ended' });
  }
}
