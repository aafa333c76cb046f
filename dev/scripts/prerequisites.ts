import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns the path of the first `command` on PATH. */
export function findCommand(command: string): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return directories.map((directory) => path.join(directory, command)).find(existsSync);
}

/** Throws a one-line error that names `description` if `command` is not on PATH. */
export function requireCommand(command: string, description: string): void {
  if (findCommand(command) === undefined) {
    throw new Error(`Missing prerequisite: ${description}. No "${command}" command is on PATH.`);
  }
}
