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

import type { RtcBindings, RtcConnection, RtcDataChannel, RtcTransceiver } from './webRtcApi';

/** `PeerConnection` over the W3C API, for both the browser and react-native-webrtc. */
export class StandardPeerConnection<Track> implements PeerConnection {
  private connection: RtcConnection<Track> | null;
  private listener: PeerConnectionListener | null;
  private readonly channel: RtcDataChannel;
  private readonly remoteTracks = new Map<TrackSlot, MediaTrack>();

  constructor(
    private readonly bindings: RtcBindings<Track>,
    iceServers: IceServer[],
    listener: PeerConnectionListener,
  ) {
    const connection = bindings.createConnection({
      // react-native-webrtc mutates these objects.
      iceServers: iceServers.map((server) => ({ ...server })),
      bundlePolicy: 'max-bundle',
    });
    this.connection = connection;
    this.listener = listener;

    connection.addEventListener('icecandidate', ({ candidate }) => {
      if (candidate?.candidate) this.listener?.onCandidate(candidate.candidate);
    });
    // `disconnected` is not reported, because it also occurs on live, overloaded links.
    connection.addEventListener('connectionstatechange', () => {
      if (connection.connectionState === 'connected') this.listener?.onConnected();
      if (connection.connectionState === 'failed') this.listener?.onFailed();
    });

    this.channel = connection.createDataChannel('signals', { negotiated: true, id: 0 });
    this.channel.addEventListener('message', ({ data }) => {
      if (typeof data === 'string') this.listener?.onData(data);
    });
    this.channel.addEventListener('close', () => this.listener?.onDataChannelClosed());
  }

  addTransceiver(kind: MediaTrack['kind']): void {
    this.getOpenConnection().addTransceiver(kind, { direction: 'sendrecv' });
  }

  createOffer(): Promise<string> {
    return this.createLocalDescription();
  }

  async answerOffer(sdp: string): Promise<string> {
    await this.getOpenConnection().setRemoteDescription({ type: 'offer', sdp });
    for (const transceiver of this.getOpenConnection().getTransceivers()) {
      transceiver.direction = 'sendrecv';
    }
    return this.createLocalDescription();
  }

  async applyAnswer(sdp: string): Promise<void> {
    await this.getOpenConnection().setRemoteDescription({ type: 'answer', sdp });
  }

  async addCandidate(candidate: string): Promise<void> {
    await this.getOpenConnection().addIceCandidate({ candidate, sdpMLineIndex: 0 });
  }

  async setLocalTrack(slot: TrackSlot, track: MediaTrack | null): Promise<void> {
    const { sender } = this.getTransceiver(slot);
    const source = track && this.bindings.unwrapTrack(track);
    await sender.replaceTrack(source);
    // On failure, react-native-webrtc resolves and keeps the previous track.
    if (sender.track !== source) throw new Error(`replaceTrack failed for slot ${slot}`);
  }

  async setSenderLimits(slot: TrackSlot, limits: SenderLimits): Promise<void> {
    const { sender } = this.getTransceiver(slot);
    const parameters = sender.getParameters();
    for (const encoding of parameters.encodings) encoding.maxBitrate = limits.maxBitrate;
    if (limits.degradationPreference) {
      parameters.degradationPreference = limits.degradationPreference;
    }
    await sender.setParameters(parameters);
  }

  getRemoteTrack(slot: TrackSlot): MediaTrack {
    const source = this.getTransceiver(slot).receiver.track;
    if (!source) throw new Error(`The receiver of slot ${slot} has no track`);
    const track = this.remoteTracks.get(slot) ?? this.bindings.wrapRemoteTrack(source);
    this.remoteTracks.set(slot, track);
    return track;
  }

  sendData(text: string): void {
    if (this.connection && this.channel.readyState === 'open') this.channel.send(text);
  }

  async getStats(): Promise<StatsEntry[]> {
    const report = await this.getOpenConnection().getStats();
    return [...report.values()] as StatsEntry[];
  }

  close(): void {
    this.listener = null;
    // On Android, releasing a stream throws once the connection has disposed of its track.
    for (const track of this.remoteTracks.values()) track.release();
    this.connection?.close();
    this.connection = null;
  }

  /**
   * Every use goes through here, also after an `await`: on Android, a call on a closed connection
   * throws a native exception that ends the process.
   */
  private getOpenConnection(): RtcConnection<Track> {
    if (!this.connection) throw new Error('The peer connection is closed');
    return this.connection;
  }

  private getTransceiver(slot: TrackSlot): RtcTransceiver<Track> {
    const transceiver = this.getOpenConnection().getTransceivers()[TRACK_SLOTS.indexOf(slot)];
    if (!transceiver) throw new Error(`The connection has no transceiver for slot ${slot}`);
    return transceiver;
  }

  private async createLocalDescription(): Promise<string> {
    await this.getOpenConnection().setLocalDescription();
    const description = this.getOpenConnection().localDescription;
    if (!description) throw new Error('localDescription is null after setLocalDescription');
    return description.sdp;
  }
}
