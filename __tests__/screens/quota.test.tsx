import { screen } from '@testing-library/react-native';

import { CLIP_FIELDS, MEGABYTE, sendAttachment } from '../support/attachments';
import { exhaustQuota } from '../support/quota';
import { pressButton, renderConversation, runInAct } from '../support/renderApp';

const NOTICE = 'No space to send this';

async function renderRefusedAttachment(fields?) {
  const { network, alice, bob } = await renderConversation();
  await runInAct(() => exhaustQuota(network, alice));
  await runInAct(() => sendAttachment(alice, bob, 'contents', fields));
  return network;
}

test('a conversation explains an attachment that exceeds the quota', async () => {
  await renderRefusedAttachment();
  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});

test('the explanation disappears when a retry succeeds', async () => {
  const network = await renderRefusedAttachment();
  await screen.findByText(NOTICE);
  network.server.setStorageLimit(MEGABYTE);
  await pressButton(/notes\.txt/);
  expect(screen.queryByText(NOTICE)).toBeNull();
});

test('the push-to-talk screen explains a clip that exceeds the quota', async () => {
  await renderRefusedAttachment(CLIP_FIELDS);
  await pressButton('Talk');
  await screen.findByTestId('clip-card');
  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

test('a tap on the notice says how to free space', async () => {
  await renderRefusedAttachment();
  await pressButton(new RegExp(NOTICE));
  expect(screen.getByTestId('sheet')).toHaveTextContent(/Remove old items/);
});
