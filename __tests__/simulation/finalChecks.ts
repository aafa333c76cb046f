/** The invariants that hold once the faults have ended and the devices are idle. */
import { getAttachmentKey } from '@/services/attachments/records';
import { readMessageRange } from '@/services/messaging/records';
import { getUnconfirmedKey, outboxEntries, readPeerDevices } from '@/services/transport/records';

import { readAttachment } from '../support/attachments';
import { getMessageLabel } from './PhoneState';
import { sendProbe } from './userActions';
import type { User, World } from './World';

const RECEIPT_TIMEOUT_MS = 60_000;

async function checkAttachment(world: World, { phone }: User, message, expected) {
  const { account, process, name } = phone;
  const { status } = await account.database.get(getAttachmentKey(message));
  if (status === 'expired' && expected.canExpire) return;
  if (status !== 'complete') {
    world.report.addViolation('lost', `the file of ${expected.label} on ${name} is ${status}`);
    return;
  }
  const bytes = await readAttachment({ account, adapters: process.adapters }, message);
  world.report.countEvent('result: file compared');
  if (!bytes.equals(expected.fileBytes)) {
    world.report.addViolation('file differs', `${expected.label} on ${name}`);
  }
}

async function readAllMessages({ contacts, database, messages }) {
  const conversations = contacts.store.getState().contacts.map(async ({ id }) => {
    const { nextSequence } = await messages.repository.readSummary(database, id);
    return readMessageRange(database, id, 0, nextSequence);
  });
  return (await Promise.all(conversations)).flat();
}

function checkEqualItems(world: World, invariant: string, owner: string, actual, expected) {
  const [actualText, expectedText] = [actual, expected].map((items) => [...items].sort().join());
  if (actualText === expectedText) return;
  world.report.addViolation(invariant, `${owner} has [${actualText}], expected [${expectedText}]`);
}

async function checkUserMessages(world: World, user: User) {
  const { model, report } = world;
  const { account, name } = user.phone;
  const messages = await readAllMessages(account);
  const labels = messages.map(({ content }) => getMessageLabel(content));
  checkEqualItems(world, 'wrong messages', name, labels, model.getState(user).messages.keys());
  for (const message of messages) {
    const expected = model.messages.get(getMessageLabel(message.content));
    const isDropped = message.state === 'sent' && expected.wasDropped;
    if (message.state !== 'delivered' && !isDropped) {
      const invariant = expected.wasReceived ? 'receipt missing' : 'lost';
      report.addViolation(invariant, `${expected.label} on ${name} is still ${message.state}`);
    }
    if (expected.fileBytes) await checkAttachment(world, user, message, expected);
  }
}

export function checkMessages(world: World) {
  return Promise.all(world.users.map((user) => checkUserMessages(world, user)));
}

export function checkInboxes({ report, server, users }: World) {
  for (const { id, name, phone, replacementPhone } of users) {
    if (phone.account && !replacementPhone && server.listEnvelopes(id).length > 0) {
      report.addViolation('inbox not empty', name);
    }
  }
}

export async function checkOutboxes(world: World) {
  for (const { account, name } of world.listDevices()) {
    const { database } = account;
    for (const { envelope } of await database.getReadable(await database.listKeys(outboxEntries))) {
      const detail = `${name} holds ts ${envelope.ts} for ${world.getName(envelope.to)}`;
      world.report.addViolation('outbox not empty', detail);
    }
  }
}

/** Everyone is connected and unblocked by now, so each device must know every other. */
export async function checkDeviceLists(world: World) {
  const devices = world.listDevices().filter((device) => device !== world.desktop || device.owner);
  const getName = ({ account }) => world.getName(account.identity.fingerprint);
  for (const device of devices) {
    const peers = await readPeerDevices(device.account.database);
    const peerNames = peers.map(({ id }) => world.getName(id));
    const expectedNames = devices.filter((other) => other !== device).map(getName);
    checkEqualItems(world, 'wrong devices', device.name, peerNames, expectedNames);
  }
}

async function checkProbe(world: World, device, recipientId: string) {
  const ts = await sendProbe(device, recipientId);
  await new Promise((resolve) => world.clock.startTimer(RECEIPT_TIMEOUT_MS, resolve));
  if (await device.account.database.get(getUnconfirmedKey(recipientId, ts))) {
    const detail = `a payload from ${device.name} to ${world.getName(recipientId)} has no receipt`;
    world.report.addViolation('lost', detail);
  }
}

export async function checkDesktopSessions(world: World) {
  const { desktop, users } = world;
  if (!desktop.owner) return;
  await Promise.all(
    users.flatMap(({ id, phone }) => [
      checkProbe(world, desktop, id),
      checkProbe(world, phone, desktop.id),
    ]),
  );
}
