import type { Account, SignInRequest } from '@/models/account';
import type { Unsubscribe } from '@/platform/Unsubscribe';

export interface AuthGateway {
  /** Reports the stored sign-in's uid, or null, once it is loaded, and then every change. */
  subscribeToUser(listener: (uid: string | null) => void): Unsubscribe;
  createChallenge(): Promise<string>;
  /**
   * Exchanges a signed challenge for a custom token and signs in with it. Rejects with
   * `identity_moved` if another installation is the active one and `request` has no `recovery`.
   */
  signIn(request: SignInRequest): Promise<void>;
  subscribeToAccount(
    fingerprint: string,
    onAccount: (account: Account) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe;
}
