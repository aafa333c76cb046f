import { filterItemsByAge, groupItems } from '@/models/storageUsage';

import {
  CLIP_FIELDS,
  listStoredFiles,
  readAttachment,
  sendAttachment,
} from '../../support/attachments';
import { createFamily } from '../../support/backups';
import { addRecording } from '../../support/recordingServices';
import { DAY_MS } from '../../support/TestNetwork';

let network, alice, bob;
beforeEach(async () => {
  ({ network, alice, bob } = await createFamily());
});

async function listItems(contactId?: string) {
  await network.flushTasks();
  return (await alice.account.storageUsage.measureUsage(contactId)).items;
}

async function removeAllItems(options?) {
  await alice.account.storageUsage.removeItems(await listItems(), options);
}

describe('measuring', () => {
  test('sums the sizes by kind, largest first', async () => {
    await sendAttachment(alice, bob, Buffer.alloc(100));
    await sendAttachment(bob, alice, Buffer.alloc(200));
    await sendAttachment(bob, alice, Buffer.alloc(400), CLIP_FIELDS);
    await addRecording(alice.account.recordings, { contactId: bob.id });
    expect(groupItems(await listItems(), ({ kind }) => kind)).toMatchObject([
      { key: 'voice', sizeBytes: 400 },
      { key: 'file', sizeBytes: 300 },
      { key: 'recording', sizeBytes: 5 },
    ]);
  });

  test('can be limited to one contact', async () => {
    const carol = await network.createPhone('Carol');
    await network.connectPhones(alice, carol);
    await sendAttachment(carol, alice, 'from Carol');
    await sendAttachment(bob, alice, 'from Bob');
    await addRecording(alice.account.recordings, { contactId: bob.id });
    expect(await listItems(carol.id)).toMatchObject([{ contactId: carol.id }]);
  });

  test('omits a file that is not uploaded yet', async () => {
    alice.setOffline(true);
    await sendAttachment(alice, bob, 'queued');
    expect(await listItems()).toEqual([]);
  });

  test('an age filter selects only older items', async () => {
    const { clock } = alice.adapters;
    const oldMessage = await sendAttachment(alice, bob, 'old');
    clock.shiftWallTime(40 * DAY_MS);
    await sendAttachment(alice, bob, 'new');
    expect(filterItemsByAge(await listItems(), 'month', clock.getWallTimeMs())).toMatchObject([
      { message: { id: oldMessage.id } },
    ]);
  });
});

describe('removing', () => {
  test('deletes the files of attachments and recordings', async () => {
    await sendAttachment(bob, alice, 'ticket');
    await addRecording(alice.account.recordings, { contactId: bob.id });
    await removeAllItems();
    expect(await listStoredFiles(alice)).toEqual([]);
    expect(await listItems()).toEqual([]);
  });

  test('keeps texts, captions and file names', async () => {
    await bob.sendText(alice, 'Here it is');
    await sendAttachment(bob, alice, 'ticket', { name: 'Ticket.pdf', caption: 'Coach C' });
    await removeAllItems();
    expect((await alice.readMessages(bob)).map(({ content }) => content)).toEqual([
      { kind: 'text', text: 'Here it is' },
      { kind: 'removed', originalKind: 'file', fileName: 'Ticket.pdf', caption: 'Coach C' },
    ]);
  });

  test('lets the recipient download a sent file afterwards', async () => {
    bob.setOffline(true);
    await sendAttachment(alice, bob, 'ticket');
    await removeAllItems();
    bob.setOffline(false);
    await network.flushTasks();
    const [message] = await bob.readMessages(alice);
    expect(String(await readAttachment(bob, message))).toBe('ticket');
  });

  test('deletes the files even if no record can be written', async () => {
    await sendAttachment(bob, alice, 'ticket');
    await network.flushTasks();
    alice.adapters.keyValueStore.remainingWriteCount = 0;
    await expect(removeAllItems()).rejects.toMatchObject({ code: 'storage_write_failed' });
    expect(await listStoredFiles(alice)).toEqual([]);
  });

  test('does not return a message that was deleted after the measurement', async () => {
    const message = await sendAttachment(alice, bob, 'ticket');
    const items = await listItems();
    await alice.account.messages.deleteMessage(message);
    await alice.account.storageUsage.removeItems(items);
    expect(await alice.readMessages(bob)).toEqual([]);
  });

  test('reports the progress of each batch', async () => {
    for (let index = 0; index < 50; index += 1) await addRecording(alice.account.recordings);
    const onProgress = jest.fn();
    await removeAllItems({ onProgress });
    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  test('keeps the items of later batches after an abort', async () => {
    for (let index = 0; index < 30; index += 1) await addRecording(alice.account.recordings);
    const controller = new AbortController();
    await removeAllItems({ onProgress: () => controller.abort(), signal: controller.signal });
    expect(await listStoredFiles(alice)).toHaveLength(5);
  });
});
