/** Set-up through the services, for tests that are not about onboarding or invites. */
import type { Phone } from './Phone';

/** Starts on Welcome, and ends on Chats. */
export async function setUpIdentity({ name, page }: Phone): Promise<void> {
  await page.evaluate(async (label) => {
    const { services } = window.previewPhone;
    await services.start();
    await services.startup.createIdentity(label);
  }, name);
  await page.locator('[role=tablist]').waitFor();
}

export async function setUpContacts(inviter: Phone, invitee: Phone): Promise<void> {
  const { link } = await inviter.page.evaluate(() =>
    window.previewPhone.services.startup.store.getState().account.invites.ensureInvite(),
  );
  await invitee.page.evaluate(async (link) => {
    const { inviteAcceptance } = window.previewPhone.services.startup.store.getState().account;
    const { preview } = await inviteAcceptance.openInvite(link);
    await inviteAcceptance.acceptInvite(preview.inviteId, preview.label);
  }, link);
}
