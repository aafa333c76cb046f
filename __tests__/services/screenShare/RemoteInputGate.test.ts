import { RemoteInputGate, REOPEN_DELAY_MS } from '@/services/screenShare/RemoteInputGate';

import { createFakeAdapters } from '../../../dev/fakes/createFakeAdapters';

async function createGate(routeName: string) {
  const { clock, inputInjector } = createFakeAdapters();
  const gate = new RemoteInputGate({ clock, inputInjector });
  gate.setRoute(routeName);
  await clock.advanceTime(REOPEN_DELAY_MS);
  return { clock, gate, inputInjector };
}

test.each(['Chats', 'Conversation', 'Call'])('allows input on %s', async (routeName) => {
  const { inputInjector } = await createGate(routeName);

  expect(inputInjector.isAppInputAllowed).toBe(true);
});

test.each(['Vault', 'Recordings', 'Backup', 'LinkedDesktops', 'Invite', 'UnknownRoute'])(
  'refuses input on %s',
  async (routeName) => {
    const { inputInjector } = await createGate(routeName);

    expect(inputInjector.isAppInputAllowed).toBe(false);
  },
);

test('closes synchronously on a protected route', async () => {
  const { gate, inputInjector } = await createGate('Chats');

  gate.setRoute('Vault');

  expect(inputInjector.isAppInputAllowed).toBe(false);
});

test('stays closed during the exit transition of a protected route', async () => {
  const { clock, gate, inputInjector } = await createGate('Invite');

  gate.setRoute('Chats');
  await clock.advanceTime(REOPEN_DELAY_MS - 1);

  expect(inputInjector.isAppInputAllowed).toBe(false);
});

test('stays closed until every block is released', async () => {
  const { clock, gate, inputInjector } = await createGate('Chats');
  const releaseFirstBlock = gate.blockInput();
  gate.blockInput();

  releaseFirstBlock();
  await clock.advanceTime(REOPEN_DELAY_MS);

  expect(inputInjector.isAppInputAllowed).toBe(false);
});

test('releasing a block twice does not release another', async () => {
  const { clock, gate, inputInjector } = await createGate('Chats');
  const releaseFirstBlock = gate.blockInput();
  gate.blockInput();

  releaseFirstBlock();
  releaseFirstBlock();
  await clock.advanceTime(REOPEN_DELAY_MS);

  expect(inputInjector.isAppInputAllowed).toBe(false);
});
