import type { CallMode, CallSuggestion } from '@/models/call';

const WINDOW_MS = 3_000;
const MAX_QUEUE_DELAY_MS = 400;
const RECOVERY_WINDOW_COUNT = 4;

interface Thresholds {
  suggestion: CallSuggestion;
  maxConcealedRatio: number;
  failingWindowCount: number;
}

const STANDARD_THRESHOLDS: Thresholds = {
  suggestion: 'economy',
  maxConcealedRatio: 0.1,
  failingWindowCount: 2,
};

/** Six windows give the economy controller time to reach its lowest level. */
const ECONOMY_THRESHOLDS: Thresholds = {
  suggestion: 'push_to_talk',
  maxConcealedRatio: 0.2,
  failingWindowCount: 6,
};

/** The sample counts are those since the previous observation. */
export interface LinkObservation {
  sampleCount: number;
  concealedSampleCount: number;
  queueDelayMs: number;
}

/** Decides when the link is too weak for `mode`, and when it has recovered. */
export class WeakLinkDetector {
  suggestion: CallSuggestion | null = null;
  private readonly thresholds: Thresholds;
  private sampleCount = 0;
  private concealedSampleCount = 0;
  private failingWindowCount = 0;
  private healthyWindowCount = 0;

  constructor(
    readonly mode: CallMode,
    private windowStartMs: number,
  ) {
    this.thresholds = mode === 'economy' ? ECONOMY_THRESHOLDS : STANDARD_THRESHOLDS;
  }

  addObservation(observation: LinkObservation, nowMs: number): void {
    this.sampleCount += observation.sampleCount;
    this.concealedSampleCount += observation.concealedSampleCount;
    if (nowMs - this.windowStartMs < WINDOW_MS) return;

    const isFailing =
      observation.queueDelayMs > MAX_QUEUE_DELAY_MS ||
      this.concealedSampleCount > this.sampleCount * this.thresholds.maxConcealedRatio;
    this.failingWindowCount = isFailing ? this.failingWindowCount + 1 : 0;
    this.healthyWindowCount = isFailing ? 0 : this.healthyWindowCount + 1;
    if (this.failingWindowCount >= this.thresholds.failingWindowCount) {
      this.suggestion = this.thresholds.suggestion;
    }
    if (this.healthyWindowCount >= RECOVERY_WINDOW_COUNT) this.suggestion = null;

    this.windowStartMs = nowMs;
    this.sampleCount = 0;
    this.concealedSampleCount = 0;
  }
}
