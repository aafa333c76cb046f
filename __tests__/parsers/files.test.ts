/** The chunked format of attachments, recordings and backups. */
import { encryptedFileSchema } from '@/models/encryptedFile';
import { parseJson } from '@/models/parsing';
import { EncryptedFileStore } from '@/storage/EncryptedFileStore';

import { FakeFileSystem } from '../../dev/fakes/FakeFileSystem';
import { nodeCrypto } from '../support/cryptoSessions';
import { assertOnlyErrorCodes } from '../support/properties';
import { mutateBytes, mutateJson } from './mutations';

const PLAINTEXT = 'Seventy characters of audio, which fill four chunks and part of a fifth';
const READ_ERROR_CODES = ['decryption_failed', 'file_unreadable'];

const fileSystem = new FakeFileSystem();
const store = new EncryptedFileStore({ crypto: nodeCrypto, fileSystem, namespace: 'recordings' });
const readBytes = jest.spyOn(fileSystem, 'readBytes');
let file, ciphertext;

beforeEach(async () => {
  const writer = store.createWriter(16);
  await writer.write(Buffer.from(PLAINTEXT));
  file = await writer.close();
  ciphertext = await store.readStoredPart(file, 0);
});

async function replaceStoredBytes(bytes) {
  await store.deleteFile(file.id);
  await fileSystem.appendBytes(`${fileSystem.persistentDirectory}/recordings-${file.id}`, bytes);
  readBytes.mockClear();
}

async function readText(storedFile) {
  const parts = [];
  await store.streamPlaintext(storedFile, (part) => void parts.push(part));
  return String(Buffer.concat(parts));
}

test('a downloaded part gives its own plaintext or is refused', () =>
  assertOnlyErrorCodes(['decryption_failed'], mutateBytes(ciphertext), async (bytes) =>
    expect(String(await store.writeStoredPart(file, 0, bytes))).toBe(PLAINTEXT),
  ));

test('a stored file gives its own plaintext or is refused', () =>
  assertOnlyErrorCodes(READ_ERROR_CODES, mutateBytes(ciphertext), async (bytes) => {
    await replaceStoredBytes(bytes);
    expect(await readText(file)).toBe(PLAINTEXT);
  }));

test('a file with a wrong key, size or chunk size gives its own plaintext or is refused', () =>
  assertOnlyErrorCodes(['malformed_data', ...READ_ERROR_CODES], mutateJson(file), async (json) =>
    expect(await readText(parseJson(encryptedFileSchema, json, 'file'))).toBe(PLAINTEXT),
  ));

describe('an interrupted recording', () => {
  test('gives a prefix of its audio or is refused', () =>
    assertOnlyErrorCodes(READ_ERROR_CODES, mutateBytes(ciphertext), async (bytes) => {
      await replaceStoredBytes(bytes);
      const text = await readText(await store.closeInterruptedFile(file));
      expect(text).toBe(PLAINTEXT.slice(0, text.length));
    }));

  test('is closed after reading each byte at most once', () =>
    assertOnlyErrorCodes([], mutateBytes(ciphertext), async (bytes) => {
      await replaceStoredBytes(bytes);
      await store.closeInterruptedFile(file);
      const readByteCount = readBytes.mock.calls.reduce(
        (sum, [, , byteCount]) => sum + byteCount,
        0,
      );
      expect(readByteCount).toBeLessThanOrEqual(bytes.length);
    }));
});
