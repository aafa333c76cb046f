import { attachmentTasksRecord, getAttachmentKey } from '@/services/attachments/records';
import { blockedRanges } from '@/services/contacts/records';
import { linkedDesktopsRecord } from '@/services/devices/records';
import { conversationSummaries, messageSequences } from '@/services/messaging/records';
import { nextRecordingSequenceRecord } from '@/services/recordings/records';
import {
  getUnconfirmedKey,
  outboxEntries,
  outboxRanges,
  sessionRecords,
} from '@/services/transport/records';
import { vaultNoteIdsRecord } from '@/services/vault/records';

import { readAttachment, sendAttachment } from '../support/attachments';
import { createCallPair } from '../support/calls';
import { deleteContact, setOwnPhoto } from '../support/contacts';
import { corruptRecord, hasCorruptValue, REPLICATED_NAMES } from '../support/corruptRecords';
import { matchErrorCode } from '../support/cryptoSessions';
import { createLinkedDesktop, getLinkedDesktops } from '../support/desktops';
import { addRecording } from '../support/recordingServices';
import { getVaultSession, NOTE, PIN, readStoredVault } from '../support/vault';

let network, alice, bob;

beforeEach(async () => {
  ({ network, alice, bob } = await createCallPair());
});

async function deliverText(sender, recipient, text) {
  const message = await sender.sendText(recipient, text);
  await network.deliverSignals();
  return message;
}

describe('with every record corrupt except one copy of the replicated ones', () => {
  beforeEach(async () => {
    await alice.account.contacts.blockContact(bob.id);
    await deliverText(bob, alice, 'Dropped');
    await alice.account.contacts.unblockContact(bob.id);
    await setOwnPhoto(network, alice);
    await sendAttachment(bob, alice, 'Earlier');
    await createLinkedDesktop(network, alice);
    await network.connectCall(bob, alice);
    await network.endCall(bob);
    await alice.stopApp();
    for (const name of await alice.adapters.keyValueStore.getAllKeys()) {
      if (!REPLICATED_NAMES.includes(name)) corruptRecord(alice, { name });
    }
    await alice.launchApp();
    await network.deliverSignals();
  });

  test('a text is received', async () => {
    await deliverText(bob, alice, 'Hello');

    expect(await alice.readTexts(bob)).toEqual(['Hello']);
  });

  test('a text is delivered', async () => {
    await deliverText(alice, bob, 'Hello');

    expect(await alice.readOutgoingStates(bob)).toEqual(['delivered']);
  });

  test('a file is received', async () => {
    await sendAttachment(bob, alice, 'Later');
    await network.deliverSignals();

    const [message] = await alice.readMessages(bob);
    expect(String(await readAttachment(alice, message))).toBe('Later');
  });

  test('a call rings', async () => {
    await network.startCall(bob, alice);

    expect(alice.account.calls.store.getState().call.state).toBe('ringing');
  });
});

describe('a corrupt session', () => {
  beforeEach(() => corruptRecord(alice, sessionRecords.getKey(bob.id)));

  test('is replaced when a message arrives', async () => {
    await deliverText(bob, alice, 'Hello');

    expect(await alice.readTexts(bob)).toEqual(['Hello']);
  });

  test('is replaced when a message is sent', async () => {
    await deliverText(alice, bob, 'Hello');

    expect(await bob.readTexts(alice)).toEqual(['Hello']);
  });

  test('is kept after its replacement', async () => {
    await deliverText(alice, bob, 'Hello');

    expect(hasCorruptValue(alice)).toBe(true);
  });

  test('is erased with its contact', async () => {
    await deliverText(alice, bob, 'Hello');

    await deleteContact(network, alice, bob);

    expect(hasCorruptValue(alice)).toBe(false);
  });
});

describe('a corrupt conversation summary', () => {
  beforeEach(async () => {
    await deliverText(bob, alice, 'First');
    await deliverText(alice, bob, 'Second');
    corruptRecord(alice, conversationSummaries.getKey(bob.id));
  });

  test('does not let a new message overwrite an earlier one', async () => {
    await deliverText(bob, alice, 'Third');

    expect(await alice.readTexts(bob)).toEqual(['First', 'Second', 'Third']);
  });

  test('lists the last message after a restart', async () => {
    await alice.restartApp();

    expect(alice.getSummary(bob).lastMessage.content.text).toBe('Second');
  });
});

test('a resent message whose index is corrupt is not shown twice', async () => {
  alice.setOffline(true);
  const { id } = await deliverText(bob, alice, 'First');
  bob.setOffline(true);
  alice.setOffline(false);
  await network.deliverSignals();
  corruptRecord(alice, messageSequences.getKey(bob.id, id));

  await bob.resetSession(alice);
  bob.setOffline(false);
  await deliverText(bob, alice, 'Second');

  expect(await alice.readTexts(bob)).toEqual(['First', 'Second']);
});

test.each([
  ['range', () => outboxRanges.getKey(bob.id)],
  ['entry', async () => (await alice.account.database.listKeys(outboxEntries, bob.id))[0]],
])('a queued message is sent although its outbox %s is corrupt', async (_recordKind, getKey) => {
  alice.setOffline(true);
  await deliverText(alice, bob, 'Hello');
  corruptRecord(alice, await getKey());

  await alice.restartApp();
  alice.setOffline(false);
  await network.deliverSignals();

  expect(await bob.readTexts(alice)).toEqual(['Hello']);
});

test('a retry sends a failed message whose stored payload is corrupt', async () => {
  alice.client.failCalls('sendEnvelope', 'server_refused', 1);
  const message = await deliverText(alice, bob, 'Hello');
  corruptRecord(alice, getUnconfirmedKey(bob.id, message.payloadTs));

  await alice.account.messages.retryMessage(message);
  await network.deliverSignals();

  expect(await bob.readTexts(alice)).toEqual(['Hello']);
});

test('a dropped message stays dropped when the block ranges are corrupt', async () => {
  await alice.account.contacts.blockContact(bob.id);
  await deliverText(bob, alice, 'Dropped');
  await alice.account.contacts.unblockContact(bob.id);
  corruptRecord(alice, blockedRanges.getKey(bob.id));

  await bob.resetSession(alice);
  await deliverText(bob, alice, 'Hello');

  expect(await alice.readTexts(bob)).toEqual(['Hello']);
});

test('an upload resumes although the task list is corrupt', async () => {
  alice.setOffline(true);
  await sendAttachment(alice, bob, 'Recipe');
  corruptRecord(alice, attachmentTasksRecord);

  await alice.restartApp();
  alice.setOffline(false);
  await network.deliverSignals();

  expect(await alice.readOutgoingStates(bob)).toEqual(['delivered']);
});

test('a retry of an upload whose attachment record is corrupt is refused', async () => {
  alice.client.failCalls('putBlob', 'server_refused');
  const message = await sendAttachment(alice, bob, 'Recipe');
  await network.deliverSignals();
  corruptRecord(alice, getAttachmentKey(message));

  await expect(alice.account.messages.retryMessage(message)).rejects.toEqual(
    matchErrorCode('file_unreadable'),
  );
  expect(await alice.readOutgoingStates(bob)).toEqual(['failed']);
});

test('deleting a message deletes its file although the attachment record is corrupt', async () => {
  const message = await sendAttachment(alice, bob, 'Recipe');
  await network.deliverSignals();
  corruptRecord(alice, getAttachmentKey(message));

  await alice.account.messages.deleteMessage(message);
  await network.deliverSignals();

  expect(await alice.account.attachments.files.listFileIds()).toEqual([]);
});

test('the language can be saved over corrupt display settings', async () => {
  corruptRecord(alice, { name: 'displaySettings' });

  await alice.account.displaySettings.updateSettings({ language: 'de' });
  await alice.restartApp();

  expect(alice.account.displaySettings.store.getState().language).toBe('de');
});

test('the Vault lists its notes although their index is corrupt', async () => {
  await alice.account.vault.createVault(PIN);
  await getVaultSession(alice).saveNote(NOTE);
  corruptRecord(alice, vaultNoteIdsRecord);

  expect((await readStoredVault(alice)).notes).toMatchObject([NOTE]);
});

test('a new recording overwrites no earlier one when their counter is corrupt', async () => {
  const { recordings } = alice.account;
  const first = await addRecording(recordings);
  corruptRecord(alice, nextRecordingSequenceRecord);

  const second = await addRecording(recordings);

  expect(await recordings.listRecordings()).toEqual([first, second]);
});

test('a linked desktop stays listed when the list is corrupt, so that it can be unlinked', async () => {
  const desktop = await createLinkedDesktop(network, alice);
  corruptRecord(alice, linkedDesktopsRecord);

  await alice.restartApp();

  expect(getLinkedDesktops(alice)).toMatchObject([{ id: desktop.id }]);
});
