import { randomBytes, randomUUID } from 'node:crypto';

import { generateBackupCode, hashBackupCode, hashRecoveryToken } from '@/crypto/backupKeys';
import { DEFAULT_ARGON2_COST } from '@/models/argon2';

import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import {
  ATTEMPT_WINDOW_MS,
  BLOB_DELETION_PAGE_SIZE,
  MAX_FAILED_ATTEMPT_COUNT,
} from '../../functions/src/backups';
import { ACCOUNTS, BACKUPS, getBlobsPath } from '../../functions/src/collections';
import { createSignInRequest } from '../support/serverRequests';
import { TestServer } from './TestServer';

const { crypto } = createFakeAdapters();
const generateBase64 = (byteCount) => randomBytes(byteCount).toString('base64');

function generateBackup() {
  const credentials = { code: generateBackupCode(crypto), recoveryToken: generateBase64(32) };
  const request = {
    codeHash: hashBackupCode(crypto, credentials.code),
    tokenHash: hashRecoveryToken(crypto, credentials.recoveryToken),
    parameters: { version: 1, salt: generateBase64(16), cost: DEFAULT_ARGON2_COST },
    wrappedDataKey: generateBase64(60),
    manifest: { id: randomUUID(), sizeBytes: 100 },
    generation: 5,
  };
  return { credentials, request };
}

let server, owner, credentials, request;
beforeEach(async () => {
  server = new TestServer();
  owner = await server.createAccount();
  ({ credentials, request } = generateBackup());
  await owner.backups.commitBackup(request);
});

const expectErrorCode = (promise, code) => expect(promise).rejects.toMatchObject({ code });
const openBackup = (overrides = {}) =>
  server.createSignedOutBackend().backups.openBackup({ ...credentials, ...overrides });

async function createDesktop() {
  const desktop = await server.createAccount();
  const account = server.documents.get(ACCOUNTS, desktop.id);
  server.documents.set(ACCOUNTS, desktop.id, { ...account, role: 'desktop', ownerId: owner.id });
  return desktop;
}

describe('commitBackup', () => {
  test('refuses a delayed request of an earlier generation', () =>
    expectErrorCode(owner.backups.commitBackup({ ...request, generation: 4 }), 'server_refused'));

  test("refuses another account's code", async () => {
    const stranger = await server.createAccount();
    await expectErrorCode(stranger.backups.commitBackup(request), 'server_refused');
  });

  test('refuses a desktop', async () => {
    const desktop = await createDesktop();
    await expectErrorCode(desktop.backups.commitBackup(generateBackup().request), 'server_refused');
  });

  test('keeps one backup per account', async () => {
    await owner.backups.commitBackup(generateBackup().request);
    await expectErrorCode(openBackup(), 'backup_code_unknown');
  });
});

test('a replaced phone can neither commit nor delete', async () => {
  server.replaceInstallation(owner.id);
  await expectErrorCode(owner.backups.commitBackup(request), 'identity_moved');
  await expectErrorCode(owner.backups.deleteBackup(), 'identity_moved');
});

test('deleteBackup removes the document at once, and the blobs in pages', async () => {
  const blobsPath = getBlobsPath(owner.id, 'backup');
  for (let index = 0; index <= BLOB_DELETION_PAGE_SIZE; index += 1) {
    server.documents.set(blobsPath, `file_${index}`, {});
  }
  expect(await owner.backups.deleteBackup()).toEqual({ isComplete: false });
  expect(server.documents.query(BACKUPS)).toEqual([]);
  expect(await owner.backups.deleteBackup()).toEqual({ isComplete: true });
  expect(server.documents.query(blobsPath)).toEqual([]);
});

test("a replaced phone cannot list the backup's blobs", async () => {
  server.replaceInstallation(owner.id);
  await expectErrorCode(owner.backups.listBackupBlobs(), 'identity_moved');
});

test('the code alone reveals only the key derivation parameters', async () => {
  const { backups } = server.createSignedOutBackend();
  expect(await backups.getBackupParameters(credentials.code)).toEqual(request.parameters);
});

test('openBackup refuses even the right token for a while after too many wrong ones', async () => {
  for (let attempt = 0; attempt < MAX_FAILED_ATTEMPT_COUNT; attempt += 1) {
    await expectErrorCode(openBackup({ recoveryToken: generateBase64(32) }), 'passphrase_wrong');
  }
  await expectErrorCode(openBackup(), 'backup_locked_out');
  await server.clock.advanceTime(ATTEMPT_WINDOW_MS);
  expect(await openBackup()).toMatchObject({ ownerId: owner.id });
});

describe('issueCustomToken with a recovery', () => {
  async function signInAsNewPhone({ identity }, overrides = {}) {
    const { auth } = server.createSignedOutBackend();
    const newIdentity = { ...identity, installationId: randomUUID() };
    await auth.signIn({
      ...createSignInRequest(newIdentity, await auth.createChallenge()),
      recovery: { ...credentials, manifestId: request.manifest.id, contactIds: [], ...overrides },
    });
  }

  test('refuses the identity key without the recovery token', () =>
    expectErrorCode(
      signInAsNewPhone(owner, { recoveryToken: generateBase64(32) }),
      'passphrase_wrong',
    ));

  test("refuses the recovery token of another account's backup", async () => {
    await expectErrorCode(signInAsNewPhone(await server.createAccount()), 'server_refused');
  });

  test("refuses the identity key of the owner's desktop", async () => {
    await expectErrorCode(signInAsNewPhone(await createDesktop()), 'server_refused');
  });

  test('refuses a manifest that is no longer the latest', () =>
    expectErrorCode(signInAsNewPhone(owner, { manifestId: randomUUID() }), 'server_refused'));

  test('unlinks the desktops', async () => {
    const desktop = await createDesktop();
    await signInAsNewPhone(owner);
    expect(server.documents.get(ACCOUNTS, desktop.id).isActive).toBe(false);
  });
});
