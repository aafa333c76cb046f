/** The steps of a call between two phones, each with the other as its only contact. */
import { expect } from '@playwright/test';

import type { Call, CallMode, CallState } from '@/models/call';

import type { Phone } from '../Phone';

const STATE_TIMEOUT_MS = 45_000;

function invokeCallService(phone: Phone, methodName: string, ...args: unknown[]): Promise<void> {
  return phone.page.evaluate(
    ({ methodName, args }) =>
      window.previewPhone.services.startup.store.getState().account.calls[methodName](...args),
    { methodName, args },
  );
}

export async function startCall(phone: Phone, mode: CallMode): Promise<void> {
  const contactId = await phone.page.evaluate(() => {
    const { account } = window.previewPhone.services.startup.store.getState();
    return account.contacts.store.getState().contacts[0].id;
  });
  await invokeCallService(phone, 'startCall', contactId, mode);
}

export async function answerCall(phone: Phone, options = { isCameraOn: false }): Promise<void> {
  await waitForCallState(phone, 'ringing');
  await invokeCallService(phone, 'answerCall', options);
}

export function switchToEconomy(phone: Phone): Promise<void> {
  return invokeCallService(phone, 'switchMode', 'economy');
}

export function turnCameraOn(phone: Phone): Promise<void> {
  return invokeCallService(phone, 'setCameraOn', true);
}

export function muteMicrophone(phone: Phone): Promise<void> {
  return invokeCallService(phone, 'setMuted', true);
}

export function endCall(phone: Phone): Promise<void> {
  return invokeCallService(phone, 'endCall');
}

export function readCall(phone: Phone): Promise<Call | null> {
  return phone.page.evaluate(() => {
    const { account } = window.previewPhone.services.startup.store.getState();
    return JSON.parse(JSON.stringify(account.calls.store.getState().call));
  });
}

export function waitForCall(phone: Phone, expected: Partial<Call>): Promise<void> {
  return expect
    .poll(() => readCall(phone), { intervals: [100], timeout: STATE_TIMEOUT_MS })
    .toEqual(expect.objectContaining(expected));
}

export function waitForCallState(phone: Phone, state: CallState): Promise<void> {
  return waitForCall(phone, { state });
}

export async function connectCall(caller: Phone, callee: Phone, mode: CallMode): Promise<void> {
  await startCall(caller, mode);
  await answerCall(callee, { isCameraOn: mode === 'video' });
  await Promise.all([caller, callee].map((phone) => waitForCallState(phone, 'active')));
}
