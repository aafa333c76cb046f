import { type Cipher, createCipheriv, createHash } from 'node:crypto';

const REFILL_BYTE_COUNT = 16 * 1024;

/** Reproducible random values, from the AES-CTR keystream of a seed. */
export class SeededRandom {
  private readonly cipher: Cipher;
  private unusedBytes = Buffer.alloc(0);

  constructor(seed: string) {
    const key = createHash('sha256').update(seed).digest();
    this.cipher = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  }

  generateBytes(byteCount: number) {
    if (this.unusedBytes.length < byteCount) {
      this.unusedBytes = this.cipher.update(Buffer.alloc(Math.max(byteCount, REFILL_BYTE_COUNT)));
    }
    const bytes = Buffer.from(this.unusedBytes.subarray(0, byteCount));
    this.unusedBytes = this.unusedBytes.subarray(byteCount);
    return bytes;
  }

  /** Returns an integer from 0 to `limit - 1`. */
  generateInteger(limit: number) {
    return this.generateBytes(4).readUInt32BE() % limit;
  }

  generateBoolean(truePercentage = 50) {
    return this.generateInteger(100) < truePercentage;
  }

  /** Returns undefined if `items` is empty. */
  pickItem<Item>(items: Item[]) {
    return items[this.generateInteger(items.length)];
  }

  /** Weights are integers. */
  pickWeightedItem<Item extends { weight: number }>(items: Item[]) {
    let offset = this.generateInteger(items.reduce((sum, { weight }) => sum + weight, 0));
    return items.find(({ weight }) => (offset -= weight) < 0);
  }
}
