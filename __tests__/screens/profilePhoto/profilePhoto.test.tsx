import { screen } from '@testing-library/react-native';

import { getPhotoUri, setOwnPhoto } from '../../support/contacts';
import { PICKED_PHOTO } from '../../support/pickedFiles';
import { pressButton, pressTab, renderChats, runInAct } from '../../support/renderApp';

let network, alice, bob;
beforeEach(async () => {
  ({ network, alice, bob } = await renderChats());
  alice.adapters.mediaPicker.files = [PICKED_PHOTO];
  alice.adapters.mediaPicker.renderPreview = () => PICKED_PHOTO.bytes;
});

async function openPhotoSheet() {
  await pressTab('Settings');
  await pressButton(/^Alice/);
  await pressButton(/^Your photo/);
}

test("Chats shows a contact's photo when it arrives", async () => {
  await runInAct(() => setOwnPhoto(network, bob));
  expect(screen.getByTestId('avatar-photo', { includeHiddenElements: true })).toHaveProp('source', {
    uri: getPhotoUri(bob, bob),
  });
});

test('a chosen photo is sent only after Use photo', async () => {
  await openPhotoSheet();
  await pressButton('Choose a photo');
  expect(getPhotoUri(bob, alice)).toBeUndefined();

  await pressButton('Use photo');

  expect(getPhotoUri(bob, alice)).toMatch(/^data:image\/jpeg/);
});

test('a photo is removed after a confirmation', async () => {
  await runInAct(() => setOwnPhoto(network, alice));
  await openPhotoSheet();
  await pressButton('Remove photo');
  expect(screen.getByText('Remove your photo?')).toBeOnTheScreen();

  await pressButton('Remove photo');

  expect(getPhotoUri(bob, alice)).toBeUndefined();
});

test('a picture that cannot be decoded is refused in the sheet', async () => {
  alice.adapters.mediaPicker.renderPreview = undefined;
  await openPhotoSheet();
  await pressButton('Choose a photo');
  expect(screen.getByTestId('sheet')).toHaveTextContent(/can’t use this picture/);
});

test('the camera does not open without its permission', async () => {
  alice.adapters.permissions.setStatus('camera', 'blocked');
  await openPhotoSheet();
  await pressButton('Take a photo');
  expect(screen.getByTestId('sheet')).toHaveTextContent(/camera/i);
  expect(alice.adapters.mediaPicker.openedSources).toEqual([]);
});
