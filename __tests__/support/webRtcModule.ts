/** A stand-in for the native half of react-native-webrtc. Its values follow SerializeUtils.java. */
import { DeviceEventEmitter } from 'react-native';

import { TRACK_SLOTS } from '@/platform/WebRtc';

const CHANNEL_TAG = 'channel';
const RTP_PARAMETERS = {
  codecs: [],
  headerExtensions: [],
  rtcp: {},
  encodings: [{ active: true }],
};

/** The id of each sender is its slot. */
function createTransceivers(peerConnectionId: number) {
  return TRACK_SLOTS.map((slot, transceiverOrder) => {
    const sender = { id: slot, peerConnectionId, rtpParameters: RTP_PARAMETERS };
    const kind = slot === 'microphone' ? 'audio' : 'video';
    const track = { id: `remote ${slot}`, kind, remote: true, peerConnectionId };
    const receiver = { ...sender, track };
    return {
      transceiverOrder,
      transceiver: { peerConnectionId, direction: 'recvonly', sender, receiver },
    };
  });
}

export const webRtcModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createDataChannel: jest.fn((peerConnectionId) => ({
    peerConnectionId,
    reactTag: CHANNEL_TAG,
    readyState: 'connecting',
  })),
  dataChannelSend: jest.fn(),
  getUserMedia: jest.fn((constraints, onSuccess) => {
    const kind = constraints.video ? 'video' : 'audio';
    onSuccess('local stream', [{ id: `local ${kind}`, kind, remote: false, enabled: true }]);
  }),
  mediaStreamAddTrack: jest.fn(),
  mediaStreamCreate: jest.fn(),
  mediaStreamRelease: jest.fn(),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamTrackRelease: jest.fn(),
  peerConnectionClose: jest.fn(),
  peerConnectionGetStats: jest.fn(async () => '[["T01",{"id":"T01","type":"transport"}]]'),
  peerConnectionInit: jest.fn(() => true),
  peerConnectionSetLocalDescription: jest.fn(async () => ({
    sdpInfo: { type: 'offer', sdp: 'local SDP' },
    transceiversInfo: [],
  })),
  peerConnectionSetRemoteDescription: jest.fn(async (peerConnectionId, sdpInfo) => ({
    sdpInfo,
    newTransceivers: createTransceivers(peerConnectionId),
    transceiversInfo: [],
  })),
  senderReplaceTrack: jest.fn(async () => true),
  senderSetParameters: jest.fn(async (_peerConnectionId, _senderId, parameters) => parameters),
  transceiverSetDirection: jest.fn(async () => true),
};

/** Emits a native event of the newest connection or of its data channel. */
export function emitConnectionEvent(eventName: string, fields: object) {
  const [, pcId] = webRtcModule.peerConnectionInit.mock.lastCall;
  DeviceEventEmitter.emit(eventName, { pcId, reactTag: CHANNEL_TAG, ...fields });
}
