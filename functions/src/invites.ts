/** Single-use invites. The server holds only a hash of the token and an encrypted bundle. */
import { AppError } from '@/models/AppError';
import { decodeBase64, encodeHex } from '@/models/encoding';
import {
  acceptInviteRequestSchema,
  createInviteRequestSchema,
  INVITE_LIFETIMES_MS,
  inviteCredentialsSchema,
  MAX_OPEN_INVITE_COUNT,
} from '@/models/inviteRequests';
import type {
  AcceptInviteRequest,
  CreatedInvite,
  FetchedInvite,
  InviteCredentials,
  InviteKind,
} from '@/models/inviteRequests';

import { requireActiveAccount, requireActivePhone } from './accounts';
import type { CallerAccount } from './accounts';
import { getContactsPath, getInboxPath, INVITES } from './collections';
import type { InviteDocument } from './collections';
import { clearFormerContacts, linkContacts } from './contactLinks';
import { defineCallable } from './defineCallable';
import type { CallableContext } from './defineCallable';
import type { DocumentTransaction, StoredDocument } from './DocumentStore';

/** Without it, creating and revoking invites would store documents without bound. */
export const MAX_STORED_INVITE_COUNT = 100;

interface UsableInvite {
  invite: InviteDocument;
  invitee: CallerAccount;
}

export const createInvite = defineCallable(
  createInviteRequestSchema,
  ({ store, caller, nowMs }, { inviteId, kind, tokenHash, encryptedBundle }) =>
    store.runTransaction(async (transaction): Promise<CreatedInvite> => {
      const inviter = await requireActiveAccount(transaction, caller);
      const { fingerprint: inviterId, role } = inviter;
      if (!canCreateInvite(inviter, kind)) {
        throw new AppError(
          'server_refused',
          `Role ${role} cannot create an invite of kind ${kind}`,
        );
      }
      const [existingInvite, ownInvites] = await Promise.all([
        transaction.get(INVITES, inviteId),
        transaction.query(INVITES, { inviterId }),
      ]);
      if (existingInvite?.inviterId === inviterId && existingInvite.tokenHash === tokenHash) {
        return { expiresAt: existingInvite.expiresAt };
      }
      if (existingInvite) {
        throw new AppError('server_refused', 'inviteId is already in use');
      }
      const openCount = ownInvites.filter(({ data }) => isInviteOpen(data, nowMs)).length;
      if (openCount >= MAX_OPEN_INVITE_COUNT) {
        throw new AppError('invite_limit_reached', `The account has ${openCount} open invites`);
      }
      deleteOldestInvites(transaction, ownInvites, nowMs);
      const expiresAt = nowMs + INVITE_LIFETIMES_MS[kind];
      transaction.set(INVITES, inviteId, {
        inviterId,
        kind,
        tokenHash,
        expiresAt,
        state: 'open',
        encryptedBundle,
      });
      return { expiresAt };
    }),
);

export const getInvite = defineCallable(inviteCredentialsSchema, (context, credentials) =>
  context.store.runTransaction(async (transaction): Promise<FetchedInvite> => {
    const { invite } = await requireUsableInvite(context, transaction, credentials);
    return {
      inviterId: invite.inviterId,
      encryptedBundle: invite.encryptedBundle,
      isAcceptedByCaller: invite.state === 'accepted',
    };
  }),
);

export const acceptInvite = defineCallable(acceptInviteRequestSchema, (context, request) =>
  context.store.runTransaction(async (transaction): Promise<void> => {
    const { invite, invitee } = await requireAcceptableInvite(
      context,
      transaction,
      request,
      'contact',
    );
    if (invite.state === 'accepted') {
      return;
    }
    await clearFormerContacts(transaction, [invite.inviterId, invitee.fingerprint]);
    consumeInvite(transaction, invite, request);
    linkContacts(transaction, [invite.inviterId, invitee.fingerprint], {
      createdAt: context.nowMs,
      inviteId: request.inviteId,
    });
  }),
);

/** Like `requireUsableInvite`, and also checks the invite's kind and the handshake's addresses. */
export async function requireAcceptableInvite(
  context: CallableContext,
  transaction: DocumentTransaction,
  request: AcceptInviteRequest,
  expectedKind: InviteKind,
): Promise<UsableInvite> {
  const { handshake } = request;
  const { invite, invitee } = await requireUsableInvite(context, transaction, request);
  if (invite.kind !== expectedKind) {
    throw new AppError(
      'server_refused',
      `The invite's kind is ${invite.kind}, not ${expectedKind}`,
    );
  }
  if (handshake.from !== invitee.fingerprint || handshake.to !== invite.inviterId) {
    throw new AppError('server_refused', 'handshake must be from the caller to the inviter');
  }
  return { invite, invitee };
}

/** Marks `invite` accepted and delivers the handshake. */
export function consumeInvite(
  transaction: DocumentTransaction,
  invite: InviteDocument,
  { inviteId, handshake }: AcceptInviteRequest,
): void {
  transaction.set(INVITES, inviteId, { ...invite, state: 'accepted', acceptedBy: handshake.from });
  transaction.set(getInboxPath(handshake.to), handshake.id, handshake);
}

/** A phone invites contacts. A desktop invites its phone, and only until it is linked. */
function canCreateInvite({ role, ownerId, fingerprint }: CallerAccount, kind: InviteKind): boolean {
  return role === 'phone' ? kind === 'contact' : kind === 'desktop' && ownerId === fingerprint;
}

function isInviteOpen(invite: InviteDocument, nowMs: number): boolean {
  return invite.state === 'open' && nowMs < invite.expiresAt;
}

/** Makes room for one more invite. It never deletes an open one. */
function deleteOldestInvites(
  transaction: DocumentTransaction,
  invites: StoredDocument<InviteDocument>[],
  nowMs: number,
): void {
  const excessCount = Math.max(invites.length + 1 - MAX_STORED_INVITE_COUNT, 0);
  const closedInvites = invites
    .filter(({ data }) => !isInviteOpen(data, nowMs))
    .sort((first, second) => first.data.expiresAt - second.data.expiresAt);
  for (const { id } of closedInvites.slice(0, excessCount)) transaction.delete(INVITES, id);
}

/** Returns an invite that is open or that the caller has already accepted. Otherwise it throws. */
async function requireUsableInvite(
  { caller, crypto, nowMs }: CallableContext,
  transaction: DocumentTransaction,
  { inviteId, acceptanceToken }: InviteCredentials,
): Promise<UsableInvite> {
  const invitee = await requireActivePhone(transaction, caller);
  const invite = await transaction.get(INVITES, inviteId);
  const tokenHash = encodeHex(crypto.hashSha256(decodeBase64(acceptanceToken)));
  if (invite?.tokenHash !== tokenHash) {
    throw createInvalidInviteError();
  }
  if (invite.inviterId === invitee.fingerprint) {
    throw new AppError('invite_own', 'The caller is the inviter');
  }
  if (!isInviteOpen(invite, nowMs) && invite.acceptedBy !== invitee.fingerprint) {
    throw createInvalidInviteError();
  }
  if (invite.kind === 'contact' && invite.state === 'accepted') {
    const link = await transaction.get(getContactsPath(invitee.fingerprint), invite.inviterId);
    if (!link) throw createInvalidInviteError();
  }
  return { invite, invitee };
}

/** Unknown, used, expired and revoked invites get one answer, so that it reveals nothing. */
export function createInvalidInviteError(): AppError {
  return new AppError('invite_invalid', 'This invite is no longer valid');
}
