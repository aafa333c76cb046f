/** Helpers for services whose requests need a signed-in device. */
import { AppError, type AppErrorCode } from '@/models/AppError';
import type { Unsubscribe } from '@/platform/Unsubscribe';

import type { AuthService, AuthStatus } from './AuthService';

const ERROR_CODES: Partial<Record<AuthStatus, AppErrorCode>> = {
  refused: 'server_refused',
  replaced: 'identity_moved',
};

function waitForStatusChange(auth: AuthService): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = auth.store.subscribe((state, previousState) => {
      if (state.status === previousState.status) return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Waits for a sign-in in progress, or retries a failed one. Rejects with `server_unreachable`,
 * `server_refused` or `identity_moved` unless the device is online afterwards.
 */
export async function waitForSignIn(auth: AuthService): Promise<void> {
  auth.retrySignIn();
  while (auth.store.getState().status === 'signing_in') await waitForStatusChange(auth);
  const { status, isOnline } = auth.store.getState();
  if (!isOnline) {
    const code = ERROR_CODES[status] ?? 'server_unreachable';
    throw new AppError(code, `the device is not online; auth status is ${status}`);
  }
}

/** Calls `listener` whenever `isOnline` becomes true, including at the first sign-in. */
export function subscribeToReconnect(auth: AuthService, listener: () => void): Unsubscribe {
  return auth.store.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) listener();
  });
}
