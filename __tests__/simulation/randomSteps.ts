/** The operations and faults from which a run draws its steps. */
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../support/TestNetwork';
import { WRITE_TARGETS } from './AppProcess';
import * as actions from './userActions';
import type { User, World } from './World';

interface StepContext {
  world: World;
  random: World['random'];
  user: User;
  contact: User;
}

/** The last two have several parts, and 65,536 ends with an empty chunk. */
const FILE_SIZES_BYTES = [1, 100, 900, 900, 3_000, 3_000, 65_536, 140_000];
/** A message fails after an outage of about 20 minutes. */
const FAULT_DURATIONS_MS = [2 * SECOND_MS, 20 * SECOND_MS, 3 * MINUTE_MS, 30 * MINUTE_MS];
const CLOCK_JUMPS_MS = [MINUTE_MS, HOUR_MS, 2 * DAY_MS, 400 * DAY_MS];
const RECENT_ITEM_COUNT = 4;

function pickDevice({ world, random, user }: StepContext) {
  return random.generateBoolean(15) ? world.desktop : (user.replacementPhone ?? user.phone);
}

/** Prefers the newest items, whose processing can still be in progress. */
function pickRecentItem({ random }: StepContext, items) {
  return random.pickItem(random.generateBoolean() ? items.slice(-RECENT_ITEM_COUNT) : items);
}

function planCrash({ random }: StepContext, device, targets: string[], writeCountLimit: number) {
  const skippedWriteCount = random.generateInteger(writeCountLimit);
  const timing = random.pickItem(['before', 'after']);
  device.faults.crashPlan = { targets, skippedWriteCount, timing };
}

function startCondition(context: StepContext, condition) {
  const { random, world } = context;
  const device = pickDevice(context);
  world.report.countEvent(`fault: ${condition} period`);
  world.report.addLogLine(`${device.name}: ${condition} begins`);
  device.faults.startCondition(condition, random.pickItem(FAULT_DURATIONS_MS));
}

function sendAttachment({ world, random, user, contact }: StepContext) {
  const bytes = random.generateBytes(random.pickItem(FILE_SIZES_BYTES));
  actions.sendAttachment(world, user, contact, bytes);
}

function deleteMessage(context: StepContext) {
  const { world, user } = context;
  const label = pickRecentItem(context, [...world.model.getState(user).messages.keys()]);
  if (label) actions.deleteMessage(world, user, label);
}

function reconnectPair({ world, random }: StepContext) {
  const pair = random.pickItem(world.listDisconnectedPairs());
  if (pair) actions.inviteContact(world, ...(random.generateBoolean() ? pair : pair.reverse()));
}

function restoreBackup(context: StepContext) {
  const { world, random, user } = context;
  actions.restoreBackup(world, user);
  if (random.generateBoolean(10)) planCrash(context, user.replacementPhone, ['keychain'], 1);
  if (random.generateBoolean(20)) planCrash(context, user.replacementPhone, WRITE_TARGETS, 120);
}

/** Takes the desktop one step through its cycle: linked, erased, showing a code, linked. */
function changeDesktopLink(context: StepContext) {
  const { world, random, user } = context;
  const { desktop } = world;
  if (random.generateBoolean(10)) planCrash(context, desktop, ['keychain'], 1);
  if (desktop.startupStatus === 'erased') desktop.launchApp();
  else if (!desktop.owner) actions.linkDesktop(world, user);
  else if (random.generateBoolean(30)) actions.unlinkDesktop(world);
}

function crashAtWrite(context: StepContext) {
  const targets = context.random.pickItem([WRITE_TARGETS, WRITE_TARGETS, ['file'], ['server']]);
  planCrash(context, pickDevice(context), targets, 2 * targets.length);
}

function loseReplies(context: StepContext) {
  pickDevice(context).faults.lostReplyCount = 1 + context.random.generateInteger(3);
}

function repeatEnvelope(context: StepContext) {
  const { relay } = context.world;
  const envelope = pickRecentItem(context, [...relay.envelopes.values()]);
  if (envelope) relay.repeatEnvelope(envelope);
}

function delayEnvelopes({ world, random }: StepContext) {
  world.relay.plannedDelaysMs = Array.from({ length: 8 }, () =>
    random.generateBoolean(30) ? random.pickItem(FAULT_DURATIONS_MS) : 0,
  );
}

function stallListeners(context: StepContext) {
  const { account, client, name } = pickDevice(context);
  if (!account) return;
  context.world.report.countEvent('fault: stalled listeners');
  context.world.report.addLogLine(`${name}: listeners stall`);
  client.stallListeners();
}

function shiftWallClock(context: StepContext) {
  const { random, world } = context;
  const { clock, name } = pickDevice(context);
  const offsetMs = random.pickItem(CLOCK_JUMPS_MS) * random.pickItem([-1, 1]);
  world.report.countEvent('fault: clock jump');
  world.report.addLogLine(`${name}: clock jumps by ${offsetMs} ms`);
  clock.shiftWallTime(offsetMs);
}

export const STEP_TYPES: { weight: number; run: (context: StepContext) => void }[] = [
  { weight: 64, run: ({ world, user, contact }) => actions.sendText(world, user, contact) },
  { weight: 12, run: sendAttachment },
  { weight: 16, run: deleteMessage },
  { weight: 8, run: ({ world, user }) => actions.retryMessages(world, user) },
  { weight: 6, run: ({ world, user, contact }) => actions.blockContact(world, user, contact.id) },
  { weight: 22, run: ({ world, user }) => actions.unblockContacts(world, user) },
  { weight: 1, run: ({ world, user, contact }) => actions.deleteContact(world, user, contact) },
  { weight: 12, run: reconnectPair },
  { weight: 6, run: ({ world, user }) => actions.runBackup(world, user) },
  { weight: 2, run: restoreBackup },
  { weight: 10, run: changeDesktopLink },
  { weight: 5, run: ({ world, user }) => actions.exchangeDesktopPayloads(world, user) },

  { weight: 14, run: crashAtWrite },
  { weight: 8, run: loseReplies },
  { weight: 10, run: repeatEnvelope },
  { weight: 8, run: delayEnvelopes },
  { weight: 4, run: (context) => startCondition(context, 'offline') },
  { weight: 4, run: (context) => startCondition(context, 'outage') },
  { weight: 4, run: (context) => startCondition(context, 'full storage') },
  { weight: 4, run: stallListeners },
  { weight: 5, run: shiftWallClock },
];
