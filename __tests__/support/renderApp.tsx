/** Drives the whole app of a `TestNetwork` phone through its screens. */
import { setImmediate } from 'node:timers/promises';

import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';

import { App } from '@/app/App';

import { TestNetwork } from './TestNetwork';
import type { TestPhone } from './TestPhone';

const FRAME_MS = 16;

/** Effects run when `act` ends. They can start asynchronous work and request an animation frame. */
function renderNextFrame() {
  return act(async () => {
    jest.advanceTimersByTime(FRAME_MS);
    await setImmediate();
  });
}

/** Runs `task`, then lets the services and React finish all work up to the next frame. */
export async function runInAct(task: () => unknown) {
  await act(async () => {
    await task();
    await setImmediate();
  });
  await renderNextFrame();
}

export async function renderApp(phone: TestPhone) {
  render(<App services={phone.services} />);
  await renderNextFrame();
}

/** An open sheet is modal, so only its buttons can be pressed. */
export async function pressButton(name: string | RegExp) {
  const button = await waitFor(() => {
    const sheet = screen.queryByTestId('sheet');
    return (sheet ? within(sheet) : screen).getByRole('button', { name, disabled: false });
  });
  await runInAct(() => fireEvent.press(button));
}

export async function pressTab(name: string) {
  const tab = await screen.findByRole('tab', { name });
  await runInAct(() => fireEvent.press(tab));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await runInAct(() => fireEvent.changeText(field, text));
}

/** Starts on Chats. */
export function openConversation(contactLabel: string) {
  return pressButton(new RegExp(`^${contactLabel},`));
}

/** Connects Alice and Bob, and renders Alice's Chats. */
export async function renderChats() {
  const network = new TestNetwork();
  const { alice, bob } = await network.createContactPair();
  await renderApp(alice);
  return { network, alice, bob };
}

/** Connects Alice and Bob, and renders Alice's conversation with Bob. */
export async function renderConversation() {
  const phones = await renderChats();
  await openConversation('Bob');
  return phones;
}
