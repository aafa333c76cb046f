import type { CameraFacing, MediaTrack } from './MediaTrack';

/** A connection's transceivers, in the order of their media sections. */
export const TRACK_SLOTS = ['microphone', 'camera', 'screen'] as const;
export type TrackSlot = (typeof TRACK_SLOTS)[number];

export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}

export interface SenderLimits {
  /** Bits per second. */
  maxBitrate: number;
  degradationPreference?: 'balanced' | 'maintain-resolution';
}

/** The fields of the W3C statistics that the app reads. */
export interface StatsEntry {
  id: string;
  type: string;
  kind?: string;
  selectedCandidatePairId?: string;
  localCandidateId?: string;
  remoteCandidateId?: string;
  candidateType?: string;
  relayProtocol?: string;
  /** Seconds. */
  currentRoundTripTime?: number;
  responsesReceived?: number;
  packetsReceived?: number;
  totalSamplesReceived?: number;
  concealedSamples?: number;
  framesDecoded?: number;
}

/** Nothing is reported after `PeerConnection.close`. */
export interface PeerConnectionListener {
  onCandidate: (candidate: string) => void;
  onConnected: () => void;
  onFailed: () => void;
  onData: (text: string) => void;
  onDataChannelClosed: () => void;
}

/**
 * One bundled WebRTC connection with one reliable data channel. It plays the remote audio itself.
 * After `close`, the asynchronous methods reject.
 */
export interface PeerConnection {
  addTransceiver(kind: MediaTrack['kind']): void;
  /** Creates an offer, sets it as the local description and returns its SDP. */
  createOffer(): Promise<string>;
  /** Applies an offer, then creates, sets and returns the answer. */
  answerOffer(sdp: string): Promise<string>;
  applyAnswer(sdp: string): Promise<void>;
  addCandidate(candidate: string): Promise<void>;
  setLocalTrack(slot: TrackSlot, track: MediaTrack | null): Promise<void>;
  setSenderLimits(slot: TrackSlot, limits: SenderLimits): Promise<void>;
  /** Requires an active media section. The handle is valid until `close`. */
  getRemoteTrack(slot: TrackSlot): MediaTrack;
  /** Discards `text` unless the data channel is open. */
  sendData(text: string): void;
  getStats(): Promise<StatsEntry[]>;
  close(): void;
}

export interface WebRtc {
  createPeerConnection(iceServers: IceServer[], listener: PeerConnectionListener): PeerConnection;
  /** `deviceId` is the id of a `CaptureDevice`. Only a desktop passes it. */
  openMicrophone(deviceId?: string): Promise<MediaTrack>;
  openCamera(facing: CameraFacing, deviceId?: string): Promise<MediaTrack>;
}
