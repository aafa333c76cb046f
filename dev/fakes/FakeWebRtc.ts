import type { CameraFacing, MediaTrack } from '@/platform/MediaTrack';
import type { IceServer, PeerConnectionListener, WebRtc } from '@/platform/WebRtc';

import { FakeMediaTrack } from './webRtc/FakeMediaTrack';
import { type FakeLinkConditions, FakePeerConnection } from './webRtc/FakePeerConnection';

/** One device's WebRTC in memory. It connects to every other `FakeWebRtc` of the process. */
export class FakeWebRtc implements WebRtc {
  /** Every connection created so far, including closed ones. */
  readonly connections: FakePeerConnection[] = [];
  /** Capture devices of these kinds fail to open. */
  failingKinds: MediaTrack['kind'][] = [];
  private cameraResumption = Promise.resolve();
  private readonly tracks: FakeMediaTrack[] = [];
  private readonly conditions: FakeLinkConditions = {
    openPaths: ['direct', 'relayed'],
    roundTripTimeMs: 100,
    concealedRatio: 0,
  };

  createPeerConnection(
    iceServers: IceServer[],
    listener: PeerConnectionListener,
  ): FakePeerConnection {
    const connection = new FakePeerConnection(iceServers, listener, this.conditions);
    this.connections.push(connection);
    return connection;
  }

  openMicrophone(): Promise<MediaTrack> {
    return this.openTrack('audio', 'microphone');
  }

  async openCamera(facing: CameraFacing): Promise<MediaTrack> {
    await this.cameraResumption;
    return this.openTrack('video', `${facing} camera`);
  }

  /** Keeps `openCamera` pending until the returned function is called. */
  suspendCamera(): () => void {
    let resumeCamera!: () => void;
    this.cameraResumption = new Promise((resolve) => (resumeCamera = resolve));
    return resumeCamera;
  }

  setConditions(changes: Partial<FakeLinkConditions>): void {
    Object.assign(this.conditions, changes);
    this.connections.forEach((connection) => connection.checkConnectivity());
  }

  /** Returns labels: `microphone`, `front camera` or `back camera`. */
  listOpenDevices(): string[] {
    const openTracks = this.tracks.filter(({ isReleased }) => !isReleased);
    return openTracks.map(({ label }) => label).sort();
  }

  private openTrack(kind: MediaTrack['kind'], label: string): Promise<MediaTrack> {
    if (this.failingKinds.includes(kind)) return Promise.reject(new Error(`${label} is in use`));
    const track = new FakeMediaTrack(kind, label);
    this.tracks.push(track);
    return Promise.resolve(track);
  }
}
