import { z } from 'zod/v3';

import type { InputRefusal, ScreenPoint } from './remoteInput';

export const POINTER_DURATION_MS = 3000;

const controlStateSchema = z.enum(['none', 'requested', 'granted', 'denied', 'stopped']);
export type ControlState = z.infer<typeof controlStateSchema>;

const screenLengthSchema = z.number().min(1).max(100_000);

/** The sharer's authoritative state, which it sends to the viewer after every change. */
export const shareStatusSchema = z.object({
  id: z.string().uuid(),
  screenSize: z.object({ width: screenLengthSchema, height: screenLengthSchema }),
  /** Increases on rotation and on navigation inside the app, which makes earlier input stale. */
  layoutRevision: z.number().int(),
  isControllable: z.boolean(),
  controlState: controlStateSchema,
  /** The request that `controlState` refers to, counted from 1. */
  requestNumber: z.number().int(),
  /** True after Allow while the accessibility service is disabled. */
  isAwaitingPermission: z.boolean(),
  /** Random for each Allow, and null unless `controlState` is `granted`. */
  grantId: z.string().uuid().nullable(),
  /** The sharer's wall time in milliseconds. */
  grantedAt: z.number().nullable(),
});
export type ShareStatus = z.infer<typeof shareStatusSchema>;

export interface ScreenShare extends ShareStatus {
  callId: string;
  sharer: 'me' | 'them';
}

export interface ScreenShareState {
  share: ScreenShare | null;
  /** The state of the system's consent prompt. */
  captureRequest: 'pending' | 'denied' | null;
  /** The marker that the UI draws. It is null while a `PointerOverlay` draws the marker. */
  pointer: ScreenPoint | null;
  /** Why the sharer did not apply the viewer's last input. */
  inputRefusal: InputRefusal | null;
}

/** True from the consent prompt onwards, so that secrets are hidden before the first frame. */
export function isOwnScreenExposed({ share, captureRequest }: ScreenShareState): boolean {
  return share?.sharer === 'me' || captureRequest === 'pending';
}

export function isRequestedOrGranted(controlState: ControlState): boolean {
  return controlState === 'requested' || controlState === 'granted';
}

export const STOPPED_CONTROL = {
  controlState: 'stopped',
  isAwaitingPermission: false,
  grantId: null,
  grantedAt: null,
} as const satisfies Partial<ShareStatus>;
