import { PORTS } from './support/emulators';
import { expect, test } from './support/fixtures';

test('a phone stops when another tab opens it', async ({ openPhone }) => {
  const phone = await openPhone('Mum');
  const secondTab = await phone.page.context().newPage();

  await secondTab.goto(phone.page.url());

  await expect(phone.getText('This phone is open in another tab.')).toBeVisible();
});

test('a request from an offline phone does not reach the emulators', async ({ openPhone }) => {
  const phone = await openPhone('Mum');
  const fetchStatus = () =>
    phone.page.evaluate(
      async (url) => (await fetch(url)).status,
      `http://test.localhost:${PORTS.auth}/`,
    );
  expect(await fetchStatus()).toBe(200);

  await phone.changeSettings({ connectionType: 'none' });

  await expect(fetchStatus()).rejects.toThrow('Failed to fetch');
});
