import { AppError } from '@/models/AppError';
import { CachedKeyValueStore } from '@/platform/shared/CachedKeyValueStore';

import { FakeNetworkMonitor } from '../../dev/fakes/FakeNetworkMonitor';
import type { SimulatedDevice } from './SimulatedDevice';

export const WRITE_TARGETS = ['record', 'file', 'keychain', 'server'];

const READ_METHOD_PATTERN = /^(get|read|list|fetch|createChallenge)/;
/** The Firestore SDK never rejects these for a lost connection. */
const QUEUED_WRITE_NAMES = ['sendEnvelope', 'deleteEnvelopes'];
const STORAGE_LATENCIES_MS = [0, 0, 0, 0, 2, 30];
const SERVER_LATENCIES_MS = [0, 0, 20, 150, 900];

function waitForever() {
  return new Promise<never>(() => {});
}

/**
 * One launch of the app. Every adapter with a lasting effect goes through it, so that it can add
 * latency and crash at a write. After `kill`, no call starts or returns and no timer fires.
 */
export class AppProcess {
  readonly adapters;
  isAlive = true;

  constructor(private readonly device: SimulatedDevice) {
    const { clock, fileSystem, keyValueStore, secretStore } = device;
    this.adapters = {
      clock: {
        getWallTimeMs: () => clock.getWallTimeMs(),
        getMonotonicTimeMs: () => clock.getMonotonicTimeMs(),
        startTimer: (delayMs, callback) => this.startTimer(delayMs, callback),
        yieldToEventLoop: () => this.waitForDelay(0),
      },
      crypto: device.crypto,
      fileSystem: this.interceptCalls('file', fileSystem),
      keyValueStore: new CachedKeyValueStore(this.interceptCalls('record', keyValueStore)),
      network: new FakeNetworkMonitor(),
      secretStore: this.interceptCalls('keychain', secretStore),
    };
  }

  readonly createBackend = (...parameters) => {
    const backend = this.device.client.createBackend(...parameters);
    const gateways = Object.entries(backend)
      .filter(([, member]) => typeof member === 'object')
      .map(([name, gateway]) => [name, this.interceptCalls('server', gateway)]);
    return this.device.world.wrapBackend({
      ...backend,
      ...Object.fromEntries(gateways),
      getBlobStore: (ownerId, area) =>
        this.interceptCalls('server', backend.getBlobStore(ownerId, area)),
    });
  };

  kill() {
    this.isAlive = false;
    this.device.client.closeConnections();
  }

  private startTimer(delayMs: number, callback: () => void) {
    return this.device.clock.startTimer(delayMs, () => {
      if (this.isAlive) callback();
    });
  }

  private waitForDelay(delayMs: number) {
    return new Promise<void>((resolve) => this.startTimer(delayMs, resolve));
  }

  private interceptCalls(target: string, adapter: object) {
    return new Proxy(adapter, {
      get: (_adapter, name: string) => {
        const member = adapter[name];
        if (typeof member !== 'function' || name.startsWith('subscribe')) return member;
        return (...parameters) => this.runCall(target, name, () => adapter[name](...parameters));
      },
    });
  }

  private async runCall(target: string, name: string, call: () => Promise<unknown>) {
    const isWrite = !READ_METHOD_PATTERN.test(name);
    if (target === 'server') await this.addLatency(SERVER_LATENCIES_MS);
    else if (isWrite) await this.addLatency(STORAGE_LATENCIES_MS);
    if (!this.isAlive) return waitForever();
    try {
      return await (isWrite ? this.runWrite(target, name, call) : call());
    } finally {
      if (target === 'server') await this.addLatency(SERVER_LATENCIES_MS);
      if (!this.isAlive) await waitForever();
    }
  }

  private async addLatency(latenciesMs: number[]) {
    const latencyMs = this.device.world.latencyRandom.pickItem(latenciesMs);
    if (latencyMs > 0) await this.waitForDelay(latencyMs);
  }

  private async runWrite(target: string, name: string, write: () => Promise<unknown>) {
    const { faults } = this.device;
    const crashTiming = faults.recordWrite(target);
    if (crashTiming === 'before') return this.crashProcess(`before a ${target} write`, name);
    const result = await write();
    if (!this.isAlive) return waitForever();
    if (crashTiming === 'after') return this.crashProcess(`after a ${target} write`, name);
    if (target !== 'server' || !faults.consumeLostReply(name)) return result;
    if (QUEUED_WRITE_NAMES.includes(name)) return waitForever();
    throw new AppError('server_unreachable', `the reply to ${name} was lost`);
  }

  private crashProcess(crashPoint: string, methodName: string) {
    const { name, world } = this.device;
    world.report.countEvent(`fault: crash ${crashPoint}`);
    world.report.addLogLine(`${name} crashes ${crashPoint} (${methodName})`);
    this.device.crashApp();
    return waitForever();
  }
}
