import { PORTS } from './support/emulators';
import { expect, test } from './support/fixtures';
import { getBubbles, sendText } from './support/flows';

test.describe('during an invite and a conversation', () => {
  test.beforeEach(async ({ connectedPhones: { mum, anna } }) => {
    // Showing a link must not fetch a preview of it.
    await sendText(mum, 'Marmalade, from example.com/recipes');
    await expect(getBubbles(anna)).toContainText('example.com');
    await expect(getBubbles(mum)).toContainText('Delivered');
  });

  test('the app contacts only the configured addresses', async ({ baseURL, connectedPhones }) => {
    for (const phone of Object.values(connectedPhones)) {
      const { host, ...ports } = await phone.page.evaluate(
        () => window.previewPhone.services.config.firebase.emulators,
      );
      const configuredOrigins = Object.values(ports).map((port) => `http://${host}:${port}`);

      const contactedOrigins = phone.requests.map((request) => new URL(request.url()).origin);

      expect(new Set(contactedOrigins)).toEqual(new Set([baseURL, ...configuredOrigins]));
    }
  });

  test('no request carries the Firebase heartbeat', ({ connectedPhones: { mum, anna } }) => {
    const requestTexts = [...mum.requests, ...anna.requests].map((request) =>
      JSON.stringify([request.url(), request.headers(), request.postData()]),
    );

    expect(requestTexts.filter((text) => /x-firebase-client/i.test(text))).toEqual([]);
  });
});

test('the Content Security Policy blocks an address that is not configured', async ({
  browserErrors,
  openPhone,
}) => {
  browserErrors.allowErrors(/Content Security Policy/);
  const { page } = await openPhone('Mum');
  // The test's own web server, under a host name that makes it another origin.
  const url = `http://localhost:${PORTS.previewBuild}/phone.html`;

  const request = page.evaluate((url) => fetch(url, { mode: 'no-cors' }), url);

  await expect(request).rejects.toThrow('Failed to fetch');
});
