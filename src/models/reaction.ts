/** The recipient's reaction to a message. */
import { z } from 'zod/v3';

import { envelopeSchema } from './envelope';
import type { PayloadType } from './payload';

export const REACTION_KINDS = ['love', 'like', 'funny', 'sad'] as const;
export type ReactionKind = (typeof REACTION_KINDS)[number];

export interface Reaction {
  /** Null after a removal. */
  kind: ReactionKind | null;
  /** The `ts` of the payload that set `kind`. */
  payloadTs: number;
  /** The `restoreId` of that payload. Only a received reaction has it. */
  restoreId?: string;
}

const reactionBodySchema = z.object({
  messageId: envelopeSchema.shape.id,
  /** A kind that a later version introduced is read as a removal of the previous reaction. */
  kind: z.enum(REACTION_KINDS).nullable().catch(null),
});
export type ReactionBody = z.infer<typeof reactionBodySchema>;

export const REACTION_PAYLOAD: PayloadType<ReactionBody> = {
  name: 'reaction',
  schema: reactionBodySchema,
};
