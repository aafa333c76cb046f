import { test } from '../support/fixtures';
import { openConversation } from '../support/flows';
import {
  addContact,
  addMessages,
  createCallContent,
  DAY_MS,
  LONG_LABEL,
  setAuthStatus,
} from './support/conversations';
import { createStateAuditor } from './support/createStateAuditor';
import { failMethod, suspendMethod } from './support/faults';

test('the list of chats', async ({ openPhoneWithIdentity }) => {
  const phone = await openPhoneWithIdentity('Anna');
  const auditState = createStateAuditor(phone, [LONG_LABEL, 'Lunch', 'Train', 'Happy']);
  await auditState('Chats/empty', 'Invite someone you know');

  const messagesByLabel = {
    Auntie: [{ text: 'Train gets in at noon', direction: 'out', state: 'failed' }],
    Dad: [{ content: createCallContent('missed'), sentAt: Date.now() - 3 * DAY_MS }],
    Sis: [{ text: 'See you there', direction: 'out', sentAt: Date.now() - DAY_MS }],
    Grandpa: [{ content: { kind: 'voice', durationMs: 24_000 }, isUnread: true }],
    [LONG_LABEL]: Array(100).fill({
      text: 'Lunch on Sunday, or Monday?',
      isUnread: true,
      sentAt: Date.now() - 400 * DAY_MS,
    }),
  };
  for (const [label, messages] of Object.entries(messagesByLabel)) {
    await addMessages(phone, await addContact(phone, label), messages);
  }
  await addContact(phone, 'Mum');
  await openConversation(phone, 'Mum');
  await phone.getField('Message').fill('Happy birthday, Mum!');
  await phone.getButton('Back').click();
  await auditState('Chats/rows', /^Draft/);

  await addContact(phone, '');
  await addContact(phone, 'Dad');
  await setAuthStatus(phone, 'refused');
  await auditState('Chats/refused-and-label-notices', 'The server refused this phone');
});

test('contact details and search', async ({ openPhoneWithIdentity }) => {
  const phone = await openPhoneWithIdentity('Anna');
  const auditState = createStateAuditor(phone, [LONG_LABEL, 'garden']);
  await addMessages(phone, await addContact(phone, LONG_LABEL), [
    ...Array(80).fill({ text: 'The garden is lovely today' }),
    { text: 'The roses in the garden came out this morning, and I thought of you at once' },
    { text: 'Save me some roses', direction: 'out' },
  ]);
  await openConversation(phone, LONG_LABEL);
  await phone.getButton('Contact details').click();
  await auditState('ContactDetails/default', 'Safety number');

  await phone.getButton('Search this chat').click();
  await auditState('Search/idle', 'Find a message');

  const resumeReads = await suspendMethod(phone, 'adapters.keyValueStore.getMany');
  await phone.getField('Words to find').fill('roses');
  await auditState('Search/searching', 'Searching…');
  await resumeReads();
  await auditState('Search/results', '2 messages found');

  await phone.getField('Words to find').fill('garden');
  await auditState('Search/paused', /Scroll for more/);

  await phone.getField('Words to find').fill('harbour');
  await auditState('Search/no-results', 'No messages found');

  const restoreReads = await failMethod(phone, 'adapters.keyValueStore.getMany');
  await phone.getField('Words to find').fill('roses');
  await auditState('Search/failed', /Not all messages/);
  await restoreReads();
  await phone.getButton('Back').click();

  await phone.getButton('Rename').click();
  await phone.getField('What do you call them?').fill('');
  await phone.getButton('Save').click();
  await auditState('ContactDetails/rename', 'Type a name first.');
  await phone.getButton('Cancel').click();

  await phone.getButton('Block').click();
  await auditState('ContactDetails/block', /They are not told/);
  await phone.getButton('Block').last().click();
  await auditState('ContactDetails/blocked', /^You blocked/);

  await phone.getButton('Back').click();
  await phone.getButton('Contact details').waitFor();
  await auditState('Conversation/blocked', 'Unblock');

  await phone.getButton('Contact details').click();
  await phone.getButton('Delete contact').click();
  await auditState('ContactDetails/delete', /lose these for good/);
});
