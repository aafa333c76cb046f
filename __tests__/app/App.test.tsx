import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/renderApp';
import { TestNetwork } from '../support/TestNetwork';

function FailingScanner() {
  throw new TypeError('render failure');
}

describe('a rendering error', () => {
  async function renderFailure() {
    const phone = await new TestNetwork().createPhone('Alice', { QrScanner: FailingScanner });
    await renderApp(phone);
    await pressButton('I have an invite');
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    await pressButton('Scan code');
    consoleError.mockRestore();
    return phone;
  }

  test('is recorded in the crash log', async () => {
    const phone = await renderFailure();

    expect(phone.services.crashLog.exportText()).toContain('ui.render\nTypeError');
  });

  test('leads back to Chats after Try again', async () => {
    await renderFailure();

    await pressButton('Try again');

    expect(screen.getByText('Invite someone you know')).toBeOnTheScreen();
  });
});
