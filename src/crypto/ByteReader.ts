import { AppError } from '@/models/AppError';
import { encodeBase64, encodeHex } from '@/models/encoding';

/** Reads consecutive fields of untrusted bytes. Reading past the end throws `malformed_data`. */
export class ByteReader {
  private offset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  readBytes(byteCount: number): Uint8Array {
    const endOffset = this.offset + byteCount;
    if (endOffset > this.bytes.length) {
      throw new AppError(
        'malformed_data',
        `Expected at least ${endOffset} bytes, received ${this.bytes.length}`,
      );
    }
    const field = this.bytes.subarray(this.offset, endOffset);
    this.offset = endOffset;
    return field;
  }

  readBase64(byteCount: number): string {
    return encodeBase64(this.readBytes(byteCount));
  }

  readHex(byteCount: number): string {
    return encodeHex(this.readBytes(byteCount));
  }

  /** Reads a big-endian unsigned integer. `byteCount` is at most 6. */
  readInteger(byteCount: number): number {
    return this.readBytes(byteCount).reduce((value, byte) => value * 256 + byte, 0);
  }

  readRemainingBytes(): Uint8Array {
    return this.readBytes(this.bytes.length - this.offset);
  }
}
