/** Screen shares between phones of a `CallTestNetwork`. */
import { createCallPair } from './calls';
import type { TestPhone } from './TestPhone';

export const TAP = { type: 'tap', point: { x: 0.25, y: 0.75 } } as const;

export function getShareState(phone: TestPhone) {
  return phone.account.screenShare.store.getState();
}

export function getControlStates(...phones: TestPhone[]) {
  return phones.map((phone) => getShareState(phone).share?.controlState);
}

/** A voice call whose `sharer` is on Chats. `runStep` runs a task and delivers its signals. */
export async function createShareableCall() {
  const { network, alice: sharer, bob: helper } = await createCallPair();
  sharer.services.remoteInputGate.setRoute('Chats');
  await network.connectCall(helper, sharer);
  return {
    network,
    sharer,
    helper,
    sharerService: sharer.account.screenShare,
    helperService: helper.account.screenShare,
    injector: sharer.adapters.inputInjector,
    runStep: async (task: () => unknown) => {
      await task();
      await network.deliverSignals();
    },
  };
}

export async function createShare() {
  const context = await createShareableCall();
  await context.runStep(() => context.sharerService.startSharing());
  return context;
}

export async function createRequestedShare() {
  const context = await createShare();
  await context.runStep(() => context.helperService.requestControl());
  return context;
}

export async function createGrantedShare() {
  const context = await createRequestedShare();
  await context.runStep(() => context.sharerService.allowControl());
  return context;
}
