import nodeCrypto, { randomBytes } from 'node:crypto';

import fc from 'fast-check';

import { getPartCount } from '@/crypto/fileCipher';
import { createNodeApiCrypto } from '@/platform/shared/createNodeApiCrypto';
import { EncryptedFileStore } from '@/storage/EncryptedFileStore';

import { FakeFileSystem } from '../../dev/fakes/FakeFileSystem';
import { getRunParameters } from '../support/properties';

const crypto = createNodeApiCrypto(nodeCrypto);
const TEXT_TYPE = { mimeType: 'text/plain', extension: 'txt' };

let fileSystem;
let store;

beforeEach(() => {
  fileSystem = new FakeFileSystem();
  store = new EncryptedFileStore({ crypto, fileSystem, namespace: 'recordings' });
});

async function writeFile(contents, chunkSizeBytes?) {
  const writer = store.createWriter(chunkSizeBytes);
  await writer.write(Buffer.from(contents));
  return writer.close();
}

async function readFile(file, source = store) {
  const parts = [];
  await source.streamPlaintext(file, (plaintext) => parts.push(plaintext));
  return Buffer.concat(parts);
}

const getStoredPath = (file) => `${fileSystem.persistentDirectory}/recordings-${file.id}`;
const listTemporaryFiles = () => fileSystem.listFileNames(fileSystem.temporaryDirectory);

describe('writing', () => {
  it('round-trips any sequence of unawaited writes at any chunk size', async () => {
    const chunkSizes = fc.integer({ min: 1, max: 20 });
    await fc.assert(
      fc.asyncProperty(fc.array(fc.uint8Array()), chunkSizes, async (writes, chunkSizeBytes) => {
        const writer = store.createWriter(chunkSizeBytes);
        writes.forEach((bytes) => writer.write(bytes));
        expect(await readFile(await writer.close())).toEqual(Buffer.concat(writes));
      }),
      getRunParameters(100),
    );
  });

  it('stores the documented format', async () => {
    const file = await writeFile('abcdef', 4);
    const finalChunk = fileSystem.getContents(getStoredPath(file)).subarray(20);
    const nonce = Buffer.from('000000000000000000000101', 'hex');
    const decipher = nodeCrypto.createDecipheriv(
      'aes-256-gcm',
      Buffer.from(file.key, 'base64'),
      nonce,
    );
    decipher.setAAD(Buffer.from('porchlight/v1/file/4')).setAuthTag(finalChunk.subarray(2));
    expect(`${decipher.update(finalChunk.subarray(0, 2))}${decipher.final()}`).toBe('ef');
  });

  it('rejects every write after a failed one', async () => {
    const writer = store.createWriter(4);
    fileSystem.freeSpaceBytes = 0;
    await expect(writer.write(Buffer.from('abcd'))).rejects.toThrow();
    fileSystem.freeSpaceBytes = 1000;
    await expect(writer.write(Buffer.from('efgh'))).rejects.toMatchObject({
      code: 'storage_write_failed',
    });
  });

  it('lists only the files of its namespace', async () => {
    const file = await writeFile('a');
    await new EncryptedFileStore({ crypto, fileSystem, namespace: 'backup' })
      .createWriter()
      .close();
    expect(await store.listFileIds()).toEqual([file.id]);
  });
});

describe('reading', () => {
  it('rejects a modified byte', async () => {
    const file = await writeFile('abcdefghij', 4);
    fileSystem.getContents(getStoredPath(file))[21] ^= 1;
    await expect(readFile(file)).rejects.toMatchObject({ code: 'decryption_failed' });
  });

  it('rejects a chunk at another index', async () => {
    const file = await writeFile('abcdefghij', 4);
    fileSystem.getContents(getStoredPath(file)).copyWithin(20, 0, 20);
    await expect(readFile(file)).rejects.toMatchObject({ code: 'decryption_failed' });
  });

  it('rejects truncation at a chunk boundary', async () => {
    const file = await writeFile('abcdefghij', 4);
    await expect(readFile({ ...file, sizeBytes: 4 })).rejects.toMatchObject({
      code: 'decryption_failed',
    });
  });
});

describe('closing an interrupted file', () => {
  it.each([0, 7, 18, 45])('keeps the complete chunks before %i torn bytes', async (byteCount) => {
    const writer = store.createWriter(4);
    await writer.write(Buffer.from('abcdefghij'));
    await fileSystem.appendBytes(getStoredPath(writer.parameters), new Uint8Array(byteCount));
    const file = await store.closeInterruptedFile(writer.parameters);
    expect(`${await readFile(file)}`).toBe('abcdefgh');
  });

  it.each(['abcdefgh', 'abcdefghij'])('keeps all of the closed file %s', async (contents) => {
    const file = await store.closeInterruptedFile(await writeFile(contents, 4));
    expect(`${await readFile(file)}`).toBe(contents);
  });

  it('gives an empty file if nothing was written', async () => {
    const file = await store.closeInterruptedFile(store.createWriter().parameters);
    expect(await readFile(file)).toHaveLength(0);
  });
});

describe('stored parts', () => {
  it.each([3000, 65_536])(
    'copy a file with %i-byte chunks to another store',
    async (chunkSizeBytes) => {
      const contents = randomBytes(200_000);
      const file = await writeFile(contents, chunkSizeBytes);
      const target = new EncryptedFileStore({ crypto, fileSystem, namespace: 'backup' });
      for (let partIndex = 0; partIndex < getPartCount(file); partIndex += 1) {
        await target.writeStoredPart(file, partIndex, await store.readStoredPart(file, partIndex));
        expect(await target.countStoredParts(file)).toBe(partIndex + 1);
      }
      expect(contents.equals(await readFile(file, target))).toBe(true);
    },
  );
});

describe('a temporary copy', () => {
  it('is shared until its last reference is released', async () => {
    const file = await writeFile('secret');
    const [first, second] = await Promise.all([
      store.openTemporaryCopy(file, TEXT_TYPE),
      store.openTemporaryCopy(file, TEXT_TYPE),
    ]);
    await first.release();
    await first.release();
    expect(`${Buffer.from(fileSystem.getContents(first.path))}`).toBe('secret');
    await second.release();
    expect(await listTemporaryFiles()).toEqual([]);
  });

  it('is deleted with its file', async () => {
    const file = await writeFile('secret');
    await store.openTemporaryCopy(file, TEXT_TYPE);
    await store.deleteFile(file.id);
    expect(await listTemporaryFiles()).toEqual([]);
  });

  it('leaves no partial plaintext of a damaged file', async () => {
    const file = await writeFile(randomBytes(100_000));
    fileSystem.getContents(getStoredPath(file))[90_000] ^= 1;
    await expect(store.openTemporaryCopy(file, TEXT_TYPE)).rejects.toThrow();
    expect(await listTemporaryFiles()).toEqual([]);
  });
});
