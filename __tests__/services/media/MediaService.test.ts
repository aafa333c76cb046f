import { MAX_PREVIEW_SIZE_BYTES } from '@/models/attachment';
import { EXPORT_RETENTION_MS } from '@/services/media/MediaService';

import { listTemporaryFiles, sendAttachment } from '../../support/attachments';
import { PICKED_PHOTO, PICKED_VIDEO } from '../../support/pickedFiles';
import { TestNetwork } from '../../support/TestNetwork';

let network, alice, bob;

beforeEach(async () => {
  network = new TestNetwork();
  ({ alice, bob } = await network.createContactPair());
});

async function pickFiles(...files) {
  alice.adapters.mediaPicker.files = files;
  const selection = alice.account.media.getSelection(bob.id);
  await selection.addFiles('library');
  return selection;
}

const getSentContent = () => alice.getSummary(bob).lastMessage.content;

describe('a selection', () => {
  test('scales a poster down until it fits in the message', async () => {
    alice.adapters.mediaPicker.renderPreview = (maxDimension) =>
      maxDimension > 100 ? Buffer.alloc(MAX_PREVIEW_SIZE_BYTES + 1) : PICKED_PHOTO.bytes;
    const selection = await pickFiles(PICKED_VIDEO);

    await selection.sendItems();

    expect(getSentContent().preview).toMatchObject({ mimeType: 'image/jpeg' });
  });

  test('sends a photo whose preview cannot be made', async () => {
    const selection = await pickFiles(PICKED_PHOTO);

    await selection.sendItems();

    expect(getSentContent().kind).toBe('photo');
  });

  test('leaves no temporary file after sending', async () => {
    alice.adapters.mediaPicker.renderPreview = () => PICKED_PHOTO.bytes;
    const selection = await pickFiles(PICKED_PHOTO, PICKED_VIDEO);

    await selection.sendItems();

    expect(await listTemporaryFiles(alice)).toEqual([]);
  });

  test('deletes the partial copy of a file whose import fails', async () => {
    async function createDraft(basePath) {
      await alice.adapters.fileSystem.appendBytes(`${basePath}.jpg`, PICKED_PHOTO.bytes);
      throw new Error('the stream was closed');
    }
    jest
      .spyOn(alice.adapters.mediaPicker, 'pickFiles')
      .mockResolvedValue([{ name: '', sizeBytes: null, createDraft }]);

    await expect(pickFiles()).rejects.toMatchObject({ code: 'file_unreadable' });

    expect(await listTemporaryFiles(alice)).toEqual([]);
  });

  test("clears the picker's cache after a cancellation", async () => {
    await pickFiles();

    expect(alice.adapters.mediaPicker.hasCachedCopies).toBe(false);
  });
});

test("a launch clears the picker's cache", async () => {
  alice.adapters.mediaPicker.hasCachedCopies = true;

  await alice.restartApp();

  expect(alice.adapters.mediaPicker.hasCachedCopies).toBe(false);
});

describe('the decrypted copy of an exported file', () => {
  let message;

  beforeEach(async () => {
    message = await sendAttachment(alice, bob, 'Coach C, seat 42');
    await network.flushTasks();
  });

  test.each(['openFile', 'shareFile'])('outlives %s by the retention time', async (methodName) => {
    await alice.account.media[methodName](message);

    await network.clock.advanceTime(EXPORT_RETENTION_MS - 1);
    expect(await listTemporaryFiles(alice)).toHaveLength(1);
    await network.clock.advanceTime(1);
    expect(await listTemporaryFiles(alice)).toEqual([]);
  });

  test("has the document's name", async () => {
    await alice.account.media.shareFile(message);

    expect(alice.adapters.fileExporter.sharedFiles[0].uri).toMatch(/\/notes\.txt$/);
  });

  test('is deleted as soon as it is saved', async () => {
    await alice.account.media.saveFile(message);

    expect(await listTemporaryFiles(alice)).toEqual([]);
  });

  test('is deleted at once if no app opens it', async () => {
    alice.adapters.fileExporter.hasViewer = false;

    await expect(alice.account.media.openFile(message)).rejects.toThrow();

    expect(await listTemporaryFiles(alice)).toEqual([]);
  });
});
