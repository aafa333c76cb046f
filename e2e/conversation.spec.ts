import { addContact } from './audit/support/conversations';
import { expect, test } from './support/fixtures';
import { getBubbles, getChatRow, openConversation, sendText } from './support/flows';
import { scrollToMessage, searchConversation, seedHistory } from './support/history';

test('an unread message gets a reaction and a reply, and is found by a search', async ({
  connectedPhones: { mum, anna },
}) => {
  await anna.getButton('Back').click();
  await sendText(mum, 'Lunch at the café? example.com/menu');
  await expect(getChatRow(anna, 'Mum')).toHaveAccessibleName(/1 new message/);
  await openConversation(anna, 'Mum');
  await expect(anna.getHeading('New messages')).toBeVisible();
  await expect(anna.getText('example.com/menu')).toHaveCSS('text-decoration-line', 'underline');

  await getBubbles(anna).click({ position: { x: 20, y: 20 } });
  await anna.getButton('Love').click();
  await expect(mum.page.getByLabel('Their reaction: Love')).toBeVisible();

  await getBubbles(anna).click({ position: { x: 20, y: 20 } });
  await anna.getButton('Reply').click();
  await expect(anna.getField('Message')).toBeFocused();
  await sendText(anna, 'Yes please');
  await mum.getButton(/^In reply to: Lunch/).click();
  await expect(mum.page.getByTestId('highlighted-message')).toContainText('Lunch at the café?');

  await searchConversation(anna, 'CAFE');
  await anna.getButton(/^Mum, Lunch/).click();
  await expect(anna.page.getByTestId('highlighted-message')).toContainText('Lunch at the café?');

  const requestedUrls = [...mum.requests, ...anna.requests].map((request) => request.url());
  expect(requestedUrls.filter((url) => url.includes('example.com'))).toEqual([]);
});

test('the list keeps its position while pages load and messages arrive', async ({
  connectedPhones: { mum, anna },
}) => {
  const createText = (index: number) => `Note ${index}: ${'and so on '.repeat(index % 7)}`;
  await seedHistory(
    anna,
    Array.from({ length: 200 }, (_, index) => createText(index)),
  );
  await searchConversation(anna, 'note 100');
  await anna.getButton(/^Mum, Note 100/).click();
  await expect(anna.page.getByTestId('highlighted-message')).toBeInViewport({ ratio: 1 });

  await sendText(mum, 'Are you there?');
  await expect(getBubbles(mum)).toContainText('Delivered');
  await expect(anna.page.getByTestId('highlighted-message')).toBeInViewport({ ratio: 1 });

  const measureTop = async () => (await getBubbles(anna, 'Note 100:').boundingBox())?.y;
  const expectedTop = await measureTop();
  await anna.getButton('Contact details').click();
  await anna.getButton('Search this chat').waitFor();
  await anna.getButton('Back').click();
  await expect
    .poll(async () => Math.abs((await measureTop()) - expectedTop))
    .toBeLessThanOrEqual(1);

  expect(await scrollToMessage(anna, 'Note 70:', -150)).toBeLessThanOrEqual(1);
  expect(await scrollToMessage(anna, 'Note 130:', 150)).toBeLessThanOrEqual(1);

  await anna.getButton('Newest').click();
  await expect(getBubbles(anna, 'Are you there?')).toBeInViewport({ ratio: 1 });
});

test('messages that are added while the conversation is covered scroll into view', async ({
  connectedPhones: { anna },
}) => {
  await anna.getButton('Contact details').click();
  await seedHistory(
    anna,
    Array.from({ length: 20 }, (_, index) => `Note ${index}:`),
  );

  await anna.getButton('Back').click();

  await expect(getBubbles(anna, 'Note 19:')).toBeInViewport({ ratio: 1 });
});

test('a change of text size keeps the message that was at the top', async ({
  openPhoneWithIdentity,
}) => {
  const phone = await openPhoneWithIdentity('Anna');
  await addContact(phone, 'Mum');
  await seedHistory(
    phone,
    Array.from({ length: 30 }, (_, index) => `Note ${index}:`),
  );
  await openConversation(phone, 'Mum');
  await getBubbles(phone, 'Note 29:').waitFor();
  await scrollToMessage(phone, 'Note 12:', -150);
  await getBubbles(phone, 'Note 12:').evaluate(async (bubble) => {
    bubble.scrollIntoView();
    await new Promise(requestAnimationFrame);
  });
  await phone.getButton('Newest').waitFor();

  await phone.changeSettings({ fontScale: 2 });

  await expect(phone.getText('Note 12:')).toHaveCSS('font-size', '36px');
  await expect(getBubbles(phone, 'Note 12:')).toBeInViewport({ ratio: 1 });
  await expect(getBubbles(phone, 'Note 11:')).not.toBeInViewport();
});

test('a notice that appears after the newest message scrolls into view', async ({
  openPhoneWithIdentity,
}) => {
  const phone = await openPhoneWithIdentity('Anna');
  const contactId = await addContact(phone, 'Mum');
  await seedHistory(phone, Array(20).fill('Hello'));
  await openConversation(phone, 'Mum');
  await getBubbles(phone).first().waitFor();

  await phone.page.evaluate((contactId) => {
    const { transport } = window.previewPhone.services.startup.store.getState().account;
    transport.store.setState({ refusedDeviceIds: [contactId] });
  }, contactId);

  await expect(phone.getButton(/^You need a new invite/)).toBeInViewport({ ratio: 1 });
});
