import 'fake-indexeddb/auto';

import { randomBytes, randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';

import { createNativeFileSystem } from '@/platform/native/createNativeFileSystem';

import { FakeFileSystem } from '../../dev/fakes/FakeFileSystem';
import { IndexedDbFileSystem } from '../../dev/preview/IndexedDbFileSystem';
import { rootDirectory } from '../support/reactNativeFsMock';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('../support/reactNativeFsMock'));
jest.mock('react-native-quick-base64', () => ({
  toByteArray: (text) => Buffer.from(text, 'base64'),
}));

afterAll(() => rm(rootDirectory, { recursive: true }));

describe.each([
  ['native', () => createNativeFileSystem()],
  ['IndexedDB', () => new IndexedDbFileSystem(randomUUID())],
  ['fake', () => new FakeFileSystem()],
])('the %s file system', (_name, createFileSystem) => {
  let fileSystem;
  let path;

  async function readText(position, byteCount) {
    return Buffer.from(await fileSystem.readBytes(path, position, byteCount)).toString();
  }

  beforeEach(async () => {
    fileSystem = createFileSystem();
    await fileSystem.prepareDirectories();
    path = `${fileSystem.persistentDirectory}/${randomUUID()}`;
    await fileSystem.appendBytes(path, Buffer.from('abcdef'));
  });

  it('reads a range', async () => {
    expect(await readText(2, 3)).toBe('cde');
  });

  it('reads an empty range', async () => {
    expect(await readText(2, 0)).toBe('');
  });

  it.each([4, 6])('rejects a read from position %i that passes the end', async (position) => {
    await expect(readText(position, 3)).rejects.toMatchObject({ code: 'file_unreadable' });
  });

  it('appends more than one chunk of binary data', async () => {
    const bytes = randomBytes(200_000);
    await fileSystem.appendBytes(path, bytes);
    const range = await fileSystem.readBytes(path, 70_006, 100_000);
    expect(bytes.subarray(70_000, 170_000).equals(range)).toBe(true);
  });

  it('overwrites a range and keeps the rest', async () => {
    await fileSystem.writeBytes(path, 1, Buffer.from('XY'));
    expect(await readText(0, 6)).toBe('aXYdef');
  });

  it('extends the file when a write passes its end', async () => {
    await fileSystem.writeBytes(path, 5, Buffer.from('XYZ'));
    expect(await fileSystem.getFileSize(path)).toBe(8);
  });

  it('creates an empty file', async () => {
    await fileSystem.appendBytes(`${path}-empty`, new Uint8Array(0));
    expect(await fileSystem.getFileSize(`${path}-empty`)).toBe(0);
  });

  it('deletes a file, and accepts a repeated deletion', async () => {
    await fileSystem.deleteFile(path);
    await fileSystem.deleteFile(path);
    expect(await fileSystem.getFileSize(path)).toBeNull();
  });

  it('deletes a directory with its contents', async () => {
    const directory = `${fileSystem.temporaryDirectory}/export`;
    await fileSystem.createDirectory(directory);
    await fileSystem.appendBytes(`${directory}/a.jpg`, Buffer.from('a'));
    await fileSystem.deleteDirectory(directory);
    expect(await fileSystem.listFileNames(fileSystem.temporaryDirectory)).toEqual([]);
  });

  it('lists the names in one directory', async () => {
    await fileSystem.appendBytes(`${fileSystem.temporaryDirectory}/a.jpg`, Buffer.from('a'));
    expect(await fileSystem.listFileNames(fileSystem.temporaryDirectory)).toEqual(['a.jpg']);
  });

  it('empties only the temporary directory at launch', async () => {
    await fileSystem.appendBytes(`${fileSystem.temporaryDirectory}/a.jpg`, Buffer.from('a'));
    await fileSystem.prepareDirectories();
    expect(await fileSystem.listFileNames(fileSystem.temporaryDirectory)).toEqual([]);
    expect(await readText(0, 6)).toBe('abcdef');
  });

  it('gives a local URI', async () => {
    expect(await fileSystem.getUri(path, 'text/plain')).toMatch(/^(file|blob):/);
  });
});

test('the native file system escapes the URI delimiters in a file name', async () => {
  const uri = await createNativeFileSystem().getUri('/plaintext/Seat #4, 50%.pdf');
  expect(uri).toBe('file:///plaintext/Seat%20%234%2C%2050%25.pdf');
});
