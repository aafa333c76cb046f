/** What a user can do. An action is skipped if an app that it needs is not running. */
import { readPeerDevice } from '@/services/transport/records';

import { PASSPHRASE } from '../support/backups';
import { acceptInvite, shareInvite } from '../support/invites';
import type { SimulatedDevice } from './SimulatedDevice';
import { SimulatedPhone } from './SimulatedPhone';
import type { User, World } from './World';

/** Stands for a call's signal. A device confirms a payload of an unknown type. */
const PROBE_PAYLOAD = { name: 'probe' };

function startPhoneOperation(world: World, { phone }: User, name, detail, operation) {
  const { account } = phone;
  if (account) world.startOperation(name, `${phone.name} ${detail}`, () => operation(account));
}

export function sendText(world: World, sender: User, recipient: User) {
  const label = world.model.addMessage(sender, recipient);
  startPhoneOperation(world, sender, 'send text', `${label} to ${recipient.name}`, ({ messages }) =>
    messages.sendText(recipient.id, label),
  );
}

export function sendAttachment(world: World, sender: User, recipient: User, bytes: Buffer) {
  const name = world.model.addMessage(sender, recipient, bytes);
  const { fileSystem } = sender.phone.process.adapters;
  const path = `${fileSystem.temporaryDirectory}/${name}`;
  const detail = `${name} to ${recipient.name}, ${bytes.length} bytes`;
  startPhoneOperation(world, sender, 'send attachment', detail, async ({ attachments }) => {
    await fileSystem.appendBytes(path, bytes);
    const draft = { kind: 'file', name, mimeType: 'text/plain', path };
    await attachments.sendAttachment(recipient.id, draft);
  });
}

export function deleteMessage(world: World, user: User, label: string) {
  const message = world.model.getState(user).messages.get(label);
  startPhoneOperation(world, user, 'delete message', label, ({ messages }) => {
    world.model.recordDeletionRequest(user, label);
    return messages.deleteMessage(message);
  });
}

/** Taps every failed message and every download that has stopped. */
export function retryMessages(world: World, user: User) {
  startPhoneOperation(world, user, 'retry failed messages', '', async ({ attachments }) => {
    for (const [label, message] of [...world.model.getState(user).messages]) {
      const direction = world.model.messages.get(label).sender === user ? 'out' : 'in';
      await attachments.resumeTransfer({ ...message, direction });
    }
  });
}

export function blockContact(world: World, user: User, contactId: string) {
  startPhoneOperation(world, user, 'block', world.getName(contactId), ({ contacts }) =>
    contacts.blockContact(contactId),
  );
}

export function unblockContacts(world: World, user: User) {
  for (const contactId of world.model.getState(user).blockedIds) {
    startPhoneOperation(world, user, 'unblock', world.getName(contactId), ({ contacts }) =>
      contacts.unblockContact(contactId),
    );
  }
}

export function deleteContact(world: World, user: User, contact: User) {
  startPhoneOperation(world, user, 'delete contact', contact.name, ({ contactDeletion }) => {
    world.model.recordDeletionRequest(user, contact.id);
    return contactDeletion.deleteContact(contact.id);
  });
}

export function inviteContact(world: World, inviter: User, invitee: User) {
  const inviteeAccount = invitee.phone.account;
  if (!inviteeAccount) return;
  startPhoneOperation(world, inviter, 'invite', invitee.name, async (account) => {
    await acceptInvite({ account: inviteeAccount }, await shareInvite({ account }), inviter.name);
  });
}

export function runBackup(world: World, user: User) {
  startPhoneOperation(world, user, 'back up', '', ({ backup }) => backup.runBackup());
}

/** Starts a restore on a new phone, or repeats an unfinished one. The old phone keeps running. */
export function restoreBackup(world: World, user: User) {
  if (!user.replacementPhone) {
    user.replacementPhone = new SimulatedPhone(world, user);
    user.replacementPhone.launchApp();
  }
  const { name, process, services } = user.replacementPhone;
  if (!process.isAlive || services.restore.store.getState().progress) return;
  world.startOperation('restore', name, async () => {
    await services.start();
    await services.restore.restoreBackup(user.backupCode, PASSPHRASE);
  });
}

export function linkDesktop(world: World, user: User) {
  const code = world.desktop.account?.phoneLink.store.getState().code;
  if (!code) return;
  startPhoneOperation(world, user, 'link desktop', '', async ({ desktops }) => {
    await desktops.linkDesktop(await desktops.openCode(code), 'Desktop');
  });
}

export function unlinkDesktop(world: World) {
  const { id, owner } = world.desktop;
  startPhoneOperation(world, owner, 'unlink desktop', '', ({ desktops }) =>
    desktops.unlinkDesktop(id),
  );
}

/** Resolves to the payload's `ts`, or to null if `device` does not know `deviceId`. */
export function sendProbe({ account }: SimulatedDevice, deviceId: string) {
  return account.database.runTransaction(async (transaction) => {
    if (!(await readPeerDevice(transaction, deviceId))) return null;
    const payload = { deviceId, type: PROBE_PAYLOAD, body: {} };
    return account.transport.sender.sendPayload(transaction, payload);
  });
}

export function exchangeDesktopPayloads(world: World, user: User) {
  const { desktop } = world;
  if (!desktop.owner) return;
  startPhoneOperation(world, user, 'exchange payloads with the desktop', '', () =>
    Promise.all([sendProbe(desktop, user.id), sendProbe(user.phone, desktop.id)]),
  );
}
