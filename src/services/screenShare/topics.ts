/**
 * The messages of a screen share. A newer message can overtake and suppress an older one of its
 * topic, so the status and the request each carry a whole state and not a change.
 */
import { z } from 'zod/v3';

import type { CallTopic } from '@/models/callSignal';
import {
  type InputRefusal,
  inputRefusalSchema,
  remoteInputSchema,
  screenPointSchema,
} from '@/models/remoteInput';
import { type ShareStatus, shareStatusSchema } from '@/models/screenShare';

const controlRequestSchema = z.object({
  shareId: z.string(),
  requestNumber: z.number().int().positive(),
  /** The viewer cancelled the request, or stopped the control that followed it. */
  isWithdrawn: z.boolean(),
  /** The viewer's monotonic time. */
  sentAtMs: z.number(),
});
export type ControlRequest = z.infer<typeof controlRequestSchema>;

const pointerMessageSchema = z.object({
  shareId: z.string(),
  layoutRevision: z.number(),
  point: screenPointSchema,
});
export type PointerMessage = z.infer<typeof pointerMessageSchema>;

const inputMessageSchema = z.object({
  grantId: z.string(),
  layoutRevision: z.number(),
  sentAtMs: z.number(),
  input: remoteInputSchema,
});
export type InputMessage = z.infer<typeof inputMessageSchema>;

/** Null ends the share. */
export const SHARE_STATUS: CallTopic<ShareStatus | null> = {
  name: 'share_status',
  schema: shareStatusSchema.nullable(),
  route: 'both',
};

export const CONTROL_REQUEST: CallTopic<ControlRequest> = {
  name: 'control_request',
  schema: controlRequestSchema,
  route: 'both',
};

export const POINTER: CallTopic<PointerMessage> = {
  name: 'share_pointer',
  schema: pointerMessageSchema,
  route: 'both',
};

export const REMOTE_INPUT: CallTopic<InputMessage> = {
  name: 'remote_input',
  schema: inputMessageSchema,
  route: 'data_channel',
};

export const INPUT_REFUSAL: CallTopic<InputRefusal> = {
  name: 'input_refusal',
  schema: inputRefusalSchema,
  route: 'data_channel',
};
