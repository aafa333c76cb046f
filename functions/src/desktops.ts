/** Links and unlinks desktops. A desktop that is not linked yet is its own owner. */
import { AppError } from '@/models/AppError';
import { MAX_DESKTOP_COUNT, unlinkDesktopRequestSchema } from '@/models/desktop';
import { acceptInviteRequestSchema } from '@/models/inviteRequests';

import { requireActiveAccount } from './accounts';
import { ACCOUNTS } from './collections';
import { defineCallable } from './defineCallable';
import { consumeInvite, createInvalidInviteError, requireAcceptableInvite } from './invites';

export const linkDesktop = defineCallable(acceptInviteRequestSchema, (context, request) =>
  context.store.runTransaction(async (transaction): Promise<void> => {
    const { invite, invitee } = await requireAcceptableInvite(
      context,
      transaction,
      request,
      'desktop',
    );
    if (invite.state === 'accepted') return;

    const desktopId = invite.inviterId;
    const desktop = await transaction.get(ACCOUNTS, desktopId);
    // A desktop renews its code before it expires, so a linked one can still have an open invite.
    if (!desktop?.isActive || desktop.ownerId !== desktopId) throw createInvalidInviteError();
    const { fingerprint: ownerId, desktopIds = [], ...owner } = invitee;
    if (desktopIds.length >= MAX_DESKTOP_COUNT) {
      throw new AppError('desktop_limit_reached', `The account has ${desktopIds.length} desktops`);
    }
    consumeInvite(transaction, invite, request);
    transaction.set(ACCOUNTS, desktopId, { ...desktop, ownerId });
    transaction.set(ACCOUNTS, ownerId, { ...owner, desktopIds: [...desktopIds, desktopId] });
  }),
);

/** The caller is the desktop or its phone. The desktop's identity can never be used again. */
export const unlinkDesktop = defineCallable(
  unlinkDesktopRequestSchema,
  ({ caller, store }, { desktopId }) =>
    store.runTransaction(async (transaction): Promise<void> => {
      const { fingerprint } = await requireActiveAccount(transaction, caller);
      const desktop = await transaction.get(ACCOUNTS, desktopId);
      if (desktop?.role !== 'desktop' || ![desktopId, desktop.ownerId].includes(fingerprint)) {
        throw new AppError('server_refused', 'desktopId is neither the caller nor its desktop');
      }
      const owner = await transaction.get(ACCOUNTS, desktop.ownerId);
      transaction.set(ACCOUNTS, desktopId, { ...desktop, isActive: false });
      if (owner?.desktopIds) {
        const desktopIds = owner.desktopIds.filter((id) => id !== desktopId);
        transaction.set(ACCOUNTS, desktop.ownerId, { ...owner, desktopIds });
      }
    }),
);
