/** What needs a browser's layout or focus. `__tests__/screens` covers the rest of a conversation. */
import { addContact } from './audit/support/conversations';
import { expect, test } from './support/fixtures';
import { getBubbles, openConversation } from './support/flows';
import {
  scrollToMessage,
  searchConversation,
  seedHistory,
  waitForInitialScroll,
} from './support/history';
import type { Phone } from './support/Phone';

let phone: Phone;
let contactId: string;

function createNotes(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Note ${index}:`);
}

test.beforeEach(async ({ openPhoneWithIdentity }) => {
  phone = await openPhoneWithIdentity('Anna');
  contactId = await addContact(phone, 'Mum');
});

test('Reply focuses the composer', async () => {
  await seedHistory(phone, ['Lunch?']);
  await openConversation(phone, 'Mum');

  await getBubbles(phone).click();
  await phone.getButton('Reply').click();

  await expect(phone.getField('Message')).toBeFocused();
});

test.describe('at a search result in a long history', () => {
  const measureResultTop = async () => (await getBubbles(phone, 'Note 100:').boundingBox())?.y;

  test.beforeEach(async () => {
    const texts = createNotes(200).map(
      (note, index) => `${note} ${'and so on '.repeat(index % 7)}`,
    );
    await seedHistory(phone, texts);
    await openConversation(phone, 'Mum');
    await searchConversation(phone, 'note 100');
    await phone.getButton(/^Mum, Note 100/).click();
    await expect(phone.page.getByTestId('highlighted-message')).toBeInViewport({ ratio: 1 });
    await waitForInitialScroll(phone);
  });

  test('the list keeps its position while it is covered', async () => {
    const expectedTop = await measureResultTop();

    await phone.getButton('Contact details').click();
    await phone.getButton('Search this chat').waitFor();
    await phone.getButton('Back').click();

    await expect
      .poll(async () => Math.abs((await measureResultTop()) - expectedTop))
      .toBeLessThanOrEqual(1);
  });

  test('the list does not jump while older and newer pages load', async () => {
    expect(await scrollToMessage(phone, 'Note 70:', -150)).toBeLessThanOrEqual(1);
    expect(await scrollToMessage(phone, 'Note 130:', 150)).toBeLessThanOrEqual(1);
  });
});

test('messages that are added while the conversation is covered scroll into view', async () => {
  await openConversation(phone, 'Mum');
  await phone.getButton('Contact details').click();
  await seedHistory(phone, createNotes(20));

  await phone.getButton('Back').click();

  await expect(getBubbles(phone, 'Note 19:')).toBeInViewport({ ratio: 1 });
});

test('a change of text size keeps the message that was at the top', async () => {
  await seedHistory(phone, createNotes(30));
  await openConversation(phone, 'Mum');
  await getBubbles(phone, 'Note 29:').waitFor();
  await waitForInitialScroll(phone);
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

test('a notice that appears after the newest message scrolls into view', async () => {
  await seedHistory(phone, Array(20).fill('Hello'));
  await openConversation(phone, 'Mum');
  await getBubbles(phone).first().waitFor();

  await phone.page.evaluate((contactId) => {
    const { transport } = window.previewPhone.services.startup.store.getState().account;
    transport.store.setState({ refusedDeviceIds: [contactId] });
  }, contactId);

  await expect(phone.getButton(/^You need a new invite/)).toBeInViewport({ ratio: 1 });
});
