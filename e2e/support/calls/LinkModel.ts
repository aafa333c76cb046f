/** The timing and loss of one direction of a link: a token bucket, a queue, then seeded loss. */

export interface LinkSettings {
  rateKbps: number;
  lossRatio: number;
  roundTripMs: number;
  /** The mean number of consecutive lost packets. Without it, losses are independent. */
  burstLength?: number;
}

export const UNSHAPED_LINK: LinkSettings = { rateKbps: 100_000, lossRatio: 0, roundTripMs: 100 };

const IP_AND_UDP_HEADER_BYTES = 28;
const BUCKET_BYTES = 1500;
const MAX_QUEUE_DELAY_MS = 500;

export class LinkModel {
  /** When the bucket is full again if nothing more is sent. */
  private refilledAtMs = 0;
  private wasLost = false;

  constructor(private randomState: number) {}

  /** Returns the packet's one-way delay, or null if it is dropped. */
  getDelayMs(payloadBytes: number, nowMs: number, settings: LinkSettings): number | null {
    const msPerByte = 8 / settings.rateKbps;
    const refilledAtMs =
      Math.max(this.refilledAtMs, nowMs) + (payloadBytes + IP_AND_UDP_HEADER_BYTES) * msPerByte;
    const queueDelayMs = Math.max(0, refilledAtMs - nowMs - BUCKET_BYTES * msPerByte);
    if (queueDelayMs > MAX_QUEUE_DELAY_MS) return null;
    this.refilledAtMs = refilledAtMs;
    this.wasLost = this.generateRandomRatio() < this.getLossProbability(settings);
    return this.wasLost ? null : queueDelayMs + settings.roundTripMs / 2;
  }

  /** Bursts follow the two-state Gilbert model, with the same overall `lossRatio`. */
  private getLossProbability({ lossRatio, burstLength }: LinkSettings): number {
    if (burstLength === undefined) return lossRatio;
    return this.wasLost ? 1 - 1 / burstLength : lossRatio / (1 - lossRatio) / burstLength;
  }

  /** A 32-bit linear congruential generator. */
  private generateRandomRatio(): number {
    this.randomState = (Math.imul(this.randomState, 1664525) + 1013904223) >>> 0;
    return this.randomState / 2 ** 32;
  }
}
