/** Long conversations, and scrolling through them. */
import type { Phone } from './Phone';

/** Stores `texts` as read messages from the only contact, which is much faster than sending them. */
export function seedHistory(phone: Phone, texts: string[]): Promise<void> {
  return phone.page.evaluate(async (remainingTexts) => {
    const { account } = window.previewPhone.services.startup.store.getState();
    const [{ id: contactId }] = account.contacts.store.getState().contacts;
    const fields = { contactId, direction: 'in', sentAt: Date.now(), state: 'delivered' };
    while (remainingTexts.length > 0) {
      await account.database.runTransaction(async (transaction) => {
        for (const text of remainingTexts.splice(0, 100)) {
          const message = { ...fields, id: crypto.randomUUID(), content: { kind: 'text', text } };
          await account.messages.repository.appendMessage(transaction, message, {
            isUnread: false,
          });
        }
      });
    }
  }, texts);
}

/** Goes from the conversation to the results of `query`. */
export async function searchConversation(phone: Phone, query: string): Promise<void> {
  await phone.getButton('Contact details').click();
  await phone.getButton('Search this chat').click();
  await phone.getField('Words to find').fill(query);
}

/** After its initial scroll, FlashList undoes other scrolling until its timers have fired. */
export function waitForInitialScroll({ page }: Phone): Promise<void> {
  return page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 400)));
}

/**
 * Scrolls by `stepPx` until a bubble starts with `targetText`. Returns the largest difference
 * between a step and the distance that a bubble moved on the screen during it.
 */
export function scrollToMessage(phone: Phone, targetText: string, stepPx: number): Promise<number> {
  const list = phone.page.getByTestId('message-list').filter({ visible: true });
  return list.evaluate(
    async (element, { targetText, stepPx }) => {
      function measureBubbleTops() {
        const bubbles = [...element.querySelectorAll('[data-testid="message-bubble"]')];
        return new Map(bubbles.map((node) => [node.textContent, node.getBoundingClientRect().top]));
      }

      let maxErrorPx = 0;
      let tops = measureBubbleTops();
      while (![...tops.keys()].some((text) => text.startsWith(targetText))) {
        const previousTops = tops;
        element.scrollTop += stepPx;
        for (let frame = 0; frame < 8; frame += 1) await new Promise(requestAnimationFrame);
        tops = measureBubbleTops();
        const viewport = element.getBoundingClientRect();
        for (const [text, top] of tops) {
          if (!previousTops.has(text) || top < viewport.top || top > viewport.bottom) continue;
          maxErrorPx = Math.max(maxErrorPx, Math.abs(previousTops.get(text) - top - stepPx));
        }
      }
      return maxErrorPx;
    },
    { targetText, stepPx },
  );
}
