import { createCallPair, getCall } from '../support/calls';
import { readRecordedTexts } from '../support/recordingServices';
import { SECOND_MS } from '../support/TestNetwork';

let network, alice, bob;

beforeEach(async () => {
  ({ network, alice, bob } = await createCallPair());
});

test('both phones start their audio session before they open the microphone', async () => {
  const routesAtOpening = [];
  for (const { callAudio, webRtc } of [alice.adapters, bob.adapters]) {
    const openMicrophone = webRtc.openMicrophone.bind(webRtc);
    webRtc.openMicrophone = () => {
      routesAtOpening.push(callAudio.route);
      return openMicrophone();
    };
  }
  await network.connectCall(alice, bob);

  expect(routesAtOpening).toEqual(['earpiece', 'earpiece']);
});

test('a phone whose recorder failed still shows that the other side records', async () => {
  alice.adapters.callRecorder.failingMethod = 'startRecording';
  await network.connectCall(alice, bob);

  expect(alice.adapters.ongoingCallNotifier.notification).toMatchObject({
    title: 'Voice call with Bob',
    text: expect.stringContaining('Recording'),
  });
});

test('one camera stops the recording on both phones', async () => {
  await network.connectCall(alice, bob);
  await alice.account.calls.setCameraOn(true);
  await network.clock.advanceTime(SECOND_MS);

  for (const { account } of [alice, bob]) {
    expect(account.callRecording.store.getState()).toEqual({
      isRecording: false,
      notice: 'camera_on',
    });
  }
});

test('a call that reconnects after an 8-second outage has one recording', async () => {
  await network.connectCall(alice, bob);
  bob.adapters.callRecorder.addSpeech('remote', 'before ');
  bob.setOffline(true);
  bob.adapters.webRtc.setConditions({ openPaths: [] });
  await network.clock.advanceTime(8 * SECOND_MS);
  expect(getCall(bob).state).toBe('reconnecting');

  bob.adapters.webRtc.setConditions({ openPaths: ['direct', 'relayed'] });
  bob.setOffline(false);
  await network.clock.advanceTime(5 * SECOND_MS);
  expect(getCall(bob).state).toBe('active');

  bob.adapters.callRecorder.addSpeech('remote', 'after');
  bob.account.calls.endCall();
  expect(await readRecordedTexts({ ...bob.adapters, ...bob.account })).toEqual(['before after']);
});
