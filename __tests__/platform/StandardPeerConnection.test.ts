import { StandardPeerConnection } from '@/platform/shared/StandardPeerConnection';

import { FakeMediaTrack } from '../../dev/fakes/webRtc/FakeMediaTrack';

/** The mock has the defects of react-native-webrtc that the class guards against. */
function createPeer(iceServers = []) {
  const remoteTrack = new FakeMediaTrack('audio', 'remote');
  const sender = { track: null, replaceTrack: async () => {} };
  const connection = {
    addEventListener: jest.fn(),
    createDataChannel: () => ({ addEventListener: jest.fn() }),
    getTransceivers: () => [{ sender, receiver: { track: remoteTrack } }],
    setLocalDescription: jest.fn(),
    setRemoteDescription: jest.fn(),
    addIceCandidate: jest.fn(),
    getStats: jest.fn(),
    close: jest.fn(() => remoteTrack.isReleased),
  };
  const bindings = {
    createConnection(configuration) {
      configuration.iceServers.forEach((server) => delete server.urls);
      return connection;
    },
    wrapRemoteTrack: (track) => track,
    unwrapTrack: (track) => track,
  };
  return { peer: new StandardPeerConnection(bindings, iceServers, {}), connection };
}

test.each([
  ['createOffer', 'setLocalDescription'],
  ['answerOffer', 'setRemoteDescription'],
  ['applyAnswer', 'setRemoteDescription'],
  ['addCandidate', 'addIceCandidate'],
  ['getStats', 'getStats'],
])('%s rejects after close without calling %s', async (methodName, libraryMethodName) => {
  const { peer, connection } = createPeer();
  peer.close();

  await expect(peer[methodName]('')).rejects.toThrow('closed');
  expect(connection[libraryMethodName]).not.toHaveBeenCalled();
});

test('answerOffer stops if the connection closes between its steps', async () => {
  const { peer, connection } = createPeer();
  const answer = peer.answerOffer('');
  peer.close();

  await expect(answer).rejects.toThrow('closed');
  expect(connection.setLocalDescription).not.toHaveBeenCalled();
});

test('setLocalTrack rejects if replaceTrack resolves without effect', async () => {
  const track = new FakeMediaTrack('audio', 'microphone');

  await expect(createPeer().peer.setLocalTrack('microphone', track)).rejects.toThrow(
    'replaceTrack',
  );
});

test('the library cannot mutate the given ICE servers', () => {
  const iceServers = [{ urls: ['stun:relay.invalid'] }];
  createPeer(iceServers);

  expect(iceServers).toEqual([{ urls: ['stun:relay.invalid'] }]);
});

test('remote tracks are released before the connection closes', () => {
  const { peer, connection } = createPeer();
  peer.getRemoteTrack('microphone');
  peer.close();

  expect(connection.close).toHaveReturnedWith(true);
});
