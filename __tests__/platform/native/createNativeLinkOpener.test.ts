import { inspect } from 'node:util';

import { Linking } from 'react-native';

import { createNativeLinkOpener } from '@/platform/native/createNativeLinkOpener';

jest.mock('react-native', () => ({ Linking: { openURL: jest.fn() } }));

const URL = 'mailto:anna@example.com';

test('a link is passed to the system', async () => {
  await createNativeLinkOpener().openUrl(URL);

  expect(Linking.openURL).toHaveBeenCalledWith(URL);
});

test('a link that no app opens fails without quoting the link', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error(`Could not open URL '${URL}'`));

  const error = await createNativeLinkOpener()
    .openUrl(URL)
    .catch((error) => error);

  expect(error.code).toBe('link_unsupported');
  expect(inspect(error)).not.toContain(URL);
});
