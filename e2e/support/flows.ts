/** Steps through the real screens that many tests share. */
import { expect, type Locator } from '@playwright/test';

import type { Phone } from './Phone';

/** Goes from Welcome to Chats. */
export async function createIdentity(phone: Phone, label = phone.name): Promise<void> {
  await phone.getButton('Create identity').click();
  await phone.getField('Display label (optional)').fill(label);
  await phone.getButton('Continue').click();
  await phone.getField('Display label (optional)').waitFor({ state: 'hidden' });
}

/** Goes from Chats to Invite, and returns the link that Share link passes on. */
export async function createInviteLink(phone: Phone): Promise<string> {
  await phone.getButton('Invite').click();
  await phone.getButton('Share link').click();
  const [link] = (await phone.takeSharedText()).match(/porchlight:\/\/invite#\w+/);
  return link;
}

/** Both phones start on Chats, and end in their conversation with each other. */
export async function connectPhones(inviter: Phone, invitee: Phone): Promise<void> {
  const link = await createInviteLink(inviter);
  await inviter.getButton('Back').click();
  await invitee.openLink(link);
  await invitee.getButton('Accept').click();
  await invitee.getField('Message').waitFor();
  await openConversation(inviter, invitee.name);
}

export function getChatRow(phone: Phone, contactLabel: string): Locator {
  return phone.getButton(new RegExp(`^${contactLabel}\\b`));
}

export async function openConversation(phone: Phone, contactLabel: string): Promise<void> {
  await getChatRow(phone, contactLabel).click();
  await phone.getButton('Contact details').waitFor();
}

export function getBubbles(phone: Phone, text?: string | RegExp): Locator {
  return phone.page.getByTestId('message-bubble').filter({ hasText: text, visible: true });
}

export async function sendText(phone: Phone, text: string): Promise<void> {
  await phone.getField('Message').fill(text);
  await phone.getButton('Send').click();
  await expect(getBubbles(phone, text)).toBeVisible();
}

export async function readSafetyNumber(phone: Phone): Promise<string> {
  const text = await phone.page.getByTestId('safety-number').filter({ visible: true }).innerText();
  return text.replace(/\s/g, '');
}
