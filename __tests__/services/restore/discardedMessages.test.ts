import { createBackup, createFamily, restorePhone } from '../../support/backups';
import { deleteContact } from '../../support/contacts';
import { DAY_MS } from '../../support/TestNetwork';

let network, alice, bob;

beforeEach(async () => {
  ({ network, alice, bob } = await createFamily());
});

async function deliverText(sender, recipient, text) {
  await sender.sendText(recipient, text);
  await network.flushTasks();
}

describe("a restored phone's message arrives although the old phone's clock was ahead", () => {
  async function replaceBobsPhone() {
    const code = await createBackup(bob);
    await deliverText(bob, alice, 'Before the clock jump');
    bob.adapters.clock.shiftWallTime(DAY_MS);
    await deliverText(bob, alice, 'After the clock jump');
    return restorePhone(network, code);
  }

  test('during a block', async () => {
    await alice.account.contacts.blockContact(bob.id);
    const newPhone = await replaceBobsPhone();
    await alice.account.contacts.unblockContact(bob.id);

    await deliverText(newPhone, alice, 'New');

    expect(await alice.readTexts(bob)).toEqual(['New']);
  });

  test('before a deletion', async () => {
    const newPhone = await replaceBobsPhone();
    await deleteContact(network, alice, bob);
    await network.connectPhones(alice, newPhone);

    await deliverText(newPhone, alice, 'New');

    expect(await alice.readTexts(bob)).toEqual(['New']);
  });
});

describe('a message that its sender resends after a restore', () => {
  let code;

  beforeEach(async () => {
    bob.client.failCalls('sendEnvelope', 'server_unreachable');
    await deliverText(bob, alice, 'Unconfirmed');
    code = await createBackup(bob);
  });

  test('stays dropped when the blocker then restores a backup', async () => {
    await alice.account.contacts.blockContact(bob.id);
    await restorePhone(network, code);
    await alice.account.contacts.unblockContact(bob.id);

    const newPhone = await restorePhone(network, await createBackup(alice));

    expect(await newPhone.readTexts(bob)).toEqual([]);
  });

  test('stays deleted when the deletion is repeated on a restored phone', async () => {
    await restorePhone(network, code);
    const alicesCode = await createBackup(alice);
    await deleteContact(network, alice, bob);
    const alicesNewPhone = await restorePhone(network, alicesCode);

    await network.connectPhones(alicesNewPhone, await restorePhone(network, code));

    expect(await alicesNewPhone.readTexts(bob)).toEqual([]);
  });
});
