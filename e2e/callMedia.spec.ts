import {
  answerCall,
  connectCall,
  endCall,
  muteMicrophone,
  readCall,
  startCall,
  switchToEconomy,
  turnCameraOn,
  waitForCall,
} from './support/calls/steps';
import { expect, test } from './support/calls/fixtures';
import {
  captureCallAudio,
  readCounters,
  startQualityMeasurement,
  waitForIncrease,
} from './support/calls/media';
import { computeSpeechSimilarity } from './support/calls/speechSimilarity';

const WEAK_LINK = { rateKbps: 32, lossRatio: 0.1, roundTripMs: 100 };

test('a call connects while it rings, and carries audio only after Answer', async ({
  connectedPhones: { mum, anna },
}) => {
  await startCall(anna, 'voice');
  await waitForIncrease(mum.page, 'roundTripCount');
  await waitForIncrease(mum.page, 'roundTripCount');
  for (const { page } of [mum, anna]) {
    expect(await readCounters(page)).toMatchObject({ sentPacketCount: 0 });
  }

  await answerCall(mum);
  for (const { page } of [mum, anna]) await waitForIncrease(page, 'decodedSampleCount');
  await expect(anna.getText('direct')).toBeVisible();

  await endCall(mum);
  await expect(anna.getButton(/^Voice call at /)).toBeVisible();
  for (const phone of [mum, anna]) expect(await phone.readCrashLog()).toBe('');
});

test('a muted microphone sends silence', async ({ connectedPhones: { mum, anna } }) => {
  await connectCall(anna, mum, 'economy');
  await waitForIncrease(mum.page, 'decodedSampleCount');

  await muteMicrophone(anna);

  await expect
    .poll(async () => Math.max(...(await captureCallAudio(mum.page, 'remoteTracks', 2)).samples))
    .toBeLessThan(0.001);
  expect(await readCall(mum)).toMatchObject({ state: 'active', remote: { isMuted: true } });
});

test('a video call carries video both ways', async ({ connectedPhones: { mum, anna } }) => {
  await connectCall(anna, mum, 'video');

  for (const { page } of [mum, anna]) await waitForIncrease(page, 'decodedFrameCount');
});

test('a camera can be turned on in an economy call', async ({ connectedPhones: { mum, anna } }) => {
  await connectCall(anna, mum, 'economy');

  await turnCameraOn(mum);

  await waitForIncrease(anna.page, 'decodedFrameCount');
  await waitForCall(anna, { state: 'active', mode: 'video' });
});

test('a voice call on a weak link suggests economy, which then fits the link', async ({
  connectedPhones: { mum, anna },
  shaper,
}) => {
  await connectCall(anna, mum, 'voice');
  shaper.link = WEAK_LINK;
  await waitForCall(mum, { suggestion: 'economy' });

  await switchToEconomy(mum);

  await waitForCall(anna, { mode: 'economy', suggestion: null });
  for (const { page } of [mum, anna]) {
    await expect(async () => {
      const finishMeasurement = await startQualityMeasurement(page);
      await captureCallAudio(page, 'remoteTracks', 2);
      const { wireKbps, packetTimeMs } = await finishMeasurement();
      expect(wireKbps).toBeLessThan(28);
      expect(packetTimeMs).toBeGreaterThan(100);
    }).toPass({ timeout: 45_000 });
  }
});

test('acceptance 7: an economy call at 32 kbps with 10% loss stays intelligible for 2 minutes', async ({
  connectedPhones: { mum, anna },
  shaper,
}) => {
  test.slow();
  shaper.link = WEAK_LINK;
  await connectCall(anna, mum, 'economy');
  for (const { page } of [mum, anna]) await waitForIncrease(page, 'decodedSampleCount');

  async function measureDirection(speaker, listener) {
    const finishMeasurement = await startQualityMeasurement(listener.page);
    const [sent, received] = await Promise.all([
      captureCallAudio(speaker.page, 'localTracks', 120),
      captureCallAudio(listener.page, 'remoteTracks', 120),
    ]);
    return { sent, received, call: await readCall(listener), ...(await finishMeasurement()) };
  }
  const directions = await Promise.all([measureDirection(anna, mum), measureDirection(mum, anna)]);

  for (const { sent, received, call, concealedRatio, meanRoundTripMs } of directions) {
    const reversed = { ...received, samples: received.samples.toReversed() };
    expect(call).toMatchObject({ state: 'active', mode: 'economy', suggestion: null });
    expect(concealedRatio).toBeLessThan(0.03);
    expect(meanRoundTripMs).toBeLessThan(WEAK_LINK.roundTripMs + 200);
    expect(computeSpeechSimilarity(sent, received)).toBeGreaterThan(0.85);
    // The control: the same voice, made unintelligible, must score clearly lower.
    expect(computeSpeechSimilarity(sent, reversed)).toBeLessThan(0.7);
  }
});
