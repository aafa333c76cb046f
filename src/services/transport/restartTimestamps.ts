import { encodeHex } from '@/models/encoding';
import type { CryptoProvider } from '@/platform/CryptoProvider';
import type { Transaction } from '@/storage/Transaction';

import { lastTimestampRecord, restoreIdRecord } from './records';

const RESTORE_ID_BYTE_COUNT = 8;
/** Gives an offset of at most 66 seconds. */
const OFFSET_BYTE_COUNT = 2;

/**
 * Called by a restore. The old phone may have used later `ts` values than its backup holds, so
 * payloads get a new `restoreId`. The offset keeps two phones whose clocks are behind the backup's
 * last `ts` from counting through the same values.
 */
export async function restartTimestamps(
  transaction: Transaction,
  crypto: CryptoProvider,
): Promise<void> {
  const offsetMs = parseInt(encodeHex(crypto.generateRandomBytes(OFFSET_BYTE_COUNT)), 16);
  const lastTimestamp = (await transaction.get(lastTimestampRecord)) ?? 0;
  transaction.set(lastTimestampRecord, lastTimestamp + offsetMs);
  transaction.set(restoreIdRecord, encodeHex(crypto.generateRandomBytes(RESTORE_ID_BYTE_COUNT)));
}
