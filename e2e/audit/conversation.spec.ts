import { test } from '../support/fixtures';
import { getBubbles, openConversation, sendText } from '../support/flows';
import {
  addContact,
  addMessages,
  createCallContent,
  DAY_MS,
  deleteMessages,
  setAuthStatus,
} from './support/conversations';
import { createStateAuditor } from './support/createStateAuditor';
import { failMethod } from './support/faults';

const QUESTION = 'Lunch on Sunday? example.com/menu';

test('messages and their actions', async ({ openPhoneWithIdentity }) => {
  const phone = await openPhoneWithIdentity('Anna');
  const auditState = createStateAuditor(phone, [QUESTION]);
  const contactId = await addContact(phone, 'Mum');

  async function replaceMessages(...messages) {
    await deleteMessages(phone);
    await addMessages(phone, contactId, messages);
  }

  const restoreReads = await failMethod(phone, 'account.messages.repository.readSummary');
  await openConversation(phone, 'Mum');
  await auditState('Conversation/load-failed', /could not be shown/);
  await restoreReads();
  await phone.getButton(/Tap to try again/).click();
  await auditState('Conversation/empty', /Only the two of you/);

  await replaceMessages(
    { content: { kind: 'unsupported' } },
    {
      content: {
        kind: 'removed',
        originalKind: 'file',
        fileName: 'Tickets.pdf',
        caption: 'For Sunday',
      },
      direction: 'out',
      replyToId: 'deleted',
    },
  );
  await auditState('Conversation/unavailable-content', 'Message not on this phone');

  await replaceMessages(
    { content: createCallContent('ended', 720_000, 'economy'), sentAt: Date.now() - 40 * DAY_MS },
    { content: createCallContent('declined'), direction: 'out' },
    { content: createCallContent('missed') },
  );
  await auditState('Conversation/calls', 'Missed call');

  await replaceMessages(
    { id: 'question', text: QUESTION, reaction: { kind: 'love' } },
    { text: 'Yes please', direction: 'out', replyToId: 'question', reaction: { kind: 'like' } },
  );
  await auditState('Conversation/reply-and-reactions', 'Yes please');

  const openActions = () => getBubbles(phone, QUESTION).click({ position: { x: 20, y: 20 } });
  await openActions();
  await auditState('Conversation/actions', 'Open example.com');
  await phone.getButton('Delete for me').click();
  await auditState('Conversation/delete-message', 'Delete this message?');
  await phone.getButton('Cancel').click();

  await openActions();
  await phone.getButton('Reply').click();
  await phone
    .getField('Message')
    .fill('Shall I bring the lemon cake, or has Dad had enough of it?');
  await auditState('Conversation/reply-draft', 'Cancel');
  await phone.getButton('Cancel reply').click();
  await phone.getField('Message').fill('');

  await phone.getButton('Back').click();
  await addMessages(phone, contactId, Array(12).fill({ text: 'Are you there?', isUnread: true }));
  await openConversation(phone, 'Mum');
  await auditState('Conversation/unread-above', 'First new message');
  await phone.getButton('Back').click();
  await addMessages(phone, contactId, Array(12).fill({ text: 'Hello?', isUnread: true }));
  await openConversation(phone, 'Mum');
  await phone.getButton('First new message').click();
  await auditState('Conversation/unread-marker', 'Newest');
  await phone.getButton('Newest').click();

  await replaceMessages({
    text: 'Call me',
    direction: 'out',
    state: 'sent',
    sentAt: Date.now() - 4 * DAY_MS,
  });
  await auditState('Conversation/receipt-overdue', 'Not delivered for three days');

  await replaceMessages({ text: QUESTION });
  await setAuthStatus(phone, 'replaced');
  await openActions();
  await phone.getButton('Copy').click();
  await auditState('Conversation/identity-moved-and-toast', 'Message copied');

  await setAuthStatus(phone, 'signed_in');
  await phone.page.evaluate((contactId) => {
    const { contactDeletion } = window.previewPhone.services.startup.store.getState().account;
    return contactDeletion.deleteContact(contactId);
  }, contactId);
  await auditState('Conversation/missing-contact', /Send them a new invite/);

  await setAuthStatus(phone, 'replaced');
  await phone.getText('Message copied').waitFor({ state: 'hidden' });
  await auditState('Conversation/missing-contact-identity-moved', /Use Porchlight there/);
});

test('delivery problems', async ({ connectedPhones: { mum, anna } }) => {
  const auditState = createStateAuditor(anna);

  const restoreWrites = await failMethod(anna, 'adapters.keyValueStore.setMany');
  await sendText(mum, 'When do you arrive?');
  await auditState('Conversation/storage-full', 'This phone is full');
  await restoreWrites();

  const restoreReads = await failMethod(mum, 'adapters.keyValueStore.getMany');
  await sendText(anna, 'At noon');
  await createStateAuditor(mum)('Conversation/receive-failed', 'New messages are waiting');
  await restoreReads();

  await anna.launchApp();
  await openConversation(anna, 'Mum');
  await getBubbles(anna, 'When do you arrive?').waitFor();
  await anna.changeSettings({ connectionType: 'none' });
  await sendText(anna, 'The train is late');
  await auditState('Conversation/offline', 'No connection');

  await mum.getButton('Contact details').click();
  await mum.getButton('Delete contact').click();
  await mum.getButton('Delete contact').last().click();
  await anna.changeSettings({ connectionType: 'wifi' });
  await auditState('Conversation/needs-invite', 'Not sent. Tap to retry');
});
