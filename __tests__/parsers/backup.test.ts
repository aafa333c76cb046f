/** A backup's header from the server, and invalid manifests and segments behind valid encryption. */
import { randomBytes, randomUUID } from 'node:crypto';
import { deflateRawSync } from 'node:zlib';

import fc from 'fast-check';

import { generateDataKey, unwrapDataKey } from '@/crypto/backupKeys';
import { getPartCount } from '@/crypto/fileCipher';
import { generateIdentityKeys } from '@/crypto/identity';
import { DEFAULT_ARGON2_COST } from '@/models/argon2';
import { backupParametersSchema, openedBackupSchema } from '@/models/backupRequests';
import { parseJson } from '@/models/parsing';
import { BackupFileStore } from '@/services/backup/BackupFileStore';
import { BackupDownloader } from '@/services/restore/BackupDownloader';
import { getPartKey, TransferEngine } from '@/services/transfers/TransferEngine';

import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { FakeFileSystem } from '../../dev/fakes/FakeFileSystem';
import { MEGABYTE } from '../support/attachments';
import { matchErrorCode } from '../support/cryptoSessions';
import { assertOnlyErrorCodes } from '../support/properties';
import { mutateBytes, mutateJson } from './mutations';
import { createDecompressionBomb } from './worstCases';

const DOWNLOAD_ERROR_CODES = [
  'blob_missing',
  'decryption_failed',
  'file_unreadable',
  'malformed_data',
  'not_enough_space',
  'unsupported_version',
];

const adapters = createFakeAdapters();
const { crypto } = adapters;
const identityKeys = generateIdentityKeys(crypto);
const blobs = new Map();

function createFileStore() {
  return new BackupFileStore({ ...adapters, fileSystem: new FakeFileSystem() });
}

async function writeFile(fileStore, bytes, namespace = 'backup') {
  const writer = fileStore.getStore(namespace).createWriter();
  await writer.write(bytes);
  return { ...(await writer.close()), namespace };
}

async function uploadFile(bytes, namespace?) {
  const fileStore = createFileStore();
  const file = await writeFile(fileStore, bytes, namespace);
  for (let index = 0; index < getPartCount(file); index += 1) {
    blobs.set(
      getPartKey(file.id, index),
      await fileStore.getStore(file.namespace).readStoredPart(file, index),
    );
  }
  return file;
}

async function createManifest(compressedSegment) {
  const file = await uploadFile(compressedSegment);
  const descriptor = {
    name: 'contact/0',
    revision: '1',
    file,
    uncompressedSizeBytes: 300,
    mediaSizeBytes: 5,
  };
  return {
    schemaVersion: 1,
    createdAt: 1,
    identityKeys,
    segments: [descriptor],
    omittedFileIds: [randomUUID()],
  };
}

async function downloadBackup(compressedManifest) {
  const context = {
    ...adapters,
    backend: { getBlobStore: () => ({ get: async (blobKey) => blobs.get(blobKey) ?? null }) },
    fileStore: createFileStore(),
    transfers: new TransferEngine(adapters),
    signal: new AbortController().signal,
    onProgress() {},
  };
  return new BackupDownloader(context, 'owner').downloadBackup(
    await uploadFile(compressedManifest),
  );
}

const compressJson = (value) => deflateRawSync(JSON.stringify(value));

function mutateCompressedJson(value) {
  return fc.oneof(
    mutateBytes(compressJson(value)),
    mutateJson(value).map((json) => deflateRawSync(json)),
  );
}

describe('the header', () => {
  test('gives an Argon2id cost that a phone can afford, or is refused', () =>
    assertOnlyErrorCodes(
      ['malformed_data'],
      mutateJson({
        version: 1,
        salt: Buffer.alloc(16).toString('base64'),
        cost: DEFAULT_ARGON2_COST,
      }),
      (json) => {
        const { cost } = parseJson(backupParametersSchema, json, 'parameters');
        expect(cost.memoryKib * cost.iterationCount).toBeLessThanOrEqual(256 * 1024 * 10);
      },
    ));

  test('gives its own data key or is refused', () => {
    const wrappingKey = Buffer.alloc(32, 1);
    const { dataKey, wrappedDataKey } = generateDataKey(crypto, wrappingKey);
    const backup = {
      ownerId: 'a'.repeat(64),
      generation: 1,
      manifest: { id: randomUUID(), sizeBytes: 1 },
      wrappedDataKey,
    };
    return assertOnlyErrorCodes(
      ['malformed_data', 'decryption_failed'],
      mutateJson(backup),
      (json) => {
        const header = parseJson(openedBackupSchema, json, 'backup');
        expect(unwrapDataKey(crypto, wrappingKey, header.wrappedDataKey)).toBe(dataKey);
      },
    );
  });
});

describe('a download', () => {
  let segment, manifest;
  beforeAll(async () => {
    segment = {
      records: [['contact/1', { label: 'Rose' }]],
      mediaFiles: [await uploadFile(Buffer.from('photo'), 'attachments')],
    };
    manifest = await createManifest(compressJson(segment));
  });

  test('of the unmodified sample succeeds', async () => {
    expect(await downloadBackup(compressJson(manifest))).toEqual(manifest);
  });

  test('with any manifest succeeds or is refused', () =>
    assertOnlyErrorCodes(DOWNLOAD_ERROR_CODES, mutateCompressedJson(manifest), downloadBackup));

  test('with any segment succeeds or is refused', () =>
    assertOnlyErrorCodes(DOWNLOAD_ERROR_CODES, mutateCompressedJson(segment), async (bytes) =>
      downloadBackup(compressJson(await createManifest(bytes))),
    ));
});

test.each([
  ['a decompression bomb', () => createDecompressionBomb(150 * MEGABYTE)],
  [
    'data after the compressed stream',
    () => Buffer.concat([compressJson({}), Buffer.alloc(MEGABYTE)]),
  ],
])('a file with %s is refused before its end is read', async (_name, createBytes) => {
  const fileSystem = new FakeFileSystem();
  const fileStore = new BackupFileStore({ ...adapters, fileSystem });
  const file = await writeFile(fileStore, createBytes());
  const readBytes = jest.spyOn(fileSystem, 'readBytes');

  await expect(fileStore.readCompressedText(file).then(() => 'accepted')).rejects.toEqual(
    matchErrorCode('malformed_data'),
  );
  expect(readBytes.mock.calls.length).toBeLessThan(getPartCount(file));
});

test.each([
  ['compressible', () => Buffer.alloc(MEGABYTE, 'Lunch on Sunday? ')],
  ['incompressible', () => randomBytes(MEGABYTE)],
])('a %s file of many parts is read whole', async (_name, createBytes) => {
  const fileStore = createFileStore();
  const bytes = createBytes();
  const text = await fileStore.readCompressedText(await fileStore.writeCompressedFile(bytes));
  expect(text === String(bytes)).toBe(true);
});
