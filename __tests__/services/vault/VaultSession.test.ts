import { decodeBase64, decodeUtf8 } from '@/models/encoding';
import { vaultDraftRecord, vaultNoteRecords } from '@/services/vault/records';

import { corruptRecord } from '../../support/corruptRecords';
import { SECOND_MS } from '../../support/TestNetwork';
import { createVaultPhone, getVaultSession, PIN, readStoredVault } from '../../support/vault';

const DRAFT = { title: 'Safe', body: 'Left 12, right 34' };

let network, phone, note, session;

beforeEach(async () => {
  ({ network, phone, note } = await createVaultPhone());
  session = getVaultSession(phone);
});

describe('notes', () => {
  test('an edit replaces the note and moves it to the top', async () => {
    await session.saveNote(DRAFT);

    await session.saveNote({ noteId: note.id, title: 'Spare key', body: 'With Bob' });

    expect((await readStoredVault(phone)).notes).toMatchObject([
      { id: note.id, body: 'With Bob' },
      DRAFT,
    ]);
  });

  test('a deleted note leaves no record', async () => {
    await session.deleteNote(note.id);

    expect((await readStoredVault(phone)).notes).toEqual([]);
    expect(await phone.account.database.get(vaultNoteRecords.getKey(note.id))).toBeUndefined();
  });

  test('a note at both limits is stored whole, counting an emoji once', async () => {
    const content = { title: '🔑'.repeat(120), body: '🔑'.repeat(20_000) };

    await session.saveNote(content);

    expect((await readStoredVault(phone)).notes[0]).toMatchObject(content);
  });

  test.each([
    ['note_title_too_long', { title: 'a'.repeat(121), body: '' }],
    ['note_body_too_long', { title: '', body: 'a'.repeat(20_001) }],
    ['note_empty', { title: ' ', body: '\n' }],
  ])('an invalid note is refused with %s', async (code, content) => {
    await expect(session.saveNote(content)).rejects.toMatchObject({ code });
  });

  test('a pasted title becomes one line, and the body stays as typed', async () => {
    const savedNote = await session.saveNote({ title: ' Bank\ndetails ', body: '  1.\n\n  2. ' });

    expect(savedNote).toMatchObject({ title: 'Bank details', body: '  1.\n\n  2. ' });
  });

  test('a corrupt note does not hide the others', async () => {
    const { id } = await session.saveNote(DRAFT);
    corruptRecord(phone, vaultNoteRecords.getKey(id));

    expect((await readStoredVault(phone)).notes).toEqual([note]);
  });
});

describe('unsaved text', () => {
  test('survives a lock and a restart', async () => {
    session.updateDraft(DRAFT);

    phone.account.vault.lockVault();

    expect((await readStoredVault(phone)).draft).toEqual(DRAFT);
  });

  test('is stored encrypted soon after typing stops', async () => {
    session.updateDraft(DRAFT);

    await network.clock.advanceTime(SECOND_MS);

    const ciphertext = await phone.account.database.get(vaultDraftRecord);
    expect(decodeUtf8(decodeBase64(ciphertext))).not.toContain(DRAFT.body);
  });

  test('is stored at once when the app enters the background', async () => {
    session.updateDraft(DRAFT);

    phone.adapters.lifecycle.setForeground(false);
    await network.flushTasks();

    expect(await phone.account.database.get(vaultDraftRecord)).toBeDefined();
  });

  test('is kept whole when it exceeds the limits', async () => {
    const draft = { title: 'a'.repeat(200), body: 'a'.repeat(30_000) };

    session.updateDraft(draft);

    expect((await readStoredVault(phone)).draft).toEqual(draft);
  });

  test('survives a lock while the disk is full', async () => {
    session.updateDraft(DRAFT);
    phone.adapters.keyValueStore.remainingWriteCount = 0;
    phone.account.vault.lockVault();
    await network.flushTasks();
    phone.adapters.keyValueStore.remainingWriteCount = Infinity;

    await phone.account.vault.unlockWithPin(PIN);

    expect(getVaultSession(phone).store.getState().draft).toEqual(DRAFT);
  });

  test.each(['saveNote', 'discardDraft'])('does not return after %s', async (methodName) => {
    session.updateDraft(DRAFT);

    await session[methodName](DRAFT);
    await network.clock.advanceTime(SECOND_MS);

    expect((await readStoredVault(phone)).draft).toBeNull();
  });
});
