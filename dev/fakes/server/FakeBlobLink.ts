import { AppError } from '@/models/AppError';
import type { Clock } from '@/platform/Clock';

const BASE64_BITS_PER_BYTE = (8 * 4) / 3;

/** The network path of one device's blob requests. By default it is instant and reliable. */
export class FakeBlobLink {
  /** Includes the bytes of requests that failed. */
  transferredByteCount = 0;
  /** The request in flight fails each time this many bytes have been transferred. */
  resetIntervalBytes = Infinity;
  private bandwidthLimit?: { clock: Clock; bitsPerSecond: number };
  private busyUntilMs = 0;

  /** Requests then take time on `clock`, and queue behind each other. */
  limitBandwidth(clock: Clock, bitsPerSecond: number): void {
    this.bandwidthLimit = { clock, bitsPerSecond };
  }

  async transferBytes(byteCount: number): Promise<void> {
    const bytesUntilReset =
      this.resetIntervalBytes - (this.transferredByteCount % this.resetIntervalBytes);
    const sentByteCount = Math.min(byteCount, bytesUntilReset);
    this.transferredByteCount += sentByteCount;
    await this.waitForTransmission(sentByteCount);
    if (sentByteCount < byteCount)
      throw new AppError('server_unreachable', 'the connection was reset');
  }

  private async waitForTransmission(byteCount: number): Promise<void> {
    if (!this.bandwidthLimit) return;
    const { clock, bitsPerSecond } = this.bandwidthLimit;
    const nowMs = clock.getMonotonicTimeMs();
    const durationMs = Math.ceil((1000 * byteCount * BASE64_BITS_PER_BYTE) / bitsPerSecond);
    this.busyUntilMs = Math.max(this.busyUntilMs, nowMs) + durationMs;
    await new Promise<void>((resolve) => clock.startTimer(this.busyUntilMs - nowMs, resolve));
  }
}
