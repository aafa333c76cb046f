import { randomBytes } from 'node:crypto';

import { getBlobsPath } from '../../../dev/fakes/server/FakeBlobStore';
import { BACKUPS } from '../../../functions/src/collections';
import {
  listStoredFiles,
  MEGABYTE,
  readAttachment,
  sendAttachment,
} from '../../support/attachments';
import {
  createBackup,
  createFamily,
  listBackupDocuments,
  PASSPHRASE,
  restorePhone,
  runAtProgress,
  runBackup,
} from '../../support/backups';

const contents = randomBytes(2 * MEGABYTE);

let network, alice, bob, code, message, newPhone;
beforeEach(async () => {
  ({ network, alice, bob } = await createFamily());
  message = await sendAttachment(alice, bob, contents);
  await network.flushTasks();
  code = await createBackup(alice);
  newPhone = await network.installPhone();
});

const restoreBackup = (inputs = {}) =>
  newPhone.services.restore.restoreBackup(inputs.code ?? code, inputs.passphrase ?? PASSPHRASE);
const getStartupStatus = () => newPhone.services.startup.store.getState().status;
const getPartKey = (partIndex) => `${message.content.attachment.blobKey}_${partIndex}`;

function runAtHalfDownload(action) {
  const predicate = ({ phase, fraction }) => phase === 'downloading' && fraction >= 0.5;
  return runAtProgress(newPhone.services.restore.store, predicate, action);
}

async function interruptDownload() {
  await Promise.all([runAtHalfDownload(() => newPhone.stopApp()), restoreBackup()]);
  await newPhone.launchApp();
}

async function expectFileRestored() {
  expect((await readAttachment(newPhone, message)).equals(contents)).toBe(true);
}

function changeParameters(changes) {
  const [{ id, data }] = listBackupDocuments(network);
  network.server.documents.set(BACKUPS, id, {
    ...data,
    parameters: { ...data.parameters, ...changes },
  });
}

function modifyBlob(blobKey) {
  network.server.documents.get(getBlobsPath(alice.id, 'backup'), blobKey)[0] ^= 1;
}

test.each([
  ['a wrong passphrase', 'passphrase_wrong', () => ({ passphrase: 'not the passphrase' })],
  ['an unknown code', 'backup_code_unknown', () => ({ code: '0'.repeat(20) })],
  ['a short code', 'backup_code_malformed', () => ({ code: code.slice(1) })],
  ['a modified file', 'backup_damaged', () => modifyBlob(getPartKey(20))],
  [
    'a modified manifest',
    'backup_damaged',
    () => modifyBlob(`${listBackupDocuments(network)[0].data.manifest.id}_0`),
  ],
  [
    'a missing blob',
    'backup_damaged',
    () => network.server.documents.delete(getBlobsPath(alice.id, 'backup'), getPartKey(20)),
  ],
  [
    'a weakened Argon2id cost',
    'backup_damaged',
    () => changeParameters({ cost: { memoryKib: 8, iterationCount: 1, parallelism: 1 } }),
  ],
  [
    'too little space',
    'not_enough_space',
    () => void (newPhone.adapters.fileSystem.freeSpaceBytes = 21 * MEGABYTE),
  ],
  [
    'a disk that fills up',
    'not_enough_space',
    () => void (newPhone.adapters.keyValueStore.remainingWriteCount = 5),
  ],
  ['a newer format', 'unsupported_version', () => changeParameters({ version: 2, salt: null })],
])('%s fails with %s and changes neither phone', async (_name, errorCode, setUp) => {
  await expect(restoreBackup(setUp())).rejects.toMatchObject({ code: errorCode });
  await network.flushTasks();
  expect(getStartupStatus()).toBe('no_identity');
  expect(await listStoredFiles(newPhone)).toEqual([]);
  expect(newPhone.adapters.keyValueStore.values.size).toBe(0);
  expect(alice.account.auth.store.getState().status).toBe('signed_in');
});

test('the passphrase opens with extra spaces and in another Unicode form', async () => {
  await createBackup(alice, 'crème brûlée 42'.normalize('NFC'));
  await restoreBackup({ passphrase: ' crème  brûlée ４２ '.normalize('NFD') });
  expect(getStartupStatus()).toBe('ready');
});

test('the code opens in lower case and with dashes', async () => {
  await restoreBackup({ code: code.toLowerCase().match(/.{4}/g).join('-') });
  expect(getStartupStatus()).toBe('ready');
});

test('progress runs through the three phases', async () => {
  const phases = new Set();
  newPhone.services.restore.store.subscribe(({ progress }) => phases.add(progress?.phase));
  await restoreBackup();
  expect([...phases]).toEqual(['opening', 'downloading', 'installing', undefined]);
});

test('the screen stays on during the download', async () => {
  const isHeld = runAtHalfDownload(() => newPhone.adapters.screenWakeLock.isHeld);
  await restoreBackup();
  expect(await isHeld).toBe(true);
});

test.each([
  ['successful', PASSPHRASE],
  ['failed', 'not the passphrase'],
])('a %s restore releases the screen wake lock', async (_result, passphrase) => {
  await Promise.allSettled([restoreBackup({ passphrase })]);
  expect(newPhone.adapters.screenWakeLock.isHeld).toBe(false);
});

describe('after an interrupted download', () => {
  beforeEach(interruptDownload);

  test('the phone has no identity, and knows of the interruption', async () => {
    expect(getStartupStatus()).toBe('no_identity');
    expect(await newPhone.services.restore.hasInterruptedRestore()).toBe(true);
  });

  test('the next attempt downloads only the rest', async () => {
    newPhone.client.blobLink.transferredByteCount = 0;
    await restoreBackup();
    expect(newPhone.client.blobLink.transferredByteCount).toBeLessThan(1.1 * MEGABYTE);
    await expectFileRestored();
  });

  test('parts that a power loss damaged are downloaded again', async () => {
    const path = `/persistent/attachments-${message.content.attachment.blobKey}`;
    newPhone.adapters.fileSystem.getContents(path).fill(0, 100_000);
    await restoreBackup();
    await expectFileRestored();
  });

  test('creating an identity instead deletes the downloaded files', async () => {
    await newPhone.services.startup.createIdentity('');
    expect(await listStoredFiles(newPhone)).toEqual([]);
  });
});

test('a restore that ends between activation and the local commit can be repeated', async () => {
  newPhone.client.loseReplies('signIn');
  await expect(restoreBackup()).rejects.toMatchObject({ code: 'server_unreachable' });
  await newPhone.restartApp();
  expect(alice.account.auth.store.getState().status).toBe('replaced');
  newPhone.client.blobLink.transferredByteCount = 0;
  await restoreBackup();
  await network.flushTasks();
  expect(newPhone.account.auth.store.getState().status).toBe('signed_in');
  expect(newPhone.client.blobLink.transferredByteCount).toBeLessThan(10_000);
});

test('records that a killed restore left behind count as no identity', async () => {
  const { values } = newPhone.adapters.keyValueStore;
  await restoreBackup();
  await newPhone.stopApp();
  values.delete('schemaVersion');
  await newPhone.launchApp();
  expect(getStartupStatus()).toBe('no_identity');
  await restoreBackup();
  await expectFileRestored();
});

test('a backup that the old phone commits during the download is the one restored', async () => {
  const newerBackup = runAtHalfDownload(async () => {
    newPhone.setOffline(true);
    await alice.sendText(bob, 'Newer');
    await runBackup(alice);
    newPhone.setOffline(false);
  });
  await Promise.all([newerBackup, restoreBackup()]);
  expect(await newPhone.readTexts(bob)).toContain('Newer');
});

test('a phone that has an identity keeps it and its files', async () => {
  const restored = await restorePhone(network, code);
  await restored.services.restore.restoreBackup(await createBackup(bob), PASSPHRASE);
  await restored.services.startup.createIdentity('');
  expect(restored.account.identity.fingerprint).toBe(alice.id);
  expect(await listStoredFiles(restored)).toHaveLength(1);
});
