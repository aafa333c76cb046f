import type { Clipboard } from '@/platform/Clipboard';

export function createBrowserClipboard(): Clipboard {
  return {
    readText: () => navigator.clipboard.readText(),
    writeText: (text) => navigator.clipboard.writeText(text),
  };
}
