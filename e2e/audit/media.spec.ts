import { test } from '../support/fixtures';
import { getBubbles, openConversation, sendText } from '../support/flows';
import { attachFiles } from '../support/media';
import type { Phone } from '../support/Phone';
import { DOCUMENT, expireLastUpload, PHOTO, sendFile, VIDEO } from './support/attachments';
import { addContact, deleteMessages, LONG_LABEL } from './support/conversations';
import { createStateAuditor } from './support/createStateAuditor';
import { failMethod, suspendMethod } from './support/faults';

/** The displayed name has a zero-width space after each underscore. */
const DOCUMENT_NAME_START = 'Train_';
/** A browser decodes it, but it does not start with an `ftyp` box. */
const UNSUPPORTED_VIDEO = { ...VIDEO, buffer: Buffer.from(VIDEO.buffer).fill('free', 4, 8) };

/** Makes the picker return a file over the size limit, until the returned function is called. */
async function pickOversizedFile({ page }: Phone): Promise<() => Promise<void>> {
  const restoreHandle = await page.evaluateHandle((name) => {
    const { mediaPicker } = window.previewPhone.services.adapters;
    const { pickFiles } = mediaPicker;
    mediaPicker.pickFiles = async () => [{ name, sizeBytes: 1024 ** 3 }];
    return () => void (mediaPicker.pickFiles = pickFiles);
  }, DOCUMENT.name);
  return () => restoreHandle.evaluate((restorePicker) => restorePicker());
}

test('choosing what to send', async ({ openPhoneWithIdentity }) => {
  const phone = await openPhoneWithIdentity('Anna');
  const auditState = createStateAuditor(phone, [LONG_LABEL, DOCUMENT_NAME_START]);
  await addContact(phone, LONG_LABEL);
  await openConversation(phone, LONG_LABEL);

  await phone.getButton('Attach').click();
  await auditState('Conversation/attach', 'Choose what to send');

  const restorePicker = await pickOversizedFile(phone);
  const resumePicker = await suspendMethod(phone, 'adapters.mediaPicker.pickFiles');
  await phone.getButton('File').click();
  await auditState('Conversation/attach-preparing', 'Getting it ready…');
  await resumePicker();
  await auditState('Conversation/attach-too-large', /too large to send/);
  await restorePicker();
  await phone.getButton('Cancel').click();

  await attachFiles(phone, 'File', DOCUMENT);
  await phone.getField('Caption').fill('Hello '.repeat(400));
  await phone.getButton('Send').click();
  await auditState('SendMedia/file-with-long-caption', /caption is too long/);
  await phone.getButton('Back').click();
  await auditState('SendMedia/discard', 'Leave without sending?');
  await phone.getButton('Don’t send').click();

  await attachFiles(phone, 'Photos and videos', [PHOTO, UNSUPPORTED_VIDEO]);
  await auditState('SendMedia/several', '0:03');
  await phone.getButton(`Remove ${PHOTO.name}`).click();
  const resumeSending = await suspendMethod(phone, 'account.attachments.sendAttachment');
  await phone.getButton('Send').click();
  await auditState('SendMedia/sending', 'Getting it ready…');
  await resumeSending();
  await auditState('SendMedia/unsupported', 'Send as a file');
});

test('photos, videos and files', async ({ connectedPhones: { mum, anna } }) => {
  const auditState = createStateAuditor(anna, [DOCUMENT_NAME_START]);

  await test.step('a photo', async () => {
    await sendFile(mum, PHOTO, 'From our walk');
    await anna.page.getByTestId('photo').waitFor();
    await anna.getButton('Message options').click();
    await anna.getButton('Reply').click();
    await sendText(anna, 'What a view!');
    await auditState('Conversation/photo-with-reply', 'Delivered');

    const resumeOpening = await suspendMethod(anna, 'account.attachments.openAttachment');
    await getBubbles(anna, 'From our walk').click();
    await auditState('MediaViewer/loading', 'Opening…');
    await resumeOpening();
    await auditState('MediaViewer/photo', 'Zoom in');
    await anna.getButton('Back').click();

    const restoreOpening = await failMethod(anna, 'account.attachments.openAttachment');
    await getBubbles(anna, 'From our walk').click();
    await anna.getButton('Save').click();
    await auditState('MediaViewer/failed', 'This could not be shown');
    await anna.getButton('Back').click();
    await auditState('Conversation/photo-unreadable', 'Could not be shown');
    await restoreOpening();
  });

  await test.step('a file and a video', async () => {
    await sendFile(mum, DOCUMENT);
    await anna.getText('Tap to open').waitFor();
    await sendFile(anna, VIDEO);
    await anna.getButton(/Video, 0:03.*Delivered/).waitFor();
    await auditState('Conversation/file-and-video', '0:03');

    await anna.getButton(/^You, Video, 0:03/).click();
    await auditState('MediaViewer/video', 'Share');
    await anna.page.evaluate(() => {
      window.previewPhone.services.startup.store.getState().account.playback.blockPlayback();
    });
    await auditState('MediaViewer/playback-blocked', /cannot play during a call/);
    await anna.getButton('Back').click();

    const restoreDownloads = await failMethod(anna, 'account.transfers.downloadFile');
    await sendFile(mum, DOCUMENT);
    await anna.getText('Failed. Tap to retry').waitFor();
    await restoreDownloads();
    await anna.changeSettings({ freeSpaceBytes: 1024 ** 2 });
    await sendFile(mum, VIDEO);
    await auditState('Conversation/downloads-failed', 'Phone full. Tap to retry');
    await anna.changeSettings({ freeSpaceBytes: 1024 ** 3 });
  });

  await test.step('the shared lists', async () => {
    await anna.getButton('Contact details').click();
    const resumeListing = await suspendMethod(
      anna,
      'account.attachments.repository.index.listEntries',
    );
    await anna.getButton('Photos and videos').click();
    await auditState('SharedAlbum/loading', 'Looking through your chat…');
    await resumeListing();
    await auditState('SharedAlbum/items', '0:03');
    await anna.getButton('Back').click();
    await anna.getButton('Files').click();
    await auditState('SharedFiles/items', 'Failed. Tap to retry');
    await anna.getButton('Back').click();

    await deleteMessages(anna);
    await anna.getButton('Photos and videos').click();
    await auditState('SharedAlbum/empty', 'No photos or videos yet');
    await anna.getButton('Back').click();
    const restoreListing = await failMethod(
      anna,
      'account.attachments.repository.index.listEntries',
    );
    await anna.getButton('Files').click();
    await auditState('SharedFiles/failed', 'These could not be listed');
    await restoreListing();
    await anna.getButton('Try again').click();
    await auditState('SharedFiles/empty', 'No files yet');
    await anna.getButton('Back').click();
    await anna.getButton('Back').click();
  });

  await test.step('transfers', async () => {
    const resumeDownloads = await suspendMethod(anna, 'account.transfers.downloadFile');
    await failMethod(anna, 'account.transfers.uploadFile');
    const resumeUploads = await suspendMethod(anna, 'account.transfers.uploadFile');
    await sendFile(mum, PHOTO);
    await anna.getButton('Cancel download').waitFor();
    await sendFile(anna, DOCUMENT);
    await auditState('Conversation/transfers-running', 'Sending');

    await expireLastUpload(mum);
    await resumeUploads();
    await resumeDownloads();
    await auditState('Conversation/expired-and-unsent', 'No longer available');
    await getBubbles(anna, DOCUMENT_NAME_START).locator('..').getByLabel('Message options').click();
    await auditState('Conversation/attachment-actions', 'Share');
    await anna.getButton('Cancel').click();

    await suspendMethod(anna, 'account.transfers.downloadFile');
    await sendFile(mum, PHOTO);
    await anna.getButton('Cancel download').click();
    await auditState('Conversation/download-paused', 'Tap to download');
  });
});
