import { createCallPair } from './calls';
import type { TestPhone } from './TestPhone';

export function getNotifications(phone: TestPhone) {
  return phone.adapters.notifier.store.getState().conversations;
}

export function getCallNotification(phone: TestPhone) {
  return phone.adapters.notifier.store.getState().incomingCall;
}

/** Opens the call window above the lock screen, which Android reports as the foreground. */
export function openCallWindow(phone: TestPhone) {
  phone.adapters.lockScreen.store.setState({ isLocked: true, isCallWindowOpen: true });
  phone.adapters.lifecycle.setForeground(true);
}

/** Connects Alice and Bob, and moves Alice's app to the background. */
export async function createBackgroundPair() {
  const phones = await createCallPair();
  phones.alice.adapters.lifecycle.setForeground(false);
  return phones;
}
