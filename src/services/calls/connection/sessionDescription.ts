/** The two edits that the engine makes to SDP. Local descriptions are applied unchanged. */
import { type MediaDescription, parse, parseParams, write } from 'sdp-transform';

import type { AudioProfile } from '@/services/calls/quality/audioProfiles';

/**
 * Variable-bitrate packet sizes depend on the speech, which leaks through the encryption.
 * With DTX, a muted microphone would be indistinguishable from a broken path.
 */
const OPUS_PARAMETERS = 'minptime=10;useinbandfec=1;cbr=1;usedtx=0';

export interface SendSettings {
  isAudioActive: boolean;
  isVideoActive: boolean;
  audioProfile: AudioProfile;
}

/** Despite its types, sdp-transform gives a number for any field that consists of digits. */
function findPayloadTypes(section: MediaDescription, codecNames: string[]): number[] {
  return codecNames.flatMap((name) =>
    section.rtp
      .filter(({ codec }) => String(codec).toLowerCase() === name)
      .map(({ payload }) => payload),
  );
}

/** The first of `payloadTypes` becomes the preferred codec. */
function retainPayloadTypes(section: MediaDescription, payloadTypes: number[]): void {
  const isRetained = ({ payload }: { payload: number | string }): boolean =>
    payloadTypes.includes(Number(payload));
  section.payloads = payloadTypes.join(' ');
  section.rtp = section.rtp.filter(isRetained);
  section.fmtp = section.fmtp.filter(isRetained);
  section.rtcpFb = section.rtcpFb?.filter(isRetained);
}

function compactAudioSection(section: MediaDescription): void {
  retainPayloadTypes(section, findPayloadTypes(section, ['opus', 'red']));
  section.ext = [];
  section.rtcpFb = [];
}

function compactVideoSection(section: MediaDescription): void {
  const codecTypes = findPayloadTypes(section, ['vp8']);
  const retransmissionTypes = section.fmtp
    .filter(({ config }) => codecTypes.includes(Number(parseParams(String(config)).apt)))
    .map(({ payload }) => payload);
  retainPayloadTypes(section, [...codecTypes, ...retransmissionTypes]);
}

/**
 * Prepares a local description for the other side. Removing unused codecs shortens call set-up on
 * a weak link. Removing audio header extensions and transport-cc feedback lowers the wire rate.
 */
export function compactDescription(sdp: string): string {
  const description = parse(sdp);
  for (const section of description.media) {
    if (section.type === 'audio') compactAudioSection(section);
    if (section.type === 'video') compactVideoSection(section);
  }
  return write(description);
}

function applyAudioProfile(section: MediaDescription, profile: AudioProfile): void {
  const codecNames = profile.hasRedundancy ? ['red', 'opus'] : ['opus', 'red'];
  retainPayloadTypes(section, findPayloadTypes(section, codecNames));
  section.ptime = profile.packetTimeMs;
  const opusTypes = findPayloadTypes(section, ['opus']);
  for (const format of section.fmtp) {
    if (opusTypes.includes(format.payload)) format.config = OPUS_PARAMETERS;
  }
}

/** WebRTC configures its senders from the remote description, so this sets what this side sends. */
export function applySendSettings(remoteSdp: string, settings: SendSettings): string {
  const description = parse(remoteSdp);
  for (const section of description.media) {
    if (section.type === 'audio') {
      section.direction = settings.isAudioActive ? 'sendrecv' : 'inactive';
      applyAudioProfile(section, settings.audioProfile);
    }
    if (section.type === 'video') {
      section.direction = settings.isVideoActive ? 'sendrecv' : 'inactive';
    }
  }
  return write(description);
}

export function hasVideoSection(sdp: string): boolean {
  return parse(sdp).media.some(({ type }) => type === 'video');
}

/** ICE-TCP candidates double the signalling and do not cross NATs. TURN over TCP yields UDP ones. */
export function isUdpCandidate(candidate: string): boolean {
  const [, , transport] = candidate.split(' ');
  return transport?.toLowerCase() === 'udp';
}
