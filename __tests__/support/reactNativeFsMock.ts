/** react-native-fs on a real directory, with the edge cases of the library's native sources. */
import { constants, existsSync, mkdtempSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';

export const rootDirectory = mkdtempSync(`${tmpdir()}/porchlight-fs-`);
export const DocumentDirectoryPath = `${rootDirectory}/documents`;
export const CachesDirectoryPath = `${rootDirectory}/caches`;

export const { appendFile, readdir, stat } = fs;
export const exists = async (path) => existsSync(path);
export const mkdir = (path) => fs.mkdir(path, { recursive: true });
export const unlink = (path) => fs.rm(path, { recursive: true });
export const getFSInfo = async () => ({ freeSpace: 1_000_000 });

export async function read(path, length, position, encoding) {
  const remainder = (await fs.readFile(path)).subarray(position);
  if (length === 0) {
    return remainder.toString(encoding); // iOS
  }
  if (remainder.length === 0) {
    throw new Error('bytesRead is -1'); // Android
  }
  return remainder.subarray(0, length).toString(encoding);
}

export async function write(path, contents, position, encoding) {
  const handle = await fs.open(path, constants.O_RDWR | constants.O_CREAT);
  await handle.write(contents, position, encoding);
  await handle.close();
}
