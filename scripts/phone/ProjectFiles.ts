import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** File contents by path relative to the project directory. */
export type ProjectFiles = Readonly<Record<string, string>>;

const INPUT_DIRECTORIES = [
  'android/app/src/main',
  'ios',
  'src/assets/fonts',
  'src/platform/native',
];
const GENERATED_DIRECTORY_NAMES = ['build', 'DerivedData', 'Pods'];

function listFiles(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => !GENERATED_DIRECTORY_NAMES.includes(entry.name))
    .flatMap((entry) => {
      const entryPath = path.posix.join(directory, entry.name);
      return entry.isDirectory() ? listFiles(entryPath) : [entryPath];
    });
}

export function readProjectFiles(): ProjectFiles {
  const filePaths = ['package.json', ...INPUT_DIRECTORIES.flatMap(listFiles)];
  return Object.fromEntries(
    filePaths.map((filePath) => [filePath, readFileSync(filePath, 'utf8')]),
  );
}

export function getContent(files: ProjectFiles, filePath: string): string {
  const content = files[filePath];
  if (content === undefined) {
    throw new Error(`${filePath} does not exist`);
  }
  return content;
}

export function findPaths(files: ProjectFiles, pathPattern: RegExp): string[] {
  return Object.keys(files).filter((filePath) => pathPattern.test(filePath));
}

/** Returns the code of each matching file, without the comments that start a line. */
export function findSources(files: ProjectFiles, pathPattern: RegExp): string[] {
  return findPaths(files, pathPattern).map((filePath) =>
    getContent(files, filePath).replace(/^\s*(\/\/.*|\/\*[^]*?\*\/)/gm, ''),
  );
}

/** Returns the distinct values of the first capture group. `pattern` needs the `g` flag. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].flatMap((match) => match[1] ?? []))];
}
