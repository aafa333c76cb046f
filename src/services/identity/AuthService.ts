import { createStore } from 'zustand/vanilla';

import type { Backend } from '@/backend/Backend';
import { signAuthChallenge } from '@/crypto/authChallenge';
import { isActiveInstallation } from '@/models/account';
import type { Account, Role } from '@/models/account';
import { hasErrorCode } from '@/models/AppError';
import type { LocalIdentity } from '@/models/identity';
import type { AppLifecycle } from '@/platform/AppLifecycle';
import type { Clock } from '@/platform/Clock';
import type { CryptoProvider } from '@/platform/CryptoProvider';
import type { NetworkMonitor } from '@/platform/NetworkMonitor';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import { computeBackoffMs } from '@/services/scheduling/computeBackoffMs';
import { Timer } from '@/services/scheduling/Timer';

export type AuthStatus = 'signing_in' | 'signed_in' | 'unreachable' | 'refused' | 'replaced';

export interface AuthState {
  status: AuthStatus;
  /** Signed in, with a network connection. */
  isOnline: boolean;
  /** The server's account document, once it has been read in this launch. */
  account: Account | null;
}

interface AuthDependencies {
  backend: Pick<Backend, 'auth'>;
  identity: LocalIdentity;
  crypto: CryptoProvider;
  clock: Clock;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  crashLog: Pick<CrashLog, 'recordError'>;
  /** `phone` by default. */
  role?: Role;
}

/**
 * Keeps the device signed in. It uses the stored sign-in if there is one, and otherwise signs a
 * challenge, with backoff while the server is unreachable. It also detects a replaced installation.
 */
export class AuthService {
  readonly store = createStore<AuthState>(() => ({
    status: 'signing_in',
    isOnline: false,
    account: null,
  }));
  private readonly retryTimer: Timer;
  private subscriptions: Unsubscribe[] = [];
  private unsubscribeFromAccount: Unsubscribe | undefined;
  private failureCount = 0;
  private isRunning = false;
  private isSignInPending = false;

  constructor(private readonly dependencies: AuthDependencies) {
    this.retryTimer = new Timer(dependencies.clock);
  }

  start(): void {
    const { backend, network, lifecycle } = this.dependencies;
    this.isRunning = true;
    this.subscriptions = [
      backend.auth.subscribeToUser((uid) => this.handleUser(uid)),
      network.subscribe(() => {
        this.setStatus(this.store.getState().status);
        this.retryIfUnreachable();
      }),
      lifecycle.subscribe((isForeground) => {
        if (isForeground) {
          this.retryIfUnreachable();
        }
      }),
    ];
  }

  stop(): void {
    this.isRunning = false;
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    this.unsubscribeFromAccount?.();
    this.resetBackoff();
  }

  /** Tries again at once, after a refusal or while the server is unreachable. */
  retrySignIn(): void {
    const { status } = this.store.getState();
    if (status === 'refused' || status === 'unreachable') {
      this.resetBackoff();
      this.setStatus('signing_in');
      void this.attemptSignIn();
    }
  }

  private retryIfUnreachable(): void {
    if (this.store.getState().status === 'unreachable' && this.hasConnection()) {
      this.retrySignIn();
    }
  }

  private handleUser(uid: string | null): void {
    this.unsubscribeFromAccount?.();
    this.resetBackoff();
    if (uid === this.dependencies.identity.fingerprint) {
      this.setStatus('signed_in');
      this.watchAccount();
    } else {
      this.setStatus('signing_in');
      void this.attemptSignIn();
    }
  }

  /** Success is reported through `subscribeToUser`. It never rejects. */
  private async attemptSignIn(): Promise<void> {
    if (this.isSignInPending) {
      return;
    }
    if (!this.hasConnection()) {
      this.setStatus('unreachable');
      return;
    }
    this.isSignInPending = true;
    try {
      await this.signIn();
    } catch (error) {
      if (this.isRunning) {
        this.handleSignInError(error);
      }
    } finally {
      this.isSignInPending = false;
    }
  }

  private async signIn(): Promise<void> {
    const { backend, crypto, identity, role = 'phone' } = this.dependencies;
    const { keys, installationId } = identity;
    const challenge = await backend.auth.createChallenge();
    await backend.auth.signIn({
      challenge,
      installationId,
      role,
      signingPublicKey: keys.signing.publicKey,
      signature: signAuthChallenge(crypto, keys, { challenge, installationId }),
    });
  }

  private handleSignInError(error: unknown): void {
    if (hasErrorCode(error, 'server_unreachable')) {
      this.setStatus('unreachable');
      this.scheduleRetry(() => void this.attemptSignIn());
    } else if (hasErrorCode(error, 'identity_moved')) {
      this.setStatus('replaced');
    } else {
      this.dependencies.crashLog.recordError('auth.signIn', error);
      this.setStatus('refused');
    }
  }

  private watchAccount(): void {
    const { backend, identity, crashLog } = this.dependencies;
    this.unsubscribeFromAccount = backend.auth.subscribeToAccount(
      identity.fingerprint,
      (account) => {
        this.resetBackoff();
        this.store.setState({ account });
        if (!isActiveInstallation(account, identity.installationId)) {
          this.setStatus('replaced');
        }
      },
      (error) => {
        crashLog.recordError('auth.watchAccount', error);
        this.scheduleRetry(() => this.watchAccount());
      },
    );
  }

  private scheduleRetry(retryOperation: () => void): void {
    this.failureCount += 1;
    this.retryTimer.start(computeBackoffMs(this.failureCount), retryOperation);
  }

  private resetBackoff(): void {
    this.retryTimer.cancel();
    this.failureCount = 0;
  }

  private hasConnection(): boolean {
    return this.dependencies.network.getConnectionType() !== 'none';
  }

  private setStatus(status: AuthStatus): void {
    this.store.setState({ status, isOnline: status === 'signed_in' && this.hasConnection() });
  }
}
