/** Records and plays voice notes and clips on a `TestPhone`. */
import { CLIP_FIELDS, sendAttachment } from './attachments';
import type { TestNetwork } from './TestNetwork';
import type { TestPhone } from './TestPhone';

export function getVoiceDrafts(phone: TestPhone) {
  return phone.account.voiceDrafts.store.getState().drafts;
}

export function getPlaybackSourceId(phone: TestPhone) {
  return phone.account.playback.store.getState().playback?.sourceId;
}

/** Sends five seconds of audio, and lets a running recipient download it. */
export async function sendAudio(
  network: TestNetwork,
  sender: TestPhone,
  recipient: TestPhone,
  kind = 'ptt',
) {
  const message = await sendAttachment(sender, recipient, 'audio', { ...CLIP_FIELDS, kind });
  await network.waitUntil(() => sender.getSummary(recipient).lastMessage.state !== 'sending');
  await network.flushTasks();
  return message;
}
