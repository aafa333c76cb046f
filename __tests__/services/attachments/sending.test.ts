import { randomBytes } from 'node:crypto';

import { MAX_ATTACHMENT_SIZE_BYTES, MAX_CAPTION_LENGTH } from '@/models/attachment';

import {
  CLIP_FIELDS,
  getAttachmentState,
  listStoredFiles,
  listTemporaryFiles,
  MEGABYTE,
  PHOTO_FIELDS,
  readAttachment,
  sendAttachment,
  VIDEO_FIELDS,
  writeTemporaryFile,
} from '../../support/attachments';
import {
  createExif,
  createJpegWithExif,
  insertJpegSegment,
  LATITUDE,
  readSample,
} from '../../support/mediaSamples';
import { TestNetwork } from '../../support/TestNetwork';

let network, alice, bob;

beforeEach(async () => {
  network = new TestNetwork();
  ({ alice, bob } = await network.createContactPair());
});

/** Returns Bob's message once its file is downloaded. */
async function deliverAttachment(contents, fields?) {
  const { id } = await sendAttachment(alice, bob, contents, fields);
  await network.waitUntil(() => getAttachmentState(bob, { id, contactId: alice.id }).isAvailable);
  return bob.getSummary(alice).lastMessage;
}

describe('a photo', () => {
  test('reaches a recipient who was offline, and is then shown as delivered', async () => {
    bob.setOffline(true);
    await sendAttachment(alice, bob, readSample('plain.jpg'), PHOTO_FIELDS);
    await network.flushTasks();
    bob.setOffline(false);
    await network.flushTasks();
    expect(await readAttachment(bob, bob.getSummary(alice).lastMessage)).toEqual(
      readSample('plain.jpg'),
    );
    expect(await alice.readOutgoingStates(bob)).toEqual(['delivered']);
  });

  test('carries its caption, dimensions and detected type, and no local path', async () => {
    const { content } = await deliverAttachment(readSample('plain.png'), {
      ...PHOTO_FIELDS,
      caption: ' Sunset\n',
    });
    expect(content).toEqual({
      ...PHOTO_FIELDS,
      caption: 'Sunset',
      mimeType: 'image/png',
      attachment: expect.any(Object),
    });
  });

  test('arrives without its location', async () => {
    const message = await deliverAttachment(createJpegWithExif(), PHOTO_FIELDS);
    expect(await readAttachment(bob, message)).toEqual(readSample('plain.jpg'));
  });

  test('arrives with its orientation', async () => {
    const message = await deliverAttachment(createJpegWithExif(createExif(6)), PHOTO_FIELDS);
    const orientationEntry = '01120003000000010006';
    expect((await readAttachment(bob, message)).toString('hex')).toContain(orientationEntry);
  });

  test('has a preview without a location', async () => {
    const previewPath = await writeTemporaryFile(alice, createJpegWithExif());
    const { content } = await deliverAttachment(readSample('plain.png'), {
      ...PHOTO_FIELDS,
      previewPath,
    });
    expect(content.preview).toEqual({
      mimeType: 'image/jpeg',
      base64: readSample('plain.jpg').toString('base64'),
    });
  });

  test('is sent without an oversized preview', async () => {
    const preview = insertJpegSegment(
      readSample('plain.jpg'),
      0xe2,
      'ICC_PROFILE\0',
      randomBytes(20_000),
    );
    const previewPath = await writeTemporaryFile(alice, preview);
    const { content } = await deliverAttachment(readSample('plain.jpg'), {
      ...PHOTO_FIELDS,
      previewPath,
    });
    expect(content.preview).toBeUndefined();
  });

  test('leaves no picked copy behind', async () => {
    const previewPath = await writeTemporaryFile(alice, readSample('plain.jpg'));
    await deliverAttachment(readSample('plain.jpg'), { ...PHOTO_FIELDS, previewPath });
    expect(await listTemporaryFiles(alice)).toEqual([]);
  });
});

test.each([8, 3 * MEGABYTE])(
  'a video with %i more bytes of media arrives without its location',
  async (byteCount) => {
    const sample = readSample('location.mov');
    const moviePosition = sample.indexOf('moov') - 4;
    const mediaBox = Buffer.alloc(byteCount, 'mdat');
    mediaBox.writeUInt32BE(byteCount);
    const video = Buffer.concat([
      sample.subarray(0, moviePosition),
      mediaBox,
      sample.subarray(moviePosition),
    ]);
    const receivedVideo = await readAttachment(bob, await deliverAttachment(video, VIDEO_FIELDS));
    expect(receivedVideo.length).toBe(video.length);
    expect(receivedVideo.includes(LATITUDE)).toBe(false);
  },
);

test.each(['voice', 'ptt'])('a %s message carries its duration and waveform', async (kind) => {
  const fields = {
    kind,
    mimeType: 'audio/mp4; codecs=mp4a.40.2',
    durationMs: 4999.6,
    levels: [0, 0.5, 1],
  };
  const { content } = await deliverAttachment(readSample('clip.m4a'), fields);
  expect(content).toMatchObject({
    kind,
    mimeType: 'audio/mp4',
    durationMs: 5000,
    waveform: [0, 50, 99],
  });
});

describe('a document', () => {
  test('arrives unchanged, even if it is a photo with a location', async () => {
    const message = await deliverAttachment(createJpegWithExif(), {
      name: 'a.jpg',
      mimeType: 'image/jpeg',
    });
    expect(await readAttachment(bob, message)).toEqual(createJpegWithExif());
  });

  test.each([
    ['1.2.3.png', '1.2.3.png'],
    ['../x', '_x.bin'],
    ['..', '_.bin'],
    ['a.b/../../c', 'a.b_.._.._c.bin'],
    ['C:\\Scans\\what?.pdf', 'C__Scans_what_.pdf'],
    ['Überweisung März.PDF', 'Überweisung März.PDF'],
    [`${'🎂'.repeat(70)}.pdf`, `${'🎂'.repeat(60)}.pdf`],
  ])('named %s opens as %s in a random directory', async (name, expectedFileName) => {
    const message = await deliverAttachment('text', { name, mimeType: null });
    const { path } = await bob.account.attachments.openAttachment(message);
    expect(message.content.name).toBe(name);
    expect(path.split('/')).toEqual([
      '',
      'temporary',
      expect.stringMatching(/^[0-9a-f-]{36}$/),
      expectedFileName,
    ]);
  });

  test('does not replace another with the same name', async () => {
    const first = await deliverAttachment('first');
    const second = await deliverAttachment('second');
    expect(`${await readAttachment(bob, first)} ${await readAttachment(bob, second)}`).toBe(
      'first second',
    );
  });

  test.each([0, MAX_ATTACHMENT_SIZE_BYTES])('of %i bytes arrives', async (sizeBytes) => {
    const contents = randomBytes(sizeBytes);
    const message = await deliverAttachment(contents);
    expect(contents.equals(await readAttachment(bob, message))).toBe(true);
  });

  test('one byte over the limit is refused before it is read', async () => {
    const readBytes = jest.spyOn(alice.adapters.fileSystem, 'readBytes');
    await expect(
      sendAttachment(alice, bob, Buffer.alloc(MAX_ATTACHMENT_SIZE_BYTES + 1)),
    ).rejects.toMatchObject({ code: 'file_too_large' });
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('is stored only as ciphertext', async () => {
    await deliverAttachment('a secret recipe');
    const [fileName] = await listStoredFiles(bob);
    expect(
      `${Buffer.from(bob.adapters.fileSystem.getContents(`/persistent/${fileName}`))}`,
    ).not.toContain('recipe');
  });
});

describe('a refused draft', () => {
  async function expectRefusal(fields, code) {
    await expect(sendAttachment(alice, bob, 'contents', fields)).rejects.toMatchObject({ code });
    expect(await alice.readMessages(bob)).toEqual([]);
    expect(await listStoredFiles(alice)).toEqual([]);
    expect(await listTemporaryFiles(alice)).toHaveLength(1);
  }

  test.each([
    ['photo_unsupported', PHOTO_FIELDS],
    ['video_unsupported', VIDEO_FIELDS],
    ['message_too_long', { caption: 'a'.repeat(MAX_CAPTION_LENGTH + 1) }],
    ['file_unreadable', { path: '/temporary/missing' }],
    ['malformed_data', { ...CLIP_FIELDS, durationMs: NaN }],
  ])('fails with %s, stores nothing and keeps its file', (code, fields) =>
    expectRefusal(fields, code),
  );

  test('names a lack of space', async () => {
    alice.adapters.fileSystem.freeSpaceBytes = MEGABYTE;
    await expectRefusal({}, 'not_enough_space');
  });

  test('names a blocked recipient', async () => {
    await alice.account.contacts.blockContact(bob.id);
    await expectRefusal({}, 'contact_blocked');
  });

  test('cannot name a file outside the temporary directory', async () => {
    await expect(
      sendAttachment(alice, bob, '', { path: '/temporary/../photos/a.jpg' }),
    ).rejects.toThrow('temporaryDirectory');
  });
});
