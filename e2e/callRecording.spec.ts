import {
  computeToneAmplitude,
  decodeNewestRecording,
  setMicrophoneTone,
  TONE_AMPLITUDE,
} from './support/calls/recordedTones';
import { connectCall, endCall } from './support/calls/steps';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const CALLER_TONE_HZ = 440;
const CALLEE_TONE_HZ = 1000;
const UNUSED_TONE_HZ = 700;
const DURATION_TOLERANCE_SECONDS = 3;

/** Reads the call's row in the conversation, or its recording's row in Recordings. */
async function readListedSeconds(phone: Phone): Promise<number> {
  const text = await phone.getText(/^Voice call.*, \d+\ssec$/).innerText();
  return Number(text.match(/(\d+)\ssec/)[1]);
}

function listStoredFiles(phone: Phone): Promise<string[]> {
  return phone.page.evaluate(() => {
    const { fileSystem } = window.previewPhone.services.adapters;
    return fileSystem.listFileNames(fileSystem.persistentDirectory);
  });
}

test('acceptance 6: a 20-second voice call leaves a recording that plays and can be deleted', async ({
  connectedPhones: { mum, anna },
}) => {
  await setMicrophoneTone(anna.page, CALLER_TONE_HZ);
  await setMicrophoneTone(mum.page, CALLEE_TONE_HZ);
  await connectCall(anna, mum, 'voice');
  await expect(anna.getText(/^Voice call, 0:[2-5]\d$/)).toBeVisible();
  await endCall(anna);
  const callSeconds = await readListedSeconds(anna);
  await anna.getButton('Back').click();
  await anna.getTab('Recordings').click();
  const listedSeconds = await readListedSeconds(anna);
  const audio = await decodeNewestRecording(anna.page);

  await test.step('it is as long as the call', () => {
    for (const seconds of [listedSeconds, audio.samples.length / audio.sampleRate]) {
      expect(Math.abs(seconds - callSeconds)).toBeLessThanOrEqual(DURATION_TOLERANCE_SECONDS);
    }
  });

  await test.step('it holds the audio of both sides', () => {
    expect(computeToneAmplitude(audio, CALLER_TONE_HZ)).toBeGreaterThan(TONE_AMPLITUDE / 2);
    expect(computeToneAmplitude(audio, CALLEE_TONE_HZ)).toBeGreaterThan(TONE_AMPLITUDE / 2);
    expect(computeToneAmplitude(audio, UNUSED_TONE_HZ)).toBeLessThan(TONE_AMPLITUDE / 10);
  });

  await test.step('it plays, and has no share action', async () => {
    await anna.getButton(/^Play the call with Mum/).click();
    await expect(anna.page.getByRole('slider').getByText(/^0:0[2-9]$/)).toBeVisible();
    await expect(anna.getButton(/share|export|save|send/i)).toHaveCount(0);
  });

  await test.step('Delete removes its row and its file', async () => {
    await anna.getButton('Delete').click();
    await anna.getButton('Delete recording').click();
    await expect(anna.getText('Calls you make are recorded here')).toBeVisible();
    await expect.poll(() => listStoredFiles(anna)).toEqual([]);
  });
});
