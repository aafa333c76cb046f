import type { SimulatedDevice } from './SimulatedDevice';

/** The device knows that it is `offline`, but takes an `outage` for a working connection. */
type Condition = 'offline' | 'outage' | 'full storage';

interface CrashPlan {
  targets: string[];
  /** The number of writes to `targets` that precede the crash. */
  skippedWriteCount: number;
  timing: 'before' | 'after';
}

const FREE_SPACE_BYTES = 1024 ** 3;

/** The faults that are active or planned on one device. They outlast a restart. */
export class DeviceFaults {
  crashPlan: CrashPlan | null = null;
  lostReplyCount = 0;
  private readonly conditions = new Set<Condition>();

  constructor(private readonly device: SimulatedDevice) {}

  startCondition(condition: Condition, durationMs: number) {
    this.conditions.add(condition);
    this.applyConditions();
    this.device.clock.startTimer(durationMs, () => this.endCondition(condition));
  }

  clearFaults() {
    this.crashPlan = null;
    this.lostReplyCount = 0;
    for (const condition of this.conditions) this.endCondition(condition);
  }

  applyConditions() {
    const { client, fileSystem, keyValueStore, process } = this.device;
    const isOffline = this.conditions.has('offline');
    const isStorageFull = this.conditions.has('full storage');
    keyValueStore.remainingWriteCount = isStorageFull ? 0 : Infinity;
    fileSystem.freeSpaceBytes = isStorageFull ? 0 : FREE_SPACE_BYTES;
    client.setOffline(isOffline || this.conditions.has('outage'));
    process.adapters.network.setConnectionType(isOffline ? 'none' : 'wifi');
  }

  /** Returns the timing of the crash that is planned for this write, if any. */
  recordWrite(target: string) {
    const { report } = this.device.world;
    if (target === 'server' && this.conditions.has('outage')) {
      report.countEvent('fault: server write during an outage');
    }
    if (target === 'record' && this.conditions.has('full storage')) {
      report.countEvent('fault: commit refused by full storage');
    }
    const plan = this.crashPlan;
    if (!plan?.targets.includes(target) || plan.skippedWriteCount-- > 0) return null;
    this.crashPlan = null;
    return plan.timing;
  }

  consumeLostReply(methodName: string) {
    if (this.lostReplyCount === 0) return false;
    const { name, world } = this.device;
    this.lostReplyCount -= 1;
    world.report.countEvent('fault: lost acknowledgement');
    world.report.addLogLine(`${name} loses the acknowledgement of ${methodName}`);
    return true;
  }

  private endCondition(condition: Condition) {
    if (!this.conditions.delete(condition)) return;
    this.device.world.report.addLogLine(`${this.device.name}: ${condition} ends`);
    this.applyConditions();
  }
}
