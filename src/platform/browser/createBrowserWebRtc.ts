import type { MediaTrack } from '@/platform/MediaTrack';
import { StandardPeerConnection } from '@/platform/shared/StandardPeerConnection';
import { getCameraConstraints, type RtcBindings } from '@/platform/shared/webRtcApi';
import type { WebRtc } from '@/platform/WebRtc';

import { BrowserMediaTrack, unwrapBrowserTrack } from './BrowserMediaTrack';

/** A browser plays a remote audio track only through a media element. */
class PlayingAudioTrack extends BrowserMediaTrack {
  private readonly element = new Audio();

  constructor(source: MediaStreamTrack) {
    super(source);
    this.element.autoplay = true;
    this.element.srcObject = new MediaStream([source]);
  }

  override release(): void {
    this.element.srcObject = null;
    super.release();
  }
}

const bindings: RtcBindings<MediaStreamTrack> = {
  createConnection: (configuration) => new RTCPeerConnection(configuration),
  wrapRemoteTrack: (track) =>
    track.kind === 'audio' ? new PlayingAudioTrack(track) : new BrowserMediaTrack(track),
  unwrapTrack: unwrapBrowserTrack,
};

async function openTrack(constraints: MediaStreamConstraints): Promise<MediaTrack> {
  const [track] = (await navigator.mediaDevices.getUserMedia(constraints)).getTracks();
  if (!track) throw new Error('getUserMedia returned no track');
  return new BrowserMediaTrack(track);
}

export function createBrowserWebRtc(): WebRtc {
  return {
    createPeerConnection: (iceServers, listener) =>
      new StandardPeerConnection(bindings, iceServers, listener),
    openMicrophone: (deviceId) => openTrack({ audio: { deviceId: { exact: deviceId } } }),
    openCamera: (facing, deviceId) =>
      openTrack({ video: { ...getCameraConstraints(facing), deviceId: { exact: deviceId } } }),
  };
}
