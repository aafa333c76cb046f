import { randomUUID } from 'node:crypto';

import { type MediaDescription, parse } from 'sdp-transform';

import type { CallPath } from '@/models/call';
import type { MediaTrack } from '@/platform/MediaTrack';
import {
  type IceServer,
  type PeerConnection,
  type PeerConnectionListener,
  type SenderLimits,
  type StatsEntry,
  TRACK_SLOTS,
  type TrackSlot,
} from '@/platform/WebRtc';

import { FakeMediaTrack } from './FakeMediaTrack';

/** One device's media network. A path works if it is open on both devices. */
export interface FakeLinkConditions {
  openPaths: CallPath[];
  roundTripTimeMs: number;
  concealedRatio: number;
}

const SAMPLES_PER_POLL = 12_000;
const SECTION_LINES: Record<string, string[]> = {
  audio: [
    'm=audio 9 UDP/TLS/RTP/SAVPF 111 63',
    'a=rtpmap:111 opus/48000/2',
    'a=fmtp:111 minptime=10',
    'a=rtpmap:63 red/48000/2',
  ],
  video: ['m=video 9 UDP/TLS/RTP/SAVPF 96', 'a=rtpmap:96 VP8/90000'],
};

/** The open connections of all fake devices, by the ICE username fragment in their SDP. */
const openConnections = new Map<string, FakePeerConnection>();

/** Connects once both sides have a description and a candidate. It uses no timers. */
export class FakePeerConnection implements PeerConnection {
  readonly senderLimits = new Map<TrackSlot, SenderLimits>();
  /** The media sections of the remote description, as last applied. */
  remoteSections: MediaDescription[] = [];
  private readonly usernameFragment = randomUUID();
  private readonly localTracks = new Map<TrackSlot, MediaTrack | null>();
  private readonly remoteTracks = new Map<TrackSlot, MediaTrack>();
  private kinds: string[] = [];
  private remoteUsernameFragment = '';
  private hasGathered = false;
  private hasRemoteCandidate = false;
  private path: CallPath | null = null;
  private framesDecoded = 0;
  private readonly audio = { packetsReceived: 0, totalSamplesReceived: 0, concealedSamples: 0 };

  constructor(
    readonly iceServers: IceServer[],
    private readonly listener: PeerConnectionListener,
    private readonly conditions: FakeLinkConditions,
  ) {
    openConnections.set(this.usernameFragment, this);
  }

  get isClosed(): boolean {
    return !openConnections.has(this.usernameFragment);
  }

  get hasRelay(): boolean {
    return this.iceServers.some(({ credential }) => credential !== undefined);
  }

  private get remote(): FakePeerConnection | undefined {
    return this.isClosed ? undefined : openConnections.get(this.remoteUsernameFragment);
  }

  isSending(slot: TrackSlot): boolean {
    const section = this.remoteSections[TRACK_SLOTS.indexOf(slot)];
    return section?.direction === 'sendrecv' && Boolean(this.localTracks.get(slot));
  }

  addTransceiver(kind: MediaTrack['kind']): void {
    this.kinds.push(kind);
  }

  createOffer(): Promise<string> {
    return this.runOperation(() => this.createDescription());
  }

  async answerOffer(sdp: string): Promise<string> {
    await this.applyAnswer(sdp);
    this.kinds = this.remoteSections.map(({ type }) => type);
    return this.createDescription();
  }

  applyAnswer(sdp: string): Promise<void> {
    return this.runOperation(() => {
      const { iceUfrag = '', media } = parse(sdp);
      this.remoteUsernameFragment = iceUfrag;
      this.remoteSections = media;
    });
  }

  addCandidate(): Promise<void> {
    return this.runOperation(() => {
      if (this.remoteSections.length === 0) throw new Error('The remote description is not set');
      this.hasRemoteCandidate = true;
      this.checkConnectivity();
    });
  }

  setLocalTrack(slot: TrackSlot, track: MediaTrack | null): Promise<void> {
    return this.runOperation(() => void this.localTracks.set(slot, track));
  }

  setSenderLimits(slot: TrackSlot, limits: SenderLimits): Promise<void> {
    return this.runOperation(() => void this.senderLimits.set(slot, limits));
  }

  getRemoteTrack(slot: TrackSlot): MediaTrack {
    const kind = slot === 'microphone' ? 'audio' : 'video';
    const track = this.remoteTracks.get(slot) ?? new FakeMediaTrack(kind, `remote ${slot}`);
    this.remoteTracks.set(slot, track);
    return track;
  }

  sendData(text: string): void {
    if (this.isPathOpen(this.path)) queueMicrotask(() => this.remote?.listener.onData(text));
  }

  /** Each call counts as one polling interval of received audio. */
  getStats(): Promise<StatsEntry[]> {
    return this.runOperation(() => {
      const isReceiving = this.isPathOpen(this.path) && this.remote?.isSending('microphone');
      const concealedRatio = isReceiving ? this.conditions.concealedRatio : 1;
      this.audio.packetsReceived += isReceiving ? 1 : 0;
      this.audio.totalSamplesReceived += SAMPLES_PER_POLL;
      this.audio.concealedSamples += SAMPLES_PER_POLL * concealedRatio;
      this.framesDecoded += isReceiving && this.remote?.isSending('camera') ? 1 : 0;
      const candidateType = this.path === 'relayed' ? 'relay' : 'host';
      return [
        { id: 'transport', type: 'transport', selectedCandidatePairId: 'pair' },
        { id: 'local', type: 'local-candidate', candidateType },
        { id: 'audio', type: 'inbound-rtp', kind: 'audio', ...this.audio },
        { id: 'video', type: 'inbound-rtp', kind: 'video', framesDecoded: this.framesDecoded },
        {
          id: 'pair',
          type: 'candidate-pair',
          localCandidateId: 'local',
          currentRoundTripTime: this.conditions.roundTripTimeMs / 1000,
          responsesReceived: this.audio.packetsReceived,
        },
      ];
    });
  }

  close(): void {
    const { remote } = this;
    if (remote && this.isPathOpen(this.path)) {
      queueMicrotask(() => {
        if (!remote.isClosed) remote.listener.onDataChannelClosed();
      });
    }
    openConnections.delete(this.usernameFragment);
  }

  /** Selects a path once. As in ICE, a direct path is preferred. */
  checkConnectivity(): void {
    const { remote } = this;
    if (this.path || !this.hasRemoteCandidate || !remote?.hasRemoteCandidate) return;
    const paths: CallPath[] = this.hasRelay || remote.hasRelay ? ['direct', 'relayed'] : ['direct'];
    this.path = remote.path = paths.find((path) => this.isPathOpen(path)) ?? null;
    if (!this.path) return;
    this.listener.onConnected();
    remote.listener.onConnected();
  }

  private isPathOpen(path: CallPath | null): boolean {
    return [this, this.remote].every((side) => path && side?.conditions.openPaths.includes(path));
  }

  private createDescription(): string {
    if (!this.hasGathered) this.listener.onCandidate('candidate:1 1 udp 1 127.0.0.1 9 typ host');
    this.hasGathered = true;
    const sessionLines = ['v=0', 'o=- 1 1 IN IP4 127.0.0.1', 's=-', 't=0 0'];
    const mediaLines = this.kinds.flatMap((kind) => SECTION_LINES[kind] ?? []);
    return [...sessionLines, `a=ice-ufrag:${this.usernameFragment}`, ...mediaLines].join('\r\n');
  }

  private async runOperation<Result>(operation: () => Result): Promise<Result> {
    await Promise.resolve();
    if (this.isClosed) throw new Error('The peer connection is closed');
    return operation();
  }
}
