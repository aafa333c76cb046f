import { TestNetwork } from '../../support/TestNetwork';

let network, alice, bob;

beforeEach(async () => {
  network = new TestNetwork();
  ({ alice, bob } = await network.createContactPair());
});

test('a new label survives a restart', async () => {
  await alice.account.contacts.renameContact(bob.id, '  Grandpa ');
  await alice.restartApp();

  expect(alice.account.contacts.getContact(bob.id).label).toBe('Grandpa');
});

test('a blank label is refused', async () => {
  await expect(alice.account.contacts.renameContact(bob.id, '  ')).rejects.toMatchObject({
    code: 'label_required',
  });
});

test('a label is in use regardless of case and spacing', () => {
  expect(alice.account.contacts.isLabelInUse(' BOB ')).toBe(true);
});

test('a label is not in use for the contact who has it', () => {
  expect(alice.account.contacts.isLabelInUse('Bob', bob.id)).toBe(false);
});
