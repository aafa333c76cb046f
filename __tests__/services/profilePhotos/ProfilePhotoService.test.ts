import { MAX_PROFILE_PHOTO_SIZE_BYTES, PROFILE_PHOTO_PAYLOAD } from '@/models/profilePhoto';

import { listTemporaryFiles } from '../../support/attachments';
import { createFamily } from '../../support/backups';
import { deleteContact, getPhotoUri, PROFILE_PHOTO_URI, setOwnPhoto } from '../../support/contacts';
import { createJpegWithExif, LATITUDE } from '../../support/mediaSamples';
import { PICKED_PHOTO, PICKED_VIDEO } from '../../support/pickedFiles';

const MAX_BASE64_LENGTH = (MAX_PROFILE_PHOTO_SIZE_BYTES / 3) * 4;

let network, alice, bob;
beforeEach(async () => {
  ({ network, alice, bob } = await createFamily());
});

describe('picking', () => {
  function pickPhoto(files, renderPreview = () => PICKED_PHOTO.bytes) {
    Object.assign(alice.adapters.mediaPicker, { files, renderPreview });
    return alice.account.profilePhotos.pickPhoto('singlePhoto');
  }

  test('removes the location', async () => {
    expect(createJpegWithExif().includes(LATITUDE)).toBe(true);
    const photo = await pickPhoto([PICKED_PHOTO], () => createJpegWithExif());
    expect(Buffer.from(photo.base64, 'base64').includes(LATITUDE)).toBe(false);
  });

  test('scales the photo down until it fits', async () => {
    const photo = await pickPhoto([PICKED_PHOTO], (maxDimension) =>
      maxDimension > 160 ? Buffer.alloc(MAX_PROFILE_PHOTO_SIZE_BYTES + 1) : PICKED_PHOTO.bytes,
    );
    expect(photo.base64.length).toBeLessThan(MAX_BASE64_LENGTH);
  });

  test('leaves no plaintext copy', async () => {
    await pickPhoto([PICKED_PHOTO]);
    expect(await listTemporaryFiles(alice)).toEqual([]);
    expect(alice.adapters.mediaPicker.hasCachedCopies).toBe(false);
  });

  test('resolves to null after a cancellation', async () => {
    expect(await pickPhoto([])).toBeNull();
  });

  test('refuses a video', async () => {
    await expect(pickPhoto([PICKED_VIDEO])).rejects.toMatchObject({
      code: 'profile_photo_unusable',
    });
  });
});

describe('a photo', () => {
  test('reaches a contact, and survives a restart of both phones', async () => {
    await setOwnPhoto(network, alice);
    await alice.restartApp();
    await bob.restartApp();
    expect(getPhotoUri(alice, alice)).toBe(PROFILE_PHOTO_URI);
    expect(getPhotoUri(bob, alice)).toBe(PROFILE_PHOTO_URI);
  });

  test('of the maximum size fits in one envelope', async () => {
    const base64 = '/9j/'.padEnd(MAX_BASE64_LENGTH, 'A');
    await setOwnPhoto(network, alice, { base64 });
    expect(getPhotoUri(bob, alice)).toContain(base64);
  });

  test('is exchanged with a new contact', async () => {
    const carol = await network.createPhone('Carol');
    await setOwnPhoto(network, alice);
    await setOwnPhoto(network, carol);
    await network.connectPhones(alice, carol);
    expect(getPhotoUri(carol, alice)).toBe(PROFILE_PHOTO_URI);
    expect(getPhotoUri(alice, carol)).toBe(PROFILE_PHOTO_URI);
  });

  test('is not sent again by a restart', async () => {
    await setOwnPhoto(network, alice);
    const expectedCount = alice.client.sentEnvelopes.length;
    await alice.restartApp();
    await network.flushTasks();
    expect(alice.client.sentEnvelopes).toHaveLength(expectedCount);
  });

  test('that is removed offline disappears for the contact later', async () => {
    await setOwnPhoto(network, alice);
    alice.setOffline(true);
    await setOwnPhoto(network, alice, null);
    await alice.restartApp();
    alice.setOffline(false);
    await network.flushTasks();
    expect(getPhotoUri(bob, alice)).toBeUndefined();
  });

  test('is deleted with its contact', async () => {
    await setOwnPhoto(network, bob);

    await deleteContact(network, alice, bob);

    expect(getPhotoUri(alice, bob)).toBeUndefined();
  });

  test('of a deleted contact returns with a new invite', async () => {
    await setOwnPhoto(network, bob);
    await deleteContact(network, alice, bob);

    await network.connectPhones(alice, bob);

    expect(getPhotoUri(alice, bob)).toBe(PROFILE_PHOTO_URI);
  });

  test.each([
    ['is not a JPEG', Buffer.from('GIF89a').toString('base64')],
    ['is too large', '/9j/'.padEnd(MAX_BASE64_LENGTH + 4, 'A')],
  ])('that %s is ignored', async (_problem, base64) => {
    const { database, transport } = alice.account;
    const payload = { deviceId: bob.id, type: PROFILE_PHOTO_PAYLOAD, body: { photo: { base64 } } };
    await database.runTransaction((transaction) =>
      transport.sender.sendPayload(transaction, payload),
    );
    await network.flushTasks();
    expect(getPhotoUri(bob, alice)).toBeUndefined();
  });
});

describe('a blocked contact', () => {
  const blockBob = () => alice.account.contacts.blockContact(bob.id);

  test('cannot set a photo', async () => {
    await blockBob();
    await setOwnPhoto(network, bob);
    expect(getPhotoUri(alice, bob)).toBeUndefined();
  });

  test('is not sent the photo, even in a new session', async () => {
    await blockBob();
    await setOwnPhoto(network, alice);
    await bob.resetSession(alice);
    await network.flushTasks();
    expect(getPhotoUri(bob, alice)).toBeUndefined();
  });

  test('is not sent a photo that was queued before the block', async () => {
    alice.setOffline(true);
    await setOwnPhoto(network, alice);
    await blockBob();
    await network.flushTasks();
    alice.setOffline(false);
    await network.flushTasks();
    expect(getPhotoUri(bob, alice)).toBeUndefined();
  });

  test('is sent the photo after an unblock', async () => {
    await blockBob();
    await setOwnPhoto(network, alice);
    await alice.account.contacts.unblockContact(bob.id);
    await network.flushTasks();
    expect(getPhotoUri(bob, alice)).toBe(PROFILE_PHOTO_URI);
  });
});
