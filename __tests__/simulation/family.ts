/** The connected family with which every run starts. It is built once and then copied. */
import { PASSPHRASE } from '../support/backups';
import { MINUTE_MS } from '../support/TestNetwork';
import { inviteContact, linkDesktop, runBackup } from './userActions';
import { World } from './World';

/** Everyone is everyone's contact and has a backup. The first user has the desktop. */
export async function createFamily() {
  const world = new World('family');
  const waitUntilIdle = () => world.clock.advanceTime(2 * MINUTE_MS);
  world.launchDevices();
  await waitUntilIdle();
  for (const user of world.users) {
    await Promise.all([user.phone.services.startup.createIdentity(user.name), waitUntilIdle()]);
    user.id = user.phone.account.identity.fingerprint;
  }
  for (const pair of world.listUserPairs()) {
    inviteContact(world, ...pair);
    await waitUntilIdle();
  }
  linkDesktop(world, world.users[0]);
  for (const user of world.users) {
    const { backup } = user.phone.account;
    await Promise.all([backup.setPassphrase(PASSPHRASE), waitUntilIdle()]);
    user.backupCode = backup.store.getState().status.code;
    runBackup(world, user);
  }
  await waitUntilIdle();
  const isConnected = world.listDisconnectedPairs().length === 0 && world.desktop.owner;
  if (!isConnected || world.report.violations.length > 0) {
    throw new Error(`creating the family failed:\n${world.report.logLines.join('\n')}`);
  }
  return world;
}

export function copyFamily(family: World, world: World) {
  for (const [index, { id, backupCode }] of family.users.entries()) {
    Object.assign(world.users[index], { id, backupCode });
  }
  family.server.documents.copyDocumentsTo(world.server.documents);
  const devices = world.listDevices();
  for (const [index, { keyValueStore, secretStore }] of family.listDevices().entries()) {
    devices[index].secretStore.secret = secretStore.secret;
    keyValueStore.values.forEach((value, key) =>
      devices[index].keyValueStore.values.set(key, value),
    );
  }
  return world.clock.advanceTime(family.clock.getMonotonicTimeMs());
}
