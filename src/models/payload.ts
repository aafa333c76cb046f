/** The plaintext of envelopes. */
import { z } from 'zod/v3';

import { envelopeSchema } from './envelope';
import type { Schema } from './parsing';

export const MAX_RECEIPT_ENTRY_COUNT = 100;

const payloadSchema = z.object({
  type: z.string().max(64),
  id: envelopeSchema.shape.id,
  /** The `ts` of the first envelope that carried the payload. Unique for its sender. */
  ts: envelopeSchema.shape.ts,
  /** Names the restore after which the payload was created, because `ts` can decrease at one. */
  restoreId: z.string().max(32).optional(),
  body: z.unknown(),
});
export type Payload = z.infer<typeof payloadSchema>;

/** Confirms that the payloads with these `ts` values are stored. */
const receiptSchema = z.object({
  confirmedTimestamps: z.array(envelopeSchema.shape.ts).max(MAX_RECEIPT_ENTRY_COUNT),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const plaintextSchema = z.union([payloadSchema, receiptSchema]);

/** Declares one type of payload. Each feature declares its own. */
export interface PayloadType<Body> {
  name: string;
  schema: Schema<Body>;
  /** Sending fails after the retry limit. Other payloads are retried indefinitely. */
  hasRetryLimit?: boolean;
  /** The payload is handled even if its sender is blocked. */
  isAcceptedWhileBlocked?: boolean;
  /** The body is a whole state, so a payload that arrives after a newer one is ignored. */
  isSnapshot?: boolean;
}
