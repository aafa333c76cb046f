import { screen } from '@testing-library/react-native';

import { pressButton, pressTab, renderApp, runInAct } from '../support/renderApp';
import { TestNetwork } from '../support/TestNetwork';

const TITLE = /^Make sure calls reach you/;
const READY_TEXT = 'This phone rings even when Porchlight is closed.';
const IOS_ADAPTERS = {
  deliveryPermissions: null,
  inputInjector: null,
  lockScreen: null,
  notifier: null,
  pushGateway: null,
};

let network, alice;
beforeEach(async () => {
  network = new TestNetwork();
  alice = await network.createPhone('Alice');
});

function addContact() {
  return runInAct(async () => network.connectPhones(alice, await network.createPhone('Bob')));
}

/** Leaves the app for the system settings, and returns. */
function changeGrants(grants) {
  return runInAct(() => {
    alice.adapters.lifecycle.setForeground(false);
    alice.adapters.deliveryPermissions.grants.setState(grants);
    alice.adapters.lifecycle.setForeground(true);
  });
}

async function renderChecks() {
  await renderApp(alice);
  await pressTab('Settings');
  await pressButton(TITLE);
}

test('Chats offers the checks after the first contact', async () => {
  await changeGrants({ batteryExemption: false });
  await renderApp(alice);
  expect(screen.queryByText(TITLE)).toBeNull();

  await addContact();

  expect(screen.getByRole('button', { name: TITLE })).toBeOnTheScreen();
});

test('the offer ends once the checks were opened', async () => {
  await changeGrants({ batteryExemption: false });
  await addContact();
  await renderApp(alice);

  await pressButton(TITLE);
  await pressButton('Back');

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('the offer ends when the identity moves to another phone', async () => {
  await changeGrants({ batteryExemption: false });
  await addContact();
  await renderApp(alice);

  await runInAct(() => network.server.replaceInstallation(alice.id));

  expect(screen.queryByText(TITLE)).toBeNull();
});

test.each([
  ['notifications', 'Notifications'],
  ['fullScreenCalls', 'Full-screen calls'],
  ['batteryExemption', 'Run in the background'],
])('Turn on requests the %s permission', async (name, title) => {
  await changeGrants({ [name]: false });
  await renderChecks();
  expect(screen.getByText('1 thing to turn on')).toBeOnTheScreen();

  await pressButton(`Turn on: ${title}`);

  expect(screen.getByText(READY_TEXT)).toBeOnTheScreen();
});

test('a change in the system settings shows on return', async () => {
  await renderChecks();

  await changeGrants({ notifications: false, batteryExemption: false });

  expect(screen.getByText('2 things to turn on')).toBeOnTheScreen();
});

test('Turn off stops staying connected', async () => {
  await addContact();
  await renderChecks();

  await pressButton('Turn off: Stay connected');

  expect(alice.adapters.pushGateway.registration).toBeNull();
  expect(screen.getByRole('button', { name: 'Turn on: Stay connected' })).toBeOnTheScreen();
});

test('a blocked microphone is explained', async () => {
  alice.adapters.permissions.setStatus('microphone', 'blocked');
  await renderChecks();

  await pressButton('Turn on: Microphone');

  expect(screen.getByText('Porchlight needs the microphone')).toBeOnTheScreen();
});

test('the phone is ready without remote help', async () => {
  alice.adapters.inputInjector.setPermission(false);

  await renderChecks();

  expect(screen.getByText(READY_TEXT)).toBeOnTheScreen();
});

test('remote help leads to the accessibility settings', async () => {
  alice.adapters.inputInjector.setPermission(false);
  await renderChecks();

  await pressButton('Turn on: Remote help');
  await pressButton('Open Accessibility');

  expect(alice.adapters.inputInjector.openedPages).toEqual(['accessibility']);
});

test('an iPhone says that it rings only while open, and checks only the microphone', async () => {
  alice = await network.createPhone('Alice', IOS_ADAPTERS);
  await addContact();
  await renderApp(alice);

  await pressButton(TITLE);

  expect(screen.getByText('Keep Porchlight open for calls')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^(Change|Turn)/ })).toHaveAccessibleName(
    'Change: Microphone',
  );
});
