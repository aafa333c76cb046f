import { verifyDesktopOwner } from '@/crypto/ownerSignature';
import { isBlocked } from '@/models/contact';
import {
  CONTACT_LIST_PAYLOAD,
  type ContactList,
  DEVICE_LIST_PAYLOAD,
  type DeviceList,
} from '@/models/desktop';
import { encodeBase64, encodeUtf8 } from '@/models/encoding';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { readContact, readContacts } from '@/services/contacts/records';
import type { InviteDependencies } from '@/services/invites/InviteDependencies';
import { RetryingTask } from '@/services/scheduling/RetryingTask';
import type { IncomingPayload } from '@/services/transport/hooks';
import type { OutgoingPayload } from '@/services/transport/PayloadSender';
import { readPeerDevices } from '@/services/transport/records';
import type { Transaction } from '@/storage/Transaction';

import type { LinkedDesktopService } from './LinkedDesktopService';
import { createPeerDevice, replaceDevices, selectDesktops } from './peerDevices';
import { readLinkedDesktops, sentListsRecord } from './records';

type OutgoingList = OutgoingPayload<DeviceList | ContactList>;

/** What a contact assumes until it receives a list. */
const EMPTY_DEVICE_LIST: DeviceList = { desktops: [] };

interface DeviceListDependencies extends InviteDependencies {
  desktops: Pick<LinkedDesktopService, 'store'>;
}

/**
 * Runs on a phone. It tells contacts about this phone's desktops, and those desktops about the
 * contacts, whenever a list changes or a session is replaced.
 */
export class DeviceListService {
  private readonly sendTask: RetryingTask;
  private subscriptions: Unsubscribe[] = [];
  private isRunning = false;

  constructor(private readonly dependencies: DeviceListDependencies) {
    const { database, transport } = dependencies;
    this.sendTask = new RetryingTask(dependencies, 'devices.sendLists', () =>
      database.runTransaction((transaction) => this.sendNextChangedList(transaction)),
    );
    transport.receiver.registerHandler(DEVICE_LIST_PAYLOAD, (transaction, payload) =>
      this.receiveDeviceList(transaction, payload),
    );
    // Either device may have restored a backup, whose lists are out of date.
    transport.registerSessionHandler(async (transaction, deviceId) => {
      const lists = await this.buildLists(transaction);
      const list = lists.find((candidate) => candidate.deviceId === deviceId);
      if (list) await this.sendList(transaction, list);
    });
  }

  start(): void {
    const { contacts, desktops, profile } = this.dependencies;
    this.isRunning = true;
    this.subscriptions = [contacts, desktops, profile].map(({ store }) =>
      store.subscribe(() => this.startSending()),
    );
    this.subscriptions.push(
      contacts.unblockedContactIds.subscribe((contactId) => this.offerDeferredSessions(contactId)),
    );
    this.startSending();
  }

  stop(): void {
    this.isRunning = false;
    this.sendTask.stop();
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private async receiveDeviceList(
    transaction: Transaction,
    { sender, body }: IncomingPayload<DeviceList>,
  ): Promise<void> {
    const { crypto, transport } = this.dependencies;
    const isFromPhone = sender.id === sender.ownerId;
    if (!isFromPhone) return;
    const previousDesktops = selectDesktops(await readPeerDevices(transaction), sender.id);
    const desktops = body.desktops
      .filter(({ identity, ownerSignature }) =>
        verifyDesktopOwner(crypto, identity, sender.id, ownerSignature),
      )
      .map(({ identity }) => createPeerDevice(crypto, sender.id, identity));
    // A blocked contact must not be able to make this phone generate keys and send envelopes.
    const contact = await readContact(transaction, sender.id);
    const offersSession = contact !== undefined && !isBlocked(contact);
    await replaceDevices(transport, transaction, previousDesktops, desktops, { offersSession });
    transaction.afterCommit(() => this.startSending());
  }

  private offerDeferredSessions(contactId: string): void {
    const { crashLog, database, transport } = this.dependencies;
    const offers = database.runTransaction(async (transaction) => {
      for (const { id } of await transport.peers.listDevices(transaction, contactId)) {
        await transport.peers.offerSessionIfMissing(transaction, id);
      }
    });
    crashLog.runInBackground('devices.offerSessions', offers);
  }

  private startSending(): void {
    if (this.isRunning) this.sendTask.startAttempt();
  }

  /** Each list has its own transaction, because all of them can exceed the limit of one. */
  private async sendNextChangedList(transaction: Transaction): Promise<void> {
    const lists = await this.buildLists(transaction);
    await this.pruneSentLists(transaction, lists);
    const sentLists = await transaction.get(sentListsRecord);
    const initialDigest = this.computeDigest(EMPTY_DEVICE_LIST);
    const changedList = lists.find(
      ({ deviceId, body }) =>
        this.computeDigest(body) !== (sentLists?.[deviceId]?.digest ?? initialDigest),
    );
    if (!changedList) return;
    await this.sendList(transaction, changedList);
    transaction.afterCommit(() => this.startSending());
  }

  /** Drops the digests of removed devices, so that a contact who is added again gets a list. */
  private async pruneSentLists(transaction: Transaction, lists: OutgoingList[]): Promise<void> {
    const entries = Object.entries((await transaction.get(sentListsRecord)) ?? {});
    const currentEntries = entries.filter(([id]) => lists.some(({ deviceId }) => deviceId === id));
    if (currentEntries.length < entries.length) {
      transaction.set(sentListsRecord, Object.fromEntries(currentEntries));
    }
  }

  /** Cancels the previous list, so that the transport cannot resend it after this one. */
  private async sendList(transaction: Transaction, list: OutgoingList): Promise<void> {
    const { sender } = this.dependencies.transport;
    const sentLists = await transaction.get(sentListsRecord);
    const previousList = sentLists?.[list.deviceId];
    if (previousList)
      await sender.cancelPayload(transaction, list.deviceId, previousList.payloadTs);
    const payloadTs = await sender.sendPayload(transaction, list);
    transaction.set(sentListsRecord, {
      ...sentLists,
      [list.deviceId]: { digest: this.computeDigest(list.body), payloadTs },
    });
  }

  /** Returns the current list for each contact and for each of this phone's desktops. */
  private async buildLists(transaction: Transaction): Promise<OutgoingList[]> {
    const { fingerprint } = this.dependencies.identity;
    const contacts = await readContacts(transaction);
    const devices = await readPeerDevices(transaction);
    const linkedDesktops = await readLinkedDesktops(transaction);
    const ownDesktops = selectDesktops(devices, fingerprint);
    const deviceList: DeviceList = {
      desktops: ownDesktops.flatMap(({ id, identity }) => {
        const ownerSignature = linkedDesktops.find((desktop) => desktop.id === id)?.ownerSignature;
        return ownerSignature ? [{ identity, ownerSignature }] : [];
      }),
    };
    const contactList: ContactList = {
      ownerLabel: this.dependencies.profile.store.getState().label,
      contacts: contacts
        .filter((contact) => !isBlocked(contact))
        .map(({ id, label, identity, safetyNumber, createdAt }) => ({
          id,
          label,
          identity,
          safetyNumber,
          createdAt,
          desktops: selectDesktops(devices, id).map((desktop) => desktop.identity),
        })),
    };
    return [
      ...contacts.map(({ id }) => ({ deviceId: id, type: DEVICE_LIST_PAYLOAD, body: deviceList })),
      ...ownDesktops.map(({ id }) => ({
        deviceId: id,
        type: CONTACT_LIST_PAYLOAD,
        body: contactList,
      })),
    ];
  }

  private computeDigest(body: OutgoingList['body']): string {
    return encodeBase64(this.dependencies.crypto.hashSha256(encodeUtf8(JSON.stringify(body))));
  }
}
