/** Drives Alice's call screens. Bob has no screens, and acts through his services. */
import { fireEvent, screen } from '@testing-library/react-native';

import type { CallMode } from '@/models/call';
import { TAP_GUARD_MS } from '@/screens/call/views/CallFooter';

import { type CallTestNetwork, createCallPair } from './calls';
import { openConversation, pressButton, renderApp, runInAct } from './renderApp';

export function advanceTime(network: CallTestNetwork, durationMs: number) {
  return runInAct(() => network.clock.advanceTime(durationMs));
}

/** Runs `task`, delivers its signals, and waits until the controls that it showed accept taps. */
export async function runCallStep(network: CallTestNetwork, task: () => unknown = () => {}) {
  await runInAct(async () => {
    await task();
    await network.deliverSignals();
  });
  await advanceTime(network, TAP_GUARD_MS);
}

export async function pressCallButton(network: CallTestNetwork, name: string | RegExp) {
  await pressButton(name);
  await runCallStep(network);
}

export function toggleCallSwitch(network: CallTestNetwork, name: string) {
  return runCallStep(network, () => fireEvent.press(screen.getByRole('switch', { name })));
}

/** Renders Alice's conversation with Bob. */
export async function renderCallPair() {
  const phones = await createCallPair();
  await renderApp(phones.alice);
  await openConversation('Bob');
  return phones;
}

export async function renderIncomingCall(mode: CallMode = 'voice') {
  const { network, alice, bob } = await renderCallPair();
  await runCallStep(network, () => network.startCall(bob, alice, mode));
  return { network, alice, bob };
}

export async function renderOutgoingCall() {
  const phones = await renderCallPair();
  await pressCallButton(phones.network, 'Voice call');
  return phones;
}

export async function renderActiveCall(mode: CallMode = 'voice') {
  const phones = await renderIncomingCall(mode);
  await pressCallButton(phones.network, 'Answer');
  return phones;
}
