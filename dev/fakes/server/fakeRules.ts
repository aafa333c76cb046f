/** The helper functions of firestore.rules, for the fake gateways. */
import { isActiveInstallation } from '@/models/account';
import { AppError } from '@/models/AppError';

import type { CallerAccount } from '../../../functions/src/accounts';
import { ACCOUNTS, getContactsPath } from '../../../functions/src/collections';
import type { FakeConnection } from './FakeConnection';

export function enforceRule(isAllowed: unknown): asserts isAllowed {
  if (!isAllowed) {
    throw new AppError('server_refused', 'permission-denied');
  }
}

export function requireActiveCaller({ caller, server }: FakeConnection): CallerAccount {
  enforceRule(caller);
  const account = server.documents.get(ACCOUNTS, caller.uid);
  enforceRule(account && isActiveInstallation(account, caller.claims.installationId));
  return { ...account, fingerprint: caller.uid };
}

export function hasContact(
  { server }: FakeConnection,
  ownerId: string,
  otherOwnerId: string,
): boolean {
  return server.documents.get(getContactsPath(ownerId), otherOwnerId) !== null;
}
