import { readdirSync, readFileSync } from 'node:fs';

import { RECORD_POLICIES } from '@/services/backup/recordPolicies';

const DEFINITION_PATTERN = /\bdefine(?:Record|Collection)(?:<[^()]*>)?\(\s*'([^']+)'/g;

function listDefinedCollections() {
  return readdirSync('src', { recursive: true })
    .filter((path) => /\.tsx?$/.test(path))
    .flatMap((path) => [...readFileSync(`src/${path}`, 'utf8').matchAll(DEFINITION_PATTERN)])
    .map(([, collectionName]) => collectionName);
}

test('RECORD_POLICIES classifies exactly the collections that src/ defines', () => {
  expect(Object.keys(RECORD_POLICIES).sort()).toEqual(listDefinedCollections().sort());
});

test.each(['session', 'outbox', 'signIn', 'invites', 'inviteAcceptances', 'backup/keys'])(
  'the key material in %s is never backed up',
  (collectionName) => {
    expect(RECORD_POLICIES[collectionName]).toBe('device_local');
  },
);
