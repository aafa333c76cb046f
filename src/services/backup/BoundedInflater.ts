import { Inflate } from 'fflate';

import { AppError } from '@/models/AppError';

/** A segment of the longest possible Vault notes has 40 MB. */
const MAX_INFLATED_SIZE_BYTES = 64 * 1024 * 1024;
/** DEFLATE expands by at most 1,032 times, so one step adds at most 4 MB. */
const STEP_SIZE_BYTES = 4 * 1024;
/** Valid data is never this far ahead of its output, since a stored block has at most 64 KiB. */
const MAX_EXCESS_INPUT_BYTES = 256 * 1024;

/** Decompresses DEFLATE data in bounded memory. Its methods throw `malformed_data`. */
export class BoundedInflater {
  private readonly blocks: Uint8Array[] = [];
  private inputByteCount = 0;
  private outputByteCount = 0;
  private readonly inflater = new Inflate((block) => {
    this.blocks.push(block);
    this.outputByteCount += block.length;
  });

  write(bytes: Uint8Array): void {
    for (let start = 0; start < bytes.length; start += STEP_SIZE_BYTES) {
      this.inflateStep(bytes.subarray(start, start + STEP_SIZE_BYTES), false);
    }
  }

  close(): Uint8Array {
    this.inflateStep(new Uint8Array(0), true);
    return Buffer.concat(this.blocks);
  }

  private inflateStep(bytes: Uint8Array, isFinal: boolean): void {
    try {
      this.inflater.push(bytes, isFinal);
    } catch (cause) {
      throw new AppError('malformed_data', 'the data is not valid DEFLATE', { cause });
    }
    this.inputByteCount += bytes.length;
    const { inputByteCount, outputByteCount } = this;
    if (
      outputByteCount > MAX_INFLATED_SIZE_BYTES ||
      inputByteCount > outputByteCount + MAX_EXCESS_INPUT_BYTES
    ) {
      throw new AppError('malformed_data', `${inputByteCount} bytes inflate to ${outputByteCount}`);
    }
  }
}
