import { readRecordedTexts } from '../support/recordingServices';
import { SECOND_MS, TestNetwork } from '../support/TestNetwork';

let network;
let alice;
let bob;

beforeEach(async () => {
  network = new TestNetwork();
  ({ alice, bob } = await network.createContactPair());
});

async function connectVoiceCall() {
  await alice.account.calls.startCall(bob.id, 'voice');
  await network.clock.advanceTime(SECOND_MS);
  await bob.account.calls.answerCall();
  await network.clock.advanceTime(SECOND_MS);
}

function getCall(phone) {
  return phone.account.calls.store.getState().call;
}

test('both phones start their audio session before they open the microphone', async () => {
  const routesAtOpening = [];
  for (const { callAudio, webRtc } of [alice.adapters, bob.adapters]) {
    const openMicrophone = webRtc.openMicrophone.bind(webRtc);
    webRtc.openMicrophone = () => {
      routesAtOpening.push(callAudio.route);
      return openMicrophone();
    };
  }
  await connectVoiceCall();

  expect(routesAtOpening).toEqual(['earpiece', 'earpiece']);
});

test('a phone whose recorder failed still shows that the other side records', async () => {
  alice.adapters.callRecorder.failingMethod = 'startRecording';
  await connectVoiceCall();

  expect(alice.adapters.ongoingCallNotifier.notification).toMatchObject({
    title: 'Voice call with Bob',
    text: expect.stringContaining('Recording'),
  });
});

test('one camera stops the recording on both phones', async () => {
  await connectVoiceCall();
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
  await connectVoiceCall();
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
