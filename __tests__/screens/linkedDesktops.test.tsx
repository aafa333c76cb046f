import { screen } from '@testing-library/react-native';

import { REOPEN_DELAY_MS } from '@/services/screenShare/RemoteInputGate';

import { CallTestNetwork } from '../support/calls';
import { openDesktop } from '../support/desktops';
import { fillField, pressButton, pressTab, renderApp, runInAct } from '../support/renderApp';
import { MINUTE_MS } from '../support/TestNetwork';

let network, phone, desktop, scannerProps;

async function scanCode(code = desktop.linkState.code) {
  await pressButton('Link a computer');
  await runInAct(() => scannerProps.onScan(code));
}

beforeEach(async () => {
  network = new CallTestNetwork();
  phone = await network.createPhone('Alice', {
    QrScanner: (props) => {
      scannerProps = props;
      return null;
    },
  });
  desktop = await openDesktop(network);
  await renderApp(phone);
  await pressTab('Settings');
  await pressButton(/Linked desktops/);
});

test('lists a confirmed desktop under the typed name', async () => {
  await scanCode();
  await fillField('Name of the computer', 'Study');
  await pressButton('Link computer');
  expect(await screen.findByText('Study')).toBeOnTheScreen();
  expect(screen.getByText(/^Linked today/)).toBeOnTheScreen();
});

test('links nothing on Cancel', async () => {
  await scanCode();
  await pressButton('Cancel');
  expect(desktop.linkState.status).toBe('waiting');
});

test('offers another scan if the code expires before the confirmation', async () => {
  await scanCode();
  await runInAct(() => network.clock.advanceTime(10 * MINUTE_MS));
  await pressButton('Link computer');
  expect(await screen.findByRole('button', { name: 'Scan again' })).toBeOnTheScreen();
  expect(screen.getByText(/This code is no longer valid/)).toBeOnTheScreen();
});

test('unlinks after a confirmation', async () => {
  await runInAct(() => desktop.linkTo(phone));
  await pressButton('Unlink Firefox on Linux');
  await pressButton('Unlink');
  expect(await screen.findByText('Call from a computer')).toBeOnTheScreen();
});

test('accepts no remote input on the confirmation', async () => {
  await scanCode();
  await runInAct(() => network.clock.advanceTime(REOPEN_DELAY_MS));
  expect(phone.adapters.inputInjector.isAppInputAllowed).toBe(false);
});

test('explains the limit on linked desktops', async () => {
  phone.client.failCalls('linkDesktop', 'desktop_limit_reached');
  await scanCode();
  await pressButton('Link computer');
  expect(await screen.findByText(/^You can link up to 5 computers/)).toBeOnTheScreen();
});
