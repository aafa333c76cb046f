/** The wire formats of a call: its invite, and the signals that follow. */

import { z } from 'zod/v3';

import { callEndReasonSchema, callModeSchema } from './call';
import { keySchema } from './identity';
import type { Schema } from './parsing';
import type { PayloadType } from './payload';

/** firestore.rules enforces the same limit. */
export const MAX_SIGNAL_CIPHERTEXT_LENGTH = 32 * 1024;
/** The rules do not see a signal that travels on a data channel. */
export const signalCiphertextSchema = z.string().max(MAX_SIGNAL_CIPHERTEXT_LENGTH);

/** Travels through the ratchet session with each of the contact's devices. */
const callInviteSchema = z.object({
  callId: z.string().uuid(),
  mode: callModeSchema,
  callKey: keySchema,
  isRecorded: z.boolean(),
});
export type CallInvite = z.infer<typeof callInviteSchema>;

export const CALL_INVITE_PAYLOAD: PayloadType<CallInvite> = {
  name: 'call_invite',
  schema: callInviteSchema,
};

/** After the call, tells the contact's other devices that one of them answered or declined. */
const callOutcomeReportSchema = z.object({
  callId: z.string().uuid(),
  endReason: callEndReasonSchema.extract(['answered_elsewhere', 'declined_elsewhere']),
});
export type CallOutcomeReport = z.infer<typeof callOutcomeReportSchema>;

export const CALL_OUTCOME_PAYLOAD: PayloadType<CallOutcomeReport> = {
  name: 'call_outcome',
  schema: callOutcomeReportSchema,
};

const counterSchema = z.number().int().nonnegative().safe();

export const callSignalSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('call_ready') }),
  z.object({ type: z.literal('ringing') }),
  z.object({ type: z.literal('accept') }),
  z.object({ type: z.literal('hangup'), reason: callEndReasonSchema }),
  z.object({ type: z.literal('sdp_offer'), connectionId: counterSchema, sdp: z.string() }),
  z.object({ type: z.literal('sdp_answer'), connectionId: counterSchema, sdp: z.string() }),
  z.object({ type: z.literal('candidate'), connectionId: counterSchema, candidate: z.string() }),
  z.object({ type: z.literal('reconnect_request'), connectionId: counterSchema }),
  z.object({ type: z.literal('mode'), mode: callModeSchema, revision: counterSchema }),
  z.object({
    type: z.literal('status'),
    status: z.object({ isMuted: z.boolean(), isCameraOn: z.boolean(), isRecording: z.boolean() }),
  }),
  z.object({ type: z.literal('message'), topic: z.string().max(64), body: z.unknown() }),
]);
export type CallSignal = z.infer<typeof callSignalSchema>;

/** The signals that set up or replace a WebRTC connection. */
export type ConnectionSignal = Extract<CallSignal, { connectionId: number }>;

export const sequencedSignalSchema = z.object({
  sequence: counterSchema,
  signal: callSignalSchema,
});
export type SequencedSignal = z.infer<typeof sequencedSignalSchema>;

/** With `both`, the first copy to arrive is used. `data_channel` alone is lost while it is closed. */
export type SignalRoute = 'server' | 'data_channel' | 'both';

/** A typed stream of messages that a feature exchanges during a connected call. */
export interface CallTopic<Body> {
  name: string;
  schema: Schema<Body>;
  route: SignalRoute;
}
