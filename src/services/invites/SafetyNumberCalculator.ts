import { computeFingerprint } from '@/crypto/identity';
import { iterateSafetyNumberHalf, joinSafetyNumberHalves } from '@/crypto/safetyNumber';
import type { PublicIdentity } from '@/models/identity';

import type { InviteDependencies } from './InviteDependencies';

/** Computes safety numbers without blocking the UI, and this phone's half only once. */
export class SafetyNumberCalculator {
  private ownHalf?: Promise<string>;

  constructor(private readonly dependencies: InviteDependencies) {}

  /** Call it before a wait for the network, to halve the work of `computeSafetyNumber`. */
  prepareOwnHalf(): Promise<string> {
    this.ownHalf ??= this.computeHalf(this.dependencies.identity.keys.signing.publicKey);
    return this.ownHalf;
  }

  async computeSafetyNumber({ signingPublicKey }: PublicIdentity): Promise<string> {
    const halves = await Promise.all([this.prepareOwnHalf(), this.computeHalf(signingPublicKey)]);
    return joinSafetyNumberHalves(halves);
  }

  private async computeHalf(signingPublicKey: string): Promise<string> {
    const { clock, crypto, lifecycle } = this.dependencies;
    const fingerprint = computeFingerprint(crypto, signingPublicKey);
    const steps = iterateSafetyNumberHalf(crypto, signingPublicKey, fingerprint);
    let step = steps.next();
    while (!step.done) {
      // The background has no UI to keep responsive, and each yield delays the write queue.
      if (lifecycle.isForeground()) await clock.yieldToEventLoop();
      step = steps.next();
    }
    return step.value;
  }
}
