import { createStore } from 'zustand/vanilla';

import { AppError, hasErrorCode } from '@/models/AppError';
import { parseLabel } from '@/models/label';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { subscribeToReconnect, waitForSignIn } from '@/services/identity/signInState';
import { computeBackoffMs } from '@/services/scheduling/computeBackoffMs';
import { Timer } from '@/services/scheduling/Timer';
import type { Transaction } from '@/storage/Transaction';

import { computeSafetyNumber, connectContact } from './contactSetup';
import type { InviteDependencies } from './InviteDependencies';
import { parseInviteLink } from './inviteLink';
import { createInviteHandshake, fetchInvite, type ReceivedInvite } from './inviteProtocol';
import {
  acceptancesRecord,
  readAcceptance,
  readAcceptances,
  type StoredAcceptance,
} from './records';
import type {
  AcceptInviteResult,
  InvitePreview,
  OpenInviteResult,
  PendingAcceptance,
} from './types';

interface OpenedInvite extends ReceivedInvite {
  safetyNumber: string;
}

/**
 * Opens and accepts other people's invites. An acceptance is stored before it is sent and is
 * retried until the server answers, because a lost reply would otherwise consume the invite
 * without adding the contact.
 */
export class InviteAcceptanceService {
  readonly store = createStore<{ pendingAcceptances: PendingAcceptance[] }>(() => ({
    pendingAcceptances: [],
  }));
  private readonly openedInvites = new Map<string, OpenedInvite>();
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

  /** Reads the invite whose link is in `text`. Only `acceptInvite` consumes it. */
  async openInvite(text: string): Promise<OpenInviteResult> {
    const { auth, backend, contacts, crypto } = this.dependencies;
    const token = parseInviteLink(crypto, text);
    await waitForSignIn(auth);
    const invite = await fetchInvite(crypto, backend.invites, token);
    if (invite.kind === 'desktop') {
      throw new AppError('invite_for_desktop', 'an invite of kind desktop cannot add a contact');
    }
    const { inviterId, isAcceptedByCaller } = invite;
    const { inviteId } = invite.keys;
    if (isAcceptedByCaller) await this.commitAcceptance(inviteId);
    const contact = contacts.getContact(inviterId);
    if (contact && isAcceptedByCaller) return { status: 'accepted', contactId: contact.id };

    const safetyNumber =
      contact?.safetyNumber ??
      (await computeSafetyNumber(this.dependencies, invite.bundle.identity));
    this.openedInvites.set(inviteId, { ...invite, safetyNumber });
    const preview: InvitePreview = {
      inviteId,
      inviterId,
      label: contact?.label ?? invite.label,
      labelProblem: contact ? null : this.findLabelProblem(invite.label),
      safetyNumber,
      existingContactId: contact?.id ?? null,
    };
    return { status: 'preview', preview };
  }

  /** Accepts an opened invite. `labelInput` names a new contact. A repeated call is harmless. */
  async acceptInvite(inviteId: string, labelInput: string): Promise<AcceptInviteResult> {
    const invite = this.openedInvites.get(inviteId);
    if (!invite) throw new AppError('invite_invalid', 'inviteId matches no opened invite');
    const label = parseLabel(labelInput);
    if (label === '' && !this.dependencies.contacts.getContact(invite.inviterId)) {
      throw new AppError('label_required', 'contact label is empty');
    }
    await this.storeAcceptance(invite, label);
    this.failureCount = 0;
    try {
      await this.submitAcceptance(inviteId);
    } catch (error) {
      if (hasErrorCode(error, 'invite_invalid')) await this.declineInvite(inviteId);
      if (!hasErrorCode(error, 'server_unreachable')) throw error;
    }
    return this.completedInviteIds.has(inviteId)
      ? { status: 'accepted', contactId: invite.inviterId }
      : { status: 'pending' };
  }

  /** Discards an opened invite, or a pending or rejected acceptance. The inviter is not told. */
  async declineInvite(inviteId: string): Promise<void> {
    this.openedInvites.delete(inviteId);
    await this.dependencies.database.runTransaction(async (transaction) => {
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

  private findLabelProblem(label: string): InvitePreview['labelProblem'] {
    if (label === '') return 'missing';
    return this.dependencies.contacts.isLabelInUse(label) ? 'duplicate' : null;
  }

  /** A repeat keeps the stored handshake, because the server delivers only the first one. */
  private storeAcceptance(invite: OpenedInvite, label: string): Promise<void> {
    const { database, profile, transport } = this.dependencies;
    const { inviteId } = invite.keys;
    return database.runTransaction(async (transaction) => {
      if (this.completedInviteIds.has(inviteId)) return;
      const header = await transport.outbox.createHeader(transaction, invite.inviterId);
      const pending =
        (await readAcceptance(transaction, inviteId))?.pending ??
        createInviteHandshake(this.dependencies, invite, header, profile.store.getState().label);
      const contact = {
        id: invite.inviterId,
        label,
        isLabelConfirmed: true,
        identity: invite.bundle.identity,
        safetyNumber: invite.safetyNumber,
      };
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

  private commitAcceptance(inviteId: string): Promise<void> {
    return this.dependencies.database.runTransaction((transaction) =>
      this.completeAcceptance(transaction, inviteId),
    );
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
