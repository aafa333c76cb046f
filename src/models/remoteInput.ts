import { z } from 'zod/v3';

export const MAX_REMOTE_TEXT_LENGTH = 1000;
export const MIN_SWIPE_DURATION_MS = 50;
export const MAX_SWIPE_DURATION_MS = 1000;

const fractionSchema = z.number().min(0).max(1);

/** Fractions of the shared screen's width and height, measured from its top left corner. */
export const screenPointSchema = z.object({ x: fractionSchema, y: fractionSchema });
export type ScreenPoint = z.infer<typeof screenPointSchema>;

const remoteKeySchema = z.enum(['backspace', 'enter', 'back', 'home', 'recents']);
export type RemoteKey = z.infer<typeof remoteKeySchema>;

export const remoteInputSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('tap'), point: screenPointSchema }),
  z.object({ type: z.literal('long_press'), point: screenPointSchema }),
  z.object({
    type: z.literal('swipe'),
    point: screenPointSchema,
    endPoint: screenPointSchema,
    durationMs: z.number().min(MIN_SWIPE_DURATION_MS).max(MAX_SWIPE_DURATION_MS),
  }),
  // Deletes `deleteCount` code points before the cursor, then inserts `text`.
  z.object({
    type: z.literal('text'),
    deleteCount: z.number().int().min(0).max(MAX_REMOTE_TEXT_LENGTH),
    text: z.string().max(MAX_REMOTE_TEXT_LENGTH),
  }),
  z.object({ type: z.literal('key'), key: remoteKeySchema }),
]);
export type RemoteInput = z.infer<typeof remoteInputSchema>;
export type RemoteGesture = Extract<RemoteInput, { point: ScreenPoint }>;
export type TextEdit = Extract<RemoteInput, { type: 'text' }>;

export const inputRefusalSchema = z.enum(['protected', 'no_text_field', 'stale', 'failed']);
export type InputRefusal = z.infer<typeof inputRefusalSchema>;

export const inputResultSchema = z.enum(['applied', 'not_granted', ...inputRefusalSchema.options]);
export type InputResult = z.infer<typeof inputResultSchema>;

/** Returns the edit from `previousText` to `nextText`. Input methods rewrite text as they compose. */
export function computeTextEdit(previousText: string, nextText: string): TextEdit {
  const previousCodePoints = [...previousText];
  const nextCodePoints = [...nextText];
  const mismatchIndex = previousCodePoints.findIndex(
    (codePoint, index) => codePoint !== nextCodePoints[index],
  );
  const prefixLength = mismatchIndex === -1 ? previousCodePoints.length : mismatchIndex;
  return {
    type: 'text',
    deleteCount: previousCodePoints.length - prefixLength,
    text: nextCodePoints.slice(prefixLength).join(''),
  };
}
