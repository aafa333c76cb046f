import { test } from '../support/fixtures';
import { openConversation } from '../support/flows';
import type { Phone } from '../support/Phone';
import { exhaustQuota, REFUSED_UPLOAD, sendAudio } from './support/attachments';
import { auditScreen } from './support/auditScreen';
import { addContact, deleteMessages } from './support/conversations';
import { createStateAuditor } from './support/createStateAuditor';
import { failMethod, suspendMethod } from './support/faults';
import { showGermanErrorToast } from './support/toasts';

/** Moves the monotonic clock on and stops it, so that a slow audit cannot reach a recording's limit. */
async function advanceRecording(phone: Phone, durationMs: number): Promise<void> {
  const timer = phone.page.getByRole('timer');
  await timer.waitFor();
  const previousText = await timer.innerText();
  await phone.page.evaluate((durationMs) => {
    const { clock } = window.previewPhone.services.adapters;
    const timeMs = Math.ceil(clock.getMonotonicTimeMs()) + durationMs;
    clock.getMonotonicTimeMs = () => timeMs;
  }, durationMs);
  await timer.filter({ hasNotText: previousText }).waitFor();
}

/** Interrupts a held recording, which makes it a draft. */
async function switchApps(phone: Phone): Promise<void> {
  await phone.changeSettings({ isForeground: false });
  await phone.changeSettings({ isForeground: true });
  await phone.getText('Not sent yet').waitFor();
  await phone.page.mouse.up();
}

test('recording a voice note or a clip', async ({ openPhoneWithIdentity }) => {
  const phone = await openPhoneWithIdentity('Anna');
  const auditState = createStateAuditor(phone);
  await addContact(phone, 'Mum');
  await openConversation(phone, 'Mum');

  await phone.getButton('Record a voice note').click();
  await advanceRecording(phone, 4_000);
  await auditState('Conversation/recording', /Tap the arrow/);
  await phone.getButton('Cancel recording').click();

  const resumeRecorder = await suspendMethod(phone, 'adapters.audioRecorder.startRecording');
  await phone.getButton('Record a voice note').hover();
  await phone.page.mouse.down();
  await auditState('Conversation/recording-held-and-starting', /^Let go to send/);
  await resumeRecorder();
  await advanceRecording(phone, 592_000);
  await auditState('Conversation/recording-near-limit', '8 seconds left');
  await switchApps(phone);
  await auditState('Conversation/recording-draft', 'Not sent yet');
  await phone.getButton('Delete').click();
  await auditState('Conversation/recording-delete', 'Delete your recording?');
  await phone.getButton('Cancel').click();

  const restoreReads = await failMethod(phone, 'account.messages.repository.readSummary');
  await phone.getButton('Talk').click();
  await auditState('PushToTalk/load-failed', /could not be shown/);
  await restoreReads();
  await phone.getButton(/Tap to try again/).click();
  await auditState('PushToTalk/empty', 'Like a walkie-talkie');

  await phone.getButton('Hold to talk').click();
  await advanceRecording(phone, 4_000);
  await auditState('PushToTalk/tapped', 'Tap to send');
  await phone.getButton('Cancel recording').click();

  await phone.changeSettings({ connectionType: 'none' });
  await auditState('PushToTalk/offline', 'No connection');
  await phone.changeSettings({ connectionType: 'wifi' });

  await phone.getButton('Hold to talk').hover();
  await phone.page.mouse.down();
  await advanceRecording(phone, 52_000);
  await auditState('PushToTalk/held-near-limit', 'Let go to send');
  await switchApps(phone);
  await auditState('PushToTalk/draft', 'Not sent yet');
});

test('received and sent audio', async ({ browserErrors, connectedPhones: { mum, anna } }) => {
  const auditState = createStateAuditor(anna);
  // A playback that the player never reports on lasts for the whole audit.
  await anna.page.evaluate(() => {
    window.previewPhone.services.adapters.audioPlayer.startPlayback = () => Promise.resolve();
  });

  await sendAudio(mum, 'voice');
  await anna.getText('New, 0:24').waitFor();
  await sendAudio(anna, 'voice');
  await auditState('Conversation/voice-notes', 'Delivered');
  await deleteMessages(anna);

  await sendAudio(mum, 'ptt');
  await sendAudio(mum, 'ptt');
  await anna.getButton(/^Pause/).waitFor();
  await anna.getButton(/not played yet$/).waitFor();
  await anna.getButton('Back').click();
  await auditState('Chats/clip-playing', 'Mum is talking');
  await anna.getButton(/^Mum is talking/).click();
  await auditState('PushToTalk/playing', 'Playing');
  await deleteMessages(anna);

  const restoreUploads = await failMethod(anna, 'account.transfers.uploadFile');
  await sendAudio(anna, 'ptt');
  await failMethod(anna, 'account.transfers.downloadFile');
  await sendAudio(mum, 'ptt');
  await anna.getText('Failed. Tap to retry').waitFor();
  await suspendMethod(anna, 'account.transfers.downloadFile');
  await sendAudio(mum, 'ptt');
  await auditState('PushToTalk/transfers', 'Loading…');
  await anna.getButton('Back').click();
  await openConversation(anna, 'Mum');
  await auditState('Conversation/voice-transfers', 'Loading…');

  browserErrors.allowErrors(REFUSED_UPLOAD);
  await restoreUploads();
  await exhaustQuota(anna);
  await sendAudio(anna, 'ptt');
  await auditState('Conversation/over-quota', 'No space to send this');
  await anna.getButton('Talk').click();
  await anna.getButton('Hold to talk').waitFor();
  await auditState('PushToTalk/over-quota', 'No space to send this');
  await anna.getButton(/^No space to send this/).click();
  await auditState('PushToTalk/over-quota-explanation', /Texts and calls still work/);

  // The longest text that a toast shows.
  await failMethod(mum, 'adapters.audioRecorder.startRecording');
  await showGermanErrorToast(mum, 'Record a voice note');
  const toast = mum.getText(/^Ihre Stimme ließ sich nicht aufnehmen/);
  await auditScreen(mum, 'Conversation/error-toast', { pinnedElements: [toast] });
});
