import { z } from 'zod/v3';

import { fingerprintSchema } from './identity';

/** firestore.rules enforces the same limit. */
export const MAX_CIPHERTEXT_LENGTH = 128 * 1024;

/** The only form in which the relay sees a message. */
export const envelopeSchema = z
  .object({
    to: fingerprintSchema,
    from: fingerprintSchema,
    id: z.string().uuid(),
    ts: z.number().int().nonnegative().safe(),
    ct: z.string().min(1).max(MAX_CIPHERTEXT_LENGTH),
  })
  .strict();

export type Envelope = z.infer<typeof envelopeSchema>;
export type EnvelopeHeader = Omit<Envelope, 'ct'>;
