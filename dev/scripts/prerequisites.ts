import { existsSync } from 'node:fs';
import path from 'node:path';

export function isCommandInstalled(command: string): boolean {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return directories.some((directory) => existsSync(path.join(directory, command)));
}

/** Throws a one-line error that names `description` if `command` is not on PATH. */
export function requireCommand(command: string, description: string): void {
  if (!isCommandInstalled(command)) {
    throw new Error(`Missing prerequisite: ${description}. No "${command}" command is on PATH.`);
  }
}
