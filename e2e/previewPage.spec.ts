import type { BrowserContext, Page } from '@playwright/test';

import { deleteDocument } from './support/emulators';
import { expect, test as baseTest } from './support/fixtures';

const SEED_TIMEOUT_MS = 150_000;

/** Seeding takes most of a test's time, so the tests run in order on one browser's storage. */
const test = baseTest.extend<object, { familyContext: BrowserContext }>({
  familyContext: [
    async ({ browser }, use, { project }) => {
      const { baseURL, contextOptions, locale } = project.use;
      const context = await browser.newContext({ ...contextOptions, baseURL, locale });
      await use(context);
      await context.close();
    },
    { scope: 'worker' },
  ],
  context: ({ familyContext }, use) => use(familyContext),
});

test.describe.configure({ mode: 'default' });

test.afterEach(async ({ page }) => {
  await page.evaluate(() => localStorage.removeItem('preview/layout'));
  await page.close();
});

function getScreen(page: Page, deviceName: string) {
  return page.getByTitle(deviceName, { exact: true }).contentFrame();
}

function getAppButton(page: Page, deviceName: string, name: string | RegExp) {
  return getScreen(page, deviceName).getByRole('button', { name, exact: true });
}

function getControl(page: Page, deviceName: string, name: string) {
  return page.getByRole('region', { name: deviceName }).getByRole('button', { name, exact: true });
}

async function openPreviewPage(page: Page) {
  await page.goto('/');
  await expect(getAppButton(page, 'Anna', /^Mum/)).toBeVisible({ timeout: SEED_TIMEOUT_MS });
}

async function addPhoneWithIdentity(page: Page) {
  await page.getByRole('button', { name: 'Add a phone' }).click();
  await getAppButton(page, 'Phone 1', 'Create identity').click();
  await getAppButton(page, 'Phone 1', 'Continue').click();
}

async function sendTextFromMum(page: Page, text: string) {
  await getAppButton(page, 'Mum', /^Anna/).click();
  await getScreen(page, 'Mum').getByRole('textbox').fill(text);
  await getAppButton(page, 'Mum', 'Send').click();
}

test('the page opens on two relatives who share a history', async ({ page }) => {
  await openPreviewPage(page);

  await expect(getAppButton(page, 'Anna', /^Mum/)).toContainText('Lunch on Sunday?');
  await expect(getAppButton(page, 'Mum', /^Anna/)).toContainText('Lunch on Sunday?');
  await expect(getAppButton(page, 'Anna', /^Dad/)).toContainText('Missed call');
});

test('the family can chat after the emulators have lost its data', async ({ page }) => {
  await openPreviewPage(page);
  // Other tests share the emulators, so only the contact document of these two is deleted.
  await deleteDocument(await page.evaluate(() => localStorage.getItem('preview/seedMarker')));

  await openPreviewPage(page);
  await sendTextFromMum(page, 'Still here');

  await expect(getAppButton(page, 'Mum', /Still here/)).toContainText('Delivered');
});

test('an added phone receives a link passed from another', async ({ page }) => {
  await openPreviewPage(page);
  await addPhoneWithIdentity(page);
  await getAppButton(page, 'Mum', 'Invite').click();
  await getAppButton(page, 'Mum', 'Share link').click();

  await getControl(page, 'Mum', 'Link').click();

  await expect(getScreen(page, 'Phone 1').getByText('Mum invited you')).toBeVisible();
});

test('the link of an accepted invite can be passed to a third phone', async ({
  browserErrors,
  page,
}) => {
  browserErrors.allowErrors(/status of 4\d\d.*\/getInvite/);
  await openPreviewPage(page);
  await addPhoneWithIdentity(page);
  await getAppButton(page, 'Mum', 'Invite').click();
  await getAppButton(page, 'Mum', 'Share link').waitFor();
  await getControl(page, 'Mum', 'Link').click();
  await getAppButton(page, 'Phone 1', 'Accept').click();
  await getAppButton(page, 'Mum', 'Open chat').waitFor();

  await page.getByRole('region', { name: 'Mum' }).getByRole('combobox').selectOption('Anna');
  await getControl(page, 'Mum', 'Link').click();

  await expect(getScreen(page, 'Anna').getByText('This invite is no longer valid')).toBeVisible();
});

test('an added phone scans a QR code passed from another', async ({ page }) => {
  await openPreviewPage(page);
  await addPhoneWithIdentity(page);
  await getAppButton(page, 'Mum', 'Invite').click();
  await expect(getAppButton(page, 'Mum', 'Share link')).toBeVisible();

  await getControl(page, 'Mum', 'QR code').click();
  await getAppButton(page, 'Phone 1', 'I have an invite').click();
  await getAppButton(page, 'Phone 1', 'Scan code').click();

  await expect(getScreen(page, 'Phone 1').getByText('Mum invited you')).toBeVisible();
});

test('an added desktop is linked with its QR code', async ({ page }) => {
  await openPreviewPage(page);
  await page.getByRole('button', { name: 'Add a desktop' }).click();
  await expect(getScreen(page, 'Desktop 1').getByText('The code renews itself')).toBeVisible();

  await getControl(page, 'Desktop 1', 'QR code to Anna').click();
  await getScreen(page, 'Anna').getByRole('tab', { name: 'Settings' }).click();
  await getAppButton(page, 'Anna', /^Linked desktops/).click();
  await getAppButton(page, 'Anna', 'Link a computer').click();
  await getAppButton(page, 'Anna', 'Link computer').click();

  await expect(getAppButton(page, 'Desktop 1', 'Mum')).toBeVisible();
});

test('a phone that was switched off receives its messages when it is opened', async ({ page }) => {
  await openPreviewPage(page);
  await getControl(page, 'Anna', 'Switch off').click();
  await expect(page.getByRole('region', { name: 'Anna' })).toBeHidden();
  await sendTextFromMum(page, 'Are you there?');

  await page.getByRole('navigation').getByRole('button', { name: 'Anna', exact: true }).click();

  await expect(getAppButton(page, 'Anna', /^Mum/)).toContainText('Are you there?');
});

test('Start over discards the messages that were sent in the preview', async ({ page }) => {
  await openPreviewPage(page);
  await sendTextFromMum(page, 'Temporary');
  await expect(getAppButton(page, 'Anna', /^Mum/)).toContainText('Temporary');

  await page.getByRole('button', { name: 'Start over' }).click();

  await expect(getAppButton(page, 'Anna', /^Mum/)).toContainText('Lunch on Sunday?', {
    timeout: SEED_TIMEOUT_MS,
  });
});
