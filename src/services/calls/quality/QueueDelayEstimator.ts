/** A lasting rise of the link's own delay stops counting as congestion after this time. */
const BASE_WINDOW_MS = 120_000;

/** Estimates queueing delay as the round-trip time above its recent minimum. */
export class QueueDelayEstimator {
  queueDelayMs = 0;
  private samples: { roundTripTimeMs: number; timeMs: number }[] = [];

  addRoundTripTime(roundTripTimeMs: number, nowMs: number): void {
    this.samples = this.samples.filter(({ timeMs }) => nowMs - timeMs < BASE_WINDOW_MS);
    this.samples.push({ roundTripTimeMs, timeMs: nowMs });
    const baseMs = Math.min(...this.samples.map((sample) => sample.roundTripTimeMs));
    this.queueDelayMs = roundTripTimeMs - baseMs;
  }
}
