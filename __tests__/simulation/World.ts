import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeServer } from '../../dev/fakes/FakeServer';
import { BACKUPS, getContactsPath } from '../../functions/src/collections';
import { createSeededCrypto } from './createSeededCrypto';
import { DeliveryModel } from './DeliveryModel';
import { detectNonceReuse } from './detectNonceReuse';
import { RunReport } from './RunReport';
import { SeededRandom } from './SeededRandom';
import { SimulatedDesktop } from './SimulatedDesktop';
import { SimulatedPhone } from './SimulatedPhone';
import { UnreliableRelay } from './UnreliableRelay';

export interface User {
  name: string;
  /** How often the user acts or suffers a fault, relative to the others. */
  weight: number;
  id: string;
  backupCode: string;
  phone: SimulatedPhone;
  /** The new phone of a restore that has not finished. */
  replacementPhone: SimulatedPhone | null;
  phoneCount: number;
}

const USER_NAMES = ['Ann', 'Ben', 'Cleo', 'Dev', 'Eva'];

/** Five users, their phones and one desktop, on one fake server and one fake clock. */
export class World {
  readonly clock = new FakeClock();
  /** Chooses operations and faults. */
  readonly random: SeededRandom;
  readonly latencyRandom: SeededRandom;
  readonly report: RunReport;
  readonly crypto;
  readonly server: FakeServer;
  readonly relay: UnreliableRelay;
  readonly model: DeliveryModel;
  readonly users: User[];
  readonly desktop: SimulatedDesktop;

  /** `wrapBackend` can replace gateway methods, to show that the simulation detects a defect. */
  constructor(
    seed: number | 'family',
    readonly wrapBackend = (backend) => backend,
  ) {
    this.random = new SeededRandom(`operations/${seed}`);
    this.latencyRandom = new SeededRandom(`latency/${seed}`);
    this.report = new RunReport(seed, this.clock);
    const keySequenceName = seed === 'family' ? 'family' : 'run';
    const crypto = createSeededCrypto(new SeededRandom(`crypto/${seed}`), keySequenceName);
    this.crypto = detectNonceReuse(crypto, this.report);
    this.server = new FakeServer({ clock: this.clock, crypto: this.crypto });
    this.relay = new UnreliableRelay(this);
    this.model = new DeliveryModel(this.report);
    this.users = USER_NAMES.map((name) => ({ name, phoneCount: 0, replacementPhone: null }));
    for (const user of this.users) user.phone = new SimulatedPhone(this, user);
    this.desktop = new SimulatedDesktop(this, 'desktop');
  }

  launchDevices() {
    for (const user of this.users) {
      this.model.addUser(user, user.phone.readModelledRecords());
      this.observeBackupCommits(user);
    }
    for (const device of this.listDevices()) device.launchApp();
  }

  listDevices() {
    const phones = this.users.flatMap(({ phone, replacementPhone }) => [phone, replacementPhone]);
    return [...phones.filter(Boolean), this.desktop];
  }

  listUserPairs() {
    return this.users.flatMap((first, index) =>
      this.users.slice(index + 1).map((second) => [first, second]),
    );
  }

  /** The pairs that need an invite, because the server or one of the phones lacks the contact. */
  listDisconnectedPairs() {
    const hasContact = (user: User, contact: User) =>
      this.server.documents.get(getContactsPath(user.id), contact.id) &&
      this.model.getState(user).contactIds.includes(contact.id);
    return this.listUserPairs().filter(
      ([first, second]) => !hasContact(first, second) || !hasContact(second, first),
    );
  }

  getName(deviceId: string) {
    return this.users.find(({ id }) => id === deviceId)?.name ?? `desktop-${deviceId.slice(0, 4)}`;
  }

  /** Does not wait for `operation`, which overlaps later ones and never settles after a crash. */
  startOperation(name: string, detail: string, operation: () => Promise<unknown>) {
    this.report.addLogLine(`> ${name}: ${detail}`);
    operation().then(
      () => this.report.countEvent(`operation: ${name}`),
      (error) => this.logError(`${name}: ${detail}`, error),
    );
  }

  /** Faults cause errors, but never those of a programming mistake. */
  logError(context: string, error: Error) {
    this.report.addLogLine(`${context} failed: ${error.message}`);
    if (['TypeError', 'RangeError', 'ReferenceError'].includes((error.cause ?? error).name)) {
      this.report.addViolation('unexpected error', (error.cause ?? error).stack);
    }
  }

  private observeBackupCommits(user: User) {
    const { documents } = this.server;
    const getManifestId = () => documents.query(BACKUPS, { ownerId: user.id })[0]?.data.manifest.id;
    let manifestId = getManifestId();
    documents.subscribe(BACKUPS, () => {
      if (getManifestId() !== manifestId) this.model.recordBackupCommit(user);
      manifestId = getManifestId();
    });
  }
}
