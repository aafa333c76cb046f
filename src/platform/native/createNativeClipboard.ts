import SystemClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from '@/platform/Clipboard';

/** On Android, the library converts a clip without text, such as an image, to this string. */
const STRINGIFIED_NULL = 'null';

export function createNativeClipboard(): Clipboard {
  return {
    async readText() {
      const text = await SystemClipboard.getString();
      return text === STRINGIFIED_NULL ? '' : text;
    },

    writeText(text) {
      SystemClipboard.setString(text);
      return Promise.resolve();
    },
  };
}
