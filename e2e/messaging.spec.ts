import { countInboxEnvelopes } from './support/emulators';
import { expect, test } from './support/fixtures';
import { getBubbles, getChatRow, openConversation, sendText } from './support/flows';

test('acceptance 5: a block drops messages, and only those sent after Unblock appear', async ({
  connectedPhones: { mum, anna },
}) => {
  await anna.getButton('Contact details').click();
  await anna.getButton('Block').click();
  await anna.page.getByRole('dialog').getByRole('button', { name: 'Block' }).click();
  await expect(anna.getButton('Unblock')).toBeVisible();
  await anna.getButton('Back').click();

  await sendText(mum, 'Sent while blocked');
  await expect(getBubbles(mum).getByText('Sent', { exact: true })).toBeVisible();
  await expect.poll(() => countInboxEnvelopes(anna)).toBe(0);
  await expect(getBubbles(anna)).toHaveCount(0);

  await anna.getButton('Unblock').click();
  await expect(anna.getField('Message')).toBeVisible();
  await sendText(mum, 'Are you there?');
  await expect(getBubbles(anna)).toHaveText([/Are you there\?/]);
});

test('a message to an offline phone is Sent, then Delivered when it reconnects', async ({
  connectedPhones: { mum, anna },
}) => {
  await anna.changeSettings({ connectionType: 'none' });
  await sendText(mum, 'Lunch on Sunday?');
  await expect(getBubbles(mum)).toContainText('Sent');
  await expect(getBubbles(anna)).toHaveCount(0);

  await anna.changeSettings({ connectionType: 'cellular' });

  await expect(getBubbles(anna)).toContainText('Lunch on Sunday?');
  await expect(getBubbles(mum)).toContainText('Delivered');
});

test('a conversation is readable after a restart with no connection', async ({
  connectedPhones: { mum, anna },
}) => {
  await sendText(mum, 'The key is under the pot');
  await expect(getBubbles(mum)).toContainText('Delivered');

  await anna.changeSettings({ connectionType: 'none' });
  await anna.launchApp();
  await openConversation(anna, 'Mum');

  await expect(anna.getText('No connection').last()).toBeVisible();
  await expect(getBubbles(anna)).toContainText('The key is under the pot');
});

test('messages written offline survive a restart and arrive in order', async ({
  connectedPhones: { mum, anna },
}) => {
  await anna.changeSettings({ connectionType: 'none' });
  for (const text of ['First', 'Second', 'Third']) await sendText(anna, text);
  await anna.launchApp();
  await openConversation(anna, 'Mum');
  await expect(getBubbles(anna, 'Sending')).toHaveCount(3);

  await anna.changeSettings({ connectionType: 'wifi' });

  await expect(getBubbles(anna, 'Delivered')).toHaveCount(3);
  await expect(getBubbles(mum)).toHaveText([/First/, /Second/, /Third/]);
});

test('Chats counts unread messages until the conversation is opened', async ({
  connectedPhones: { mum, anna },
}) => {
  await anna.getButton('Back').click();
  await sendText(mum, 'Hello love');
  await sendText(mum, 'Lunch on Sunday?');
  await expect(getChatRow(anna, 'Mum')).toHaveAccessibleName(/2 new messages/);

  await openConversation(anna, 'Mum');
  await anna.getButton('Back').click();

  await expect(getChatRow(anna, 'Mum')).not.toHaveAccessibleName(/new message/);
});
