import { AppError } from '@/models/AppError';

import { TestNetwork } from '../../support/TestNetwork';

let network, phone;

beforeEach(async () => {
  network = new TestNetwork();
  phone = await network.createPhone();
});

test('an uncaught error is in the log after a restart', async () => {
  await phone.adapters.uncaughtErrors.reportError(new RangeError('out of range'));
  await phone.restartApp();
  await network.flushTasks();

  expect(phone.services.crashLog.exportText()).toContain('uncaught\nRangeError');
});

test('an error from before the database opened is in the log after a restart', async () => {
  jest.spyOn(phone.adapters.fileSystem, 'prepareDirectories').mockRejectedValueOnce(new Error());
  await phone.restartApp();

  await phone.restartApp();

  expect(phone.services.crashLog.exportText()).toContain('fileSystem.prepare');
});

test.each([
  ['a library error', new SyntaxError('Unexpected token in "Lunch on Sunday"')],
  ['a message that imitates a stack frame', new Error('\n    at Lunch on Sunday')],
  ['a cause', new AppError('malformed_data', 'invalid', { cause: new Error('Lunch on Sunday') })],
  ['a thrown string', 'Lunch on Sunday'],
])('user text in %s is left out', (_description, error) => {
  const { crashLog } = phone.services;
  crashLog.recordError('test.context', error);

  expect(crashLog.exportText()).toContain('test.context');
  expect(crashLog.exportText()).not.toContain('Lunch');
});

test('only the newest 50 entries are kept', () => {
  const { crashLog } = phone.services;
  for (let index = 0; index < 60; index += 1) crashLog.recordError(`context.${index}`, new Error());

  const { entries } = crashLog.store.getState();
  expect(entries).toHaveLength(50);
  expect(entries[0]).toContain('context.10');
});

test('an ordinary conversation records no error', async () => {
  const { alice, bob } = await network.createContactPair();
  await alice.sendText(bob, 'Hello');
  await bob.sendText(alice, 'Hi');
  await network.flushTasks();

  expect([alice, bob].map(({ services }) => services.crashLog.exportText())).toEqual(['', '']);
});
