import {
  createBackup,
  createFamily,
  listBackupBlobs,
  listBackupDocuments,
} from '../../support/backups';
import { DAY_MS, HOUR_MS } from '../../support/TestNetwork';

let network, alice, bob;
beforeEach(async () => {
  ({ network, alice, bob } = await createFamily());
});

async function countCommitsAfter(durationMs) {
  await network.clock.advanceTime(durationMs);
  return alice.client.getCallCount('commitBackup');
}

test('nothing is uploaded while backup is off', async () => {
  await network.clock.advanceTime(2 * DAY_MS);
  await alice.account.backupScheduler.runDueBackup();
  expect([...listBackupDocuments(network), ...listBackupBlobs(network, alice)]).toEqual([]);
});

describe('after a first backup', () => {
  beforeEach(() => createBackup(alice));

  test('one runs each day', async () => {
    expect(await countCommitsAfter(DAY_MS - HOUR_MS)).toBe(1);
    expect(await countCommitsAfter(DAY_MS + HOUR_MS)).toBe(3);
  });

  test('a due backup waits for Wi-Fi', async () => {
    alice.adapters.network.setConnectionType('cellular');
    expect(await countCommitsAfter(3 * DAY_MS)).toBe(1);
    alice.adapters.network.setConnectionType('wifi');
    expect(await countCommitsAfter(0)).toBe(2);
  });

  test('a due backup runs at launch', async () => {
    await alice.stopApp();
    await network.clock.advanceTime(DAY_MS);
    await alice.launchApp();
    expect(await countCommitsAfter(0)).toBe(2);
  });

  test('runDueBackup resolves after the commit', async () => {
    alice.adapters.clock.shiftWallTime(DAY_MS);
    await alice.account.backupScheduler.runDueBackup();
    expect(listBackupDocuments(network)[0].data.generation).toBe(2);
  });

  test('a due backup does not run during a call', async () => {
    await alice.account.calls.startCall(bob.id, 'voice');
    alice.adapters.clock.shiftWallTime(DAY_MS);
    await alice.account.backupScheduler.runDueBackup();
    expect(await countCommitsAfter(0)).toBe(1);
  });

  test('a clock that is set back does not delay the next', async () => {
    alice.adapters.clock.shiftWallTime(-365 * DAY_MS);
    expect(await countCommitsAfter(HOUR_MS)).toBe(2);
  });

  test('a failed backup is tried again within an hour', async () => {
    alice.client.failCalls('putBlob', 'server_refused', 2);
    expect(await countCommitsAfter(DAY_MS)).toBe(1);
    expect(await countCommitsAfter(HOUR_MS)).toBe(2);
  });
});
