import {
  mediaDevices,
  MediaStream,
  type MediaStreamTrack,
  RTCPeerConnection,
} from 'react-native-webrtc';

import type { MediaTrack } from '@/platform/MediaTrack';
import { StandardPeerConnection } from '@/platform/shared/StandardPeerConnection';
import { getCameraConstraints, type RtcBindings } from '@/platform/shared/webRtcApi';
import type { WebRtc } from '@/platform/WebRtc';

import { requireNativeTrack, NativeMediaTrack } from './NativeMediaTrack';

type Constraints = Parameters<typeof mediaDevices.getUserMedia>[0];

const bindings: RtcBindings<MediaStreamTrack> = {
  createConnection: (configuration) => new RTCPeerConnection(configuration),
  wrapRemoteTrack: (track) => new NativeMediaTrack(track, new MediaStream([track])),
  unwrapTrack: (track) => requireNativeTrack(track).source,
};

async function openTrack(constraints: Constraints): Promise<MediaTrack> {
  const stream = await mediaDevices.getUserMedia(constraints);
  const [track] = stream.getTracks();
  if (!track) throw new Error('getUserMedia returned no track');
  return new NativeMediaTrack(track, stream);
}

export function createNativeWebRtc(): WebRtc {
  return {
    createPeerConnection: (iceServers, listener) =>
      new StandardPeerConnection(bindings, iceServers, listener),
    openMicrophone: () => openTrack({ audio: true }),
    openCamera: (facing) => openTrack({ video: getCameraConstraints(facing) }),
  };
}
