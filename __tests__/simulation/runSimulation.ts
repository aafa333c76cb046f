import { MINUTE_MS, SECOND_MS } from '../support/TestNetwork';
import { copyFamily } from './family';
import {
  checkDesktopSessions,
  checkDeviceLists,
  checkInboxes,
  checkMessages,
  checkOutboxes,
} from './finalChecks';
import { STEP_TYPES } from './randomSteps';
import { runUserRecovery, stopFaults } from './recovery';
import { World } from './World';

const STEP_COUNT = 90;
const STEP_DELAYS = [
  { weight: 10, delayMs: 0 },
  { weight: 10, delayMs: 40 },
  { weight: 20, delayMs: SECOND_MS },
  { weight: 15, delayMs: 10 * SECOND_MS },
  { weight: 4, delayMs: MINUTE_MS },
  { weight: 1, delayMs: 25 * MINUTE_MS },
];
const CHECK_TIMEOUT_MS = 2 * MINUTE_MS;

/** Each seed has its own weights, so that some runs concentrate on a few users or step types. */
async function runRandomSteps(world: World, baseStepTypes: typeof STEP_TYPES) {
  const { clock, random, users } = world;
  const stepTypes = baseStepTypes.map(({ weight, run }) => ({
    weight: weight * random.pickItem([1, 2, 2, 6]),
    run,
  }));
  for (const user of users) user.weight = random.pickItem([1, 3, 20]);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await clock.advanceTime(random.pickWeightedItem(STEP_DELAYS).delayMs);
    const user = random.pickWeightedItem(users);
    const contact = random.pickWeightedItem(users.filter((other) => other !== user));
    random.pickWeightedItem(stepTypes).run({ world, random, user, contact });
  }
}

/** The checks use the devices' adapters, which respond only while the clock advances. */
async function runFinalChecks(world: World) {
  async function runChecks() {
    await checkOutboxes(world);
    await checkDeviceLists(world);
    await checkMessages(world);
    await checkDesktopSessions(world);
  }
  let failure = `no result after ${CHECK_TIMEOUT_MS} ms`;
  runChecks().then(
    () => (failure = null),
    (error) => (failure = error.stack),
  );
  await world.clock.advanceTime(CHECK_TIMEOUT_MS);
  if (failure) world.report.addViolation('check failed', failure);
}

/** Runs one seed on a copy of `family`, and returns its report. A seed always gives the same one. */
export async function runSimulation(
  family: World,
  seed: number,
  { stepTypes = STEP_TYPES, wrapBackend } = {},
) {
  const world = new World(seed, wrapBackend);
  await copyFamily(family, world);
  world.launchDevices();
  await runRandomSteps(world, stepTypes);
  await stopFaults(world);
  checkInboxes(world);
  await runUserRecovery(world);
  await runFinalChecks(world);
  return world.report;
}
