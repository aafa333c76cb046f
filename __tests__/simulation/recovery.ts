/** Ends the faults, and does what users would do then. It restarts no app that is working. */
import { MINUTE_MS } from '../support/TestNetwork';
import { inviteContact, restoreBackup, retryMessages, unblockContacts } from './userActions';
import type { World } from './World';

/** Exceeds the longest backoff plus the timeout of one attempt. */
const IDLE_DELAY_MS = 13 * MINUTE_MS;

export function waitUntilIdle(world: World) {
  return world.clock.advanceTime(IDLE_DELAY_MS);
}

export async function stopFaults(world: World) {
  world.report.addLogLine('all faults end');
  world.relay.clearFaults();
  for (const device of world.listDevices()) device.faults.clearFaults();
  await waitUntilIdle(world);
}

function bringAppsToForeground(world: World) {
  for (const { services } of world.listDevices()) {
    services.adapters.lifecycle.setForeground(false);
    services.adapters.lifecycle.setForeground(true);
  }
}

async function relaunchApps(world: World, startupStatus: 'failed' | 'erased') {
  for (const device of world.listDevices()) {
    if (device.startupStatus === startupStatus) device.launchApp();
  }
  await world.clock.advanceTime(MINUTE_MS);
}

export async function runUserRecovery(world: World) {
  bringAppsToForeground(world);
  for (const user of world.users) {
    if (user.replacementPhone) restoreBackup(world, user);
  }
  await world.clock.advanceTime(3 * MINUTE_MS);
  await relaunchApps(world, 'failed');
  // A desktop whose launch had failed learns only now that it was unlinked.
  await relaunchApps(world, 'erased');
  for (const user of world.users) unblockContacts(world, user);
  for (const pair of world.listDisconnectedPairs()) {
    inviteContact(world, ...pair);
    await world.clock.advanceTime(MINUTE_MS);
  }
  for (const user of world.users) retryMessages(world, user);
  await waitUntilIdle(world);
}
