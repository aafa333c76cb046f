/** The steps of a call between two phones, which start in their conversation with each other. */
import { expect } from '@playwright/test';

import type { Call, CallMode, CallState } from '@/models/call';

import type { Phone } from '../Phone';

const STATE_TIMEOUT_MS = 45_000;

const CALL_BUTTON_NAMES = { voice: 'Voice call', economy: 'Economy call', video: 'Video call' };

export function startCall(phone: Phone, mode: CallMode): Promise<void> {
  return phone.getButton(CALL_BUTTON_NAMES[mode]).click();
}

export function answerCall(phone: Phone): Promise<void> {
  return phone.getButton('Answer').click();
}

export function switchToEconomy(phone: Phone): Promise<void> {
  return phone.getButton('Switch to economy').click();
}

export function turnCameraOn(phone: Phone): Promise<void> {
  return phone.page.getByRole('switch', { name: 'Camera', checked: false }).click();
}

export function muteMicrophone(phone: Phone): Promise<void> {
  return phone.page.getByRole('switch', { name: 'Mute', checked: false }).click();
}

export function endCall(phone: Phone): Promise<void> {
  return phone.getButton('End').click();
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
  await answerCall(callee);
  await Promise.all([caller, callee].map((phone) => waitForCallState(phone, 'active')));
}
