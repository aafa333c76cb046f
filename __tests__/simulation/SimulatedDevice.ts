import { Timer } from '@/services/scheduling/Timer';

import { createDevConfig, LOOPBACK_HOST } from '../../dev/config';
import { FakeFileSystem } from '../../dev/fakes/FakeFileSystem';
import { FakeKeyValueStore } from '../../dev/fakes/FakeKeyValueStore';
import { FakeSecretStore } from '../../dev/fakes/FakeSecretStore';
import { AppProcess } from './AppProcess';
import { DeviceFaults } from './DeviceFaults';
import type { World } from './World';

export const APP_CONFIG = createDevConfig({ host: LOOPBACK_HOST, portOffset: 0 });
const RELAUNCH_DELAYS_MS = [100, 3_000, 60_000];

/** The hardware of a phone or desktop: what remains when its app process dies. */
export abstract class SimulatedDevice {
  readonly fileSystem = new FakeFileSystem();
  readonly secretStore = new FakeSecretStore();
  readonly faults = new DeviceFaults(this);
  readonly client;
  readonly clock;
  keyValueStore = new FakeKeyValueStore();
  crypto;
  process: AppProcess;
  services;
  private readonly relaunchTimer: Timer;

  constructor(
    readonly world: World,
    readonly name: string,
  ) {
    this.client = world.server.createClient();
    this.clock = world.clock.createLinkedClock();
    this.crypto = world.crypto;
    this.relaunchTimer = new Timer(this.clock);
  }

  get startupStatus() {
    return this.process.isAlive ? this.services.startup.store.getState().status : 'stopped';
  }

  /** Undefined unless the app is running with an identity. */
  get account() {
    return this.process.isAlive ? this.services.startup.store.getState().account : undefined;
  }

  launchApp() {
    this.powerOff();
    this.process = new AppProcess(this);
    this.faults.applyConditions();
    this.services = this.startServices(this.process);
    this.logRecordedErrors(this.services.crashLog);
  }

  crashApp() {
    this.powerOff();
    this.relaunchTimer.start(this.world.latencyRandom.pickItem(RELAUNCH_DELAYS_MS), () => {
      this.world.report.addLogLine(`${this.name} relaunches`);
      this.launchApp();
    });
  }

  powerOff() {
    this.relaunchTimer.cancel();
    this.process?.kill();
  }

  protected abstract startServices(process: AppProcess);

  private logRecordedErrors(crashLog) {
    const recordError = crashLog.recordError.bind(crashLog);
    crashLog.recordError = (context, error) => {
      this.world.logError(`${this.name} ${context}`, error);
      recordError(context, error);
    };
  }
}
