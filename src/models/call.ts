import { z } from 'zod/v3';

import type { CameraFacing, MediaTrack } from '@/platform/MediaTrack';

/** In ascending order of bandwidth. */
export const callModeSchema = z.enum(['economy', 'voice', 'video']);
export type CallMode = z.infer<typeof callModeSchema>;

export type CallPath = 'direct' | 'relayed';

/** `connecting` lasts from Answer until the media connection is up. */
export type OngoingCallState = 'calling' | 'ringing' | 'connecting' | 'active' | 'reconnecting';
/** `missed` is any call that nobody answered, in either direction. */
export type FinalCallState = 'ended' | 'missed' | 'declined' | 'busy' | 'failed';
export type CallState = OngoingCallState | FinalCallState;

export const callEndReasonSchema = z.enum([
  'local_hangup',
  'remote_hangup',
  'no_answer',
  'declined',
  'busy',
  'answered_elsewhere',
  'declined_elsewhere',
  // Both contacts called at once, and the other call continues.
  'superseded',
  'connection_failed',
  'connection_lost',
  'media_failed',
]);
export type CallEndReason = z.infer<typeof callEndReasonSchema>;

/** What to offer the user while the link is too weak for the current mode. */
export type CallSuggestion = 'economy' | 'push_to_talk';

/** What each side of a call reports about itself. */
export interface ParticipantStatus {
  isMuted: boolean;
  isCameraOn: boolean;
  /** For the caller, it is true from the start of a call that is going to be recorded. */
  isRecording: boolean;
}

/**
 * The remote tracks are replaced whenever the call is re-routed. A remote video track also exists
 * while the other side sends no frames, so show the camera only if `remote.isCameraOn`.
 */
export interface CallTracks {
  microphone: MediaTrack | null;
  camera: MediaTrack | null;
  screen: MediaTrack | null;
}

export interface Call {
  id: string;
  contactId: string;
  direction: 'in' | 'out';
  /** Shared by both sides. It becomes `video` when either side turns its camera on. */
  mode: CallMode;
  state: CallState;
  endReason: CallEndReason | null;
  path: CallPath | null;
  /** Wall time in milliseconds, like `connectedAt` and `endedAt`. */
  startedAt: number;
  connectedAt: number | null;
  endedAt: number | null;
  /** The origin of the running duration, on `Clock.getMonotonicTimeMs`. */
  connectedAtMonotonicMs: number | null;
  /** The connected time. It is 0 until the call ends. */
  durationMs: number;
  local: ParticipantStatus;
  remote: ParticipantStatus;
  localTracks: CallTracks;
  remoteTracks: CallTracks;
  /** True once a frame has been decoded since the other side turned its camera on. */
  hasRemoteVideo: boolean;
  hasHeadset: boolean;
  isSpeakerOn: boolean;
  /** True while the local camera is on or opening. `local.isCameraOn` is true once it is open. */
  isCameraRequested: boolean;
  cameraFacing: CameraFacing;
  suggestion: CallSuggestion | null;
}

const FINAL_STATES: readonly CallState[] = ['ended', 'missed', 'declined', 'busy', 'failed'];

export function isFinalCallState(state: CallState): state is FinalCallState {
  return FINAL_STATES.includes(state);
}

export function isConnectedCallState(state: CallState): boolean {
  return state === 'active' || state === 'reconnecting';
}

/** True for an incoming call before Answer, when the microphone must stay closed. */
export function isAwaitingLocalAnswer(call: Call): boolean {
  return call.direction === 'in' && call.state === 'ringing';
}

/** True while either side records. */
export function isBeingRecorded({ state, local, remote }: Call): boolean {
  return isConnectedCallState(state) && (local.isRecording || remote.isRecording);
}

export const NO_TRACKS: CallTracks = { microphone: null, camera: null, screen: null };

/** Returns a call in its initial state, `calling`. */
export function createCall(
  fields: Pick<Call, 'id' | 'contactId' | 'direction' | 'mode' | 'startedAt'>,
): Call {
  const status = { isMuted: false, isCameraOn: false, isRecording: false };
  return {
    ...fields,
    state: 'calling',
    endReason: null,
    path: null,
    connectedAt: null,
    endedAt: null,
    connectedAtMonotonicMs: null,
    durationMs: 0,
    local: status,
    remote: status,
    localTracks: NO_TRACKS,
    remoteTracks: NO_TRACKS,
    hasRemoteVideo: false,
    hasHeadset: false,
    isSpeakerOn: fields.mode === 'video',
    isCameraRequested: false,
    cameraFacing: 'front',
    suggestion: null,
  };
}
