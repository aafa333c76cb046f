import { createStore } from 'zustand/vanilla';

import { AppError, hasErrorCode } from '@/models/AppError';
import { type LinkedDesktop, MAX_DESKTOP_COUNT, OWNER_SIGNATURE_PAYLOAD } from '@/models/desktop';
import { parseLabel } from '@/models/label';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { waitForSignIn } from '@/services/identity/signInState';
import type { InviteDependencies } from '@/services/invites/InviteDependencies';
import { parseInviteLink } from '@/services/invites/inviteLink';
import {
  createInviteHandshake,
  fetchInvite,
  type ReceivedInvite,
} from '@/services/invites/inviteProtocol';
import { RetryingTask } from '@/services/scheduling/RetryingTask';
import type { Transaction } from '@/storage/Transaction';

import {
  linkedDesktopsRecord,
  type PendingLink,
  pendingLinksRecord,
  readLinkedDesktops,
  readPendingLinks,
} from './records';

/** The user scanned a desktop's code, so an error must not speak of an invite. */
function throwCodeError(cause: unknown): never {
  if (hasErrorCode(cause, 'invite_invalid')) {
    throw new AppError('desktop_code_expired', 'The invite is used or expired', { cause });
  }
  if (hasErrorCode(cause, 'invite_incomplete', 'invite_not_recognized', 'invite_own')) {
    throw new AppError('desktop_code_not_recognized', 'text is no desktop invite', { cause });
  }
  throw cause;
}

/**
 * The desktops of this phone. The list follows `desktopIds` of the account document, which covers
 * a lost reply and a desktop that unlinks itself. The server can only confirm a link that the user
 * made on this phone, so it cannot add a desktop.
 */
export class LinkedDesktopService {
  readonly store = createStore<{ desktops: LinkedDesktop[] }>(() => ({ desktops: [] }));
  private readonly applyIdsTask: RetryingTask;
  private unsubscribeFromAuth?: Unsubscribe;

  constructor(private readonly dependencies: InviteDependencies) {
    this.applyIdsTask = new RetryingTask(dependencies, 'desktops.applyIds', () =>
      this.applyDesktopIds(),
    );
    dependencies.transport.receiver.registerHandler(
      OWNER_SIGNATURE_PAYLOAD,
      (transaction, { sender, body }) =>
        this.storeOwnerSignature(transaction, sender.id, body.ownerSignature),
    );
  }

  async start(): Promise<void> {
    const { auth, database } = this.dependencies;
    this.store.setState({ desktops: await readLinkedDesktops(database) });
    this.unsubscribeFromAuth = auth.store.subscribe(({ account }, previousState) => {
      if (!account?.desktopIds || account === previousState.account) return;
      this.applyIdsTask.startAttempt();
    });
  }

  stop(): void {
    this.unsubscribeFromAuth?.();
    this.applyIdsTask.stop();
  }

  /** Reads the invite in a scanned code. Its `label` is the name that the desktop suggests. */
  async openCode(text: string): Promise<ReceivedInvite> {
    const invite = await this.fetchScannedInvite(text).catch(throwCodeError);
    if (invite.kind !== 'desktop') {
      throw new AppError('desktop_code_not_recognized', `The invite's kind is ${invite.kind}`);
    }
    if (invite.isAcceptedByCaller) {
      throw new AppError('desktop_code_expired', 'This phone has already accepted the invite');
    }
    return invite;
  }

  /** It can be repeated after a failure. */
  async linkDesktop(invite: ReceivedInvite, nameInput: string): Promise<void> {
    const { auth, backend, database } = this.dependencies;
    const name = parseLabel(nameInput);
    if (name === '') throw new AppError('label_required', 'nameInput is empty');
    await waitForSignIn(auth);
    const { request } = await database.runTransaction((transaction) =>
      this.storePendingLink(transaction, invite, name),
    );
    await backend.desktops.linkDesktop(request).catch(throwCodeError);
  }

  async unlinkDesktop(desktopId: string): Promise<void> {
    const { auth, backend, database } = this.dependencies;
    await waitForSignIn(auth);
    await backend.desktops.unlinkDesktop(desktopId);
    await database.runTransaction((transaction) => this.removeDesktop(transaction, desktopId));
  }

  private async fetchScannedInvite(text: string): Promise<ReceivedInvite> {
    const { auth, backend, crypto } = this.dependencies;
    const token = parseInviteLink(crypto, text);
    await waitForSignIn(auth);
    return fetchInvite(crypto, backend.invites, token);
  }

  /** A repeat keeps the stored handshake, because the server delivers only the first one. */
  private async storePendingLink(
    transaction: Transaction,
    invite: ReceivedInvite,
    name: string,
  ): Promise<PendingLink> {
    const { identity, profile, transport } = this.dependencies;
    const { inviterId, bundle, keys } = invite;
    const links = await readPendingLinks(transaction);
    const header = await transport.outbox.createHeader(transaction, inviterId);
    const { request, session } =
      links.find((link) => link.request.inviteId === keys.inviteId) ??
      createInviteHandshake(this.dependencies, invite, header, profile.store.getState().label);
    const device = { id: inviterId, ownerId: identity.fingerprint, identity: bundle.identity };
    const pendingLink = { device, name, request, session };
    const otherLinks = links.filter((link) => link.device.id !== inviterId);
    transaction.set(pendingLinksRecord, [...otherLinks, pendingLink].slice(-MAX_DESKTOP_COUNT));
    return pendingLink;
  }

  private applyDesktopIds(): Promise<void> {
    const desktopIds = this.dependencies.auth.store.getState().account?.desktopIds ?? [];
    return this.dependencies.database.runTransaction(async (transaction) => {
      for (const { id } of await readLinkedDesktops(transaction)) {
        if (!desktopIds.includes(id)) await this.removeDesktop(transaction, id);
      }
      for (const link of await readPendingLinks(transaction)) {
        if (desktopIds.includes(link.device.id)) await this.completeLink(transaction, link);
      }
    });
  }

  private async completeLink(
    transaction: Transaction,
    { device, name, session }: PendingLink,
  ): Promise<void> {
    const { clock, transport } = this.dependencies;
    const links = await readPendingLinks(transaction);
    transaction.set(
      pendingLinksRecord,
      links.filter((link) => link.device.id !== device.id),
    );
    const desktops = await readLinkedDesktops(transaction);
    if (desktops.some(({ id }) => id === device.id)) return;
    await transport.peers.startInviteSession(transaction, device, session);
    const desktop = { id: device.id, name, linkedAt: clock.getWallTimeMs() };
    this.writeDesktops(transaction, [...desktops, desktop]);
  }

  private async storeOwnerSignature(
    transaction: Transaction,
    desktopId: string,
    ownerSignature: string,
  ): Promise<void> {
    const desktops = await readLinkedDesktops(transaction);
    this.writeDesktops(
      transaction,
      desktops.map((desktop) =>
        desktop.id === desktopId ? { ...desktop, ownerSignature } : desktop,
      ),
    );
  }

  private async removeDesktop(transaction: Transaction, desktopId: string): Promise<void> {
    const desktops = await readLinkedDesktops(transaction);
    await this.dependencies.transport.peers.removeDevice(transaction, desktopId);
    this.writeDesktops(
      transaction,
      desktops.filter(({ id }) => id !== desktopId),
    );
  }

  private writeDesktops(transaction: Transaction, desktops: LinkedDesktop[]): void {
    transaction.set(linkedDesktopsRecord, desktops);
    transaction.afterCommit(() => this.store.setState({ desktops }));
  }
}
