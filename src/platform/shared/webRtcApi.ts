/** The subset of the W3C WebRTC API that browsers and react-native-webrtc both implement. */

import type { CameraFacing, MediaTrack } from '@/platform/MediaTrack';
import type { IceServer } from '@/platform/WebRtc';

export interface RtcSendParameters {
  encodings: { maxBitrate?: number | null }[];
  degradationPreference?: string | null;
}

export interface RtcTransceiver<Track> {
  direction: string;
  readonly receiver: { readonly track: Track | null };
  readonly sender: {
    readonly track: Track | null;
    replaceTrack(track: Track | null): Promise<void>;
    getParameters(): RtcSendParameters;
    setParameters(parameters: RtcSendParameters): Promise<void>;
  };
}

export interface RtcDataChannel {
  readonly readyState: string;
  send(text: string): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  addEventListener(type: 'close', listener: () => void): void;
}

export interface RtcConnection<Track> {
  readonly connectionState: string;
  readonly localDescription: { readonly sdp: string } | null;
  addTransceiver(kind: MediaTrack['kind'], init: { direction: 'sendrecv' }): unknown;
  getTransceivers(): RtcTransceiver<Track>[];
  createDataChannel(label: string, init: { negotiated: boolean; id: number }): RtcDataChannel;
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: { type: 'offer' | 'answer'; sdp: string }): Promise<void>;
  addIceCandidate(candidate: { candidate: string; sdpMLineIndex: number }): Promise<void>;
  getStats(): Promise<{ values(): Iterable<unknown> }>;
  close(): void;
  addEventListener(
    type: 'icecandidate',
    listener: (event: { candidate: { candidate: string } | null }) => void,
  ): void;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
}

export interface RtcConfiguration {
  iceServers: IceServer[];
  bundlePolicy: 'max-bundle';
}

/** What differs between the platforms. */
export interface RtcBindings<Track> {
  createConnection(configuration: RtcConfiguration): RtcConnection<Track>;
  wrapRemoteTrack(track: Track): MediaTrack;
  unwrapTrack(track: MediaTrack): Track;
}

interface CameraConstraints {
  facingMode: string;
  width: number;
  height: number;
  frameRate: number;
}

/** VGA at 24 frames a second, which inexpensive phones can encode in software. */
export function getCameraConstraints(facing: CameraFacing): CameraConstraints {
  const facingMode = facing === 'front' ? 'user' : 'environment';
  return { facingMode, width: 640, height: 480, frameRate: 24 };
}
