/** Runs the scheduled clean-up in this process, against Firestore's real queries. */
import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

// This import sets the environment that the functions read when they load.
import { adminFirestore } from '../support/emulators';

import { ATTACHMENT_RETENTION_MS, CALL_RETENTION_MS } from '../../functions/src/cleanup';
import { DELETION_PAGE_SIZE } from '../../functions/src/deleteQueryResults';
import { cleanUpExpiredData } from '../../functions/src/index';

const HOUR_MS = 60 * 60 * 1000;

function seedDocument(collectionPath, data) {
  return adminFirestore.collection(collectionPath).add(data);
}

function seedDocumentWithAge(collectionPath, ageMs) {
  return seedDocument(collectionPath, { createdAt: Timestamp.fromMillis(Date.now() - ageMs) });
}

async function listExistingPaths(references) {
  const snapshots = await adminFirestore.getAll(...references);
  return snapshots.filter(({ exists }) => exists).map(({ ref }) => ref.path);
}

describe('the scheduled clean-up', () => {
  test.each([
    ['marks an open invite past its expiry', 'open', -HOUR_MS, 'expired'],
    ['leaves an invite open before its expiry', 'open', HOUR_MS, 'open'],
    ['leaves an accepted invite accepted', 'accepted', -HOUR_MS, 'accepted'],
  ])('%s', async (_, state, remainingMs, expectedState) => {
    const invite = await seedDocument('invites', { state, expiresAt: Date.now() + remainingMs });
    await cleanUpExpiredData.run({});
    expect((await invite.get()).get('state')).toBe(expectedState);
  });

  test('deletes every expired challenge, across pages', async () => {
    const current = await seedDocument('authChallenges', { expiresAt: Date.now() + HOUR_MS });
    const expired = await Promise.all(
      Array.from({ length: DELETION_PAGE_SIZE + 1 }, () =>
        seedDocument('authChallenges', { expiresAt: 0 }),
      ),
    );
    await cleanUpExpiredData.run({});
    expect(await listExistingPaths([current, ...expired])).toEqual([current.path]);
  });

  test('deletes leftover calls with their signals', async () => {
    const recent = await seedDocumentWithAge('calls', CALL_RETENTION_MS - HOUR_MS);
    const expired = await seedDocumentWithAge('calls', CALL_RETENTION_MS);
    const signal = await seedDocumentWithAge(`${expired.path}/signals`, 0);
    await cleanUpExpiredData.run({});
    expect(await listExistingPaths([recent, expired, signal])).toEqual([recent.path]);
  });

  test('deletes the leftover signals of a deleted call', async () => {
    const path = `calls/${randomUUID()}/signals`;
    const recent = await seedDocumentWithAge(path, CALL_RETENTION_MS - HOUR_MS);
    const expired = await seedDocumentWithAge(path, CALL_RETENTION_MS);
    await cleanUpExpiredData.run({});
    expect(await listExistingPaths([recent, expired])).toEqual([recent.path]);
  });

  test('deletes attachments after 90 days', async () => {
    const path = `blobs/${randomUUID()}/attachments`;
    const recent = await seedDocumentWithAge(path, 89 * 24 * HOUR_MS);
    const expired = await seedDocumentWithAge(path, 90 * 24 * HOUR_MS);
    await cleanUpExpiredData.run({});
    expect(await listExistingPaths([recent, expired])).toEqual([recent.path]);
  });

  test('keeps backups and envelopes of any age', async () => {
    const backup = await seedDocumentWithAge(
      `blobs/${randomUUID()}/backup`,
      10 * ATTACHMENT_RETENTION_MS,
    );
    const envelope = await seedDocument(`inboxes/${randomUUID()}/envelopes`, { ts: 0 });
    await cleanUpExpiredData.run({});
    expect(await listExistingPaths([backup, envelope])).toEqual([backup.path, envelope.path]);
  });
});
