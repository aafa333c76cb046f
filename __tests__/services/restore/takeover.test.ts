import { peekFrame } from '@/crypto/frame';

import { INVITES } from '../../../functions/src/collections';
import {
  createBackup,
  createFamily,
  getBackupStatus,
  listBackupDocuments,
  restorePhone,
} from '../../support/backups';

let network, alice, bob, code;
beforeEach(async () => {
  ({ network, alice, bob } = await createFamily());
  code = await createBackup(alice);
});

function listSessionIds({ client }) {
  const frames = client.sentEnvelopes.map(({ ct }) => peekFrame(ct));
  return frames.filter(({ type }) => type === 'message').map(({ sessionId }) => sessionId);
}

describe('20 messages after the backup, with two more undelivered', () => {
  let restored;
  beforeEach(async () => {
    for (let index = 0; index < 10; index += 1) {
      await alice.sendText(bob, 'Question');
      await bob.sendText(alice, 'Answer');
      await network.flushTasks();
    }
    await alice.stopApp();
    await bob.sendText(alice, 'First');
    await bob.sendText(alice, 'Second');
    restored = await restorePhone(network, code);
  });

  test('both undelivered messages arrive', async () => {
    expect(await restored.readTexts(bob)).toEqual(['First', 'Second']);
    expect(new Set(await bob.readOutgoingStates(alice))).toEqual(new Set(['delivered']));
  });

  test('new messages arrive in both directions', async () => {
    await restored.sendText(bob, 'New phone');
    await network.flushTasks();
    await bob.sendText(alice, 'Welcome back');
    await network.flushTasks();
    expect((await bob.readTexts(alice)).slice(-2)).toEqual(['New phone', 'Welcome back']);
    expect((await restored.readTexts(bob)).slice(-2)).toEqual(['New phone', 'Welcome back']);
  });

  test('the new phone uses no session of the old one', async () => {
    await restored.sendText(bob, 'New phone');
    await network.flushTasks();
    const newSessionIds = [...new Set(listSessionIds(restored))];
    expect(newSessionIds).toHaveLength(1);
    expect(listSessionIds(alice)).not.toContain(newSessionIds[0]);
  });

  test('the safety number is the same', () => {
    expect(restored.account.contacts.getContact(bob.id).safetyNumber).toBe(
      bob.account.contacts.getContact(alice.id).safetyNumber,
    );
  });
});

describe('the old phone', () => {
  test('learns that it was replaced', async () => {
    await restorePhone(network, code);
    expect(alice.account.auth.store.getState().status).toBe('replaced');
  });

  test('neither receives nor deletes a message', async () => {
    await (await restorePhone(network, code)).stopApp();
    await bob.sendText(alice, 'For the new phone');
    await network.flushTasks();
    expect(await alice.readTexts(bob)).toEqual([]);
    expect(network.server.listEnvelopes(alice.id)).toHaveLength(1);
  });

  test('cannot send', async () => {
    await restorePhone(network, code);
    await alice.sendText(bob, 'From the old phone');
    await network.flushTasks();
    expect(await bob.readTexts(alice)).toEqual([]);
  });

  test('can neither replace nor delete the backup', async () => {
    await restorePhone(network, code);
    const documents = listBackupDocuments(network);
    await alice.account.backup.runBackup();
    await expect(alice.account.backup.disableBackup()).rejects.toMatchObject({
      code: 'identity_moved',
    });
    expect(getBackupStatus(alice).lastFailure).toEqual({ errorCode: 'identity_moved' });
    expect(listBackupDocuments(network)).toEqual(documents);
  });

  test('has its open invites revoked', async () => {
    const { id } = await alice.account.invites.ensureInvite();
    await restorePhone(network, code);
    expect(network.server.documents.get(INVITES, id).state).toBe('revoked');
  });
});

describe('someone who became a contact after the backup', () => {
  let carol, restored;
  beforeEach(async () => {
    carol = await network.createPhone('Carol');
    await network.connectPhones(alice, carol);
    await carol.sendText(alice, 'Received');
    await network.flushTasks();
    await alice.stopApp();
    await carol.sendText(alice, 'Not received');
    restored = await restorePhone(network, code);
  });
  const getLostContactIds = ({ account }) => account.auth.store.getState().account.lostContactIds;

  test('is told without sending anything, unlike a contact in the backup', () => {
    expect(getLostContactIds(carol)).toEqual([alice.id]);
    expect(getLostContactIds(bob)).toBeUndefined();
  });

  test('has no message that stays sent', async () => {
    await carol.sendText(alice, 'Refused');
    await network.flushTasks();
    expect(await carol.readOutgoingStates(alice)).toEqual(['delivered', 'failed', 'failed']);
  });

  test('is reconnected by a new invite, which delivers the waiting message', async () => {
    await network.connectPhones(restored, carol);
    expect(getLostContactIds(carol)).toEqual([]);
    expect(await restored.readTexts(carol)).toEqual(['Not received']);
  });
});
