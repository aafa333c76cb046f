import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type AudioCapture, computeSpeechSimilarity } from './support/calls/speechSimilarity';
import { expect, test } from './support/fixtures';
import { getBubbles, openConversation } from './support/flows';
import type { Phone } from './support/Phone';

const SAMPLE_RATE_HZ = 16_000;
const SPEECH_BASE64 = readFileSync(path.join(__dirname, 'support/calls/speech.wav'), 'base64');

/** Returns with the button still held. */
async function holdButton(phone: Phone, name: string, durationMs: number) {
  await phone.getButton(name).hover();
  await phone.page.mouse.down();
  await phone.page.waitForFunction((durationMs) => {
    const { voiceRecording } = window.previewPhone.services.startup.store.getState().account;
    return voiceRecording.store.getState().recording?.durationMs >= durationMs;
  }, durationMs);
}

async function decodeAudio(phone: Phone, fileBase64: string) {
  const samplesBase64 = await phone.page.evaluate(
    async ({ fileBase64, sampleRate }) => {
      const { buffer } = new Uint8Array(Buffer.from(fileBase64, 'base64'));
      const audio = await new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(buffer);
      return Buffer.from(audio.getChannelData(0).buffer).toString('base64');
    },
    { fileBase64, sampleRate: SAMPLE_RATE_HZ },
  );
  return new Float32Array(new Uint8Array(Buffer.from(samplesBase64, 'base64')).buffer);
}

/** `computeSpeechSimilarity` skips the first and the last two seconds. */
function padWithSilence(samples: Float32Array): AudioCapture {
  const paddingLength = 2 * SAMPLE_RATE_HZ;
  const paddedSamples = new Float32Array(samples.length + 2 * paddingLength);
  paddedSamples.set(samples, paddingLength);
  return { sampleRate: SAMPLE_RATE_HZ, samples: paddedSamples };
}

function readLastAttachment(phone: Phone) {
  return phone.page.evaluate(async () => {
    const { attachments, messages } = window.previewPhone.services.startup.store.getState().account;
    const [{ lastMessage }] = Object.values(messages.store.getState().summaries);
    const copy = await attachments.openAttachment(lastMessage);
    const base64 = Buffer.from(await (await fetch(copy.uri)).arrayBuffer()).toString('base64');
    await copy.release();
    return { content: lastMessage.content, base64 };
  });
}

test('acceptance 8: holding the button for 5 seconds delivers a 5-second clip', async ({
  connectedPhones: { mum, anna },
}) => {
  await mum.getButton('Talk').click();
  await anna.getButton('Talk').click();

  const pressTimeMs = performance.now();
  await holdButton(mum, 'Hold to talk', 5000);
  await mum.page.mouse.up();
  const heldSeconds = (performance.now() - pressTimeMs) / 1000;

  await expect(anna.page.getByTestId('clip-card')).toContainText('Playing');
  await expect(mum.page.getByTestId('clip-card')).toContainText('Delivered');
  const received = await readLastAttachment(anna);
  expect(received.content.kind).toBe('ptt');
  expect(received.base64).toBe((await readLastAttachment(mum)).base64);

  const receivedSamples = await decodeAudio(anna, received.base64);
  const decodedSeconds = receivedSamples.length / SAMPLE_RATE_HZ;
  expect(decodedSeconds).toBeGreaterThan(4.5);
  expect(decodedSeconds).toBeLessThan(heldSeconds + 0.5);

  const similarity = computeSpeechSimilarity(
    padWithSilence(receivedSamples.subarray(0, 5 * SAMPLE_RATE_HZ)),
    padWithSilence(await decodeAudio(mum, SPEECH_BASE64)),
  );
  // The same speech played backwards scores about 0.6.
  expect(similarity).toBeGreaterThan(0.75);
});

test('a voice note that an app switch interrupts is sent after a restart, and plays', async ({
  connectedPhones: { mum, anna },
}) => {
  await holdButton(mum, 'Record a voice note', 3000);
  await mum.changeSettings({ isForeground: false });
  await expect(mum.getText('Not sent yet')).toBeAttached();
  await mum.page.mouse.up();
  await mum.changeSettings({ isForeground: true });
  await mum.launchApp();
  await openConversation(mum, 'Anna');

  await mum.getButton('Send').click();
  await anna.getButton(/^Play, Mum, Voice note/).click();

  await expect(getBubbles(anna).getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
});
