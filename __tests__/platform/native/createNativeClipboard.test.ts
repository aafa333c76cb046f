import SystemClipboard from '@react-native-clipboard/clipboard';

import { createNativeClipboard } from '@/platform/native/createNativeClipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ getString: jest.fn() }));

test('reads the copied text', async () => {
  jest.mocked(SystemClipboard.getString).mockResolvedValue('porchlight://invite#ABC');

  expect(await createNativeClipboard().readText()).toBe('porchlight://invite#ABC');
});

test('reads a copied image, which Android reports as "null", as empty text', async () => {
  jest.mocked(SystemClipboard.getString).mockResolvedValue('null');

  expect(await createNativeClipboard().readText()).toBe('');
});
