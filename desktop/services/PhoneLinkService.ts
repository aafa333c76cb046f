import { createStore } from 'zustand/vanilla';

import { decodeBase64 } from '@/models/encoding';
import type { Envelope } from '@/models/envelope';
import { INVITE_LIFETIMES_MS } from '@/models/inviteRequests';
import { SerialQueue } from '@/models/SerialQueue';
import type { AppLifecycle } from '@/platform/AppLifecycle';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { subscribeToReconnect, waitForSignIn } from '@/services/identity/signInState';
import type { InviteDependencies } from '@/services/invites/InviteDependencies';
import { formatInviteLink } from '@/services/invites/inviteLink';
import {
  acceptInviteHandshake,
  type InviteSecrets,
  prepareInvite,
} from '@/services/invites/inviteProtocol';
import { Timer } from '@/services/scheduling/Timer';
import { defineRecord } from '@/storage/recordKeys';
import type { Transaction } from '@/storage/Transaction';

/** A scanned code therefore leaves the user at least half of its lifetime to confirm. */
export const CODE_RENEWAL_INTERVAL_MS = INVITE_LIFETIMES_MS.desktop / 2;
const RETRY_DELAY_MS = 30_000;
/** Older invites have expired, and the server creates no further one after a link. */
const RETAINED_INVITE_COUNT = 3;

interface LinkInvite {
  secrets: InviteSecrets;
  createdAt: number;
}

/** Newest first. */
const linkInvitesRecord = defineRecord<LinkInvite[]>('linkInvites');
export const phoneIdRecord = defineRecord<string>('phoneId');

export type PhoneLinkState =
  | { status: 'loading' | 'linked' }
  | { status: 'waiting'; code: string }
  | { status: 'failed'; error: unknown };

interface PhoneLinkDependencies extends Omit<InviteDependencies, 'contacts' | 'profile'> {
  deviceName: string;
  lifecycle: AppLifecycle;
}

/** Keeps a valid code on the screen until a phone has linked this desktop. */
export class PhoneLinkService {
  readonly store = createStore<PhoneLinkState>(() => ({ status: 'loading' }));
  private readonly refreshQueue = new SerialQueue();
  private readonly refreshTimer: Timer;
  private subscriptions: Unsubscribe[] = [];
  private needsCode = false;

  constructor(private readonly dependencies: PhoneLinkDependencies) {
    this.refreshTimer = new Timer(dependencies.clock);
    dependencies.transport.receiver.setInviteHooks({
      handleHandshake: (...parameters) => this.handleHandshake(...parameters),
      // A desktop accepts no invites.
      completeAcceptance: () => Promise.resolve(),
    });
  }

  async start(): Promise<void> {
    const { auth, database, lifecycle } = this.dependencies;
    if (await database.get(phoneIdRecord)) return this.markLinked();
    this.needsCode = true;
    this.subscriptions = [
      subscribeToReconnect(auth, () => this.refreshCode()),
      lifecycle.subscribe(() => this.refreshCode()),
    ];
    this.refreshCode();
  }

  stop(): void {
    this.needsCode = false;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.refreshTimer.cancel();
  }

  retryCode(): void {
    this.store.setState({ status: 'loading' }, true);
    this.refreshCode();
  }

  /** The account document then reports the unlink, and `DesktopStartupService` erases the data. */
  async unlinkDesktop(): Promise<void> {
    const { auth, backend, identity } = this.dependencies;
    await waitForSignIn(auth);
    await backend.desktops.unlinkDesktop(identity.fingerprint);
  }

  /** A hidden window creates no invites. */
  private refreshCode(): void {
    const { crashLog, lifecycle } = this.dependencies;
    if (!lifecycle.isForeground()) return;
    this.refreshQueue
      .runTask(() => this.publishCode())
      .catch((error: unknown) => {
        crashLog.recordError('phoneLink.refreshCode', error);
        this.publishState({ status: 'failed', error }, RETRY_DELAY_MS);
      });
  }

  private async publishCode(): Promise<void> {
    const { crypto, database } = this.dependencies;
    if (!this.needsCode) return;
    const [newestInvite] = (await database.get(linkInvitesRecord)) ?? [];
    const invite =
      newestInvite && this.getRemainingMs(newestInvite) > 0
        ? newestInvite
        : await this.createInvite();
    // The code names no web host, so that a camera app does not open the invite landing page.
    const code = formatInviteLink(crypto, decodeBase64(invite.secrets.token), undefined);
    this.publishState({ status: 'waiting', code }, this.getRemainingMs(invite));
  }

  private publishState(state: PhoneLinkState, refreshDelayMs: number): void {
    if (!this.needsCode) return;
    this.store.setState(state, true);
    this.refreshTimer.start(refreshDelayMs, () => this.refreshCode());
  }

  /** Wall time includes the computer's sleep, and survives a reload. */
  private getRemainingMs({ createdAt }: LinkInvite): number {
    return CODE_RENEWAL_INTERVAL_MS - Math.abs(this.dependencies.clock.getWallTimeMs() - createdAt);
  }

  private async createInvite(): Promise<LinkInvite> {
    const { auth, backend, clock, database, deviceName: label } = this.dependencies;
    await waitForSignIn(auth);
    const { request, secrets } = prepareInvite(this.dependencies, { kind: 'desktop', label });
    await backend.invites.createInvite(request);
    const invite = { secrets, createdAt: clock.getWallTimeMs() };
    await database.runTransaction(async (transaction) => {
      const invites = (await transaction.get(linkInvitesRecord)) ?? [];
      transaction.set(linkInvitesRecord, [invite, ...invites].slice(0, RETAINED_INVITE_COUNT));
    });
    return invite;
  }

  private async handleHandshake(
    transaction: Transaction,
    envelope: Envelope,
    bundleId: string,
  ): Promise<void> {
    const { dependencies } = this;
    const invites = await transaction.get(linkInvitesRecord);
    const invite = invites?.find(({ secrets }) => secrets.prekeys.bundleId === bundleId);
    if (!invite) return;
    const { session, peerIdentity } = acceptInviteHandshake(dependencies, invite.secrets, envelope);
    const phone = { id: envelope.from, ownerId: envelope.from, identity: peerIdentity };
    await dependencies.transport.peers.startInviteSession(transaction, phone, session);
    transaction.set(phoneIdRecord, phone.id);
    transaction.remove(linkInvitesRecord);
    transaction.afterCommit(() => this.markLinked());
  }

  private markLinked(): void {
    this.stop();
    this.store.setState({ status: 'linked' }, true);
  }
}
