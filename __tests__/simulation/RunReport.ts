import type { Clock } from '@/platform/Clock';

/** What happened in one run: its log, its event counts and the invariants that it broke. */
export class RunReport {
  readonly logLines: string[] = [];
  readonly counts: Record<string, number> = {};
  readonly violations: string[] = [];

  constructor(
    readonly seed: number | string,
    private readonly clock: Clock,
  ) {}

  addLogLine(text: string) {
    const seconds = (this.clock.getMonotonicTimeMs() / 1000).toFixed(3);
    this.logLines.push(`${seconds.padStart(10)} ${text}`);
  }

  /** Counts an operation that completed or a fault that took effect. */
  countEvent(name: string) {
    this.counts[name] = (this.counts[name] ?? 0) + 1;
  }

  addViolation(invariant: string, detail: string) {
    this.violations.push(`${invariant}: ${detail}`);
    this.addLogLine(`VIOLATION ${invariant}: ${detail}`);
  }

  formatLog() {
    return [
      `Seed ${this.seed}: ${this.violations[0] ?? 'passed'}`,
      `Reproduce it with: npm run simulate -- --first-seed ${this.seed} --seed-count 1`,
      ...this.logLines,
    ].join('\n');
  }
}
