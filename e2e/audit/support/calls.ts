/** Holds a call in states that would otherwise take long to reach, or pass before their audit ends. */
import type { Call } from '@/models/call';

import type { Phone } from '../../support/Phone';

/** How long a finished call and the pointer's marker stay on the screen. */
const DISPLAY_DURATION_MS = 3000;

export const LONG_LABEL = 'Annemarie Schmidt-Oberhausener';

export function suspendDisplayTimers({ page }: Phone): Promise<void> {
  return page.evaluate((suspendedDelayMs) => {
    const { clock } = window.previewPhone.services.adapters;
    const startTimer = clock.startTimer.bind(clock);
    clock.startTimer = (delayMs, callback) =>
      delayMs === suspendedDelayMs ? () => {} : startTimer(delayMs, callback);
  }, DISPLAY_DURATION_MS);
}

/** Shows the current call with `changes` while `runAudit` runs. The real call is not affected. */
export async function withCallChanges(
  { page }: Phone,
  changes: Partial<Call>,
  runAudit: () => Promise<unknown>,
): Promise<void> {
  const restoreHandle = await page.evaluateHandle((changes) => {
    const { store } = window.previewPhone.services.startup.store.getState().account.calls;
    const { setState } = store;
    let realState;
    store.setState = (state) => {
      realState = state;
      setState({ call: { ...state.call, ...changes } });
    };
    store.setState(store.getState());
    return () => {
      store.setState = setState;
      setState(realState);
    };
  }, changes);
  await runAudit();
  await restoreHandle.evaluate((restoreCall) => restoreCall());
}

/** Changes how the phone shows its only contact. */
export function changeContact({ page }: Phone, changes: object): Promise<void> {
  return page.evaluate((changes) => {
    const { store } = window.previewPhone.services.startup.store.getState().account.contacts;
    store.setState(({ contacts: [contact] }) => ({ contacts: [{ ...contact, ...changes }] }));
  }, changes);
}
