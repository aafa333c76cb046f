import { z } from 'zod/v3';

import { attachmentContentSchema } from './attachment';
import type { CallContent } from './callContent';
import { envelopeSchema } from './envelope';
import type { PayloadType } from './payload';
import type { RemovedContent } from './removedContent';

/** In UTF-16 code units. */
export const MAX_TEXT_LENGTH = 10_000;

const textContentSchema = z.object({
  kind: z.literal('text'),
  text: z.string().min(1).max(MAX_TEXT_LENGTH),
});

const sendableContentSchema = z.discriminatedUnion('kind', [
  textContentSchema,
  ...attachmentContentSchema.options,
]);
export type SendableContent = z.infer<typeof sendableContentSchema>;

/** Stands for a kind that a later version of the app introduced. */
const unsupportedContentSchema = z
  .object({ kind: z.string().refine((kind) => !sendableContentSchema.optionsMap.has(kind)) })
  .transform(() => ({ kind: 'unsupported' as const }));

const receivedContentSchema = z.union([sendableContentSchema, unsupportedContentSchema]);
export type ReceivedContent = z.infer<typeof receivedContentSchema>;

/** Everything that a conversation can show. */
export type MessageContent = ReceivedContent | CallContent | RemovedContent;

const messageBodySchema = receivedContentSchema.and(
  z.object({ replyToId: envelopeSchema.shape.id.optional() }),
);
export type MessageBody = z.infer<typeof messageBodySchema>;

/** The payload's id is the message's id. */
export const MESSAGE_PAYLOAD: PayloadType<MessageBody> = {
  name: 'message',
  schema: messageBodySchema,
  hasRetryLimit: true,
};
