import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { PHONE_APPS, SITE_DIRECTORY } from './support/desktop/buildSite';
import { expect, test } from './support/desktop/fixtures';

const TOKEN = 'ABCDEFGH'.repeat(7);

test.describe('the desktop client', () => {
  test('wraps its secrets with a key that cannot be exported', async ({ openDesktop }) => {
    const desktop = await openDesktop();
    await expect(desktop.getHeading('Link this computer to your phone')).toBeVisible();
    const values = await desktop.readStoredValues();
    expect(values).toContainEqual(expect.objectContaining({ wrappingKey: { extractable: false } }));
    expect(JSON.stringify(values)).not.toMatch(/storageKey|privateKey/);
  });

  test('runs in a second tab only after the first has closed', async ({ openDesktop }) => {
    const desktop = await openDesktop();
    await expect(desktop.getHeading('Link this computer to your phone')).toBeVisible();
    const secondTab = await desktop.page.context().newPage();
    await secondTab.goto('/');
    await expect(secondTab.getByText('Porchlight is open in another window')).toBeVisible();
    await desktop.page.close();
    await expect(secondTab.getByText('Link this computer to your phone')).toBeVisible();
  });

  test('tells the user of a browser without WebRTC what to use', async ({ openDesktop }) => {
    const desktop = await openDesktop('about:blank');
    await desktop.page.addInitScript(() => delete window.RTCPeerConnection);
    await desktop.page.goto('/');
    await expect(desktop.getHeading('This browser can’t run Porchlight')).toBeVisible();
  });

  test('can send requests only to Firebase', async ({ browserErrors, openDesktop }) => {
    browserErrors.allowErrors(/icon\.svg.*Content Security Policy/);
    const { page } = await openDesktop();
    await expect(page.evaluate(() => fetch('/icon.svg'))).rejects.toThrow('Failed to fetch');
  });

  test('has a manifest that Chromium accepts', async ({ openDesktop }) => {
    const { page } = await openDesktop();
    const session = await page.context().newCDPSession(page);
    const { errors, data } = await session.send('Page.getAppManifest');
    expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);
  });

  test('follows the language of the browser', async ({ openDesktop }) => {
    const desktop = await openDesktop('/', { locale: 'nl-NL' });
    await expect(desktop.getText('Koppel deze computer aan uw telefoon')).toBeVisible();
  });

  test('contains no development code and no phone-only feature', async () => {
    const assetDirectory = path.join(SITE_DIRECTORY, 'assets');
    const scriptNames = (await readdir(assetDirectory)).filter((name) => name.endsWith('.js'));
    const scripts = await Promise.all(
      scriptNames.map((name) => readFile(path.join(assetDirectory, name), 'utf8')),
    );
    const recordNames = scripts
      .join()
      .match(
        /linkInvites|previewPhone|fakeAuthToken|vault\/notes|messageSequence|recordingDrafts/g,
      );
    expect(recordNames).toEqual(['linkInvites']);
  });
});

test.describe('the invite landing page', () => {
  test('hands the token to the app', async ({ openDesktop }) => {
    const { page } = await openDesktop(`/invite/#${TOKEN}`);
    await expect(page.getByRole('link', { name: 'Open in Porchlight' })).toHaveAttribute(
      'href',
      `porchlight://invite#${TOKEN}`,
    );
  });

  test('follows the language of the browser', async ({ openDesktop }) => {
    const { page } = await openDesktop(`/invite/#${TOKEN}`, { locale: 'fr-BE' });
    await expect(page.getByRole('link', { name: 'Ouvrir dans Porchlight' })).toBeVisible();
  });

  test('shows the link as a code for a phone', async ({ openDesktop, siteUrl }) => {
    const desktop = await openDesktop(`/invite/#${TOKEN}`);
    const code = desktop.page.getByRole('img', { name: 'Code that opens this invite' });
    expect(await desktop.scanCode(code)).toBe(`${siteUrl}invite#${TOKEN}`);
  });

  test('sends the token nowhere', async ({ openDesktop, siteUrl }) => {
    const { requests } = await openDesktop(`/invite/#${TOKEN}`);
    expect(requests.length).toBeGreaterThan(0);
    for (const request of requests) {
      expect(request.url()).toContain(siteUrl);
      expect(JSON.stringify([request.url(), request.headers(), request.postData()])).not.toContain(
        TOKEN,
      );
    }
  });

  test('says that a truncated link is incomplete', async ({ openDesktop }) => {
    const desktop = await openDesktop(`/invite/#${TOKEN.slice(0, 40)}`);
    await expect(desktop.getHeading('This link is incomplete')).toBeVisible();
  });

  test('offers only the configured downloads', async ({ openDesktop }) => {
    const { page } = await openDesktop('/invite/');
    await expect(page.getByRole('link')).toHaveAttribute('href', PHONE_APPS.android.downloadUrl);
  });
});

test("the site associates invite links with the operator's apps", async ({ request, siteUrl }) => {
  const fetchJson = async (name) => (await request.get(`${siteUrl}.well-known/${name}`)).json();
  const [{ target }] = await fetchJson('assetlinks.json');
  const { applinks } = await fetchJson('apple-app-site-association');
  expect(target.sha256_cert_fingerprints).toEqual(PHONE_APPS.android.certificateFingerprints);
  expect(applinks.details[0].appIDs).toEqual([PHONE_APPS.ios.appId]);
});
