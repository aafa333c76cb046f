import { type CallMode, type CallTracks, NO_TRACKS } from '@/models/call';
import type { ConnectionSignal } from '@/models/callSignal';
import { SerialQueue } from '@/models/SerialQueue';
import type { MediaTrack } from '@/platform/MediaTrack';
import {
  type IceServer,
  type PeerConnection,
  type PeerConnectionListener,
  type SenderLimits,
  TRACK_SLOTS,
  type TrackSlot,
} from '@/platform/WebRtc';
import type { CallDependencies } from '@/services/calls/CallDependencies';
import type { AudioProfile } from '@/services/calls/quality/audioProfiles';

import { type ConnectionStats, summarizeStats } from './connectionStats';
import { applySendSettings, compactDescription, isUdpCandidate } from './sessionDescription';

const VIDEO_LIMITS: Record<'camera' | 'screen', SenderLimits> = {
  camera: { maxBitrate: 700_000, degradationPreference: 'balanced' },
  screen: { maxBitrate: 1_000_000, degradationPreference: 'maintain-resolution' },
};

export interface MediaSettings {
  isAnswered: boolean;
  mode: CallMode;
  audioProfile: AudioProfile;
  localTracks: CallTracks;
}

interface MediaConnectionOptions {
  id: number;
  isOfferer: boolean;
  hasVideo: boolean;
  iceServers: Promise<IceServer[]>;
  listener: Omit<PeerConnectionListener, 'onCandidate'>;
  getSettings: () => MediaSettings;
  sendSignal: (signal: ConnectionSignal) => void;
  onRemoteTracksChange: () => void;
}

/**
 * One WebRTC connection. It exchanges one offer and one answer. Later changes of `MediaSettings`
 * repeat that negotiation locally with an edited remote description, and need no signalling.
 */
export class MediaConnection {
  readonly id: number;
  readonly hasVideo: boolean;
  remoteTracks = NO_TRACKS;
  private readonly queue = new SerialQueue();
  private readonly sentTracks = { ...NO_TRACKS };
  private peer: PeerConnection | null = null;
  private isClosed = false;
  private isDescriptionSent = false;
  /** The other side can apply a candidate only after the description. */
  private readonly earlyCandidates: string[] = [];
  private remoteSdp: string | null = null;
  private appliedSdp: string | null = null;

  constructor(
    private readonly dependencies: CallDependencies,
    private readonly options: MediaConnectionOptions,
  ) {
    this.id = options.id;
    this.hasVideo = options.hasVideo;
    this.enqueueTask(() => this.createPeer());
    if (options.isOfferer) this.enqueuePeerTask((peer) => this.sendOffer(peer));
  }

  receiveDescription(sdp: string): void {
    this.enqueuePeerTask(async (peer) => {
      this.remoteSdp = sdp;
      await this.applySettings(peer);
    });
  }

  receiveCandidate(candidate: string): void {
    this.enqueuePeerTask((peer) => peer.addCandidate(candidate));
  }

  refreshSettings(): void {
    this.enqueuePeerTask((peer) => this.applySettings(peer));
  }

  async getStats(): Promise<ConnectionStats | null> {
    return this.peer && summarizeStats(await this.peer.getStats());
  }

  sendData(text: string): void {
    this.peer?.sendData(text);
  }

  close(): void {
    this.isClosed = true;
    this.peer?.close();
    this.peer = null;
  }

  private async createPeer(): Promise<void> {
    const iceServers = await this.options.iceServers;
    if (this.isClosed) return;
    this.peer = this.dependencies.webRtc.createPeerConnection(iceServers, {
      ...this.options.listener,
      onCandidate: (candidate) => this.sendCandidate(candidate),
    });
  }

  private async sendOffer(peer: PeerConnection): Promise<void> {
    for (const slot of this.getSlots()) {
      peer.addTransceiver(slot === 'microphone' ? 'audio' : 'video');
    }
    this.sendDescription('sdp_offer', await peer.createOffer());
  }

  private sendDescription(type: 'sdp_offer' | 'sdp_answer', sdp: string): void {
    this.options.sendSignal({ type, connectionId: this.id, sdp: compactDescription(sdp) });
    this.isDescriptionSent = true;
    for (const candidate of this.earlyCandidates.splice(0)) this.sendCandidate(candidate);
  }

  private sendCandidate(candidate: string): void {
    if (!isUdpCandidate(candidate)) return;
    if (!this.isDescriptionSent) this.earlyCandidates.push(candidate);
    else this.options.sendSignal({ type: 'candidate', connectionId: this.id, candidate });
  }

  private async applySettings(peer: PeerConnection): Promise<void> {
    if (this.remoteSdp === null) return;
    const { isAnswered, mode, audioProfile, localTracks } = this.options.getSettings();
    const isVideoActive = isAnswered && mode !== 'economy';
    await this.negotiateDescription(
      peer,
      applySendSettings(this.remoteSdp, { isAudioActive: isAnswered, isVideoActive, audioProfile }),
    );

    // The caller's microphone is attached to its inactive section, so Answer only activates it.
    const remoteTracks = { ...NO_TRACKS };
    for (const slot of this.getSlots()) {
      const isAudio = slot === 'microphone';
      if (!isAudio && !isVideoActive) continue;
      const limits = isAudio ? { maxBitrate: audioProfile.bitrate } : VIDEO_LIMITS[slot];
      if (isAnswered) remoteTracks[slot] = peer.getRemoteTrack(slot);
      await this.updateSender(peer, slot, localTracks[slot], limits);
    }
    if (TRACK_SLOTS.some((slot) => remoteTracks[slot] !== this.remoteTracks[slot])) {
      this.remoteTracks = remoteTracks;
      this.options.onRemoteTracksChange();
    }
  }

  /** Each call waits for WebRTC's threads, so the track goes first and an unused sender is skipped. */
  private async updateSender(
    peer: PeerConnection,
    slot: TrackSlot,
    track: MediaTrack | null,
    limits: SenderLimits,
  ): Promise<void> {
    if (track !== this.sentTracks[slot]) await peer.setLocalTrack(slot, track);
    this.sentTracks[slot] = track;
    if (track) await peer.setSenderLimits(slot, limits);
  }

  private async negotiateDescription(peer: PeerConnection, sdp: string): Promise<void> {
    if (sdp === this.appliedSdp) return;
    const isFirstNegotiation = this.appliedSdp === null;
    if (this.options.isOfferer) {
      if (!isFirstNegotiation) await peer.createOffer();
      await peer.applyAnswer(sdp);
    } else {
      const answer = await peer.answerOffer(sdp);
      if (isFirstNegotiation) this.sendDescription('sdp_answer', answer);
    }
    this.appliedSdp = sdp;
  }

  private getSlots(): readonly TrackSlot[] {
    return this.hasVideo ? TRACK_SLOTS : ['microphone'];
  }

  private enqueuePeerTask(task: (peer: PeerConnection) => void | Promise<void>): void {
    this.enqueueTask(async () => {
      if (this.peer) await task(this.peer);
    });
  }

  /** A failed task leaves the connection without audio, which the call's timeouts handle. */
  private enqueueTask(task: () => Promise<void>): void {
    this.queue.runTask(task).catch((error: unknown) => {
      // Closing the connection makes a running task reject.
      if (!this.isClosed) this.dependencies.crashLog.recordError('calls.negotiate', error);
    });
  }
}
