/** Runs the adapter on the JavaScript of react-native-webrtc, with only its native module replaced. */
import { render, screen } from '@testing-library/react-native';

import { createNativeWebRtc } from '@/platform/native/createNativeWebRtc';
import { NativeVideoView } from '@/platform/native/NativeVideoView';

import { emitConnectionEvent, webRtcModule } from '../../support/webRtcModule';

jest.mock('react-native-webrtc', () => {
  const { NativeModules } = jest.requireActual('react-native');
  NativeModules.WebRTCModule = jest.requireActual('../../support/webRtcModule').webRtcModule;
  // The library logs every operation.
  jest.spyOn(console, 'log').mockImplementation();
  const library = jest.requireActual('react-native-webrtc');
  library.permissions.request = () => Promise.resolve(true);
  return library;
});

const TURN_SERVER = Object.freeze({ urls: ['turn:relay.invalid'], username: 'u', credential: 'c' });

let webRtc, listener, peer;

beforeEach(() => {
  jest.clearAllMocks();
  listener = {
    onCandidate: jest.fn(),
    onConnected: jest.fn(),
    onFailed: jest.fn(),
    onData: jest.fn(),
    onDataChannelClosed: jest.fn(),
  };
  webRtc = createNativeWebRtc();
  peer = webRtc.createPeerConnection([TURN_SERVER], listener);
});

describe('a new connection', () => {
  test('has the relay and one bundled transport', () => {
    expect(webRtcModule.peerConnectionInit).toHaveBeenCalledWith(
      { iceServers: [TURN_SERVER], bundlePolicy: 'max-bundle' },
      expect.any(Number),
    );
  });

  test('returns the local description as its offer', async () => {
    expect(await peer.createOffer()).toBe('local SDP');
  });

  test('enables sending on every transceiver before it answers', async () => {
    await peer.answerOffer('remote SDP');

    const { calls, invocationCallOrder } = webRtcModule.transceiverSetDirection.mock;
    expect(calls.map(([, senderId, direction]) => [senderId, direction])).toEqual([
      ['microphone', 'sendrecv'],
      ['camera', 'sendrecv'],
      ['screen', 'sendrecv'],
    ]);
    expect(invocationCallOrder.at(-1)).toBeLessThan(
      webRtcModule.peerConnectionSetLocalDescription.mock.invocationCallOrder[0],
    );
  });

  test('reports a candidate, but not the end of gathering', () => {
    const candidate = { candidate: 'candidate:1', sdpMLineIndex: 0 };

    emitConnectionEvent('peerConnectionGotICECandidate', { candidate, sdp: {} });
    emitConnectionEvent('peerConnectionIceGatheringChanged', {
      iceGatheringState: 'complete',
      sdp: {},
    });

    expect(listener.onCandidate.mock.calls).toEqual([['candidate:1']]);
  });

  test.each([
    ['connected', 'onConnected'],
    ['failed', 'onFailed'],
  ])('reports the state %s', (connectionState, callbackName) => {
    emitConnectionEvent('peerConnectionStateChanged', { connectionState });

    expect(listener[callbackName]).toHaveBeenCalledTimes(1);
  });

  test('does not report the state disconnected as a failure', () => {
    emitConnectionEvent('peerConnectionStateChanged', { connectionState: 'disconnected' });

    expect(listener.onFailed).not.toHaveBeenCalled();
  });

  test('returns its statistics as a list', async () => {
    expect(await peer.getStats()).toEqual([{ id: 'T01', type: 'transport' }]);
  });
});

describe('the data channel', () => {
  test('sends only while it is open', () => {
    peer.sendData('early');
    emitConnectionEvent('dataChannelStateChanged', { state: 'open' });
    peer.sendData('signal');

    expect(webRtcModule.dataChannelSend.mock.calls.map(([, , data]) => data)).toEqual(['signal']);
  });

  test('reports received text', () => {
    emitConnectionEvent('dataChannelReceiveMessage', { type: 'text', data: 'signal' });

    expect(listener.onData).toHaveBeenCalledWith('signal');
  });
});

describe('a negotiated connection', () => {
  beforeEach(() => peer.answerOffer('remote SDP'));

  test('passes sender limits in the native format', async () => {
    await peer.setSenderLimits('screen', {
      maxBitrate: 7000,
      degradationPreference: 'maintain-resolution',
    });

    expect(webRtcModule.senderSetParameters).toHaveBeenCalledWith(
      expect.any(Number),
      'screen',
      expect.objectContaining({
        encodings: [{ active: true, maxBitrate: 7000 }],
        degradationPreference: 'MAINTAIN_RESOLUTION',
      }),
    );
  });

  test('rejects setLocalTrack although the library swallows the native error', async () => {
    const track = await webRtc.openMicrophone();
    webRtcModule.senderReplaceTrack.mockRejectedValueOnce(new Error('Could not get sender'));

    await expect(peer.setLocalTrack('microphone', track)).rejects.toThrow('replaceTrack failed');
  });

  test('releases the streams of its remote tracks before it closes', () => {
    peer.getRemoteTrack('camera');

    peer.close();

    expect(webRtcModule.mediaStreamRelease.mock.invocationCallOrder[0]).toBeLessThan(
      webRtcModule.peerConnectionClose.mock.invocationCallOrder[0],
    );
  });
});

describe('a closed connection', () => {
  test('does not pass a late offer to the native module', async () => {
    peer.close();

    await expect(peer.answerOffer('remote SDP')).rejects.toThrow('closed');
    expect(webRtcModule.peerConnectionSetRemoteDescription).not.toHaveBeenCalled();
  });

  test('abandons a negotiation that is in progress', async () => {
    const answer = peer.answerOffer('remote SDP');
    peer.close();

    await expect(answer).rejects.toThrow('closed');
    expect(webRtcModule.peerConnectionSetLocalDescription).not.toHaveBeenCalled();
  });

  test('reports no events', () => {
    peer.close();

    emitConnectionEvent('peerConnectionStateChanged', { connectionState: 'failed' });

    expect(listener.onFailed).not.toHaveBeenCalled();
  });
});

describe('a capture track', () => {
  test('of the back camera is requested without audio', async () => {
    await webRtc.openCamera('back');

    expect(webRtcModule.getUserMedia.mock.calls[0][0]).toEqual({
      video: { facingMode: 'environment', width: 640, height: 480, frameRate: 24 },
    });
  });

  test('releases its device once', async () => {
    const track = await webRtc.openMicrophone();

    track.release();
    track.release();

    expect(webRtcModule.mediaStreamTrackRelease.mock.calls).toEqual([['local audio']]);
  });
});

describe('NativeVideoView', () => {
  test('renders the stream that holds a remote track', async () => {
    await peer.answerOffer('remote SDP');

    await render(<NativeVideoView track={peer.getRemoteTrack('camera')} fit="cover" />);

    expect(webRtcModule.mediaStreamAddTrack).toHaveBeenCalledWith(
      screen.toJSON().props.streamURL,
      expect.any(Number),
      'remote camera',
    );
  });

  test('places an overlay above other video surfaces', async () => {
    const track = await webRtc.openCamera('front');

    await render(<NativeVideoView track={track} fit="cover" isOverlay />);

    expect(screen.toJSON().props.zOrder).toBe(1);
  });
});
