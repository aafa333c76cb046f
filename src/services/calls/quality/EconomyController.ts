import {
  type AudioProfile,
  ECONOMY_AUDIO_LEVELS,
  INITIAL_ECONOMY_AUDIO,
  LOWEST_ECONOMY_AUDIO,
  LOWEST_REDUNDANT_AUDIO,
} from './audioProfiles';

const CONGESTED_DELAY_MS = 150;
/** Dropping redundancy requires samples above this, so that jitter does not cause it. */
const OVERLOADED_DELAY_MS = 300;
/** A queue that shrank by this much since the previous sample is draining. */
const DRAINING_STEP_MS = 100;
/** An earlier sample still describes the previous level. */
const SETTLING_TIME_MS = 2_000;
const MIN_PROBE_INTERVAL_MS = 8_000;
const MAX_PROBE_INTERVAL_MS = 72_000;
const PROBE_BACKOFF_FACTOR = 3;

/**
 * Selects an economy call's audio level from the queueing delay. Loss is not an input: random loss
 * does not mean that the link is full, and it is when redundancy is needed most.
 */
export class EconomyController {
  profile: AudioProfile = INITIAL_ECONOMY_AUDIO;
  private changedAtMs: number;
  private congestedAtMs = -Infinity;
  private previousDelayMs = 0;
  private overloadedSampleCount = 0;
  /** How long the link must be uncongested before a level that has failed is tried again. */
  private readonly probeIntervalsMs = new Map<AudioProfile, number>();
  /** True if the current level was reached from below. */
  private isProbing = false;

  constructor(nowMs: number) {
    this.changedAtMs = nowMs;
  }

  addDelaySample(queueDelayMs: number, nowMs: number): void {
    if (nowMs - this.changedAtMs < SETTLING_TIME_MS) return;
    const isDraining = queueDelayMs <= this.previousDelayMs - DRAINING_STEP_MS;
    const isOverloaded = queueDelayMs > OVERLOADED_DELAY_MS && !isDraining;
    this.overloadedSampleCount = isOverloaded ? this.overloadedSampleCount + 1 : 0;
    this.previousDelayMs = queueDelayMs;

    if (queueDelayMs > CONGESTED_DELAY_MS) {
      this.congestedAtMs = nowMs;
      if (!isDraining) this.lowerLevel(nowMs);
    } else {
      this.raiseLevel(nowMs);
    }
  }

  private getProbeIntervalMs(profile: AudioProfile): number {
    return this.probeIntervalsMs.get(profile) ?? MIN_PROBE_INTERVAL_MS;
  }

  private lowerLevel(nowMs: number): void {
    const profile = ECONOMY_AUDIO_LEVELS[ECONOMY_AUDIO_LEVELS.indexOf(this.profile) + 1];
    if (!profile) return;
    const dropsRedundancy = this.profile.hasRedundancy && !profile.hasRedundancy;
    const isRecentProbe = this.isProbing && nowMs - this.changedAtMs < MIN_PROBE_INTERVAL_MS;
    if (dropsRedundancy && this.overloadedSampleCount < (isRecentProbe ? 1 : 2)) return;

    if (this.isProbing || dropsRedundancy) {
      const intervalMs = this.getProbeIntervalMs(this.profile) * PROBE_BACKOFF_FACTOR;
      this.probeIntervalsMs.set(this.profile, Math.min(intervalMs, MAX_PROBE_INTERVAL_MS));
    }
    this.isProbing = false;
    // The next level can fit the link so narrowly that the queue hardly drains, so it is skipped.
    this.setProfile(profile.hasRedundancy ? LOWEST_REDUNDANT_AUDIO : LOWEST_ECONOMY_AUDIO, nowMs);
  }

  private raiseLevel(nowMs: number): void {
    const profile = ECONOMY_AUDIO_LEVELS[ECONOMY_AUDIO_LEVELS.indexOf(this.profile) - 1];
    const uncongestedMs = nowMs - Math.max(this.changedAtMs, this.congestedAtMs);
    if (!profile || uncongestedMs < this.getProbeIntervalMs(profile)) return;
    this.probeIntervalsMs.delete(this.profile);
    this.isProbing = true;
    this.setProfile(profile, nowMs);
  }

  private setProfile(profile: AudioProfile, nowMs: number): void {
    this.profile = profile;
    this.changedAtMs = nowMs;
    this.overloadedSampleCount = 0;
  }
}
