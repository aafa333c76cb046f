/** The request of every callable that functions/src/index.ts exports. */
import { randomUUID } from 'node:crypto';

import { z } from 'zod/v3';

import { generateBackupCode, hashBackupCode, hashRecoveryToken } from '@/crypto/backupKeys';
import { DEFAULT_ARGON2_COST } from '@/models/argon2';
import { parseJson } from '@/models/parsing';

import { FakeDocumentStore } from '../../dev/fakes/server/FakeDocumentStore';
import { ACCOUNTS, AUTH_CHALLENGES, BACKUPS, INVITES } from '../../functions/src/collections';
import * as deployedFunctions from '../../functions/src/index';
import { matchErrorCode, nodeCrypto } from '../support/cryptoSessions';
import { assertOnlyErrorCodes } from '../support/properties';
import {
  createSignInRequest,
  generateEnvelope,
  generateIdentity,
  generateInvite,
} from '../support/serverRequests';
import { mutateJson } from './mutations';

// With these, a callable is exported as its bare handler, and a scheduled function as null.
jest.mock('../../functions/src/createHttpsFunction', () => ({
  createHttpsFunction: (callable) => callable,
}));
jest.mock('firebase-functions/v2/scheduler', () => ({ onSchedule: () => null }));
jest.mock('firebase-functions/v2/options', () => ({ setGlobalOptions() {} }));
jest.mock('firebase-admin/app', () => ({ initializeApp() {} }));
jest.mock('firebase-admin/firestore', () => ({}));

process.env.PORCHLIGHT_TURN_SECRET = 'secret';

const REFUSAL_CODES = [
  'backup_code_unknown',
  'invite_invalid',
  'malformed_data',
  'passphrase_wrong',
  'server_refused',
];

const [caller, inviter, newDesktop, linkedDesktop] = Array.from({ length: 4 }, generateIdentity);
const [contactInvite, desktopInvite] = [generateInvite(), generateInvite()];
const challenge = 'c'.repeat(64);
const credentials = {
  code: generateBackupCode(nodeCrypto),
  recoveryToken: Buffer.alloc(32).toString('base64'),
};
const backup = {
  codeHash: hashBackupCode(nodeCrypto, credentials.code),
  tokenHash: hashRecoveryToken(nodeCrypto, credentials.recoveryToken),
  parameters: { version: 1, salt: Buffer.alloc(16).toString('base64'), cost: DEFAULT_ARGON2_COST },
  wrappedDataKey: Buffer.alloc(60).toString('base64'),
  manifest: { id: randomUUID(), sizeBytes: 100 },
  generation: 5,
};
const recovery = {
  ...credentials,
  manifestId: backup.manifest.id,
  contactIds: [inviter.fingerprint],
};

const SAMPLE_REQUESTS = {
  createAuthChallenge: {},
  issueCustomToken: { ...createSignInRequest(caller, challenge), role: 'phone', recovery },
  createInvite: generateInvite().request,
  getInvite: contactInvite.credentials,
  acceptInvite: {
    ...contactInvite.credentials,
    handshake: generateEnvelope(caller.fingerprint, inviter.fingerprint),
  },
  unlinkContact: { contactId: inviter.fingerprint, inviteIds: [contactInvite.inviteId] },
  linkDesktop: {
    ...desktopInvite.credentials,
    handshake: generateEnvelope(caller.fingerprint, newDesktop.fingerprint),
  },
  unlinkDesktop: { desktopId: linkedDesktop.fingerprint },
  commitBackup: backup,
  deleteBackup: {},
  listBackupBlobs: { afterKey: 'file_0' },
  getBackupParameters: { code: credentials.code },
  openBackup: credentials,
  renewQuota: {},
  getIceServers: {},
};

/** Returns the context of a new server on which every sample request succeeds. */
function createContext() {
  const store = new FakeDocumentStore();
  const addAccount = ({ fingerprint, installationId }, role, ownerId = fingerprint) =>
    store.set(ACCOUNTS, fingerprint, { installationId, isActive: true, role, ownerId });
  const addInvite = ({ inviteId, request }, kind, { fingerprint }) =>
    store.set(INVITES, inviteId, {
      ...request,
      kind,
      inviterId: fingerprint,
      state: 'open',
      expiresAt: 1,
    });
  addAccount(caller, 'phone');
  addAccount(inviter, 'phone');
  addAccount(newDesktop, 'desktop');
  addAccount(linkedDesktop, 'desktop', caller.fingerprint);
  addInvite(contactInvite, 'contact', inviter);
  addInvite(desktopInvite, 'desktop', newDesktop);
  store.set(AUTH_CHALLENGES, challenge, { expiresAt: 1 });
  store.set(BACKUPS, backup.codeHash, {
    ...backup,
    ownerId: caller.fingerprint,
    failedAttemptTimes: [],
  });
  return {
    caller: { uid: caller.fingerprint, claims: { installationId: caller.installationId } },
    nowMs: 0,
    store,
    crypto: nodeCrypto,
    createCustomToken: async () => 'token',
  };
}

describe.each(Object.entries(deployedFunctions).filter(([, callable]) => callable))(
  '%s',
  (name, callable) => {
    test('accepts its sample request', async () => {
      await expect(
        callable(createContext(), SAMPLE_REQUESTS[name]).then(() => 'accepted'),
      ).resolves.toBe('accepted');
    });

    test('answers or refuses any request', () =>
      assertOnlyErrorCodes(
        REFUSAL_CODES,
        mutateJson(SAMPLE_REQUESTS[name]),
        (json) => callable(createContext(), parseJson(z.unknown(), json, 'request')),
        100,
      ));
  },
);

test.each([
  ['unlinkContact', (inviteIds) => ({ inviteIds })],
  ['issueCustomToken', (contactIds) => ({ recovery: { ...recovery, contactIds } })],
])('%s refuses an oversized list without reading its elements', async (name, createFields) => {
  const readElement = jest.fn();
  const list = Object.defineProperty(Array(10_000).fill(''), 0, { get: readElement });
  const request = { ...SAMPLE_REQUESTS[name], ...createFields(list) };

  await expect(deployedFunctions[name](createContext(), request)).rejects.toEqual(
    matchErrorCode('malformed_data'),
  );
  expect(readElement).not.toHaveBeenCalled();
});
