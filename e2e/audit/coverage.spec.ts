import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

function listMatches(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory)
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(pattern)].map((match) => match[1]));
}

test('every route has an audited state', () => {
  const navigationDirectory = path.join(__dirname, '../../src/navigation');
  const routeNames = listMatches(navigationDirectory, /\.Screen\s+name="(?!Tabs")(\w+)"/g);
  const auditedNames = listMatches(__dirname, /audit\w+\(\s*(?:\w+,\s*)?['`](\w+)\//g);

  expect(routeNames).toContain('Chats');
  expect(routeNames.filter((name) => !auditedNames.includes(name))).toEqual([]);
});
