/** Steps of a call between phones of a `TestNetwork`. */
import type { CallMode } from '@/models/call';
import { peerDevicesRecord, readPeerDevices } from '@/services/transport/records';

import { ACCOUNTS } from '../../functions/src/collections';
import { type FakeServerPhone, TestNetwork } from './TestNetwork';
import type { TestPhone } from './TestPhone';

export function getCall(phone: TestPhone) {
  return phone.account.calls.store.getState().call;
}

export function getNewestConnection(phone: TestPhone) {
  return phone.adapters.webRtc.connections.at(-1);
}

/** Returns a list that grows with each change of the current call's state. */
export function recordCallStates(phone: TestPhone) {
  const states: string[] = [];
  phone.account.calls.store.subscribe(({ call }) => {
    if (call && call.state !== states.at(-1)) states.push(call.state);
  });
  return states;
}

export async function readCallHistory(phone: TestPhone, peer: TestPhone) {
  const messages = await phone.readMessages(peer);
  return messages.map(({ direction, content }) => ({ direction, ...content }));
}

export class CallTestNetwork extends TestNetwork {
  /** Runs enough turns of the event loop for any exchange of signals that needs no timer. */
  async deliverSignals() {
    for (let turn = 0; turn < 10; turn += 1) await this.flushTasks();
  }

  async startCall(caller: TestPhone, callee: TestPhone, mode: CallMode = 'voice') {
    await caller.account.calls.startCall(callee.id, mode);
    await this.deliverSignals();
  }

  async answerCall(callee: TestPhone, options = {}) {
    await callee.account.calls.answerCall(options);
    await this.deliverSignals();
  }

  async endCall(phone: TestPhone) {
    phone.account.calls.endCall();
    await this.deliverSignals();
  }

  /** Returns after one second of conversation. */
  async connectCall(caller: TestPhone, callee: TestPhone, mode: CallMode = 'voice') {
    await this.startCall(caller, callee, mode);
    await this.answerCall(callee, { isCameraOn: mode === 'video' });
    await this.clock.advanceTime(1000);
  }

  /** Ends the process with no chance to send anything. */
  async killApp(phone: FakeServerPhone) {
    phone.client.closeConnections();
    phone.adapters.webRtc.setConditions({ openPaths: [] });
    await phone.stopApp();
    phone.adapters.webRtc.setConditions({ openPaths: ['direct', 'relayed'] });
  }

  /** Returns a device that `contact` and the server regard as a second device of `owner`. */
  async addSecondDevice(owner: TestPhone, contact: TestPhone) {
    const device = await this.createPhone('Second device');
    await this.connectPhones(contact, device);
    const { documents } = this.server;
    documents.set(ACCOUNTS, device.id, {
      ...documents.get(ACCOUNTS, device.id),
      ownerId: owner.id,
    });
    await contact.account.database.runTransaction(async (transaction) => {
      const peers = await readPeerDevices(transaction);
      transaction.set(
        peerDevicesRecord,
        peers.map((peer) => (peer.id === device.id ? { ...peer, ownerId: owner.id } : peer)),
      );
    });
    return device;
  }
}

export async function createCallPair() {
  const network = new CallTestNetwork();
  return { network, ...(await network.createContactPair()) };
}
