import { createServices } from '@/app/createServices';
import { removePadding } from '@/crypto/padding';
import { decodeBase64, decodeUtf8 } from '@/models/encoding';
import { RecordCipher } from '@/storage/RecordCipher';

import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { FakeKeyValueStore } from '../../dev/fakes/FakeKeyValueStore';
import type { AppProcess } from './AppProcess';
import { getMessageLabel } from './PhoneState';
import { APP_CONFIG, SimulatedDevice } from './SimulatedDevice';
import type { User, World } from './World';

const MODELLED_RECORD_PATTERN = /^(contacts$|message\/|attachment\/)/;
const MESSAGE_PAYLOAD_PREFIX = '{"type":"message"';
const REMOVED_VALUE = '-';

class ObservedKeyValueStore extends FakeKeyValueStore {
  constructor(private readonly onWrite: (committedNames: string[] | null) => void) {
    super();
  }

  override async setMany(entries: Record<string, string>) {
    try {
      await super.setMany(entries);
    } catch (error) {
      this.onWrite(null);
      throw error;
    }
    this.onWrite(Object.keys(entries));
  }
}

/** A phone that reports to the model what it decrypts and what reaches its disk. */
export class SimulatedPhone extends SimulatedDevice {
  /** The messages that the transaction in progress has decrypted. */
  private decryptedLabels: string[] = [];

  constructor(
    world: World,
    private readonly user: User,
  ) {
    user.phoneCount += 1;
    super(world, `${user.name}#${user.phoneCount}`);
    this.keyValueStore = new ObservedKeyValueStore((names) => this.handleWrite(names));
    this.crypto = { ...world.crypto, decryptAesGcm: this.decryptAndObserve };
  }

  protected startServices({ adapters, createBackend }: AppProcess) {
    const services = createServices(createFakeAdapters(adapters), APP_CONFIG, createBackend);
    services.startup.store.subscribe(({ account }) => {
      if (account) this.observeBackups(account.backup.store);
    });
    void services.start();
    return services;
  }

  private observeBackups(store) {
    const { model } = this.world;
    if (store.getState().progress) model.recordBackupStart(this.user);
    store.subscribe(({ progress }, previousState) => {
      if (progress && !previousState.progress) model.recordBackupStart(this.user);
    });
  }

  private readonly decryptAndObserve = (parameters, ciphertext) => {
    const plaintext = this.world.crypto.decryptAesGcm(parameters, ciphertext);
    const prefix = decodeUtf8(plaintext.subarray(0, MESSAGE_PAYLOAD_PREFIX.length));
    if (prefix === MESSAGE_PAYLOAD_PREFIX) {
      const { body } = JSON.parse(decodeUtf8(removePadding(plaintext)));
      this.decryptedLabels.push(getMessageLabel(body));
    }
    return plaintext;
  };

  private handleWrite(committedNames: string[] | null) {
    const { user, world } = this;
    const decryptedLabels = this.decryptedLabels.splice(0);
    if (!committedNames) return;
    if (user.phone === this) {
      world.model.applyCommit(user, this.decryptRecords(committedNames), decryptedLabels);
    } else if (user.replacementPhone === this && committedNames.includes('schemaVersion')) {
      user.phone.powerOff();
      user.phone = this;
      user.replacementPhone = null;
      world.model.applyRestore(user, this.readModelledRecords());
    }
  }

  readModelledRecords() {
    return this.decryptRecords([...this.keyValueStore.values.keys()]);
  }

  /** A removed record has the value undefined. */
  private decryptRecords(names: string[]) {
    const records = new Map();
    for (const name of names.filter((candidate) => MODELLED_RECORD_PATTERN.test(candidate))) {
      const storageKey = decodeBase64(JSON.parse(this.secretStore.secret).storageKey);
      const cipher = new RecordCipher(this.world.crypto, storageKey);
      const value = this.keyValueStore.values.get(name);
      records.set(name, value === REMOVED_VALUE ? undefined : cipher.decryptRecord(name, value));
    }
    return records;
  }
}
