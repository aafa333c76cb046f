import { createStore } from 'zustand/vanilla';

import { hasErrorCode } from '@/models/AppError';
import { decodeBase64 } from '@/models/encoding';
import type { Envelope } from '@/models/envelope';
import { INVITE_LIFETIMES_MS } from '@/models/inviteRequests';
import { SerialQueue } from '@/models/SerialQueue';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { subscribeToReconnect, waitForSignIn } from '@/services/identity/signInState';
import type { Transaction } from '@/storage/Transaction';

import { connectContact } from './contactSetup';
import type { InviteDependencies } from './InviteDependencies';
import { formatInviteLink } from './inviteLink';
import { acceptInviteHandshake, prepareInvite } from './inviteProtocol';
import { invitesRecord, readInvites, type StoredInvite } from './records';
import type { SafetyNumberCalculator } from './SafetyNumberCalculator';
import type { Invite } from './types';

/** An older invite is not reused, so that a link has most of its lifetime left when it is sent. */
const MAX_REUSE_AGE_MS = 12 * 60 * 60 * 1000;
/** Closed invites are listed only while they are among this many newest invites. */
const RECENT_INVITE_COUNT = 10;

/** The invites that this phone has created, and the handshakes that answer them. */
export class InviteService {
  readonly store = createStore<{ invites: Invite[] }>(() => ({ invites: [] }));
  private readonly creationQueue = new SerialQueue();
  private unsubscribe?: Unsubscribe;

  constructor(
    private readonly dependencies: InviteDependencies,
    private readonly safetyNumbers: SafetyNumberCalculator,
  ) {}

  async start(): Promise<void> {
    const { auth, database } = this.dependencies;
    this.publishInvites(await readInvites(database));
    this.unsubscribe = subscribeToReconnect(auth, () => this.startRefresh());
  }

  stop(): void {
    this.unsubscribe?.();
  }

  /** Returns an open invite that has not been shared. It creates one only if none is recent. */
  ensureInvite(): Promise<Invite> {
    return this.creationQueue.runTask(async () => {
      // A transaction, unlike a plain read, waits for a `markShared` that is still committing.
      const invites = await this.dependencies.database.runTransaction(readInvites);
      this.publishInvites(invites);
      this.startRefresh();
      const reusableInvite = invites.find((invite) => this.isReusable(invite));
      return this.describeInvite(reusableInvite ?? (await this.createInvite()));
    });
  }

  /** Keeps `ensureInvite` from returning a link that someone already has. */
  markShared(inviteId: string): Promise<void> {
    return this.commitUpdate(inviteId, { isShared: true });
  }

  /** Rejects with `invite_invalid` if the invite was accepted or has expired. */
  async revokeInvite(inviteId: string): Promise<void> {
    const { auth, backend } = this.dependencies;
    await waitForSignIn(auth);
    try {
      await backend.invites.revokeInvite(inviteId);
    } catch (error) {
      if (hasErrorCode(error, 'invite_invalid')) await this.refreshInvite(inviteId);
      throw error;
    }
    await this.commitUpdate(inviteId, { state: 'revoked', secrets: null });
  }

  /** Ignores a handshake whose prekeys are deleted, such as a duplicate. */
  async handleHandshake(
    transaction: Transaction,
    envelope: Envelope,
    bundleId: string,
  ): Promise<void> {
    const { dependencies } = this;
    const invites = await readInvites(transaction);
    const invite = invites.find(({ secrets }) => secrets?.prekeys.bundleId === bundleId);
    if (!invite?.secrets) return;

    const handshake = acceptInviteHandshake(dependencies, invite.secrets, envelope);
    const contact = {
      id: envelope.from,
      label: handshake.label,
      isLabelConfirmed: false,
      identity: handshake.peerIdentity,
      safetyNumber: await this.safetyNumbers.computeSafetyNumber(handshake.peerIdentity),
    };
    await connectContact(dependencies, transaction, contact, {
      inviteId: invite.id,
      session: handshake.session,
    });
    await this.updateInvite(transaction, invite.id, {
      state: 'accepted',
      contactId: contact.id,
      secrets: null,
    });
  }

  private async createInvite(): Promise<StoredInvite> {
    const { auth, backend, clock, database, profile } = this.dependencies;
    await waitForSignIn(auth);
    const { label } = profile.store.getState();
    const { request, secrets } = prepareInvite(this.dependencies, { kind: 'contact', label });
    const { expiresAt } = await backend.invites.createInvite(request);
    const invite: StoredInvite = {
      id: request.inviteId,
      state: 'open',
      createdAt: clock.getWallTimeMs(),
      expiresAt,
      isShared: false,
      contactId: null,
      label,
      secrets,
    };
    await database.runTransaction(async (transaction) => {
      const retainedInvites = [invite, ...(await readInvites(transaction))].filter(
        (stored, index) => stored.secrets !== null || index < RECENT_INVITE_COUNT,
      );
      this.writeInvites(transaction, retainedInvites);
    });
    return invite;
  }

  private isReusable(invite: StoredInvite): boolean {
    return (
      invite.state === 'open' &&
      !invite.isShared &&
      invite.label === this.dependencies.profile.store.getState().label &&
      Math.abs(this.getAgeMs(invite)) < MAX_REUSE_AGE_MS
    );
  }

  /** Negative if the wall clock was set back. */
  private getAgeMs(invite: StoredInvite): number {
    return this.dependencies.clock.getWallTimeMs() - invite.createdAt;
  }

  private startRefresh(): void {
    const { auth, crashLog } = this.dependencies;
    if (auth.store.getState().isOnline) {
      crashLog.runInBackground('invites.refresh', this.refreshOpenInvites());
    }
  }

  private async refreshOpenInvites(): Promise<void> {
    const invites = await readInvites(this.dependencies.database);
    const openInvites = invites.filter(({ state }) => state === 'open');
    await Promise.all(openInvites.map(({ id }) => this.refreshInvite(id)));
  }

  /** An accepted invite keeps its secrets, because its handshake can still be in the inbox. */
  private async refreshInvite(inviteId: string): Promise<void> {
    const state = await this.dependencies.backend.invites.fetchInviteState(inviteId);
    if (state === 'open') return;
    await this.commitUpdate(inviteId, state === 'accepted' ? { state } : { state, secrets: null });
  }

  private commitUpdate(inviteId: string, changes: Partial<StoredInvite>): Promise<void> {
    return this.dependencies.database.runTransaction((transaction) =>
      this.updateInvite(transaction, inviteId, changes),
    );
  }

  private async updateInvite(
    transaction: Transaction,
    inviteId: string,
    changes: Partial<StoredInvite>,
  ): Promise<void> {
    const invites = await readInvites(transaction);
    this.writeInvites(
      transaction,
      invites.map((invite) => (invite.id === inviteId ? { ...invite, ...changes } : invite)),
    );
  }

  private writeInvites(transaction: Transaction, invites: StoredInvite[]): void {
    transaction.set(invitesRecord, invites);
    transaction.afterCommit(() => this.publishInvites(invites));
  }

  private publishInvites(invites: StoredInvite[]): void {
    this.store.setState({ invites: invites.map((invite) => this.describeInvite(invite)) });
  }

  /** Lists an invite past its lifetime as expired. Only the server's report deletes its secrets. */
  private describeInvite(invite: StoredInvite): Invite {
    const { config, crypto } = this.dependencies;
    const { id, createdAt, expiresAt, isShared, contactId, secrets } = invite;
    const isPastLifetime = this.getAgeMs(invite) >= INVITE_LIFETIMES_MS.contact;
    const state = invite.state === 'open' && isPastLifetime ? 'expired' : invite.state;
    const link =
      state === 'open' && secrets
        ? formatInviteLink(crypto, decodeBase64(secrets.token), config.webHost)
        : null;
    return { id, state, link, createdAt, expiresAt, isShared, contactId };
  }
}
