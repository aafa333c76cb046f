import { screen } from '@testing-library/react-native';

import { corruptRecord } from '../support/corruptRecords';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { TestNetwork } from '../support/TestNetwork';

const LABEL_FIELD = 'Display label (optional)';

describe('a fresh install', () => {
  async function renderLabelStep() {
    const phone = await new TestNetwork().installPhone();
    await renderApp(phone);
    await pressButton('Create identity');
    return phone;
  }

  test('reaches the empty Chats with nothing typed', async () => {
    await renderLabelStep();

    await pressButton('Continue');

    expect(await screen.findByText('Invite someone you know')).toBeOnTheScreen();
  });

  test('stores the typed label', async () => {
    const phone = await renderLabelStep();

    await fillField(LABEL_FIELD, ' Mum ');
    await pressButton('Continue');

    await screen.findByText('Invite someone you know');
    expect(phone.account.profile.store.getState().label).toBe('Mum');
  });

  test('refuses a long label and keeps it in the field', async () => {
    await renderLabelStep();

    await fillField(LABEL_FIELD, 'a'.repeat(31));
    await pressButton('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent(/30 characters or fewer/);
    expect(screen.getByLabelText(LABEL_FIELD)).toHaveDisplayValue('a'.repeat(31));
  });
});

describe('a keychain failure at launch', () => {
  async function renderFailedLaunch() {
    const { alice } = await new TestNetwork().createContactPair();
    alice.adapters.secretStore.isAvailable = false;
    await alice.restartApp();
    await renderApp(alice);
    return alice;
  }

  test('shows an error in place of Welcome', async () => {
    await renderFailedLaunch();

    expect(screen.getByText(/Nothing is lost/)).toBeOnTheScreen();
    expect(screen.queryByText('Create identity')).toBeNull();
  });

  test('opens the existing chats after Try again', async () => {
    const phone = await renderFailedLaunch();

    phone.adapters.secretStore.isAvailable = true;
    await pressButton('Try again');

    expect(await screen.findByText('Bob')).toBeOnTheScreen();
  });
});

test('a launch that fails on corrupt storage explains what a reinstall does', async () => {
  const phone = await new TestNetwork().createPhone();
  corruptRecord(phone, { name: 'schemaVersion' });
  corruptRecord(phone, { name: 'replica/schemaVersion' });
  await phone.restartApp();

  await renderApp(phone);

  expect(await screen.findByText(/Reinstalling erases the chats/)).toBeOnTheScreen();
});
