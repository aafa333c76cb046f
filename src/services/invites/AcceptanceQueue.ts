import { createStore } from 'zustand/vanilla';

import { hasErrorCode } from '@/models/AppError';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { NewContact } from '@/services/contacts/ContactService';
import { subscribeToReconnect, waitForSignIn } from '@/services/identity/signInState';
import { computeBackoffMs } from '@/services/scheduling/computeBackoffMs';
import { Timer } from '@/services/scheduling/Timer';
import type { Transaction } from '@/storage/Transaction';

import { connectContact } from './contactSetup';
import type { InviteDependencies } from './InviteDependencies';
import { createInviteHandshake, type ReceivedInvite } from './inviteProtocol';
import {
  acceptancesRecord,
  readAcceptance,
  readAcceptances,
  type StoredAcceptance,
} from './records';
import type { AcceptInviteResult, PendingAcceptance } from './types';

/**
 * Stores an acceptance before it is sent, and retries it until the server answers. A lost reply
 * would otherwise consume the invite without adding the contact.
 */
export class AcceptanceQueue {
  readonly store = createStore<{ pendingAcceptances: PendingAcceptance[] }>(() => ({
    pendingAcceptances: [],
  }));
  private readonly completedInviteIds = new Set<string>();
  private readonly retryTimer: Timer;
  private failureCount = 0;
  private isStopped = false;
  private unsubscribe?: Unsubscribe;

  constructor(private readonly dependencies: InviteDependencies) {
    this.retryTimer = new Timer(dependencies.clock);
  }

  async start(): Promise<void> {
    const { auth, database } = this.dependencies;
    this.publishAcceptances(await readAcceptances(database));
    this.unsubscribe = subscribeToReconnect(auth, () => {
      this.failureCount = 0;
      this.startRetries();
    });
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe?.();
    this.retryTimer.cancel();
  }

  /** Resolves to `pending` if the server is unreachable. A repeated call is harmless. */
  async sendAcceptance(invite: ReceivedInvite, contact: NewContact): Promise<AcceptInviteResult> {
    const { inviteId } = invite.keys;
    await this.storeAcceptance(invite, contact);
    this.failureCount = 0;
    try {
      await this.submitAcceptance(inviteId);
    } catch (error) {
      if (!hasErrorCode(error, 'server_unreachable')) throw error;
    }
    return this.completedInviteIds.has(inviteId)
      ? { status: 'accepted', contactId: contact.id }
      : { status: 'pending' };
  }

  /** Adds the contact of a stored acceptance that the server has confirmed. */
  commitAcceptance(inviteId: string): Promise<void> {
    return this.dependencies.database.runTransaction((transaction) =>
      this.completeAcceptance(transaction, inviteId),
    );
  }

  removeAcceptance(inviteId: string): Promise<void> {
    return this.dependencies.database.runTransaction(async (transaction) => {
      if (await readAcceptance(transaction, inviteId)) {
        await this.writeAcceptance(transaction, inviteId, null);
      }
    });
  }

  /** A message in a pending acceptance's session shows that the inviter has its handshake. */
  async confirmSession(
    transaction: Transaction,
    senderId: string,
    sessionId: string,
  ): Promise<void> {
    const acceptance = (await readAcceptances(transaction)).find(
      ({ contact, pending }) => contact.id === senderId && pending?.session.id === sessionId,
    );
    if (acceptance) await this.completeAcceptance(transaction, acceptance.inviteId);
  }

  /** A repeat keeps the stored handshake, because the server delivers only the first one. */
  private storeAcceptance(invite: ReceivedInvite, contact: NewContact): Promise<void> {
    const { database, profile, transport } = this.dependencies;
    const { inviteId } = invite.keys;
    return database.runTransaction(async (transaction) => {
      if (this.completedInviteIds.has(inviteId)) return;
      const header = await transport.outbox.createHeader(transaction, invite.inviterId);
      const pending =
        (await readAcceptance(transaction, inviteId))?.pending ??
        createInviteHandshake(this.dependencies, invite, header, profile.store.getState().label);
      await this.writeAcceptance(transaction, inviteId, { inviteId, contact, pending });
    });
  }

  /** Schedules a retry before it rejects, unless the invite is no longer valid. */
  private async submitAcceptance(inviteId: string): Promise<void> {
    const { auth, backend, database } = this.dependencies;
    try {
      await waitForSignIn(auth);
      const acceptance = await readAcceptance(database, inviteId);
      if (!acceptance?.pending) return;
      await backend.invites.acceptInvite(acceptance.pending.request);
      await this.commitAcceptance(inviteId);
    } catch (error) {
      if (!hasErrorCode(error, 'invite_invalid')) this.scheduleRetries();
      throw error;
    }
  }

  private async completeAcceptance(transaction: Transaction, inviteId: string): Promise<void> {
    const acceptance = await readAcceptance(transaction, inviteId);
    if (!acceptance?.pending) return;
    const { contact, pending } = acceptance;
    await connectContact(this.dependencies, transaction, contact, {
      inviteId,
      session: pending.session,
    });
    await this.writeAcceptance(transaction, inviteId, null);
    transaction.afterCommit(() => this.completedInviteIds.add(inviteId));
  }

  private scheduleRetries(): void {
    if (this.isStopped) return;
    this.failureCount += 1;
    this.retryTimer.start(computeBackoffMs(this.failureCount), () => this.startRetries());
  }

  /** While offline it does nothing; reconnecting calls it again. */
  private startRetries(): void {
    const { auth, crashLog } = this.dependencies;
    if (!auth.store.getState().isOnline) return;
    for (const { inviteId } of this.store.getState().pendingAcceptances) {
      crashLog.runInBackground('invites.retryAcceptance', this.retryAcceptance(inviteId));
    }
  }

  /** No caller awaits a retry, so a rejection stays listed until the user dismisses it. */
  private async retryAcceptance(inviteId: string): Promise<void> {
    try {
      await this.submitAcceptance(inviteId);
    } catch (error) {
      if (!hasErrorCode(error, 'invite_invalid')) throw error;
      await this.dependencies.database.runTransaction(async (transaction) => {
        const acceptance = await readAcceptance(transaction, inviteId);
        if (!acceptance) return;
        await this.writeAcceptance(transaction, inviteId, { ...acceptance, pending: null });
      });
    }
  }

  /** A null `acceptance` removes the stored one. */
  private async writeAcceptance(
    transaction: Transaction,
    inviteId: string,
    acceptance: StoredAcceptance | null,
  ): Promise<void> {
    const storedAcceptances = await readAcceptances(transaction);
    const acceptances = storedAcceptances.filter((stored) => stored.inviteId !== inviteId);
    if (acceptance) acceptances.push(acceptance);
    transaction.set(acceptancesRecord, acceptances);
    transaction.afterCommit(() => this.publishAcceptances(acceptances));
  }

  private publishAcceptances(acceptances: StoredAcceptance[]): void {
    this.store.setState({
      pendingAcceptances: acceptances.map(({ inviteId, contact, pending }) => ({
        inviteId,
        contactId: contact.id,
        label: contact.label,
        status: pending ? 'pending' : 'rejected',
      })),
    });
  }
}
