import { decodeBase64, decodeUtf8 } from '@/models/encoding';
import { vaultHeaderRecord, vaultNoteRecords } from '@/services/vault/records';

import { createBackup, restorePhone } from '../../support/backups';
import { corruptRecord } from '../../support/corruptRecords';
import {
  BIOMETRIC_PROMPT,
  createVaultPhone,
  enterWrongPins,
  getVaultSession,
  isVaultLocked,
  NOTE,
  OTHER_PIN,
  PIN,
  readStoredVault,
} from '../../support/vault';

let network, phone, note;

beforeEach(async () => {
  ({ network, phone, note } = await createVaultPhone());
});

function changeHeader(changes) {
  return phone.account.database.runTransaction(async (transaction) => {
    transaction.set(vaultHeaderRecord, {
      ...(await transaction.get(vaultHeaderRecord)),
      ...changes,
    });
  });
}

describe('unlocking', () => {
  test('the Vault is locked after a restart', async () => {
    await phone.restartApp();

    expect(phone.account.vault.store.getState()).toEqual({ hasPin: true, session: null });
  });

  test('the PIN opens the stored notes', async () => {
    expect((await readStoredVault(phone)).notes).toEqual([note]);
  });

  test('a wrong PIN leaves the Vault locked', async () => {
    phone.account.vault.lockVault();

    expect(await phone.account.vault.unlockWithPin(OTHER_PIN)).toBe(false);
    expect(isVaultLocked(phone)).toBe(true);
  });

  test('the storage key alone reveals neither title nor body', async () => {
    const record = await phone.account.database.get(vaultNoteRecords.getKey(note.id));

    expect(Object.keys(record)).toEqual(['id', 'ciphertext']);
    expect(decodeUtf8(decodeBase64(record.ciphertext))).not.toMatch(/Spare key|blue pot/);
  });

  test('a second set-up does not replace the Vault', async () => {
    await expect(phone.account.vault.createVault(OTHER_PIN)).rejects.toThrow('already exists');

    expect((await readStoredVault(phone)).notes).toEqual([note]);
  });

  test.each([
    ['unsupported_version', { version: 2 }],
    ['malformed_data', { cost: { memoryKib: 4 * 1024 ** 2, iterationCount: 3, parallelism: 4 } }],
  ])('an unusable header is reported as %s, not as a wrong PIN', async (code, changes) => {
    await changeHeader(changes);

    await expect(readStoredVault(phone)).rejects.toMatchObject({ code });
  });

  test('a corrupt header neither stops the app nor offers a new set-up', async () => {
    corruptRecord(phone, vaultHeaderRecord);

    await phone.restartApp();

    expect(phone.account.vault.store.getState().hasPin).toBe(true);
  });
});

describe('locking', () => {
  test('drops the decrypted notes and zeroes the key', () => {
    const session = getVaultSession(phone);
    const notesKey = session.getNotesKey();

    phone.account.vault.lockVault();

    expect(session.store.getState().notes).toEqual([]);
    expect([...notesKey]).toEqual(Array(32).fill(0));
  });

  test('cancels an unlock that is in progress', async () => {
    phone.account.vault.lockVault();
    const unlocking = phone.account.vault.unlockWithPin(PIN);

    phone.account.vault.lockVault();
    await unlocking;

    expect(isVaultLocked(phone)).toBe(true);
  });

  test('refuses a save through the closed session', async () => {
    const session = getVaultSession(phone);
    phone.account.vault.lockVault();

    await expect(session.saveNote(NOTE)).rejects.toMatchObject({ code: 'vault_locked' });
  });
});

describe('changing the PIN', () => {
  test('the new PIN opens the notes', async () => {
    await phone.account.vault.changePin(OTHER_PIN);

    expect((await readStoredVault(phone, OTHER_PIN)).notes).toEqual([note]);
  });

  test('the old PIN stops working', async () => {
    await phone.account.vault.changePin(OTHER_PIN);
    phone.account.vault.lockVault();

    expect(await phone.account.vault.unlockWithPin(PIN)).toBe(false);
  });

  test.each([
    [0, PIN],
    [1, OTHER_PIN],
  ])(
    'one PIN opens every note if the app is killed after %i writes',
    async (writeCount, expectedPin) => {
      const secondNote = await getVaultSession(phone).saveNote({ title: 'Safe', body: '12-34' });
      await network.flushTasks();
      phone.adapters.keyValueStore.remainingWriteCount = writeCount;

      await Promise.allSettled([phone.account.vault.changePin(OTHER_PIN)]);
      phone.adapters.keyValueStore.remainingWriteCount = Infinity;

      expect((await readStoredVault(phone, expectedPin)).notes).toEqual([secondNote, note]);
    },
  );

  test('a lock during the key derivation keeps the old PIN', async () => {
    jest.spyOn(phone.adapters.passwordHasher, 'deriveKey').mockImplementationOnce(async () => {
      phone.account.vault.lockVault();
      return new Uint8Array(32);
    });

    await expect(phone.account.vault.changePin(OTHER_PIN)).rejects.toMatchObject({
      code: 'vault_locked',
    });

    expect((await readStoredVault(phone)).notes).toEqual([note]);
  });

  test.each(['', '12345', '1234567', '12345a'])('refuses "%s"', async (pin) => {
    await expect(phone.account.vault.changePin(pin)).rejects.toMatchObject({
      code: 'vault_pin_malformed',
    });
  });
});

describe('erasing', () => {
  test('removes every key, note and draft', async () => {
    await phone.account.vault.enableBiometrics(BIOMETRIC_PROMPT);
    getVaultSession(phone).updateDraft(NOTE);

    await phone.account.vault.eraseVault();
    await network.flushTasks();

    const names = await phone.adapters.keyValueStore.getAllKeys();
    expect(names.filter((name) => name.startsWith('vault'))).toEqual([]);
    expect(await phone.adapters.biometricStore.readSecret()).toEqual({ status: 'invalidated' });
  });

  test('allows a new, empty Vault even during a lockout', async () => {
    await enterWrongPins(phone, 10);

    await phone.account.vault.eraseVault();
    await phone.account.vault.createVault(OTHER_PIN);

    expect(await readStoredVault(phone, OTHER_PIN)).toEqual({ notes: [], draft: null });
  });

  test('leaves the records of the rest of the app untouched', async () => {
    const bob = await network.createPhone('Bob');
    await network.connectPhones(phone, bob);
    await phone.sendText(bob, 'Hello');
    await network.flushTasks();
    const { values } = phone.adapters.keyValueStore;
    const expectedEntries = [...values].filter(([name]) => !name.startsWith('vault'));

    await phone.account.vault.eraseVault();
    await network.flushTasks();

    expect([...values]).toEqual(expectedEntries);
  });
});

describe('the records for a backup', () => {
  async function copyVaultToNewPhone() {
    return restorePhone(network, await createBackup(phone));
  }

  test('open on another phone with the PIN', async () => {
    const newPhone = await copyVaultToNewPhone();

    expect((await readStoredVault(newPhone)).notes).toEqual([note]);
  });

  test('carry neither biometric unlock nor a lockout', async () => {
    await phone.account.vault.enableBiometrics(BIOMETRIC_PROMPT);
    await enterWrongPins(phone, 10);

    const { biometrics, pinAttempts } = (await copyVaultToNewPhone()).account.vault;

    expect(biometrics.store.getState().isEnabled).toBe(false);
    expect(pinAttempts.store.getState().remainingAttemptCount).toBe(10);
  });
});
