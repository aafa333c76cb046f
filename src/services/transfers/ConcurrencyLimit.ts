export const MAX_CONCURRENCY = 6;
/** Above this duration, a second request would delay a message noticeably. */
const SLOW_REQUEST_MS = 3_000;
/** A request that takes this many times the baseline has waited in a queue on the link. */
const CONGESTION_RATIO = 2;

/** Raises the number of parallel requests until their latency shows that the link is saturated. */
export class ConcurrencyLimit {
  private limit = 1;
  private baselineMs = Infinity;

  get value(): number {
    return Math.floor(this.limit);
  }

  /** `durationMs` is that of a request for a full-sized part. */
  recordLatency(durationMs: number): void {
    // A request that ran alone measures the link as it is now, even if the link has become slower.
    this.baselineMs = this.value === 1 ? durationMs : Math.min(this.baselineMs, durationMs);
    if (durationMs > SLOW_REQUEST_MS) {
      this.reset();
      return;
    }
    const step = durationMs > this.baselineMs * CONGESTION_RATIO ? -1 : 1;
    this.limit = Math.min(this.limit + step / this.value, MAX_CONCURRENCY);
  }

  reset(): void {
    this.limit = 1;
  }
}
