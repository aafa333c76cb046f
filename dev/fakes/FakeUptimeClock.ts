import type { Clock } from '@/platform/Clock';
import type { UptimeClock } from '@/platform/UptimeClock';

/** Follows the monotonic time of `clock`. In the preview, a page load is therefore a reboot. */
export class FakeUptimeClock implements UptimeClock {
  private offsetMs = 0;

  constructor(private readonly clock: Clock) {}

  getUptimeMs(): number {
    return this.clock.getMonotonicTimeMs() + this.offsetMs;
  }

  /** Advances the uptime while no timer fires and the monotonic time stands still. */
  simulateSleep(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  simulateReboot(): void {
    this.offsetMs = -this.clock.getMonotonicTimeMs();
  }
}
