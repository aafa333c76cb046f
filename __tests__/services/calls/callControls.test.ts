import { FakeMediaTrack } from '../../../dev/fakes/webRtc/FakeMediaTrack';
import { createCallPair, getCall, getNewestConnection } from '../../support/calls';

let network, alice, bob;

beforeEach(async () => {
  ({ network, alice, bob } = await createCallPair());
});

describe('mute', () => {
  test('disables the microphone and tells the other side', async () => {
    await network.connectCall(alice, bob);
    alice.account.calls.setMuted(true);
    await network.deliverSignals();

    expect(getCall(alice).localTracks.microphone.isEnabled).toBe(false);
    expect(getCall(bob).remote.isMuted).toBe(true);
  });

  test('also applies if it is set before the microphone opens', async () => {
    await alice.account.calls.startCall(bob.id, 'voice');
    alice.account.calls.setMuted(true);
    await network.deliverSignals();
    await network.answerCall(bob);

    expect(getCall(alice).localTracks.microphone.isEnabled).toBe(false);
    expect(getCall(bob).remote.isMuted).toBe(true);
  });
});

describe('the camera', () => {
  test.each(['voice', 'economy'])('turns a %s call into video for one side only', async (mode) => {
    await network.connectCall(alice, bob, mode);
    await bob.account.calls.setCameraOn(true);
    await network.deliverSignals();

    expect(getCall(alice)).toMatchObject({ mode: 'video', remote: { isCameraOn: true } });
    expect(getCall(alice).remoteTracks.camera).not.toBeNull();
    expect(getNewestConnection(bob).isSending('camera')).toBe(true);
    expect(alice.adapters.webRtc.listOpenDevices()).toEqual(['microphone']);
  });

  test.each(['voice', 'economy'])('starts in %s mode without the server', async (mode) => {
    await network.connectCall(alice, bob, mode);
    bob.client.setOffline(true);

    await bob.account.calls.setCameraOn(true);
    await network.clock.advanceTime(250);

    expect(getCall(alice).hasRemoteVideo).toBe(true);
  });

  test('counts as remote video only from its first decoded frame', async () => {
    await network.connectCall(alice, bob);
    await bob.account.calls.setCameraOn(true);
    await network.deliverSignals();
    expect(getCall(alice)).toMatchObject({ remote: { isCameraOn: true }, hasRemoteVideo: false });

    await network.clock.advanceTime(250);

    expect(getCall(alice).hasRemoteVideo).toBe(true);
  });

  test('stays off when a video call is answered without it', async () => {
    await network.startCall(alice, bob, 'video');
    await network.answerCall(bob);

    expect(bob.adapters.webRtc.listOpenDevices()).toEqual(['microphone']);
  });

  test('is closed if it is turned off while it opens', async () => {
    await network.connectCall(alice, bob);
    const { calls } = alice.account;
    await Promise.all([calls.setCameraOn(true), calls.setCameraOn(false)]);

    expect(alice.adapters.webRtc.listOpenDevices()).toEqual(['microphone']);
    expect(getCall(alice).mode).toBe('voice');
  });

  test('switches from front to back', async () => {
    await network.connectCall(alice, bob, 'video');
    await alice.account.calls.switchCamera();

    expect(alice.adapters.webRtc.listOpenDevices()).toEqual(['back camera', 'microphone']);
    expect(getCall(alice)).toMatchObject({ cameraFacing: 'back', local: { isCameraOn: true } });
  });

  test('leaves the call as it is if it does not open', async () => {
    await network.connectCall(alice, bob);
    alice.adapters.webRtc.failingKinds = ['video'];

    await expect(alice.account.calls.setCameraOn(true)).rejects.toMatchObject({
      code: 'camera_unavailable',
    });
    expect(getCall(alice)).toMatchObject({ state: 'active', mode: 'voice' });
  });
});

describe('a camera that is opening', () => {
  let calls, webRtc, resumeCamera, cameraRequest;

  beforeEach(async () => {
    await network.connectCall(alice, bob);
    ({ calls } = alice.account);
    ({ webRtc } = alice.adapters);
    resumeCamera = webRtc.suspendCamera();
    cameraRequest = calls.setCameraOn(true);
    await network.deliverSignals();
  });

  test('is closed if the call ends', async () => {
    calls.endCall();
    resumeCamera();
    await cameraRequest;

    expect(webRtc.listOpenDevices()).toEqual([]);
  });

  test('opens once if it is turned off and on again', async () => {
    await calls.setCameraOn(false);
    const secondRequest = calls.setCameraOn(true);
    resumeCamera();
    await secondRequest;

    expect(webRtc.listOpenDevices()).toEqual(['front camera', 'microphone']);
  });

  test('opens although screen sharing stops', async () => {
    calls.setScreenTrack(null);
    resumeCamera();
    await cameraRequest;

    expect(webRtc.listOpenDevices()).toEqual(['front camera', 'microphone']);
  });

  test('only logs its failure after it has been turned off', async () => {
    await calls.setCameraOn(false);
    webRtc.failingKinds = ['video'];
    resumeCamera();

    await expect(cameraRequest).resolves.toBeUndefined();
    expect(alice.services.crashLog.exportText()).toContain('calls.openCamera');
  });
});

describe('with a headset', () => {
  beforeEach(() => alice.adapters.callAudio.setHeadsetConnected(true));

  test('a video call does not use the speaker', async () => {
    await network.connectCall(alice, bob, 'video');

    expect(alice.adapters.callAudio.route).toBe('earpiece');
  });

  test('sharing the screen does not turn the speaker on', async () => {
    await network.connectCall(alice, bob);

    await alice.account.screenShare.startSharing();

    expect(alice.adapters.callAudio.route).toBe('earpiece');
  });

  test('the user can turn the speaker on', async () => {
    await network.connectCall(alice, bob, 'video');

    alice.account.calls.setSpeakerOn(true);
    await network.flushTasks();

    expect(alice.adapters.callAudio.route).toBe('speaker');
  });

  test.each([
    ['video', 'speaker'],
    ['voice', 'earpiece'],
  ])('disconnecting it moves a %s call to the %s', async (mode, expectedRoute) => {
    await network.connectCall(alice, bob, mode);

    alice.adapters.callAudio.setHeadsetConnected(false);
    await network.flushTasks();

    expect(alice.adapters.callAudio.route).toBe(expectedRoute);
  });

  test('the next video call does not use the speaker either', async () => {
    await network.connectCall(alice, bob);
    await network.endCall(alice);

    await network.connectCall(bob, alice, 'video');

    expect(alice.adapters.callAudio.route).toBe('earpiece');
  });
});

describe('switching to economy', () => {
  async function switchFromVideo() {
    await network.connectCall(alice, bob, 'video');
    bob.account.calls.switchMode('economy');
    await network.deliverSignals();
  }

  test('turns off both cameras', async () => {
    await switchFromVideo();

    for (const phone of [alice, bob]) {
      expect(phone.adapters.webRtc.listOpenDevices()).toEqual(['microphone']);
    }
  });

  test('applies the economy audio profile on both sides', async () => {
    await switchFromVideo();

    for (const phone of [alice, bob]) {
      const { senderLimits, remoteSections } = getNewestConnection(phone);
      expect(senderLimits.get('microphone').maxBitrate).toBe(7000);
      expect(remoteSections[0]).toMatchObject({ ptime: 120, payloads: '63 111' });
    }
  });

  test('wins over a simultaneous switch by the other side', async () => {
    await network.connectCall(alice, bob, 'video');
    alice.account.calls.switchMode('voice');
    bob.account.calls.switchMode('economy');
    await network.deliverSignals();

    expect([getCall(alice).mode, getCall(bob).mode]).toEqual(['economy', 'economy']);
  });
});

describe('the screen track', () => {
  let screen;

  beforeEach(async () => {
    screen = new FakeMediaTrack('video', 'screen');
    await network.connectCall(alice, bob);
    bob.account.calls.setScreenTrack(screen);
    await network.deliverSignals();
  });

  test('is sent without changing the mode', () => {
    expect(getNewestConnection(bob).isSending('screen')).toBe(true);
    expect(getCall(alice).remoteTracks.screen).not.toBeNull();
    expect(getCall(alice).mode).toBe('voice');
  });

  test('is released when the other side switches to economy', async () => {
    alice.account.calls.switchMode('economy');
    await network.deliverSignals();

    expect(screen.isReleased).toBe(true);
  });
});

test('an economy call releases a screen track without sending it', async () => {
  const screen = new FakeMediaTrack('video', 'screen');
  await network.connectCall(alice, bob, 'economy');

  bob.account.calls.setScreenTrack(screen);

  expect(screen.isReleased).toBe(true);
  expect(getCall(bob).localTracks.screen).toBeNull();
});

describe('on a failing link', () => {
  async function applyConditions(conditions, durationMs) {
    alice.adapters.webRtc.setConditions(conditions);
    await network.clock.advanceTime(durationMs);
  }

  test.each([
    ['voice', 'economy', { concealedRatio: 0.15 }],
    ['video', 'economy', { roundTripTimeMs: 900 }],
    ['economy', 'push_to_talk', { concealedRatio: 0.3 }],
    ['economy', null, { concealedRatio: 0.15 }],
  ])('a call in %s mode suggests %s with %j', async (mode, suggestion, conditions) => {
    await network.connectCall(alice, bob, mode);
    await applyConditions(conditions, 24_000);

    expect(getCall(alice).suggestion).toBe(suggestion);
  });

  test('the suggestion is withdrawn when the link recovers', async () => {
    await network.connectCall(alice, bob);
    await applyConditions({ concealedRatio: 0.3 }, 10_000);
    expect(getCall(alice).suggestion).toBe('economy');

    await applyConditions({ concealedRatio: 0 }, 15_000);
    expect(getCall(alice).suggestion).toBeNull();
  });

  test('an economy call lowers its bitrate and drops redundancy', async () => {
    await network.connectCall(alice, bob, 'economy');
    await applyConditions({ roundTripTimeMs: 1000 }, 15_000);

    const { senderLimits, remoteSections } = getNewestConnection(alice);
    expect(senderLimits.get('microphone').maxBitrate).toBe(6000);
    expect(remoteSections[0].payloads).toBe('111 63');
  });
});

test('a constantly high round-trip time is not treated as congestion', async () => {
  alice.adapters.webRtc.setConditions({ roundTripTimeMs: 600 });
  await network.connectCall(alice, bob, 'economy');
  await network.clock.advanceTime(30_000);

  expect(getNewestConnection(alice).senderLimits.get('microphone').maxBitrate).toBe(10_000);
  expect(getCall(alice).suggestion).toBeNull();
});
