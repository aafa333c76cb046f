import { AppError, hasErrorCode } from '@/models/AppError';
import { parseLabel } from '@/models/label';
import { waitForSignIn } from '@/services/identity/signInState';

import type { AcceptanceQueue } from './AcceptanceQueue';
import type { InviteDependencies } from './InviteDependencies';
import { parseInviteLink } from './inviteLink';
import { fetchInvite, type ReceivedInvite } from './inviteProtocol';
import type { SafetyNumberCalculator } from './SafetyNumberCalculator';
import type { AcceptInviteResult, InvitePreview, OpenInviteResult } from './types';

interface OpenedInvite extends ReceivedInvite {
  safetyNumber: string;
}

/** Opens, accepts and declines other people's invites. */
export class InviteAcceptanceService {
  readonly store: AcceptanceQueue['store'];
  private readonly openedInvites = new Map<string, OpenedInvite>();

  constructor(
    private readonly dependencies: InviteDependencies,
    private readonly queue: AcceptanceQueue,
    private readonly safetyNumbers: SafetyNumberCalculator,
  ) {
    this.store = queue.store;
  }

  start(): Promise<void> {
    return this.queue.start();
  }

  stop(): void {
    this.queue.stop();
  }

  /** Reads the invite whose link is in `text`. Only `acceptInvite` consumes it. */
  async openInvite(text: string): Promise<OpenInviteResult> {
    const { auth, backend, contacts, crypto } = this.dependencies;
    const token = parseInviteLink(crypto, text);
    await waitForSignIn(auth);
    const [invite] = await Promise.all([
      fetchInvite(crypto, backend.invites, token),
      this.safetyNumbers.prepareOwnHalf(),
    ]);
    if (invite.kind === 'desktop') {
      throw new AppError('invite_for_desktop', 'an invite of kind desktop cannot add a contact');
    }
    const { inviterId, isAcceptedByCaller } = invite;
    const { inviteId } = invite.keys;
    if (isAcceptedByCaller) await this.queue.commitAcceptance(inviteId);
    const contact = contacts.getContact(inviterId);
    if (contact && isAcceptedByCaller) return { status: 'accepted', contactId: contact.id };

    const safetyNumber =
      contact?.safetyNumber ??
      (await this.safetyNumbers.computeSafetyNumber(invite.bundle.identity));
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
    try {
      return await this.queue.sendAcceptance(invite, {
        id: invite.inviterId,
        label,
        isLabelConfirmed: true,
        identity: invite.bundle.identity,
        safetyNumber: invite.safetyNumber,
      });
    } catch (error) {
      if (hasErrorCode(error, 'invite_invalid')) await this.declineInvite(inviteId);
      throw error;
    }
  }

  /** Discards an opened invite, or a pending or rejected acceptance. The inviter is not told. */
  async declineInvite(inviteId: string): Promise<void> {
    this.openedInvites.delete(inviteId);
    await this.queue.removeAcceptance(inviteId);
  }

  private findLabelProblem(label: string): InvitePreview['labelProblem'] {
    if (label === '') return 'missing';
    return this.dependencies.contacts.isLabelInUse(label) ? 'duplicate' : null;
  }
}
