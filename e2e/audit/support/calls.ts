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

/**
 * Enables `withCallChanges`. It also hides the link problems that a busy test machine causes,
 * because their notices would replace the audited ones. The real call is not affected.
 */
export function interceptCallState({ page }: Phone): Promise<void> {
  return page.evaluate(() => {
    const { store } = window.previewPhone.services.startup.store.getState().account.calls;
    const { setState } = store;
    let realCall = store.getState().call;
    let callChanges = {};

    function publishCall() {
      if (!realCall) return setState({ call: null });
      const state = realCall.state === 'reconnecting' ? 'active' : realCall.state;
      setState({ call: { ...realCall, state, suggestion: null, ...callChanges } });
    }

    store.setState = ({ call }) => {
      realCall = call;
      publishCall();
    };
    window.setCallChanges = (changes) => {
      callChanges = changes;
      publishCall();
    };
  });
}

/** Shows the current call with `changes` while `runAudit` runs. It needs `interceptCallState`. */
export async function withCallChanges(
  { page }: Phone,
  changes: Partial<Call>,
  runAudit: () => Promise<unknown>,
): Promise<void> {
  await page.evaluate((changes) => window.setCallChanges(changes), changes);
  await runAudit();
  await page.evaluate(() => window.setCallChanges({}));
}

/** Changes how the phone shows its only contact. */
export function changeContact({ page }: Phone, changes: object): Promise<void> {
  return page.evaluate((changes) => {
    const { store } = window.previewPhone.services.startup.store.getState().account.contacts;
    store.setState(({ contacts: [contact] }) => ({ contacts: [{ ...contact, ...changes }] }));
  }, changes);
}
